import type { ReactNode } from 'react';

import { PickerField, type PickerFieldProps, type PickerOption } from '@/components/picker';
import { currentRecords, useRecords } from '@/lib/live/records';
import type { Holdings } from '@/lib/warehouse/indexes';
import { sortedBy } from '@/lib/warehouse/ordering';
import type { Product } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

type Props = Omit<PickerFieldProps, 'options' | 'valueOfCode'>;

export function productOptions(products: Product[]): PickerOption[] {
  return sortedBy(products, ({ sku }) => sku).map(({ id, sku, name }) => ({ value: id, label: sku, detail: name }));
}

/** A pack's label stands for its product too. */
export function productIdOfCode(code: string): string | undefined {
  const scanned = resolveBarcode(currentRecords(), code);
  return scanned.kind === 'product' ? scanned.product.id : scanned.kind === 'pack' ? scanned.pack.productId : undefined;
}

export function ProductPicker(props: Props): ReactNode {
  const options = useRecords((records) => productOptions(records.all('products')), []);
  return <PickerField {...props} options={options} valueOfCode={productIdOfCode} />;
}

function binOptions(records: Holdings): PickerOption[] {
  return sortedBy(records.all('bins'), ({ code }) => code).map(({ id, code }) => ({ value: id, label: code }));
}

function binIdOfCode(code: string): string | undefined {
  const scanned = resolveBarcode(currentRecords(), code);
  return scanned.kind === 'bin' ? scanned.bin.id : undefined;
}

export function BinPicker(props: Props): ReactNode {
  const options = useRecords((records) => binOptions(records), []);
  return <PickerField {...props} options={options} valueOfCode={binIdOfCode} />;
}
