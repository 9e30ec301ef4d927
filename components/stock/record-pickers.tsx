import { useMemo, type ReactNode } from 'react';

import { PickerField, type PickerFieldProps, type PickerOption } from '@/components/picker';
import { currentRecords, useRecords } from '@/lib/live/records';
import type { Product } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

type Props = Omit<PickerFieldProps, 'options' | 'valueOfCode'>;

export function productOptions(products: readonly Product[]): PickerOption[] {
  return products.map(({ id, sku, name }) => ({ value: id, label: sku, detail: name }));
}

/** A pack's label stands for its product too. */
export function productIdOfCode(code: string): string | undefined {
  const scanned = resolveBarcode(currentRecords(), code);
  return scanned.kind === 'product' ? scanned.product.id : scanned.kind === 'pack' ? scanned.pack.productId : undefined;
}

export function ProductPicker(props: Props): ReactNode {
  const products = useRecords((records) => records.inOrder('products'), []);
  const options = useMemo(() => productOptions(products), [products]);
  return <PickerField {...props} options={options} valueOfCode={productIdOfCode} />;
}

function binIdOfCode(code: string): string | undefined {
  const scanned = resolveBarcode(currentRecords(), code);
  return scanned.kind === 'bin' ? scanned.bin.id : undefined;
}

export function BinPicker(props: Props): ReactNode {
  const bins = useRecords((records) => records.inOrder('bins'), []);
  const options = useMemo(() => bins.map(({ id, code }) => ({ value: id, label: code })), [bins]);
  return <PickerField {...props} options={options} valueOfCode={binIdOfCode} />;
}
