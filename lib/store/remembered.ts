import type { KeyValue } from './platform';
import { Signal } from './signal';
import { Turns } from './turns';

const PREFIX = 'remembered/';
/** A pick or a verification in progress: it names records, and is cleared with them. */
const WORK = 'work/';

/** Small values that outlive a restart, read without waiting. */
export class Remembered {
  readonly changed = new Signal();
  private readonly texts = new Map<string, string>();
  private readonly writes = new Turns();

  constructor(
    private readonly storage: KeyValue,
    private readonly write: (pair: [string, string]) => Promise<void>,
  ) {}

  async load(keys: string[]): Promise<void> {
    const own = keys.filter((key) => key.startsWith(PREFIX));
    const texts = await this.storage.get(own);
    own.forEach((key, at) => this.texts.set(key.slice(PREFIX.length), texts[at] ?? 'null'));
  }

  /** The value as JSON. */
  get(key: string): string | undefined {
    return this.texts.get(key);
  }

  /** Undefined forgets the key. */
  set(key: string, text: string | undefined): Promise<void> {
    if (text === undefined) this.texts.delete(key);
    else this.texts.set(key, text);
    this.changed.emit();
    return this.writes.take(() =>
      text === undefined ? this.storage.remove([PREFIX + key]) : this.write([PREFIX + key, text]),
    );
  }

  async forgetWork(): Promise<void> {
    const keys = Array.from(this.texts.keys()).filter((key) => key.startsWith(WORK));
    await Promise.all(keys.map((key) => this.set(key, undefined)));
  }
}
