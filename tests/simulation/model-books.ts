import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { TABLES, type Movement, type Table, type Tables } from '@/lib/warehouse/records';
import type { Queries } from '@/server/database/schema';

/* The server's books, read straight from its tables and checked by hand-written arithmetic, with none of its rules. */

export type Books = { [T in Table]: Map<string, Tables[T]> };

export async function readBooks(queries: Queries) {
  const books: Record<string, Map<string, unknown>> = {};
  for (const table of TABLES) {
    const { rows } = await sql<{
      json: string;
    }>`select json from ${sql.table(table)} where json is not null order by seq`.execute(queries);
    books[table] = new Map(rows.map(({ json }) => JSON.parse(json)).map((row) => [row.id, row]));
    assert.equal(books[table].size, rows.length, `A record is in ${table} twice.`);
  }
  return books as Books;
}

interface Box {
  qty: number;
  binId: string | null;
  status: string;
  /** The sales order line that it was picked for. */
  lineId: string | null;
  lastMovementId: string;
}

class Stockroom {
  readonly boxes = new Map<string, Box>();
  /** By order line, of either kind. */
  readonly booked = new Map<string | null, number>();

  constructor(private readonly books: Books) {}

  replay({ id, type, packId, qty, fromBinId, toBinId, refId }: Movement) {
    const { poLineId } = this.books.packs.get(packId)!;
    if (type === 'receive') {
      this.open(packId, {
        qty,
        binId: toBinId,
        status: poLineId ? 'received' : 'stored',
        lineId: null,
        lastMovementId: id,
      });
      return this.book(poLineId, qty);
    }
    const box = this.boxes.get(packId);
    assert.ok(box, `A ${type} of a pack that never arrived.`);
    box.lastMovementId = id;
    if (type === 'adjust') {
      if (!box.binId) Object.assign(box, { qty: 0, binId: toBinId, status: 'received', lineId: null });
      box.qty += qty;
      this.book(box.lineId, qty);
      if (refId) this.book(poLineId, qty);
    } else {
      assert.notEqual(box.status, 'dispatched', `A ${type} of a pack that was already dispatched.`);
      assert.equal(fromBinId, box.binId, `A ${type} from a bin that the pack was not in.`);
      if (type !== 'split') assert.equal(qty, box.qty, `A ${type} of another quantity than the pack held.`);
    }
    if (type === 'split') {
      this.open(refId!, { ...box, qty });
      box.qty -= qty;
    } else if (type === 'pick') {
      assert.equal(box.status, 'stored', 'A pick of a pack that was not in store.');
      Object.assign(box, { binId: toBinId, status: 'picked', lineId: refId });
      this.book(refId, qty);
    } else if (type === 'dispatch') {
      assert.equal(box.status, 'picked', 'A dispatch of a pack that was not picked.');
      Object.assign(box, { binId: null, status: 'dispatched' });
    } else if (type !== 'adjust') {
      this.book(box.lineId, -qty);
      Object.assign(box, { binId: toBinId, status: 'stored', lineId: null });
    }
    assert.ok(box.qty >= 0, 'A pack went negative.');
    if (box.qty === 0) Object.assign(box, { binId: null, status: 'consumed', lineId: null });
  }

  private open(packId: string, box: Box) {
    assert.ok(!this.boxes.has(packId) && box.qty > 0, 'A pack arrived twice, or empty.');
    this.boxes.set(packId, box);
  }

  private book(lineId: string | null, qty: number) {
    this.booked.set(lineId, (this.booked.get(lineId) ?? 0) + qty);
  }
}

/** `basedOn` gives, for a Movement that nobody forced through, the one before it as its phone knew. */
export function checkLedger(books: Books, basedOn: Map<string, string>) {
  const stockroom = new Stockroom(books);
  for (const movement of books.movements.values()) {
    const last = stockroom.boxes.get(movement.packId)?.lastMovementId;
    assert.equal(basedOn.get(movement.id) ?? last, last, 'A later scan won over the first.');
    stockroom.replay(movement);
  }

  assert.equal(
    stockroom.boxes.size,
    books.packs.size,
    'The ledger does not replay to the packs: their number differs.',
  );
  for (const { id, qty, binId, status, lastMovementId } of books.packs.values()) {
    const { lineId, ...box } = stockroom.boxes.get(id)!;
    assert.deepEqual({ qty, binId, status, lastMovementId }, box, `The ledger does not replay to the packs: ${id}.`);
  }
  assert.equal(
    new Set([...books.packs.values()].map(({ barcode }) => barcode)).size,
    books.packs.size,
    'Two packs share a barcode.',
  );
  for (const { id, qtyOrdered, qtyPicked } of books.soLines.values()) {
    assert.equal(qtyPicked, stockroom.booked.get(id) ?? 0, 'A sales line differs from its picks.');
    assert.ok(qtyPicked >= 0 && qtyPicked <= qtyOrdered, 'A line is over-picked.');
  }
  for (const { id, qtyOrdered, qtyReceived } of books.poLines.values()) {
    assert.equal(qtyReceived, stockroom.booked.get(id) ?? 0, 'A purchase line differs from its receipts.');
    assert.ok(qtyReceived >= 0 && qtyReceived * 10 <= qtyOrdered * 11, 'A line is over-received.');
  }
  const dispatches = [...books.dispatches.values()];
  assert.equal(new Set(dispatches.map(({ soId }) => soId)).size, dispatches.length, 'An order was dispatched twice.');
  for (const { id, note } of dispatches) {
    const left = [...books.movements.values()].filter(({ type, refId }) => type === 'dispatch' && refId === id);
    assert.deepEqual(
      note.lines.flatMap(({ packs }) => packs.map(({ barcode, qty }) => `${barcode} ${qty}`)).sort(),
      left.map(({ packId, qty }) => `${books.packs.get(packId)!.barcode} ${qty}`).sort(),
      'A note differs from what left.',
    );
  }
}
