export interface SeededRandom {
  /** A number from 0 up to, but not including, 1. */
  nextFloat(): number;
  /** An integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  nextId(): string;
}

/** A Weyl sequence passed through MurmurHash3's 32-bit finalizer. Not for secrets. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function nextFloat(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    nextId: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
