import assert from 'node:assert/strict';
import type { Row, Table, User } from '@/lib/warehouse/records';
import type { Books } from './model-books';
import type { Phone } from './phone';
import { WITNESS_ORDER } from './work';
import type { World } from './world';

/*
 * What a phone must show, at any moment and in the end. Like the rest of the model, this uses none of the product's
 * rules: it is written from what the product promises.
 */

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** Each of the user's scan errors counts once: from the server if the phone's records are past its answer, else from the phone's queue. */
function checkCountedOnce({ diary, founders }: World, phone: Phone) {
  const { records, profile, replica } = phone.device!.store;
  const userId = profile.user!.id;
  if (!founders.has(userId)) return;
  const [warehouseId, epoch, seq] = replica.position!.cursor.split('.');
  const verdicts = diary.verdictsOf(`${warehouseId}.${epoch}`);
  let [least, most] = [0, 0];
  for (const deed of diary.deeds.values()) {
    if (deed.kind !== 'scan wrongly' || deed.userId !== userId || deed.shown === 'failed') continue;
    const verdict = verdicts.get(deed.id);
    const isAnswered = verdict !== undefined && verdict.seq <= Number(seq);
    if (!isAnswered && deed.phone !== phone.number) continue;
    most += 1;
    // Giving way for room never touches what the records lack, unless a restore has put them back.
    const mayBeGone = deed.excuse && (deed.excuse !== 'storage gave way' || diary.verdicts.size > 1);
    if (isAnswered ? verdict.applied : deed.shown === 'done' && !mayBeGone) least += 1;
  }
  const order = records.all('salesOrders').find(({ number }) => number === WITNESS_ORDER)!;
  const sessions = records.all('pickSessions').filter((one) => one.soId === order.id && one.userId === userId);
  const shown = sum(sessions.map(({ scanErrors }) => scanErrors));
  assert.ok(shown <= most, `Phone ${phone.number} shows an action twice: ${shown} scan errors of ${most}.`);
  assert.ok(shown >= least, `Phone ${phone.number} has stopped showing an action: ${shown} scan errors of ${least}.`);
}

export function checkScreen(world: World, phone: Phone) {
  const { records } = phone.device!.store;
  const picked = records.all('packs').filter(({ status }) => status === 'picked');
  for (const line of records.all('soLines').filter(({ finished }) => !finished)) {
    const inTote = sum(picked.filter(({ soLineId }) => soLineId === line.id).map(({ qty }) => qty));
    assert.equal(line.qtyPicked, inTote, `Phone ${phone.number} shows half an action: a line differs from its packs.`);
  }
  checkCountedOnce(world, phone);
}

type Loose = Row & Record<string, unknown>;

function asSeenBy(viewer: User, table: string, row: Loose) {
  if (viewer.role === 'admin') return row;
  if (table === 'users' && row.id !== viewer.id) return { ...row, email: '' };
  if (table === 'pickSessions' && row.userId !== viewer.id) return undefined;
  return table === 'rejections' && row.userId !== viewer.id && !row.orderId ? undefined : row;
}

/** True of what no phone may drop, however old. */
function isInUse(table: string, row: Loose) {
  if (table === 'packs') return ['received', 'stored', 'picked'].includes(row.status as string);
  if (table.endsWith('Orders')) return ['open', 'partial', 'picking', 'picked'].includes(row.status as string);
  if (table === 'rejections') return !row.settled;
  return row.finished === false || ['users', 'products', 'bins', 'organisations', 'logos'].includes(table);
}

export function checkAgreement(books: Books, phone: Phone, when: string) {
  const { records, profile, replica } = phone.device!.store;
  const viewer = books.users.get(profile.user!.id)!;
  for (const [table, rows] of Object.entries(books) as [Table, Map<string, Loose>][]) {
    const where = `Phone ${phone.number} differs from the server ${when}, in ${table}`;
    for (const held of records.all(table)) assert.ok(rows.has(held.id), `${where}: it alone has ${held.id}.`);
    for (const row of rows.values()) {
      const held = records.get(table, row.id);
      if (!held && row.seq <= replica.position!.floor && !isInUse(table, row)) continue;
      const [actual, expected] = [JSON.stringify(held), JSON.stringify(asSeenBy(viewer, table, row))];
      if (actual !== expected) assert.fail(`${where}: it has ${actual} for ${expected}.`);
    }
  }
}
