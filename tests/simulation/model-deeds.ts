import assert from 'node:assert/strict';
import type { Deed, Diary } from './diary';
import type { Books } from './model-books';

/* What became of each thing that a user did. */

type Fate = 'applied' | 'forced through' | 'in Needs attention' | 'settled by hand' | 'missing';

const editsOf = ({ entries }: Deed) => entries.flatMap((entry) => ('edit' in entry ? entry.edit : []));
const movesOf = ({ entries }: Deed) => entries.flatMap((entry) => ('movement' in entry ? entry : []));

function fateOf(deed: Deed, books: Books, answered: Set<string>): Fate {
  const rejection = books.rejections.get(deed.id);
  if (!rejection) return answered.has(deed.id) ? 'applied' : 'missing';
  const kept = rejection.entries.map(({ onBehalf, answeredBefore, ...entry }) => entry);
  assert.deepEqual(
    kept,
    JSON.parse(JSON.stringify(deed.entries)),
    `The rejection of "${deed.kind}" does not hold its entries.`,
  );
  assert.equal(rejection.userId, deed.userId, `The rejection of "${deed.kind}" is not its author's.`);
  const how = rejection.settled?.how;
  if (!how) return 'in Needs attention';
  return how === 'bookAsDone' ? 'forced through' : how === 'tryAgain' ? 'applied' : 'settled by hand';
}

/** Edits leave no ledger, so they are checked by their effects: a record that is there, and counts that add up. */
function checkEdits(applied: Deed[], books: Books) {
  const edits = applied.flatMap(editsOf);
  const deleted = new Set(edits.flatMap((edit) => (edit.kind === 'delete' ? edit.recordId : [])));
  for (const edit of edits) {
    if (edit.kind === 'receipt') assert.ok(books.receipts.has(edit.receiptId), 'A receipt is missing.');
    if (edit.kind === 'dispatch') assert.ok(books.dispatches.has(edit.dispatchId), 'A dispatch is missing.');
    if (edit.kind !== 'create') continue;
    const isDeleted = [edit.recordId, edit.fields.poId, edit.fields.soId].some((id) => deleted.has(id as string));
    assert.equal(
      books[edit.table].has(edit.recordId),
      !isDeleted,
      `A new record in ${edit.table} is missing, or a deleted one is back.`,
    );
  }
  const counted = [...books.pickSessions.values()].reduce((total, { scanErrors }) => total + scanErrors, 0);
  const scanned = applied.filter(({ kind }) => kind === 'scan wrongly').length;
  assert.equal(counted, scanned, `Actions were not applied exactly once: ${counted} scan errors for ${scanned}.`);
}

/** Returns the `basedOn` of each Movement that had to respect it. */
export function checkDeeds(diary: Diary, books: Books, answered: Set<string>) {
  const applied: Deed[] = [];
  const basedOn = new Map<string, string>();
  for (const deed of diary.deeds.values()) {
    const fate = fateOf(deed, books, answered);
    const name = `"${deed.kind}" ${deed.id} on phone ${deed.phone}`;
    if (deed.shown === 'failed') assert.equal(fate, 'missing', `${name} was shown as failed, but reached the server.`);
    if (deed.shown === 'done') {
      assert.ok(fate !== 'missing' || deed.excuse, `${name} was shown as done, and is lost.`);
      diary.count(fate === 'missing' ? `missing: ${deed.excuse}` : `fate: ${fate}`);
    }
    const isApplied = fate === 'applied' || fate === 'forced through';
    if (isApplied) applied.push(deed);
    for (const { movement, ...entry } of movesOf(deed)) {
      const logged = books.movements.get(movement.id);
      assert.equal(logged !== undefined, isApplied, `${name} is ${fate}, which the ledger does not bear out.`);
      if (!logged) continue;
      for (const fact of ['type', 'packId', 'qty', 'refId', 'userId', 'at'] as const)
        assert.equal(logged[fact], movement[fact]);
      if (entry.basedOn && fate === 'applied') basedOn.set(movement.id, entry.basedOn);
    }
  }
  assert.equal(books.movements.size, applied.flatMap(movesOf).length, 'The ledger has a Movement that nobody made.');
  checkEdits(applied, books);
  return basedOn;
}
