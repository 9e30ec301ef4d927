import { savePurchaseOrder, saveSalesOrder, type LineFields } from '@/lib/warehouse/actions/orders';
import type { Action } from '@/lib/warehouse/actions/scene';
import { codeKey } from '@/lib/warehouse/barcodes';
import { FIELDS } from '@/lib/warehouse/fields';
import { refuse } from '@/lib/warehouse/refusal';
import { requireLineCount } from '@/lib/warehouse/rules/order-parts';
import { requireActiveProduct } from '@/lib/warehouse/rules/products';
import { counted, figure } from '@/lib/warehouse/wording';
import { code, line, optional, paragraph, required, wholeNumber } from './cells';
import { mapRows, mapRowsInSlices, quoted } from './faults';
import { atColumn, groupBy, lookUp, Plan, productFinder, type ImportSource, type Planner, type Stages } from './plan';
import type { SheetRow } from './sheet';

/** The cells that belong to the order and not to a line. Any one of its rows may give them. */
type Heading = Record<string, string | null | undefined>;

interface OrderKind {
  party: 'supplier' | 'customer';
  byNumber: 'purchaseOrderByNumber' | 'salesOrderByNumber';
  linesByOrder: 'poLinesByOrder' | 'soLinesByOrder';
  readHeading(row: SheetRow): Heading;
  save(order: { number: string; lines: LineFields[] }, party: string, heading: Heading): Action<string>;
}

const PURCHASES: OrderKind = {
  party: 'supplier',
  byNumber: 'purchaseOrderByNumber',
  linesByOrder: 'poLinesByOrder',
  readHeading: (row) => ({ supplier: optional(row, 'supplier', line, FIELDS.purchaseOrders.shape.supplier) }),
  save: (order, supplier) => savePurchaseOrder({ ...order, supplier, allowOverReceipt: false }),
};

const SALES: OrderKind = {
  party: 'customer',
  byNumber: 'salesOrderByNumber',
  linesByOrder: 'soLinesByOrder',
  readHeading: (row) => ({
    customer: optional(row, 'customer', line, FIELDS.salesOrders.shape.customer),
    address: optional(row, 'address', paragraph, FIELDS.salesOrders.shape.address),
    reference: optional(row, 'reference', code, FIELDS.salesOrders.shape.reference),
  }),
  save: (order, customer, { address = null, reference = null }) =>
    saveSalesOrder({ ...order, customer, address, reference }),
};

/** Equal for the same lines in any order. */
function summaryOf(lines: LineFields[]): string {
  return lines
    .map(({ productId, qtyOrdered }) => `${productId} ${qtyOrdered}`)
    .sort()
    .join();
}

function addToHeading(heading: Heading, cells: Heading, number: string): void {
  for (const [column, value] of Object.entries(cells)) {
    const earlier = heading[column];
    if (value && earlier && value !== earlier)
      refuse('invalid', `An earlier row of ${number} says ${quoted(earlier)}, and an order has one ${column}.`, column);
    heading[column] ??= value;
  }
}

async function planOrders(kind: OrderKind, rows: SheetRow[], source: ImportSource, stages: Stages): Promise<Plan> {
  const read = await mapRowsInSlices(rows, stages.read, (row) => ({
    row: row.row,
    number: required(row, 'number', code, FIELDS.salesOrders.shape.number),
    cells: kind.readHeading(row),
    sku: required(row, 'sku', code, FIELDS.products.shape.sku),
    qtyOrdered: required(row, 'quantity', wholeNumber, FIELDS.soLines.shape.qtyOrdered),
  }));
  const productOf = await productFinder(source, read);
  const known = await lookUp(
    source,
    kind.byNumber,
    read.map(({ number }) => codeKey(number)),
  );
  const knownLines = await lookUp(
    source,
    kind.linesByOrder,
    Array.from(known.values(), ([{ id }]) => id),
  );

  const headings = new Map<string, Heading>();
  const allLines = mapRows(read, ({ row, number, cells, sku, qtyOrdered }) => {
    const [key, product] = [codeKey(number), productOf(sku)];
    if (!known.has(key)) atColumn('sku', () => requireActiveProduct(product));
    const heading = headings.get(key) ?? {};
    headings.set(key, heading);
    addToHeading(heading, cells, number);
    return { row, key, number, heading, sku: product.sku, productId: product.id, qtyOrdered };
  });

  const plan = new Plan();
  const orders = Array.from(groupBy(allLines, ({ key }) => key).values(), (lines) => ({ lines, ...lines[0] }));
  await mapRowsInSlices(orders, stages.compared, ({ row, key, number, heading, lines }) => {
    const party = heading[kind.party] ?? refuse('invalid', `No row of ${number} names its ${kind.party}.`, kind.party);
    atColumn('number', () => requireLineCount(lines.length));
    const order = known.get(key)?.[0];
    if (order) {
      const stored = new Map<string, unknown>(Object.entries(order));
      const sameLines = summaryOf(lines) === summaryOf(knownLines.get(order.id) ?? []);
      const other = sameLines
        ? Object.keys(heading).find((name) => heading[name] && heading[name] !== stored.get(name))
        : 'lines';
      if (!other) return plan.note(row, 'unchanged', order.number, ['Already here']);
      const fix = 'Edit it in Admin and take its rows out of the file, or give these another number.';
      refuse('duplicate', `${order.number} already exists, and differs in its ${other}. ${fix}`, 'number');
    }
    groupBy(lines, (each) => summaryOf([each])).forEach(([first, repeat]) => {
      if (repeat) plan.warn(`Row ${repeat.row} repeats row ${first.row}, so ${number} gets that line more than once.`);
    });
    plan.steps.push({ row, rows: lines.length, action: kind.save({ number, lines }, party, heading) });
    const listed = lines.slice(0, 5).map(({ sku, qtyOrdered }) => `${figure(qtyOrdered)} × ${sku}`);
    const goods = `${counted(lines.length, 'line')}: ${listed.join(', ')}${lines.length > listed.length ? ', …' : ''}`;
    plan.note(row, 'added', number, [...Object.values(heading), goods]);
  });
  return plan;
}

export const planPurchaseOrders: Planner = (rows, source, stages) => planOrders(PURCHASES, rows, source, stages);
export const planSalesOrders: Planner = (rows, source, stages) => planOrders(SALES, rows, source, stages);
