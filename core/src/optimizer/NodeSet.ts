/** A set of node numbers that allocates nothing after construction and clears in constant time. */
export class NodeSet {
  /** The first `size` entries are the members, in insertion order. */
  readonly nodes: Int32Array;
  size = 0;
  private readonly indices: Int32Array;

  constructor(nodeCount: number) {
    this.nodes = new Int32Array(nodeCount);
    this.indices = new Int32Array(nodeCount);
  }

  has(node: number): boolean {
    const index = this.indices[node];
    return index < this.size && this.nodes[index] === node;
  }

  add(node: number): void {
    if (this.has(node)) return;
    this.indices[node] = this.size;
    this.nodes[this.size++] = node;
  }

  clear(): void {
    this.size = 0;
  }
}
