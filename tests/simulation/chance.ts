import { createCipheriv } from 'node:crypto';

const BLOCK = Buffer.alloc(16_384);

/** All that is left to chance in one run, drawn from its seed. */
export class Chance {
  private readonly stream;
  private pool = Buffer.alloc(0);
  private used = 0;

  constructor(seed: number) {
    this.stream = createCipheriv('aes-128-ctr', String(seed).padStart(16, '0'), Buffer.alloc(16));
  }

  readonly bytes = (count: number) => {
    const [start, end] = this.draw(count);
    return new Uint8Array(this.pool.subarray(start, end));
  };

  /** From 0 up to, but not including, 1. */
  fraction() {
    const [start] = this.draw(4);
    return this.pool.readUInt32LE(start) / 2 ** 32;
  }

  /** Both ends included. */
  between(least: number, most: number) {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  happens(probability: number) {
    return this.fraction() < probability;
  }

  oneOf<T>(options: readonly T[]): T {
    return options[this.between(0, options.length - 1)]!;
  }

  weighted<T>(options: readonly (readonly [weight: number, option: T])[]): T {
    let left = this.fraction() * options.reduce((sum, [weight]) => sum + weight, 0);
    return options.find(([weight]) => (left -= weight) < 0)![1];
  }

  shuffled<T>(items: readonly T[]): T[] {
    const left = [...items];
    return items.map(() => left.splice(this.between(0, left.length - 1), 1)[0]!);
  }

  private draw(count: number): [number, number] {
    if (this.used + count > this.pool.length) [this.pool, this.used] = [this.stream.update(BLOCK), 0];
    return [this.used, (this.used += count)];
  }
}
