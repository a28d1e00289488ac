export interface SeededRandom {
  /** Returns a uniformly distributed number in [`minimum`, `maximum`). */
  sampleUniform(minimum: number, maximum: number): number;
  /** Returns a normally distributed number with mean 0. */
  sampleGaussian(standardDeviation: number): number;
}

/** Returns a Mulberry32 generator, whose sequence depends only on the integer `seed`. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function sampleUnit(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    sampleUniform: (minimum, maximum) => minimum + (maximum - minimum) * sampleUnit(),
    sampleGaussian: (standardDeviation) =>
      standardDeviation * Math.sqrt(-2 * Math.log(1 - sampleUnit())) * Math.cos(2 * Math.PI * sampleUnit()),
  };
}
