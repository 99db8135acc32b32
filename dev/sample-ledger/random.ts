export interface Random {
  /** Returns a number in [0, 1). */
  getFloat(): number;
  /** Returns an integer in [min, max]. */
  getInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  /** `skew` 1 is uniform. Larger values favour the first items. */
  pickItem<Item>(items: readonly Item[], skew?: number): Item;
  generateId(): string;
}

/** A mulberry32 generator: equal seeds give equal sequences on every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFloat(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFloat() * (max - min + 1));
  }

  function getHex(digitCount: number): string {
    return getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat() < probability,
    pickItem(items, skew = 1) {
      const item = items[Math.floor(getFloat() ** skew * items.length)];
      if (item === undefined) throw new Error('items is empty');
      return item;
    },
    generateId: () =>
      `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(6)}${getHex(6)}`,
  };
}
