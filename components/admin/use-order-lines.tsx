import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Card } from '@/components/card';
import { PickerSheet } from '@/components/picker';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { productIdOfCode, productOptions } from '@/components/stock/record-pickers';
import { toast } from '@/components/toast';
import { currentRecords, useRecord, useRecords } from '@/lib/live/records';
import type { LineFields } from '@/lib/warehouse/actions/orders';
import type { Holdings } from '@/lib/warehouse/indexes';
import type { Product } from '@/lib/warehouse/records';
import { matching } from '@/lib/warehouse/search';
import { figure } from '@/lib/warehouse/wording';

import { LineSheet } from './line-sheet';

/** Past this, the lines get a search. */
export const FEW_LINES = 5;

function doneOn(records: Holdings, { id = '' }: Partial<LineFields> = {}): { qty: number; words: string } {
  const received = records.get('poLines', id)?.qtyReceived;
  const qty = received ?? records.get('soLines', id)?.qtyPicked ?? 0;
  return { qty, words: `${figure(qty)} ${received === undefined ? 'picked' : 'received'}` };
}

function LineCard({ line, onPress }: { line: LineFields; onPress?: () => void }): ReactNode {
  const product = useRecord('products', line.productId);
  const done = useRecords((records) => doneOn(records, line), [line]);
  return (
    <Card
      code={product?.sku}
      detail={product?.name}
      figure={{ value: line.qtyOrdered, caption: product?.unit }}
      badge={done.qty > 0 ? { label: done.words, tone: done.qty < line.qtyOrdered ? 'warning' : 'success' } : undefined}
      onPress={onPress}
    />
  );
}

function ProductSheet(props: { onPick: (productId: string) => void; onClose: () => void }): ReactNode {
  const [options] = useState(() =>
    productOptions(
      currentRecords()
        .inOrder('products')
        .filter(({ active }) => active),
    ),
  );
  return (
    <PickerSheet
      title="Choose a product"
      options={options}
      valueOfCode={productIdOfCode}
      emptyMessage="Add or import products first, in Admin."
      {...props}
    />
  );
}

interface OrderLines {
  lines: LineFields[];
  changed: boolean;
  /** Those that match the search. */
  shown: LineFields[];
  search: string;
  setSearch(search: string): void;
  card(line: LineFields): ReactElement;
  chooseProduct(): void;
  /** The sheets, and the ear for handheld scans. Render it once. */
  overlays: ReactNode;
}

/** An order's lines while it is edited. One is changed at a time, in a sheet, so a long order stays a plain list. */
export function useOrderLines(initial: LineFields[], locked: boolean): OrderLines {
  const [lines, setLines] = useState(initial);
  const [search, setSearch] = useState('');
  const [choosing, setChoosing] = useState(false);
  const [open, setOpen] = useState<{ product: Product; line?: LineFields } | null>(null);
  const done = useRecords((records) => doneOn(records, open?.line), [open]);

  const shown = useMemo(() => {
    const products = lines.flatMap(({ productId }) => currentRecords().get('products', productId) ?? []);
    const found = new Set(matching('products', products, search).map(({ id }) => id));
    return search ? lines.filter(({ productId }) => found.has(productId)) : lines;
  }, [lines, search]);

  /** A product that is on the order already opens its line. */
  function openProduct(productId = '', line = lines.find((each) => each.productId === productId)): Verdict | undefined {
    const product = currentRecords().get('products', productId);
    if (!product) return { ok: false, message: 'No product has that barcode.' };
    if (!line && !product.active) return { ok: false, message: `${product.sku} is inactive.` };
    setOpen({ product, line });
  }

  function finish(next: LineFields[]): void {
    setLines(next);
    setOpen(null);
    if (next.length <= FEW_LINES) setSearch('');
  }

  function saveLine({ product, line }: NonNullable<typeof open>, qtyOrdered: number): void {
    if (line) return finish(lines.map((each) => (each === line ? { ...line, qtyOrdered } : each)));
    finish([...lines, { productId: product.id, qtyOrdered }]);
    // The new line may land out of sight.
    toast(`Line ${figure(lines.length + 1)}: ${figure(qtyOrdered)} × ${product.sku}`, 'info');
  }

  function onScan(code: string): Verdict | undefined {
    if (open) return { ok: false, message: `Enter the quantity of ${open.product.sku} first.` };
    return openProduct(productIdOfCode(code));
  }

  return {
    lines,
    changed: lines !== initial,
    shown,
    search,
    setSearch,
    card: (line) => <LineCard line={line} onPress={locked ? undefined : () => openProduct(line.productId, line)} />,
    chooseProduct: () => setChoosing(true),
    overlays: !locked && (
      <>
        <HandheldScans onScan={onScan} />
        {choosing && (
          <ProductSheet
            // In a browser the closing sheet takes the focus back, so the next one waits for it.
            onPick={(id) => setTimeout(() => openProduct(id))}
            onClose={() => setChoosing(false)}
          />
        )}
        {open && (
          <LineSheet
            product={open.product}
            qtyOrdered={open.line?.qtyOrdered}
            done={done}
            onSave={(qty) => saveLine(open, qty)}
            onRemove={() => finish(lines.filter((each) => each !== open.line))}
            onClose={() => setOpen(null)}
          />
        )}
      </>
    ),
  };
}
