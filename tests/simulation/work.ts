import * as dispatching from '@/lib/warehouse/actions/dispatching';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import * as orders from '@/lib/warehouse/actions/orders';
import * as picking from '@/lib/warehouse/actions/picking';
import { receiveDelivery, receiveOpeningStock, undoReceipt } from '@/lib/warehouse/actions/receiving';
import { createRecord, deleteRecord, saveOrganisation, updateRecord } from '@/lib/warehouse/actions/records';
import type { Action } from '@/lib/warehouse/actions/scene';
import { settleRejection } from '@/lib/warehouse/actions/settling';
import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import type { Holdings } from '@/lib/warehouse/indexes';
import type { Pack, Table, Tables, User } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { settlementsFor } from '@/lib/warehouse/rules/settling';
import type { Chance } from './chance';
import { ADMIN_EMAIL } from './host';

/** An order that is never picked. Scan errors on it always fit and only ever add one, so they show any action that is counted twice or not at all. */
export const WITNESS_ORDER = 'SO-WITNESS';

/** What a user has in front of them when they decide what to do. */
class Floor {
  constructor(
    readonly records: Holdings,
    readonly user: User,
    readonly chance: Chance,
  ) {}

  any<T extends Table>(table: T, fits: (row: Tables[T]) => unknown = () => true): Tables[T] {
    const rows = this.records.all(table).filter(fits);
    return rows.length > 0 ? this.chance.oneOf(rows) : refuse('not_found', 'Nothing to do.');
  }

  pack(...statuses: Pack['status'][]) {
    return this.any('packs', ({ status }) => statuses.includes(status));
  }

  shelf() {
    return this.any('bins', ({ kind }) => kind === 'storage');
  }

  salesOrder(...statuses: string[]) {
    return this.any('salesOrders', ({ status, number }) => statuses.includes(status) && number !== WITNESS_ORDER);
  }

  purchaseOrder(...statuses: string[]) {
    return this.any('purchaseOrders', ({ status }) => statuses.includes(status));
  }

  /** From few enough that two offline admins sometimes choose the same. */
  name(prefix: string) {
    return `${prefix}${this.chance.between(10, 30)}`;
  }

  lines(most: number) {
    const line = () => ({ productId: this.any('products').id, qtyOrdered: this.chance.between(1, most) });
    return Array.from({ length: this.chance.between(1, 2) }, line);
  }
}

type Job = [weight: number, plan: (floor: Floor) => Action<unknown>];

const FLOOR_JOBS: Record<string, Job> = {
  receive: [
    5,
    (floor) => {
      const line = floor.any('poLines', ({ finished }) => !finished);
      const qty = floor.chance.between(1, Math.max(1, line.qtyOrdered - line.qtyReceived + 1));
      const rows = [
        { qty, packSize: Math.ceil(qty / floor.chance.between(1, 3)), lot: floor.chance.oneOf([null, 'L-📦']) },
      ];
      const refused = floor.chance.happens(0.2) ? { qty: 1, reason: 'Crushed' } : null;
      return receiveDelivery({ poId: line.poId, lines: [{ poLineId: line.id, rows, refused }] });
    },
  ],
  'put away': [6, (floor) => putAway(floor.pack('received'), floor.shelf())],
  move: [3, (floor) => putAway(floor.pack('stored'), floor.shelf())],
  'put back': [1, (floor) => putAway(floor.pack('picked'), floor.shelf())],
  'send labels': [2, (floor) => markLabelsSent([floor.pack('received', 'stored', 'picked')])],
  'start a pick': [1, (floor) => picking.startPick(floor.salesOrder('open', 'picking').id)],
  pick: [
    12,
    (floor) => {
      const order = floor.salesOrder('open', 'picking');
      const line = floor.any(
        'soLines',
        ({ soId, qtyPicked, qtyOrdered }) => soId === order.id && qtyPicked < qtyOrdered,
      );
      const pack = floor.any('packs', ({ status, productId }) => status === 'stored' && productId === line.productId);
      const most = picking.suggestedQuantity(line, pack);
      return picking.pickPack({ line, pack, qty: floor.chance.happens(0.7) ? most : floor.chance.between(1, most) });
    },
  ],
  'scan wrongly': [
    8,
    (floor) => picking.countScanError(floor.any('salesOrders', ({ number }) => number === WITNESS_ORDER).id),
  ],
  dispatch: [
    8,
    (floor) => {
      const soId = floor.salesOrder('picked').id;
      const scannedPackIds = dispatching.pickedPacks(floor.records, soId).map(({ id }) => id);
      return dispatching.dispatchOrder({ soId, scannedPackIds, carrier: 'Van' });
    },
  ],
  'revise a note': [
    1,
    (floor) => dispatching.reviseDispatch(floor.any('dispatches'), { carrier: 'Van', trackingRef: floor.name('T') }),
  ],
  'advance a shipment': [
    1,
    (floor) => dispatching.advanceDispatch(floor.any('dispatches').id, floor.chance.oneOf(['shipped', 'delivered'])),
  ],
  settle: [
    12,
    (floor) => {
      const rejection = floor.any('rejections', (one) => !one.settled && settlementsFor(floor.user, one).length > 0);
      return settleRejection(rejection.id, floor.chance.oneOf(settlementsFor(floor.user, rejection)));
    },
  ],
};

const OFFICE_JOBS: Record<string, Job> = {
  'book as done': [5, (floor) => settleRejection(floor.any('rejections', ({ settled }) => !settled).id, 'bookAsDone')],
  adjust: [3, (floor) => adjustPack(floor.any('packs'), floor.chance.between(0, 8), 'Counted')],
  'undo a receipt': [2, (floor) => undoReceipt([floor.pack('received', 'stored')], 'Wrong order')],
  'book opening stock': [
    1,
    (floor) =>
      receiveOpeningStock([{ productId: floor.any('products').id, binId: floor.shelf().id, qty: 9, packSize: 5 }]),
  ],
  'add a product': [
    1,
    (floor) =>
      createRecord('products', {
        sku: floor.name('P'),
        name: 'Écrou',
        barcode: null,
        cartonBarcode: null,
        unit: 'pcs',
        packSize: null,
        active: true,
      }),
  ],
  'edit a product': [
    1,
    (floor) =>
      updateRecord('products', floor.any('products'), { name: floor.name('Nut '), active: floor.chance.happens(0.8) }),
  ],
  'add a bin': [
    1,
    (floor) => {
      const code = floor.name('B-');
      return createRecord('bins', { code, barcode: code, zone: 'B', kind: 'storage', active: true });
    },
  ],
  'edit a bin': [
    2,
    (floor) => updateRecord('bins', floor.shelf(), { zone: floor.name('Z'), active: floor.chance.happens(0.4) }),
  ],
  'add a user': [
    1,
    (floor) =>
      createRecord('users', {
        email: `${floor.name('picker')}@example.com`,
        displayName: 'Picker',
        role: 'staff',
        active: true,
      }),
  ],
  'change a role': [
    1,
    (floor) => {
      const user = floor.any('users', ({ email }) => email !== ADMIN_EMAIL);
      return updateRecord('users', user, { role: user.role === 'admin' ? 'staff' : 'admin' });
    },
  ],
  'disable or enable a user': [
    1,
    (floor) => {
      const user = floor.any('users', ({ email }) => email !== ADMIN_EMAIL);
      return updateRecord('users', user, { active: !user.active });
    },
  ],
  'edit the organisation': [
    0.5,
    (floor) =>
      saveOrganisation(
        floor.any('organisations'),
        { name: floor.name('Depot '), address: null, contact: null },
        { dataUri: 'data:image/png;base64,iVBORw0KGgo=', width: 1, height: 1 },
      ),
  ],
  'add a purchase order': [
    2,
    (floor) =>
      orders.savePurchaseOrder({
        number: floor.name('PO-'),
        supplier: 'Supplier',
        allowOverReceipt: floor.chance.happens(0.5),
        lines: floor.lines(20),
      }),
  ],
  'change a purchase line': [
    1,
    (floor) => updateRecord('poLines', floor.any('poLines'), { qtyOrdered: floor.chance.between(5, 40) }),
  ],
  'delete a purchase order': [
    3,
    (floor) => deleteRecord('purchaseOrders', floor.purchaseOrder('open', 'cancelled').id),
  ],
  'close short': [0.7, (floor) => orders.closeShort(floor.purchaseOrder('partial').id, 'Sold out')],
  'cancel a purchase order': [0.7, (floor) => orders.cancelPurchaseOrder(floor.purchaseOrder('open', 'partial').id)],
  'reopen a purchase order': [2, (floor) => orders.reopenPurchaseOrder(floor.purchaseOrder('closed', 'cancelled').id)],
  'add a sales order': [
    4,
    (floor) =>
      orders.saveSalesOrder({
        number: floor.name('SO-'),
        customer: 'Customer',
        address: null,
        reference: null,
        lines: floor.lines(6),
      }),
  ],
  'edit a sales order': [
    1.5,
    (floor) => {
      const order = floor.salesOrder('open', 'picking', 'picked');
      const lines = floor.records.find('soLinesByOrder', order.id);
      const kept = lines
        .filter(() => floor.chance.happens(0.8))
        .map((line) => ({ ...line, qtyOrdered: floor.chance.between(1, 8) }));
      const { number, customer, address, reference } = order;
      return orders.saveSalesOrder(
        { number, customer, address, reference, lines: [...kept, ...floor.lines(3).slice(1)] },
        { order, lines },
      );
    },
  ],
  'delete a sales order': [
    2,
    (floor) => deleteRecord('salesOrders', floor.salesOrder('open', 'picking', 'cancelled').id),
  ],
  'cancel a sales order': [1, (floor) => orders.cancelSalesOrder(floor.salesOrder('open', 'picking', 'picked').id)],
  'release short': [2, (floor) => orders.releaseShort(floor.salesOrder('picking').id, 'No stock')],
  'order the rest': [
    8,
    (floor) => orders.orderTheRest(floor.any('salesOrders', (order) => order.releasedShortReason).id),
  ],
  'resume picking': [2, (floor) => orders.resumePicking(floor.salesOrder('cancelled', 'picked').id)],
};

export const KINDS_OF_WORK = Object.keys({ ...FLOOR_JOBS, ...OFFICE_JOBS });

/** Something for that user to try. It is refused if there is nothing to do it to. */
export function chooseWork(user: User, chance: Chance): { kind: string; action: Action<unknown> } {
  const jobs = Object.entries(user.role === 'admin' && chance.happens(0.6) ? OFFICE_JOBS : FLOOR_JOBS);
  const [kind, [, plan]] = chance.weighted(jobs.map((job) => [job[1][0], job] as const));
  return { kind, action: (scene) => plan(new Floor(scene.records, user, chance))(scene) };
}
