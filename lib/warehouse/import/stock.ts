import { receiveOpeningStock, type OpeningStock } from '@/lib/warehouse/actions/receiving';
import { barcodeKey } from '@/lib/warehouse/barcodes';
import { dayInWords } from '@/lib/warehouse/days';
import { day, FIELDS, lot, quantity } from '@/lib/warehouse/fields';
import { LIMITS } from '@/lib/warehouse/limits';
import { describePacks, packCount, packSizeQuantity } from '@/lib/warehouse/pack-plan';
import type { Bin, Product } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { requireActiveProduct } from '@/lib/warehouse/rules/products';
import { requirePackLimit } from '@/lib/warehouse/rules/receiving';
import { requireStorageBin } from '@/lib/warehouse/rules/storing';
import { figure } from '@/lib/warehouse/wording';
import { code, optional, required, wholeNumber } from './cells';
import { readDay } from './dates';
import { mapRows, mapRowsInSlices, quoted, refuseFile, Unsettled } from './faults';
import {
  atColumn,
  lookUp,
  Plan,
  productFinder,
  type BookedStock,
  type ImportSource,
  type Planner,
  type Stages,
} from './plan';
import type { DateOrder } from './report';
import type { SheetRow } from './sheet';

interface StockRow extends BookedStock {
  row: number;
  product: Product;
  bin: Bin;
  binId: string;
  packSize: number;
}

/** As many as rows, so that a wrong pack size cannot flood every phone. */
const MOST_PACKS = LIMITS.importRows;
const countedUnits = quantity('Quantity', 0);

async function readStock(
  rows: SheetRow[],
  source: ImportSource,
  stages: Stages,
  dates?: DateOrder,
): Promise<StockRow[]> {
  const read = await mapRowsInSlices(rows, stages.read, (row) => ({
    row: row.row,
    sku: required(row, 'sku', code, FIELDS.products.shape.sku),
    binCode: required(row, 'bin', code, FIELDS.bins.shape.barcode),
    qty: required(row, 'quantity', wholeNumber, countedUnits),
    packSize: optional(row, 'pack size', wholeNumber, packSizeQuantity),
    lot: optional(row, 'lot', code, lot) ?? null,
    expiry: optional(row, 'expiry', (text) => readDay(text, dates), day) ?? null,
  }));
  const productOf = await productFinder(source, read);
  const keys = read.map(({ binCode }) => barcodeKey(binCode));
  const [byCode, byBarcode] = [await lookUp(source, 'binByCode', keys), await lookUp(source, 'binByBarcode', keys)];

  return mapRows(read, ({ row, sku, binCode, qty, packSize = qty, lot, expiry }) => {
    const product = productOf(sku);
    const key = barcodeKey(binCode);
    const bin =
      (byCode.get(key) ?? byBarcode.get(key))?.[0] ??
      refuse('not_found', `No bin has the code ${quoted(binCode)}. Import the bins first.`, 'bin');
    return { row, product, productId: product.id, bin, binId: bin.id, qty, packSize, lot, expiry };
  });
}

const placeKey = ({ productId, binId }: BookedStock): string => `${productId} ${binId}`;
const lotKey = (stock: BookedStock): string => `${placeKey(stock)} ${stock.expiry} ${stock.lot ?? ''}`;

function totals(stock: BookedStock[], keyOf: (stock: BookedStock) => string): Map<string, number> {
  const sums = new Map<string, number>();
  for (const each of stock) sums.set(keyOf(each), (sums.get(keyOf(each)) ?? 0) + each.qty);
  return sums;
}

/**
 * Says whether a row was imported before, and refuses one that may count the same goods twice. It goes by the ledger
 * and not by the file, so it holds for a file that was saved another way or added to, and after the stock has moved.
 */
async function repeatFinder(stock: StockRow[], source: ImportSource): Promise<(row: StockRow) => boolean> {
  const booked = await source.openingStock(new Set(stock.map(({ productId }) => productId)));
  const held = totals(await source.indexed('packsByBin', [...new Set(stock.map(({ binId }) => binId))]), placeKey);
  const [inFile, bookedByLot, bookedByPlace] = [
    totals(stock, lotKey),
    totals(booked, lotKey),
    totals(booked, placeKey),
  ];

  return (row) => {
    if (bookedByLot.get(lotKey(row)) === inFile.get(lotKey(row))) return true;
    const [before, now] = [bookedByPlace.get(placeKey(row)), held.get(placeKey(row))];
    if (!before && !now) return false;
    const what = `${figure(before ?? now ?? 0)} × ${row.product.sku}`;
    const clash = before
      ? `${what} were imported into ${row.bin.code} before, and this row differs.`
      : `${row.bin.code} already holds ${what}.`;
    const fix = 'To correct a count, take the row out and adjust the pack. If these are further goods, add them again.';
    throw new Unsettled('again', `${clash} ${fix}`, 'quantity');
  };
}

/** Fills one receipt after another, each with as many rows as its limit of packs allows. */
function addReceipts(plan: Plan, stock: StockRow[]): void {
  const receipts: { row: number; packs: number; stock: OpeningStock[] }[] = [];
  let total = 0;
  for (const { row, productId, binId, qty, packSize, lot, expiry } of stock) {
    const packs = packCount([{ qty, packSize }]);
    if ((total += packs) > MOST_PACKS)
      refuseFile(
        row,
        `By here the file makes more than ${figure(MOST_PACKS)} packs. Check the pack sizes, or split it.`,
      );
    let receipt = receipts[receipts.length - 1];
    if (!receipt || receipt.packs + packs > LIMITS.packsPerReceipt)
      receipts.push((receipt = { row, packs: 0, stock: [] }));
    receipt.packs += packs;
    receipt.stock.push({ productId, binId, qty, packSize, lot, expiry });
  }
  for (const { row, packs, stock: rows } of receipts) {
    plan.steps.push({
      row,
      rows: rows.length,
      action: (scene) => plan.receipts.push({ id: receiveOpeningStock(rows)(scene).receiptId, packs }),
    });
  }
}

export const planStock: Planner = async (rows, source, stages, { dates, again }) => {
  const stock = await readStock(rows, source, stages, dates);
  const isRepeat = again ? () => false : await repeatFinder(stock, source);
  const plan = new Plan();
  const fresh: StockRow[] = [];

  await mapRowsInSlices(stock, stages.compared, (each) => {
    const { row, product, bin, qty, lot, expiry } = each;
    const place = `${figure(qty)} ${product.unit} in ${bin.code}`;
    if (qty === 0) return plan.note(row, 'unchanged', product.sku, [place, 'Nothing to add']);
    if (isRepeat(each)) return plan.note(row, 'unchanged', product.sku, [place, 'Imported before']);
    atColumn('sku', () => requireActiveProduct(product));
    atColumn('bin', () => requireStorageBin(bin));
    atColumn('pack size', () => requirePackLimit(packCount([each])));
    fresh.push(each);
    plan.note(row, 'added', product.sku, [
      place,
      describePacks([each]),
      lot && `lot ${lot}`,
      expiry && `expires ${dayInWords(expiry)}`,
    ]);
  });
  addReceipts(plan, fresh);
  return plan;
};
