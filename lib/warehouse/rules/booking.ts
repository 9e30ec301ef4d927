import { Draft } from '@/lib/warehouse/draft';
import { editIn, type EditOf, type Entry } from '@/lib/warehouse/entries';
import type { Records } from '@/lib/warehouse/indexes';
import { need, NOUNS } from '@/lib/warehouse/lookups';
import type { Table, Tables, User } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';

export interface Terms {
  firstSeq: number;
  /** The admin who sent the action on its author's behalf. */
  sentBy?: string;
  /** Set when a rejected action is run again. "Book as done" skips the `basedOn` check. */
  rerun?: 'tryAgain' | 'bookAsDone';
}

/** One action on its way through the rules: its changes so far, and what its entries need to know of each other. */
export class Booking extends Draft {
  /** The last sequence number in use. */
  seq: number;
  /** Orders whose status has to be worked out again when all entries have run. */
  readonly purchaseOrders = new Set<string>();
  readonly salesOrders = new Set<string>();
  readonly receipt: EditOf<'receipt'> | undefined;
  readonly dispatch: EditOf<'dispatch'> | undefined;

  constructor(
    base: Records,
    readonly entries: readonly Entry[],
    readonly author: User,
    readonly terms: Terms,
  ) {
    super(base);
    this.seq = terms.firstSeq - 1;
    this.receipt = editIn(entries, 'receipt');
    this.dispatch = editIn(entries, 'dispatch');
  }

  need<T extends Table>(table: T, id: string | null | undefined): Tables[T] {
    return need(this, table, id);
  }

  insert<T extends Table>(table: T, row: Omit<Tables[T], 'seq'> & { id: string }): Tables[T] {
    if (this.get(table, row.id)) refuse('already_booked', `This ${NOUNS[table]} is already booked.`);
    return this.update(table, { seq: this.seq, ...row } as Tables[T], {});
  }

  update<T extends Table>(table: T, row: Tables[T], patch: Partial<Tables[T]>): Tables[T] {
    const changed = { ...row, ...patch, seq: this.seq };
    this.set(table, row.id, changed);
    return changed;
  }

  requireAdmin(to: string): void {
    if (this.author.role !== 'admin') refuse('forbidden', `Only an administrator can ${to}.`);
  }
}
