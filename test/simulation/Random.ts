import seedrandom from 'seedrandom';

export class Random {
  constructor(seed) {
    this.getFraction = seedrandom(String(seed));
  }

  /** Both bounds are included. */
  pickInteger(min, max) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickBoolean(probability) {
    return this.getFraction() < probability;
  }

  /** Returns undefined if `items` is empty. */
  pickItem(items) {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** `weights` maps each key to a non-negative integer. */
  pickKey(weights) {
    return this.pickItem(
      Object.entries(weights).flatMap(([key, weight]) =>
        Array(weight).fill(key)
      )
    );
  }
}
