import type { Entry } from '@/lib/warehouse/entries';

/** One thing that a user did, as seen from outside the app. */
export interface Deed {
  id: string;
  kind: string;
  phone: number;
  userId: string;
  entries: Entry[];
  /** What the screen said. It stays 'nothing' if the phone died first. */
  shown: 'nothing' | 'done' | 'failed';
  /** The `warehouseId.epoch` whose answer last reached the phone. */
  acknowledgedBy: string | null;
  /** Why it may rightly be missing in the end. All but 'discarded' matter only if a restore then loses it. */
  excuse: 'discarded' | 'signed out' | 'storage gave way' | 'older than seven days' | null;
}

export interface Verdict {
  /** The server's sequence once the push that first carried it was over. */
  seq: number;
  applied: boolean;
}

export const idOf = (entry: Entry) => ('movement' in entry ? entry.movement.id : entry.edit.id);

/** What happened, written down by the simulation as it watches screens and wires. The model judges by this alone. */
export class Diary {
  readonly deeds = new Map<string, Deed>();
  /** By `warehouseId.epoch`, and then by entry id. */
  readonly verdicts = new Map<string, Map<string, Verdict>>();
  /** How often each kind of action and of fault came up. */
  readonly tally = new Map<string, number>();

  count(event: string) {
    this.tally.set(event, (this.tally.get(event) ?? 0) + 1);
  }

  add(deed: Pick<Deed, 'kind' | 'phone' | 'userId' | 'entries'>) {
    const whole: Deed = {
      ...structuredClone(deed),
      id: idOf(deed.entries[0]!),
      shown: 'nothing',
      acknowledgedBy: null,
      excuse: null,
    };
    this.deeds.set(whole.id, whole);
    return whole;
  }

  verdictsOf(identity: string) {
    if (!this.verdicts.has(identity)) this.verdicts.set(identity, new Map());
    return this.verdicts.get(identity)!;
  }

  answered(identity: string, seq: number, answers: { id: string; status: string }[]) {
    const verdicts = this.verdictsOf(identity);
    for (const { id, status } of answers)
      if (!verdicts.has(id)) verdicts.set(id, { seq, applied: status === 'applied' });
  }

  /** A phone may forget what a server has acknowledged, but nothing else. */
  excuse(phone: number, excuse: Deed['excuse'], acknowledgedBy?: string | null) {
    for (const deed of this.deeds.values()) {
      if (deed.phone !== phone || !deed.acknowledgedBy) continue;
      if (acknowledgedBy === undefined || deed.acknowledgedBy === acknowledgedBy) deed.excuse ??= excuse;
    }
  }
}
