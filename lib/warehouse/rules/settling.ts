import { bodyOf, editIn, type EditOf, type Entry } from '@/lib/warehouse/entries';
import { LISTED, type Records } from '@/lib/warehouse/indexes';
import { byRejectionAge } from '@/lib/warehouse/ordering';
import type { Change, Rejection, Settlement, User } from '@/lib/warehouse/records';
import { refuse, Refused, type Outcome } from '@/lib/warehouse/refusal';
import type { Booking, Terms } from './booking';

/** The ways in which that user may settle it. A dispatch is for an admin, since its goods may have left. */
export function settlementsFor(user: User, rejection: Rejection): Settlement[] {
  if (user.role === 'admin') return ['putBack', 'tryAgain', 'bookAsDone', 'adjusted'];
  return rejection.userId === user.id && !editIn(rejection.entries, 'dispatch') ? ['putBack', 'tryAgain'] : [];
}

function idsMadeBy(entry: Entry): (string | null)[] {
  if ('movement' in entry) {
    const { id, type, packId, refId } = entry.movement;
    return [id, type === 'receive' ? packId : type === 'split' ? refId : null];
  }
  const { edit } = entry;
  return [edit.kind === 'create' ? edit.recordId : edit.kind === 'dispatch' ? edit.dispatchId : null];
}

function valuesNamedBy(entry: Entry): unknown[] {
  const own = Object.values(bodyOf(entry));
  if ('movement' in entry) return [...own, entry.basedOn, entry.pack?.poLineId];
  return 'fields' in entry.edit ? [...own, ...Object.values(entry.edit.fields)] : own;
}

export function openRejectionsInOrder(records: Records): Rejection[] {
  return records.find('openRejections', LISTED).sort(byRejectionAge);
}

/** The author's later rejections that name what this one would have made, directly or through each other. */
export function builtOn(records: Records, root: Rejection): Rejection[] {
  const made = new Set<unknown>();
  const include = ({ entries }: Rejection): void => entries.flatMap(idsMadeBy).forEach((id) => id && made.add(id));
  include(root);
  return openRejectionsInOrder(records).filter((later) => {
    if (later.rejectedSeq <= root.rejectedSeq || later.userId !== root.userId) return false;
    const builds = later.entries.some((entry) => valuesNamedBy(entry).some((value) => made.has(value)));
    if (builds) include(later);
    return builds;
  });
}

/** Handed in, because running an action is what calls these rules. */
type Run = (
  records: Records,
  entries: readonly Entry[],
  terms: Terms,
) => Outcome<{ changes: Change[]; lastSeq: number }>;

function rerun(booking: Booking, run: Run, rejection: Rejection, how: Terms['rerun']): Outcome<unknown> {
  const outcome = run(booking, rejection.entries, { firstSeq: booking.seq + 1, rerun: how });
  if (outcome.ok) {
    booking.apply(outcome.value.changes);
    booking.seq = outcome.value.lastSeq;
  }
  return outcome;
}

export function settle(booking: Booking, { rejectionId, how, userId, at }: EditOf<'settle'>, run: Run): void {
  const rejection = booking.need('rejections', rejectionId);
  if (!settlementsFor(booking.author, rejection).includes(how))
    refuse('forbidden', 'Only an administrator can settle this.');
  if (rejection.settled?.how === how) return;
  if (rejection.settled) refuse('already_booked', 'Someone else has settled this in another way.');
  const settled = { how, userId, at };
  booking.update('rejections', rejection, { settled });
  if (how !== 'tryAgain' && how !== 'bookAsDone') return;

  const followers = builtOn(booking, rejection);
  const outcome = rerun(booking, run, rejection, how);
  if (!outcome.ok) throw new Refused(outcome.refusal);
  // One that still does not fit stays in Needs attention.
  for (const { id } of followers) {
    const follower = booking.need('rejections', id);
    if (!follower.settled && rerun(booking, run, follower, 'tryAgain').ok)
      booking.update('rejections', follower, { settled });
  }
}
