import { v7 } from 'uuid';
import { applyAction } from '@/lib/warehouse/apply-action';
import { drawSerial, type RandomBytes, type SerialPrefix } from '@/lib/warehouse/barcodes';
import {
  bodyOf,
  schemaFor,
  type Edit,
  type Entry,
  type MovementEntry,
  type MovementFacts,
} from '@/lib/warehouse/entries';
import { checked } from '@/lib/warehouse/fields';
import type { Holdings } from '@/lib/warehouse/indexes';
import type { Change, Pack } from '@/lib/warehouse/records';
import { attempt, refuse, Refused, type Outcome } from '@/lib/warehouse/refusal';

export interface Author {
  userId: string;
  deviceId: string;
  now(): number;
  randomBytes: RandomBytes;
}

export function newId(author: Pick<Author, 'now' | 'randomBytes'>): string {
  return v7({ msecs: author.now(), random: author.randomBytes(16) });
}

type Unsigned<Body> = Body extends unknown ? Omit<Body, 'id' | 'userId' | 'at'> : never;
type Moved = Pick<MovementFacts, 'type' | 'qty'> & Partial<Unsigned<MovementFacts>>;

/** A working random source repeats a serial once in 10^15 draws. This many in a row means that it is broken. */
const MOST_DRAWS = 20;

/** What an action sees, and where it writes its entries. */
export class Scene {
  readonly entries: Entry[] = [];
  readonly at: string;
  private readonly drawn = new Set<string>();

  constructor(
    readonly records: Holdings,
    readonly author: Author,
  ) {
    this.at = new Date(author.now()).toISOString();
  }

  newId(): string {
    return newId(this.author);
  }

  /** A pack barcode or note number that neither this device nor this action has used. */
  newSerial(prefix: SerialPrefix): string {
    for (let draws = 0; draws < MOST_DRAWS; draws += 1) {
      const serial = drawSerial(prefix, this.author.randomBytes);
      if (
        this.drawn.has(serial) ||
        this.records.count(prefix === 'PK' ? 'packByBarcode' : 'dispatchByNoteNumber', serial) > 0
      )
        continue;
      this.drawn.add(serial);
      return serial;
    }
    return refuse('not_saved', 'This device could not make a new barcode. Restart the app.');
  }

  edit(edit: Unsigned<Edit>): void {
    this.add({ edit: this.signed(edit) });
  }

  /** Writes a Movement of the pack as it was when scanned, and returns the Movement's id. */
  move(
    pack: Pick<Pack, 'id' | 'productId' | 'binId'> & Partial<Pack>,
    moved: Moved,
    newPack?: MovementEntry['pack'],
  ): string {
    const movement = this.signed({ packId: pack.id, productId: pack.productId, fromBinId: pack.binId, ...moved });
    this.add({
      movement,
      ...(pack.lastMovementId && { basedOn: pack.lastMovementId }),
      ...(newPack && { pack: newPack }),
    });
    return movement.id;
  }

  private signed<Body>(body: Body): Body & Pick<Edit, 'id' | 'userId' | 'at'> {
    return { id: this.newId(), userId: this.author.userId, at: this.at, ...body };
  }

  /** Checked as the server will check it, so that nothing is queued that it cannot read. */
  private add(body: object): void {
    const read = attempt(() => checked(schemaFor(body), { deviceId: this.author.deviceId, ...body }));
    if (!read.ok) throw new Refused({ ...read.refusal, field: read.refusal.field?.split('.').pop() });
    read.value.actionId = bodyOf(this.entries[0] ?? read.value).id;
    this.entries.push(read.value);
  }
}

/** Something that a user does. It writes entries that stand or fall together, or refuses. */
export type Action<T> = (scene: Scene) => T;

export interface Planned<T> {
  /** Empty if there was nothing to do. The first one's id is the action's. */
  entries: Entry[];
  changes: Change[];
  value: T;
}

/** Runs an action and checks it by the rules. The records stay as they are. */
export function planAction<T>(
  records: Holdings,
  author: Author,
  action: Action<T>,
  firstSeq: number,
): Outcome<Planned<T>> {
  const scene = new Scene(records, author);
  const written = attempt(() => action(scene));
  if (!written.ok) return written;
  const { entries } = scene;
  const applied: Outcome<Change[]> =
    entries.length > 0 ? applyAction(records, entries, firstSeq) : { ok: true, value: [] };
  return applied.ok ? { ok: true, value: { entries, changes: applied.value, value: written.value } } : applied;
}
