export const IMPORT_KINDS = ['products', 'bins', 'purchase-orders', 'sales-orders', 'stock'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export interface Columns {
  required: string[];
  optional: string[];
}

export const COLUMNS: Record<ImportKind, Columns> = {
  products: { required: ['sku', 'name'], optional: ['barcode', 'unit', 'pack size'] },
  bins: { required: ['code'], optional: ['barcode', 'zone', 'kind', 'active'] },
  'purchase-orders': { required: ['number', 'supplier', 'sku', 'quantity'], optional: [] },
  'sales-orders': { required: ['number', 'customer', 'sku', 'quantity'], optional: ['address', 'reference'] },
  stock: { required: ['sku', 'bin', 'quantity'], optional: ['pack size', 'lot', 'expiry'] },
};

/** What other systems call a column. Its own name wins where a file has both. */
export const OTHER_NAMES: Record<string, string[]> = {
  sku: ['product code', 'item code'],
  name: ['product name', 'item name', 'description'],
  barcode: ['ean', 'upc', 'gtin'],
  unit: ['unit of measure', 'uom'],
  code: ['bin code', 'bin', 'location'],
  bin: ['bin code', 'location'],
  number: ['order number', 'po number', 'so number', 'order'],
  quantity: ['qty'],
  address: ['delivery address'],
  reference: ['customer reference'],
  lot: ['lot number', 'batch'],
  expiry: ['expiry date', 'expiration date', 'best before'],
};

const EXAMPLES: Record<ImportKind, string[]> = {
  products: ['BOLT-M8,Hex bolt M8 x 40,5012345678900,pcs,100', 'GLUE-50,Wood glue 50 ml,,tube,'],
  bins: ['A-01-01,,A,storage,yes', 'A-01-02,,A,storage,yes'],
  'purchase-orders': ['PO-1001,Example Supplier,BOLT-M8,500', 'PO-1001,Example Supplier,GLUE-50,48'],
  'sales-orders': [
    'SO-1001,Example Customer,BOLT-M8,40,"1 High Street, Leeds",REF-1',
    'SO-1001,Example Customer,GLUE-50,6,,',
  ],
  stock: ['BOLT-M8,A-01-01,250,100,,', 'GLUE-50,A-01-02,24,12,L-2291,2030-06-30'],
};

/** A file to fill in. The five templates import as they are, in the order of IMPORT_KINDS. */
export function templateOf(kind: ImportKind): string {
  const { required, optional } = COLUMNS[kind];
  // The byte-order mark makes Excel save it as UTF-8 again.
  return `\uFEFF${[[...required, ...optional].join(','), ...EXAMPLES[kind]].join('\r\n')}\r\n`;
}

/** A new product's unit, until someone gives another. */
export const USUAL_UNIT = 'pcs';
