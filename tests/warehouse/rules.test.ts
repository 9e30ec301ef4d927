import { beforeEach, describe, expect, test } from 'vitest';
import { advanceDispatch, dispatchOrder, reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import * as orders from '@/lib/warehouse/actions/orders';
import { countScanError, pickPack, startPick } from '@/lib/warehouse/actions/picking';
import { receiveDelivery, undoReceipt } from '@/lib/warehouse/actions/receiving';
import { createRecord, deleteRecord, updateRecord } from '@/lib/warehouse/actions/records';
import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import { RECEIVING_BIN_ID, TOTE_BIN_ID } from '@/lib/warehouse/founding';
import { poLinesOf, soLinesOf } from '@/lib/warehouse/lookups';
import type { Bin, Product } from '@/lib/warehouse/records';
import { isLive } from '@/lib/warehouse/retention';
import { TestWarehouse } from '@/tests/support/warehouse';

let w: TestWarehouse;
let bolt: Product;
let bin: Bin;

beforeEach(() => {
  w = new TestWarehouse();
  bolt = w.product('BOLT-M8', { barcode: '036000291452' });
  bin = w.bin('A-01-03');
});

const poLine = (order: { id: string }) => poLinesOf(w.records, order.id)[0]!;
const soLine = (order: { id: string }) => soLinesOf(w.records, order.id)[0]!;
const delivery = (order: { id: string }, qty: number, packSize = qty) =>
  receiveDelivery({ poId: order.id, lines: [{ poLineId: poLine(order).id, rows: [{ qty, packSize }] }] });

describe('receiving', () => {
  test('25 by tens makes 10, 10 and 5 in RECEIVING, and closes the order', () => {
    const order = w.purchaseOrder('PO-1', [[bolt, 25]]);
    const packs = w.receive(order, 25, 10);
    expect(packs.map(({ qty, binId, position }) => [qty, binId, position])).toEqual([
      [10, RECEIVING_BIN_ID, 1],
      [10, RECEIVING_BIN_ID, 2],
      [5, RECEIVING_BIN_ID, 3],
    ]);
    expect(w.get('purchaseOrders', order.id).status).toBe('closed');
    expect(w.get('products', bolt.id).packSize).toBe(10);
  });

  test('over-receipt needs leave, and stops at a tenth', () => {
    const order = w.purchaseOrder('PO-1', [[bolt, 100]]);
    w.receive(order, 100);
    expect(w.refusal(delivery(order, 1)).code).toBe('over_receipt');
    w.act(updateRecord('purchaseOrders', order, { allowOverReceipt: true }));
    expect(w.refusal(delivery(order, 11, 2)).message).toContain('At most 10 more');
    w.receive(order, 10);
    expect(poLine(order).qtyReceived).toBe(110);
  });

  test.each([0, -1, 2.5, NaN])('a quantity of %s is refused, and changes nothing', (qty) => {
    const order = w.purchaseOrder('PO-1', [[bolt, 25]]);
    expect(w.refusal(delivery(order, qty, 10))).toMatchObject({ code: 'invalid', field: 'qty' });
    expect(w.records.all('receipts')).toEqual([]);
  });

  test('a billion single packs are refused without being made', () => {
    const order = w.purchaseOrder('PO-1', [[bolt, 1e9]]);
    expect(w.refusal(delivery(order, 1e9, 1)).code).toBe('too_many');
  });

  test('an undone receipt voids its packs and revives the order whole', () => {
    const order = w.purchaseOrder('PO-1', [[bolt, 20]]);
    const [first, second] = w.receive(order, 20, 10);
    expect(isLive('poLines', poLine(order))).toBe(false);
    w.act(undoReceipt([first!], 'Counted twice'));
    const revived = w.get('purchaseOrders', order.id);
    expect(w.get('packs', first!.id)).toMatchObject({ voided: true, qty: 0, status: 'consumed', binId: null });
    expect(revived.status).toBe('partial');
    expect(poLine(order)).toMatchObject({ qtyReceived: 10, finished: false, seq: revived.seq });
    expect(w.get('receipts', second!.receiptId)).toMatchObject({
      finished: false,
      seq: revived.seq,
      lines: [{ qty: 20, qtyUndone: 10 }],
    });
    expect(w.refusal(adjustPack(w.get('packs', first!.id), 10, 'Found')).message).toContain('void');
  });

  test('a split pack cannot be taken off its receipt', () => {
    const [pack] = w.receive(w.purchaseOrder('PO-1', [[bolt, 10]]), 10);
    w.act(putAway(pack!, bin));
    w.pick(w.salesOrder('SO-1', [[bolt, 4]]), pack!, 4);
    expect(w.refusal(undoReceipt([w.get('packs', pack!.id)], 'Wrong')).message).toContain('split');
  });
});

describe('picking', () => {
  test("a part pick splits the pack, and the child keeps its parent's age, lot and expiry", () => {
    const [pack] = w.stock(bolt, bin, 10, 10, { lot: 'L7', expiry: '2030-01-31' });
    w.author.now = () => Date.parse('2031-01-01T00:00:00Z');
    const child = w.pick(w.salesOrder('SO-1', [[bolt, 4]]), pack!, 4);
    expect(child).toMatchObject({
      qty: 4,
      status: 'picked',
      binId: TOTE_BIN_ID,
      parentPackId: pack!.id,
      lot: 'L7',
      expiry: '2030-01-31',
      receivedAt: pack!.receivedAt,
    });
    expect(w.get('packs', pack!.id)).toMatchObject({ qty: 6, status: 'stored', labelSentAt: null });
    expect(w.records.all('movements').map(({ type }) => type)).toEqual(['receive', 'split', 'pick']);
  });

  test('nothing is over-picked, and a second tap picks nothing', () => {
    const [pack] = w.stock(bolt, bin, 10);
    const order = w.salesOrder('SO-1', [[bolt, 8]]);
    expect(w.refusal(pickPack({ line: soLine(order), pack: pack!, qty: 9 })).code).toBe('over_pick');
    const tap = pickPack({ line: soLine(order), pack: pack!, qty: 2 });
    w.act(tap);
    expect(w.refusal(tap).code).toBe('pack_already_used');
    expect(soLine(order).qtyPicked).toBe(2);
  });

  test('a session counts its scans and lines, and ends with the last pick', () => {
    const [pack] = w.stock(bolt, bin, 4);
    const order = w.salesOrder('SO-1', [[bolt, 4]]);
    w.act(startPick(order.id));
    w.act(startPick(order.id));
    w.act(countScanError(order.id));
    w.pick(order, pack!);
    expect(w.records.all('pickSessions')).toMatchObject([
      { scanErrors: 1, scansAccepted: 2, linesCompleted: 1, finishedAt: expect.any(String) },
    ]);
  });

  test('putting a picked pack back, or adjusting it, reopens its line', () => {
    const [first, second] = w.stock(bolt, bin, 8, 4);
    const order = w.salesOrder('SO-1', [[bolt, 8]]);
    const picked = [w.pick(order, first!), w.pick(order, second!)];
    w.act(putAway(picked[0]!, bin));
    w.act(adjustPack(picked[1]!, 3, 'One broken'));
    expect(soLine(order).qtyPicked).toBe(3);
    expect(w.get('salesOrders', order.id)).toMatchObject({ status: 'picking', packCount: 1 });
  });

  test('a cancelled order stays on devices until its packs are back', () => {
    const order = w.salesOrder('SO-1', [[bolt, 8]]);
    const picked = w.pick(order, w.stock(bolt, bin, 4)[0]!);
    w.act(orders.cancelSalesOrder(order.id));
    expect(isLive('salesOrders', w.get('salesOrders', order.id))).toBe(true);
    w.act(putAway(picked, bin));
    expect(isLive('salesOrders', w.get('salesOrders', order.id))).toBe(false);
  });
});

describe('dispatching', () => {
  test('only the exact set of picked packs leaves, and only once', () => {
    const order = w.salesOrder('SO-1', [[bolt, 8]]);
    const [a, b] = w.stock(bolt, bin, 8, 4).map((pack) => w.pick(order, pack).id);
    const send = (...scannedPackIds: string[]) => dispatchOrder({ soId: order.id, scannedPackIds, carrier: 'Van' });
    expect(w.refusal(send(a!)).code).toBe('dispatch_mismatch');
    expect(w.refusal(send(a!, a!)).code).toBe('dispatch_mismatch');
    w.act(send(b!, a!));
    expect(w.get('packs', a!)).toMatchObject({ status: 'dispatched', binId: null });
    expect(w.refusal(send(a!, b!)).code).toBe('order_closed');
  });

  test('a short release sends what there is, and its rest is ordered once', () => {
    const order = w.salesOrder('SO-1', [[bolt, 10]]);
    const scannedPackIds = [w.pick(order, w.stock(bolt, bin, 8)[0]!).id];
    expect(w.refusal(dispatchOrder({ soId: order.id, scannedPackIds, carrier: 'Van' })).code).toBe('order_not_picked');
    w.act(orders.releaseShort(order.id, 'Out of stock'));
    const rest = w.get('salesOrders', w.act(orders.orderTheRest(order.id)));
    expect([rest.number, soLine(rest).qtyOrdered]).toEqual(['SO-1-R1', 2]);
    expect(w.refusal(orders.orderTheRest(order.id)).code).toBe('in_use');
    expect(w.refusal(orders.resumePicking(order.id)).code).toBe('in_use');
    expect(w.dispatch(order).note.lines).toMatchObject([{ ordered: 10, sent: 8 }]);
  });

  test('a shortfall that has its own order is not picked again when every pack is put back', () => {
    const order = w.salesOrder('SO-1', [[bolt, 10]]);
    const picked = w.pick(order, w.stock(bolt, bin, 8)[0]!);
    w.act(orders.releaseShort(order.id, 'Out of stock'));
    const restId = w.act(orders.orderTheRest(order.id));
    w.act(putAway(picked, bin));
    expect(w.refusal(startPick(order.id)).code).toBe('order_closed');

    w.act(orders.cancelSalesOrder(restId));
    w.act(orders.resumePicking(order.id));
    expect(w.get('salesOrders', order.id).status).toBe('picking');
  });

  test('a pack that is put back reopens its line once the order for the rest is cancelled', () => {
    const order = w.salesOrder('SO-1', [[bolt, 10]]);
    const [picked] = w.stock(bolt, bin, 8, 4).map((pack) => w.pick(order, pack));
    w.act(orders.releaseShort(order.id, 'Out of stock'));
    w.act(orders.cancelSalesOrder(w.act(orders.orderTheRest(order.id))));
    w.act(putAway(picked!, bin));
    expect(w.get('salesOrders', order.id)).toMatchObject({ status: 'picking', releasedShortReason: null });
  });

  test('a line that is put back and picked again counts as one completed line', () => {
    const order = w.salesOrder('SO-1', [[bolt, 4]]);
    const picked = w.pick(order, w.stock(bolt, bin, 4)[0]!);
    w.act(putAway(picked, bin));
    w.pick(order, picked);
    const sessions = w.records.find('pickSessionsByOrder', order.id);
    expect(sessions.reduce((lines, { linesCompleted }) => lines + linesCompleted, 0)).toBe(1);
  });

  test('a shipment keeps its revisions, and only moves forward', () => {
    const order = w.salesOrder('SO-1', [[bolt, 4]]);
    w.pick(order, w.stock(bolt, bin, 4)[0]!);
    const dispatch = w.dispatch(order, 'Van');
    w.act(reviseDispatch(dispatch, { carrier: 'Van', trackingRef: 'T1' }));
    w.act(advanceDispatch(dispatch.id, 'delivered'));
    w.act(advanceDispatch(dispatch.id, 'shipped'));
    expect(w.get('dispatches', dispatch.id)).toMatchObject({
      status: 'delivered',
      revisions: [{ trackingRef: null }, { trackingRef: 'T1' }],
    });
  });

  test('goods come back into RECEIVING, but no more than left', () => {
    const order = w.salesOrder('SO-1', [[bolt, 4]]);
    const { id } = w.pick(order, w.stock(bolt, bin, 4)[0]!);
    w.dispatch(order);
    expect(w.refusal(adjustPack(w.get('packs', id), 5, 'Returned')).message).toContain('Only 4');
    w.act(adjustPack(w.get('packs', id), 3, 'Returned'));
    expect(w.get('packs', id)).toMatchObject({ qty: 3, status: 'received', binId: RECEIVING_BIN_ID });
    expect(w.get('salesOrders', order.id).status).toBe('dispatched');
  });
});

describe('keeping records', () => {
  test('staff cannot edit records or adjust stock', () => {
    const staff = { userId: w.user('picker@example.com').id };
    const [pack] = w.stock(bolt, bin, 4);
    expect(w.refusal(updateRecord('products', bolt, { name: 'Mine' }), staff).code).toBe('forbidden');
    expect(w.refusal(adjustPack(pack!, 1, 'Lost'), staff).code).toBe('forbidden');
    expect(w.refusal(adjustPack(pack!, 1, ' ')).field).toBe('reason');
  });

  test('no code means two things, in any spelling', () => {
    const asBin = (barcode: string) =>
      createRecord('bins', { code: 'B-1', barcode, zone: '', kind: 'storage', active: true });
    expect(w.refusal(asBin('0036000291452')).message).toContain('product BOLT-M8');
    expect(w.refusal(asBin('a-01-03')).message).toContain('bin A-01-03');
    expect(w.refusal(asBin('pkO123456789')).message).toContain('pack label');
  });

  test('the last admin, system bins and bins with stock stay active', () => {
    w.stock(bolt, bin, 4);
    expect(w.refusal(updateRecord('users', w.get('users', w.author.userId), { role: 'staff' })).code).toBe('in_use');
    expect(w.refusal(updateRecord('bins', w.get('bins', TOTE_BIN_ID), { active: false })).message).toContain(
      'system bin',
    );
    expect(w.refusal(updateRecord('bins', bin, { active: false })).message).toContain('holds stock');
  });

  test("only one's own draft is deleted, and no line goes below what was received", () => {
    const otherAdmin = { userId: w.user('office@example.com', { role: 'admin' }).id };
    const [draft, active] = [w.purchaseOrder('PO-1', [[bolt, 5]]), w.purchaseOrder('PO-2', [[bolt, 5]])];
    w.receive(active, 3);
    expect(w.refusal(deleteRecord('purchaseOrders', draft.id), otherAdmin).message).toContain('author');
    expect(w.refusal(deleteRecord('purchaseOrders', active.id)).message).toContain('only be cancelled');
    expect(w.refusal(updateRecord('poLines', poLine(active), { qtyOrdered: 2 })).code).toBe('in_use');
    w.act(deleteRecord('purchaseOrders', draft.id));
    expect(w.records.all('poLines')).toHaveLength(1);
  });
});
