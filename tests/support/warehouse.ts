import { randomBytes, randomUUID } from 'node:crypto';
import { dispatchOrder, pickedPacks } from '@/lib/warehouse/actions/dispatching';
import { savePurchaseOrder, saveSalesOrder } from '@/lib/warehouse/actions/orders';
import { lineForPack, pickPack } from '@/lib/warehouse/actions/picking';
import { receiveDelivery, receiveOpeningStock } from '@/lib/warehouse/actions/receiving';
import { createRecord } from '@/lib/warehouse/actions/records';
import { planAction, type Action, type Author } from '@/lib/warehouse/actions/scene';
import type { Entry } from '@/lib/warehouse/entries';
import type { Fields } from '@/lib/warehouse/fields';
import { foundingRecords } from '@/lib/warehouse/founding';
import { need, poLinesOf } from '@/lib/warehouse/lookups';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import { TABLES, type Bin, type Pack, type Product, type Table, type User } from '@/lib/warehouse/records';

type Ordered = [Product, number][];

const linesOf = (ordered: Ordered) => ordered.map(([product, qtyOrdered]) => ({ productId: product.id, qtyOrdered }));

/** A warehouse in memory on the real rules. `takeEntries` gives what was done, to push to a server. */
export class TestWarehouse {
  records = new MemoryRecords();
  author: Author;
  seq = 1;
  private entries: Entry[] = [];

  /** To seed a real server, pass its admin. */
  constructor(admin: Pick<User, 'id' | 'email'> = { id: randomUUID(), email: 'admin@example.com' }) {
    this.records.apply(foundingRecords({ id: admin.id, email: admin.email, createdAt: new Date().toISOString() }));
    this.author = { userId: admin.id, deviceId: 'test-device', now: Date.now, randomBytes };
  }

  /** Another device that knows what this one knows now, and goes its own way from here. */
  fork(author: Partial<Author> = {}) {
    const other = new TestWarehouse();
    other.records = new MemoryRecords();
    for (const table of TABLES) for (const row of this.records.all(table)) other.records.set(table, row.id, row);
    other.author = { ...this.author, deviceId: randomUUID(), ...author };
    other.seq = this.seq;
    return other;
  }

  try<T>(action: Action<T>, author: Partial<Author> = {}) {
    const outcome = planAction(this.records, { ...this.author, ...author }, action, this.seq + 1);
    if (outcome.ok) {
      this.records.apply(outcome.value.changes);
      this.entries.push(...outcome.value.entries);
      this.seq = outcome.value.changes.reduce(
        (last, { row }) => Math.max(last, row?.seq ?? 0),
        this.seq + outcome.value.entries.length,
      );
    }
    return outcome;
  }

  act<T>(action: Action<T>, author: Partial<Author> = {}): T {
    const outcome = this.try(action, author);
    if (!outcome.ok) throw new Error(`${outcome.refusal.code}: ${outcome.refusal.message}`);
    return outcome.value.value;
  }

  /** The refusal of an action that must not go through. */
  refusal(action: Action<unknown>, author: Partial<Author> = {}) {
    const outcome = this.try(action, author);
    if (outcome.ok) throw new Error('The action went through.');
    return outcome.refusal;
  }

  takeEntries() {
    return this.entries.splice(0);
  }

  get<T extends Table>(table: T, id: string | null) {
    return need(this.records, table, id);
  }

  user(email: string, fields: Partial<Fields<'users'>> = {}) {
    return this.get(
      'users',
      this.act(createRecord('users', { email, displayName: 'Picker 1', role: 'staff', active: true, ...fields })),
    );
  }

  product(sku: string, fields: Partial<Fields<'products'>> = {}) {
    const usual = {
      sku,
      name: `Product ${sku}`,
      barcode: null,
      cartonBarcode: null,
      unit: 'pcs',
      packSize: null,
      active: true,
    };
    return this.get('products', this.act(createRecord('products', { ...usual, ...fields })));
  }

  bin(code: string, fields: Partial<Fields<'bins'>> = {}) {
    return this.get(
      'bins',
      this.act(
        createRecord('bins', { code, barcode: code, zone: code.charAt(0), kind: 'storage', active: true, ...fields }),
      ),
    );
  }

  purchaseOrder(number: string, ordered: Ordered, fields: Partial<Fields<'purchaseOrders'>> = {}) {
    const order = { number, supplier: 'Sample Supplier', allowOverReceipt: false, ...fields, lines: linesOf(ordered) };
    return this.get('purchaseOrders', this.act(savePurchaseOrder(order)));
  }

  salesOrder(number: string, ordered: Ordered, fields: Partial<Fields<'salesOrders'>> = {}) {
    const order = {
      number,
      customer: 'Sample Customer',
      address: null,
      reference: null,
      ...fields,
      lines: linesOf(ordered),
    };
    return this.get('salesOrders', this.act(saveSalesOrder(order)));
  }

  /** Receives on the order's first line. */
  receive(order: { id: string }, qty: number, packSize = qty, extra: { lot?: string; expiry?: string } = {}) {
    const lines = [{ poLineId: poLinesOf(this.records, order.id)[0]!.id, rows: [{ qty, packSize, ...extra }] }];
    return this.act(receiveDelivery({ poId: order.id, lines })).packIds.map((id) => this.get('packs', id));
  }

  /** Stored packs, as opening stock. */
  stock(product: Product, bin: Bin, qty: number, packSize = qty, extra: { lot?: string; expiry?: string } = {}) {
    const { packIds } = this.act(
      receiveOpeningStock([{ productId: product.id, binId: bin.id, qty, packSize, ...extra }]),
    );
    return packIds.map((id) => this.get('packs', id));
  }

  /** Returns the pack in the tote. */
  pick(order: { id: string }, { id }: Pick<Pack, 'id'>, qty?: number) {
    const pack = this.get('packs', id);
    const line = lineForPack(this.records, order.id, this.get('bins', pack.binId), pack);
    return this.get('packs', this.act(pickPack({ line, pack, qty: qty ?? pack.qty })).packId);
  }

  dispatch(order: { id: string }, carrier = 'Sample Carrier') {
    const scannedPackIds = pickedPacks(this.records, order.id).map(({ id }) => id);
    return this.get('dispatches', this.act(dispatchOrder({ soId: order.id, scannedPackIds, carrier })));
  }
}
