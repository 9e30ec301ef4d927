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

/** What the store is handed of the phone, the browser or a simulation. */
export interface StorePlatform {
  storage: KeyValue;
  clock: Clock;
  /** Hears of faults in background work, which carries on. */
  reportFault(error: unknown): void;
}

/** Lets a scan or a frame in between two slices of long work. */
export function pause(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.after(0, resolve));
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
