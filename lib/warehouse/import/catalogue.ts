import { createRecord, updateRecord } from '@/lib/warehouse/actions/records';
import { barcodeKey, codeKey } from '@/lib/warehouse/barcodes';
import { FIELDS, type Fields } from '@/lib/warehouse/fields';
import type { Tables } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { barcode, code, line, optional, required, wholeNumber, word, yesOrNo } from './cells';
import { mapRowsInSlices } from './faults';
import { USUAL_UNIT } from './kinds';
import { lookUp, Plan, type ImportSource, type Planner, type Stages } from './plan';

type Listed = 'products' | 'bins';

interface Entry<T extends Listed> {
  row: number;
  /** The SKU or bin code, as the file spells it and as it is looked up. */
  code: string;
  key: string;
  /** The other cells. A blank one is undefined, and leaves a record's field as it is. */
  given: Partial<Fields<T>>;
  /** What a new record has where the file is blank. */
  usual: Fields<T>;
}

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return value === null || value === '' ? 'none' : String(value);
}

function columnOf(field: string): string {
  return field === 'packSize' ? 'pack size' : field;
}

async function planEntries<T extends Listed>(
  table: T,
  entries: Entry<T>[],
  source: ImportSource,
  stages: Stages,
): Promise<Plan> {
  const keys = entries.map(({ key }) => key);
  const known = await lookUp(source, table === 'products' ? 'productBySku' : 'binByCode', keys);
  const seen = new Map<string, Entry<T>>();
  const plan = new Plan();

  await mapRowsInSlices(entries, stages.compared, (entry) => {
    const { row, code, key, given, usual } = entry;
    const earlier = seen.get(key);
    if (earlier) {
      if (JSON.stringify(earlier.given) === JSON.stringify(given))
        return plan.warn(`Row ${row} repeats row ${earlier.row}, and is taken once.`);
      const column = table === 'products' ? 'sku' : 'code';
      refuse('duplicate', `${code} is also on row ${earlier.row}, with other values. Keep one of the two.`, column);
    }
    seen.set(key, entry);

    const filled = Object.entries(given).filter(([, value]) => value !== undefined);
    const record = known.get(key)?.[0] as Tables[T] | undefined;
    if (!record) {
      plan.steps.push({ row, rows: 1, action: createRecord(table, { ...usual, ...Object.fromEntries(filled) }) });
      const facts = filled.map(([field, value]) =>
        field === 'name' ? shown(value) : `${columnOf(field)} ${shown(value)}`,
      );
      return plan.note(row, 'added', code, facts);
    }
    const changes = filled.flatMap(([field, value]) => {
      const before = record[field as keyof Tables[T]];
      return before === value ? [] : `${columnOf(field)}: ${shown(before)} → ${shown(value)}`;
    });
    if (changes.length === 0) return plan.note(row, 'unchanged', code, ['Already here']);
    plan.steps.push({ row, rows: 1, action: updateRecord(table, record, given) });
    plan.note(row, 'changed', code, changes);
  });
  return plan;
}

export const planProducts: Planner = async (rows, source, stages) => {
  const field = FIELDS.products.shape;
  const entries = await mapRowsInSlices(rows, stages.read, (row): Entry<'products'> => {
    const sku = required(row, 'sku', code, field.sku);
    const name = required(row, 'name', line, field.name);
    const given = {
      name,
      barcode: optional(row, 'barcode', barcode, field.barcode),
      unit: optional(row, 'unit', line, field.unit),
      packSize: optional(row, 'pack size', wholeNumber, field.packSize),
    };
    const usual = { sku, name, barcode: null, cartonBarcode: null, unit: USUAL_UNIT, packSize: null, active: true };
    return { row: row.row, code: sku, key: codeKey(sku), given, usual };
  });
  const plan = await planEntries('products', entries, source, stages);
  for (const { row, given } of entries) {
    if (/^\d{11}$/.test(given.barcode ?? ''))
      plan.warn(`Row ${row}: the barcode ${given.barcode} has 11 digits. A spreadsheet may have dropped a leading 0.`);
  }
  return plan;
};

export const planBins: Planner = async (rows, source, stages) => {
  const field = FIELDS.bins.shape;
  const entries = await mapRowsInSlices(rows, stages.read, (row): Entry<'bins'> => {
    const binCode = required(row, 'code', code, field.code);
    const given = {
      barcode: optional(row, 'barcode', barcode, field.barcode),
      zone: optional(row, 'zone', line, field.zone),
      kind: optional(row, 'kind', word, field.kind),
      active: optional(row, 'active', yesOrNo, field.active),
    };
    const usual = { code: binCode, barcode: binCode, zone: '', kind: 'storage', active: true } as const;
    return { row: row.row, code: binCode, key: barcodeKey(binCode), given, usual };
  });
  return planEntries('bins', entries, source, stages);
};
