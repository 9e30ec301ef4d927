import type { StorePlatform } from '@/lib/store/platform';
import type { RandomBytes } from '@/lib/warehouse/barcodes';
import type { Holdings } from '@/lib/warehouse/indexes';
import type { Dispatch, NoteRevision } from '@/lib/warehouse/records';

export interface Outgoing {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
}

export interface Incoming {
  status: number;
  headers: { get(name: string): string | null };
  body?: ReadableStream<Uint8Array> | null;
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export type DrawNote = (records: Holdings, dispatch: Dispatch, revision: NoteRevision) => Promise<Uint8Array>;

/** All that the store and sync are handed of the phone, the browser or a simulation. */
export interface Platform extends StorePlatform {
  /** As much of `fetch` as is used. */
  send(url: string, request: Outgoing): Promise<Incoming>;
  tokens: TokenStore;
  randomBytes: RandomBytes;
  drawNote: DrawNote;
  /** Set in a browser, which talks only to the server that it came from. */
  fixedServerUrl?: string;
}
