export interface Random {
  /** Uniform in [0, 1). */
  drawRatio: () => number;
  /** Uniform integer in [0, count). */
  drawIndex: (count: number) => number;
}

/** Marsaglia's 32-bit xorshift. Integer arithmetic gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  // The multiplication separates consecutive seeds; two odd factors keep the state from being 0.
  let state = Math.imul(2 * seed + 1, 0x9e3779b9);

  function drawRatio(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 1) / 2 ** 31;
  }

  function drawIndex(count: number): number {
    return (drawRatio() * count) | 0;
  }

  return { drawRatio, drawIndex };
}
