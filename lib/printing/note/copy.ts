import type { EditOf, Note } from '@/lib/warehouse/entries';
import type { Records } from '@/lib/warehouse/indexes';
import { changeIn } from '@/lib/warehouse/queries/shipments';
import type { Dispatch, Logo, NoteRevision } from '@/lib/warehouse/records';

/** All that one revision of a note prints. None of it can change, so every device draws the same pages. */
export interface NoteCopy {
  note: Note;
  logo?: Pick<Logo, 'dataUri' | 'width' | 'height'>;
  carrier: string;
  trackingRef: string | null;
  /** Left out on the first revision. */
  revised?: { revision: number; at: string; change: string };
  /** The server rejected its dispatch. */
  unconfirmed?: boolean;
}

function logoOf(records: Records, { sender }: Note): Logo | undefined {
  return sender.logoId ? records.get('logos', sender.logoId) : undefined;
}

export function copyOfRevision(records: Records, dispatch: Dispatch, shown: NoteRevision): NoteCopy {
  const { note } = dispatch;
  const { revision, at, carrier, trackingRef } = shown;
  const change = changeIn(dispatch, revision);
  return {
    note,
    logo: logoOf(records, note),
    carrier,
    trackingRef,
    ...(change && { revised: { revision, at, change } }),
  };
}

export function copyOfRejected(records: Records, { note, carrier, trackingRef }: EditOf<'dispatch'>): NoteCopy {
  return { note, logo: logoOf(records, note), carrier, trackingRef, unconfirmed: true };
}

/** What sets a copy apart from the original, on each of its pages and in its file's name. */
export function markOf({ revised, unconfirmed }: NoteCopy): string | null {
  return unconfirmed ? 'Not confirmed' : revised ? `Revision ${revised.revision}` : null;
}

export function titleOf(copy: NoteCopy): string {
  return ['Dispatch note', copy.note.number, markOf(copy)?.toLowerCase()].filter(Boolean).join(' ');
}
