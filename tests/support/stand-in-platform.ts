import { randomBytes } from 'node:crypto';
import type { KeyValue } from '@/lib/store/platform';
import type { Platform, TokenStore } from '@/lib/sync/platform';

export const ANDROID_BYTES = 6 * 1024 * 1024;

const bytesOf = (key: string, value: string | undefined) =>
  value === undefined ? 0 : key.length + Buffer.byteLength(value);

/** Storage that outlives the app, fills up, and writes several keys one by one, as iOS does. */
export class MemoryStorage implements KeyValue {
  readonly values = new Map<string, string>();
  bytes = 0;
  bytesWritten = 0;
  /** Runs before each key is written or removed. It may wait, or throw. */
  beforeWrite: (key: string) => void | Promise<void> = () => undefined;

  constructor(public capacity = Infinity) {}

  async keys() {
    return Array.from(this.values.keys());
  }

  async get(keys: string[]) {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async set(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      await this.beforeWrite(key);
      const size = bytesOf(key, value);
      const bytes = this.bytes + size - bytesOf(key, this.values.get(key));
      if (bytes > this.capacity) throw new Error('database or disk is full');
      this.values.set(key, value);
      this.bytes = bytes;
      this.bytesWritten += size;
    }
  }

  async remove(keys: string[]) {
    for (const key of keys) {
      await this.beforeWrite(key);
      this.bytes -= bytesOf(key, this.values.get(key));
      this.values.delete(key);
    }
  }
}

export function memoryTokens(): TokenStore {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async (token) => void (kept = token),
    clear: async () => void (kept = null),
  };
}

/** One phone. Open the app on it twice, and that is a restart. */
export function standInPlatform(
  parts: Pick<Platform, 'send' | 'fixedServerUrl'> & Partial<Omit<Platform, 'storage'>> & { storage?: MemoryStorage },
) {
  return {
    storage: new MemoryStorage(),
    tokens: memoryTokens(),
    randomBytes,
    clock: {
      now: () => Date.now(),
      after(milliseconds: number, work: () => void) {
        const timer = setTimeout(work, milliseconds);
        return () => clearTimeout(timer);
      },
    },
    reportFault(error: unknown) {
      throw error;
    },
    drawNote: async () => new TextEncoder().encode('%PDF-1.4 stand-in'),
    ...parts,
  } satisfies Platform;
}
