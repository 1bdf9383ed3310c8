import { runTransaction, type TransactionContext } from './transaction';

interface QueuedOperation {
  run(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Commits the operations of one event loop iteration together, so that concurrent requests share one fsync. */
export class GroupCommitter {
  private readonly queue: QueuedOperation[] = [];

  constructor(private readonly context: TransactionContext) {}

  /** Resolves when the writes of `run` are durable. `run` is synchronous, and is repeated after a rollback. */
  commitOperation<Result>(run: () => Result): Promise<Result> {
    if (this.queue.length === 0) setImmediate(() => this.commitGroup(this.queue.splice(0)));
    return new Promise((resolve, reject) => this.queue.push({ run, resolve, reject }));
  }

  private commitGroup(group: QueuedOperation[]): void {
    try {
      const results = runTransaction(this.context, () => group.map((operation) => operation.run()));
      group.forEach((operation, index) => operation.resolve(results[index]));
    } catch (error) {
      // One failing operation must not fail the others, so each is tried alone.
      if (group.length === 1) group[0].reject(error);
      else for (const operation of group) this.commitGroup([operation]);
    }
  }
}
