import type { ImportKind } from '@/lib/warehouse/import/kinds';

/** `noun` is what a report of that kind counts. */
export const KIND_WORDS: Record<ImportKind, { label: string; noun: string; advice: string }> = {
  products: {
    label: 'Products',
    noun: 'product',
    advice: 'A SKU that exists is updated. A blank cell leaves its field as it is.',
  },
  bins: {
    label: 'Bins',
    noun: 'bin',
    advice: 'A bin with no barcode is scanned by its code. A code that exists is updated.',
  },
  'purchase-orders': {
    label: 'Purchase orders',
    noun: 'purchase order',
    advice: 'One row for each line. Import the products first. An order that exists is never changed.',
  },
  'sales-orders': {
    label: 'Sales orders',
    noun: 'sales order',
    advice: 'One row for each line. Import the products first. An order that exists is never changed.',
  },
  stock: {
    label: 'Opening stock',
    noun: 'row',
    advice: 'Import products and bins first. A row becomes packs of its pack size, or one pack if that is blank.',
  },
};
