import { randomBytes } from 'node:crypto';
import { advanceDispatch, dispatchOrder, pickedPacks } from '@/lib/warehouse/actions/dispatching';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { savePurchaseOrder, saveSalesOrder, type LineFields } from '@/lib/warehouse/actions/orders';
import { countScanError, pickPack, startPick, suggestedQuantity } from '@/lib/warehouse/actions/picking';
import { receiveDelivery } from '@/lib/warehouse/actions/receiving';
import { createRecord, saveOrganisation } from '@/lib/warehouse/actions/records';
import { planAction, type Action } from '@/lib/warehouse/actions/scene';
import { putAway } from '@/lib/warehouse/actions/storing';
import { localDay } from '@/lib/warehouse/days';
import type { Entry } from '@/lib/warehouse/entries';
import { foundingRecords, ORGANISATION_ID } from '@/lib/warehouse/founding';
import { need, poLinesOf, soLinesOf } from '@/lib/warehouse/lookups';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Pack, User } from '@/lib/warehouse/records';
import { remaining } from '@/lib/warehouse/rules/picking';
import { CARRIERS, CUSTOMERS, inHouseBarcode, PRODUCTS, SUPPLIERS, type SampleProduct } from './catalogue';

const SECOND = 1000;
const DAY = 86_400 * SECOND;

/** Products, by their place in the catalogue, and how many of each. */
type Wanted = [product: number, qty: number][];

interface SampleAction {
  author: User;
  entries: Entry[];
}

function nth<T>(list: readonly T[], turn: number): T {
  return list[turn % list.length] as T;
}

/** Plays two weeks of work through the real actions, and keeps the entries for a server to book. */
class SampleWarehouse {
  readonly actions: SampleAction[] = [];
  private readonly entries: Entry[] = [];
  private readonly records = new MemoryRecords();
  private readonly productIds: string[];
  private readonly binIds: string[];
  private readonly staffIds: string[];
  private clock = Date.now() - 15 * DAY;
  private orders = { purchase: 0, sales: 0 };

  constructor(private readonly admin: User) {
    this.records.apply(foundingRecords(admin));
    const sender = {
      name: 'Sample Trade Supplies',
      address: 'Unit 4, Canal Side Park\nSampleton',
      contact: 'dispatch@example.com',
    };
    this.act(saveOrganisation(need(this.records, 'organisations', ORGANISATION_ID), sender));
    this.staffIds = [1, 2].map((n) =>
      this.act(
        createRecord('users', {
          email: `picker${n}@example.com`,
          displayName: `Picker ${n}`,
          role: 'staff',
          active: true,
        }),
      ),
    );
    this.productIds = PRODUCTS.map(({ sku, name, unit, packSize }, index) => {
      return this.act(
        createRecord('products', {
          sku,
          name,
          unit,
          packSize,
          barcode: inHouseBarcode(index + 1),
          cartonBarcode: null,
          active: true,
        }),
      );
    });
    const codes = ['A', 'B', 'C'].flatMap((zone) =>
      ['01', '02'].flatMap((bay) => ['01', '02', '03'].map((shelf) => `${zone}-${bay}-${shelf}`)),
    );
    this.binIds = codes.map((code) =>
      this.act(
        createRecord('bins', {
          code,
          barcode: code,
          zone: code.charAt(0),
          kind: 'storage',
          active: code !== 'C-02-03',
        }),
      ),
    );
  }

  daysAgo(days: number): void {
    this.clock = Math.max(this.clock, Date.now() - days * DAY);
  }

  purchaseOrder(wanted: Wanted): string {
    const turn = this.orders.purchase++;
    return this.act(
      savePurchaseOrder({
        number: `PO-${1001 + turn}`,
        supplier: nth(SUPPLIERS, turn),
        allowOverReceipt: false,
        lines: this.lines(wanted),
      }),
    );
  }

  salesOrder(wanted: Wanted): string {
    const turn = this.orders.sales++;
    return this.act(
      saveSalesOrder({
        number: `SO-${2001 + turn}`,
        ...nth(CUSTOMERS, turn),
        reference: `JOB ${480 + turn * 7}`,
        lines: this.lines(wanted),
      }),
    );
  }

  /** Receives the order's first lines in full. */
  receive(poId: string, lineCount = Infinity): Pack[] {
    const lines = poLinesOf(this.records, poId)
      .slice(0, lineCount)
      .map(({ id, productId, qtyOrdered }) => {
        const { packSize, shelfLife } = this.sample(productId);
        const lot = shelfLife
          ? {
              lot: `L${localDay(this.clock).replaceAll('-', '').slice(2)}`,
              expiry: localDay(this.clock + shelfLife * DAY),
            }
          : {};
        return { poLineId: id, rows: [{ qty: qtyOrdered, packSize, ...lot }] };
      });
    const { packIds } = this.act(
      receiveDelivery({ poId, lines, deliveryNote: `DN ${7300 + this.entries.length}` }),
      nth(this.staffIds, 0),
    );
    return packIds.map((id) => need(this.records, 'packs', id));
  }

  labelAndStore(packs: Pack[]): void {
    this.act(markLabelsSent(packs), nth(this.staffIds, 0));
    for (const pack of packs) {
      const bin = need(this.records, 'bins', this.binIds[this.productIds.indexOf(pack.productId)]);
      this.act(putAway(pack, bin), nth(this.staffIds, 0));
    }
  }

  /** Picks the order's first lines in full, oldest pack first. */
  pick(soId: string, lineCount = Infinity): void {
    const picker = nth(this.staffIds, this.orders.sales);
    this.act(startPick(soId), picker);
    if (this.orders.sales % 3 === 0) this.act(countScanError(soId), picker);
    for (const { id, productId } of soLinesOf(this.records, soId).slice(0, lineCount)) {
      for (const pack of this.records
        .find('packsOnHandByProduct', productId)
        .filter(({ status }) => status === 'stored')) {
        const line = need(this.records, 'soLines', id);
        if (remaining(line) === 0) break;
        const { packId, parentId } = this.act(pickPack({ line, pack, qty: suggestedQuantity(line, pack) }), picker);
        if (parentId)
          this.act(markLabelsSent([packId, parentId].map((each) => need(this.records, 'packs', each))), picker);
      }
    }
  }

  ship(soId: string, steps: ('shipped' | 'delivered')[]): void {
    const turn = this.orders.sales;
    const scannedPackIds = pickedPacks(this.records, soId).map(({ id }) => id);
    const carrier = nth(CARRIERS, turn);
    const trackingRef = carrier === 'Own van' ? null : `TRK${48_210_300 + turn * 137}`;
    const dispatchId = this.act(
      dispatchOrder({ soId, scannedPackIds, carrier, trackingRef }),
      nth(this.staffIds, turn),
    );
    for (const status of steps) this.act(advanceDispatch(dispatchId, status));
  }

  private sample(productId: string): SampleProduct {
    return nth(PRODUCTS, this.productIds.indexOf(productId));
  }

  private lines(wanted: Wanted): LineFields[] {
    return wanted.map(([product, qtyOrdered]) => ({ productId: nth(this.productIds, product), qtyOrdered }));
  }

  private act<T>(action: Action<T>, userId = this.admin.id): T {
    this.clock += (20 + (this.entries.length % 5) * 10) * SECOND;
    const author = { userId, deviceId: 'demo', now: () => this.clock, randomBytes };
    const outcome = planAction(this.records, author, action, this.entries.length + 2);
    if (!outcome.ok) throw new Error(`The sample warehouse broke a rule: ${outcome.refusal.message}`);
    this.records.apply(outcome.value.changes);
    this.entries.push(...outcome.value.entries);
    this.actions.push({ author: need(this.records, 'users', userId), entries: outcome.value.entries });
    return outcome.value.value;
  }
}

/** The actions that turn a new warehouse into one with a history, and with work waiting at every step. */
export function sampleActions(admin: User): SampleAction[] {
  const warehouse = new SampleWarehouse(admin);
  const threePacksOf = (products: number[]): Wanted =>
    products.map((product) => [product, nth(PRODUCTS, product).packSize * 3]);
  for (const products of [
    [0, 1, 2, 3, 4],
    [5, 6],
    [7, 8, 9],
    [10, 11, 12, 13],
  ]) {
    warehouse.labelAndStore(warehouse.receive(warehouse.purchaseOrder(threePacksOf(products))));
  }

  const sent: Wanted[] = [
    [
      [0, 40],
      [1, 40],
      [2, 80],
    ],
    [
      [3, 20],
      [4, 6],
      [12, 2],
    ],
    [
      [8, 50],
      [7, 1],
      [10, 4],
    ],
    [
      [11, 12],
      [13, 3],
      [9, 10],
    ],
    [
      [5, 15],
      [6, 4],
      [11, 6],
    ],
  ];
  sent.forEach((wanted, index) => {
    warehouse.daysAgo(10 - index * 2);
    const soId = warehouse.salesOrder(wanted);
    warehouse.pick(soId);
    warehouse.ship(soId, index < 3 ? ['shipped', 'delivered'] : index < 4 ? ['shipped'] : []);
  });

  warehouse.daysAgo(0.1);
  warehouse.receive(
    warehouse.purchaseOrder([
      [3, 40],
      [0, 500],
      [1, 400],
    ]),
    1,
  );
  warehouse.purchaseOrder([[6, 25]]);
  warehouse.purchaseOrder([
    [8, 120],
    [7, 8],
  ]);
  warehouse.purchaseOrder([
    [11, 48],
    [12, 18],
    [13, 12],
    [10, 30],
  ]);
  warehouse.pick(
    warehouse.salesOrder([
      [4, 10],
      [10, 6],
    ]),
  );
  warehouse.pick(
    warehouse.salesOrder([
      [9, 12],
      [8, 20],
      [13, 1],
    ]),
    1,
  );
  warehouse.salesOrder([[6, 4]]);
  warehouse.salesOrder([
    [0, 150],
    [1, 150],
    [2, 300],
  ]);
  return warehouse.actions;
}
