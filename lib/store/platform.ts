import { LIMITS } from '@/lib/warehouse/limits';

/** Only the write of one key is atomic. Several keys may be written, or removed, in part. */
export interface KeyValue {
  keys(): Promise<string[]>;
  get(keys: string[]): Promise<(string | null)[]>;
  set(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns what cancels it. */
  after(milliseconds: number, work: () => void): () => void;
}

export const SIZES = {
  /** Of a snapshot's page, in UTF-16 units. Each is at most three bytes as stored, so a page is under 512 KB. */
  pageLength: 170_000,
  /** Acknowledged actions are packed into a page once there are this many: iOS slows down with each small key. */
  filedTogether: 40,
  movements: LIMITS.deviceMovements as number,
};

/** What the store is handed of the phone, the browser or a simulation. */
export interface StorePlatform {
  storage: KeyValue;
  clock: Clock;
  /** A simulation shrinks them, to reach every bound with few records. */
  sizes?: typeof SIZES;
  /** Hears of faults in background work, which carries on. */
  reportFault(error: unknown): void;
}

export function sizesOf(platform: StorePlatform): typeof SIZES {
  return platform.sizes ?? SIZES;
}

/** Lets a scan or a frame in between two slices of long work. */
export function pause(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.after(0, resolve));
}

const SLICE_MILLISECONDS = 8;

/** Gives what to await between short steps. A timer can take a whole frame, so it pauses only once a slice is used up. */
export function pacer(clock: Clock): () => Promise<void> {
  let began = clock.now();
  return async () => {
    if (Math.abs(clock.now() - began) < SLICE_MILLISECONDS) return;
    await pause(clock);
    began = clock.now();
  };
}

/** Platforms word a full disk each in their own way, so any failed write is tried again while room can be made. */
export async function insisting(write: () => Promise<void>, makeRoom: () => Promise<boolean>): Promise<void> {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!(await makeRoom())) throw error;
    }
  }
}
