import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { need } from '@/lib/warehouse/lookups';
import { packCount, packQuantities, type PackRow } from '@/lib/warehouse/pack-plan';
import type { Pack } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { requirePackLimit } from '@/lib/warehouse/rules/receiving';
import type { Action, Scene } from './scene';

export interface CartonRow extends PackRow {
  lot?: string | null;
  expiry?: string | null;
}

export interface DeliveredLine {
  poLineId: string;
  /** Empty if all was refused. The first row's pack size is remembered for the product. */
  rows: CartonRow[];
  /** Nobody gave the pack size, so it is not remembered. */
  packSizeAssumed?: boolean;
  /** Damaged units, which make no stock and stay outstanding. */
  refused?: { qty: number; reason: string } | null;
}

export interface Delivery {
  /** A form that makes this once, when it opens, can only ever book once. */
  receiptId?: string;
  poId: string;
  deliveryNote?: string | null;
  lines: DeliveredLine[];
}

export interface Received {
  receiptId: string;
  packIds: string[];
}

interface Arrival {
  productId: string;
  toBinId: string;
  poLineId: string | null;
  rows: CartonRow[];
}

function makePacks(scene: Scene, receiptId: string, arrivals: Arrival[]): Received {
  requirePackLimit(packCount(arrivals.flatMap(({ rows }) => rows)));
  const packIds = arrivals.flatMap(({ productId, toBinId, poLineId, rows }) => {
    const packs = rows.flatMap((row) => packQuantities(row).map((qty) => ({ qty, lot: row.lot, expiry: row.expiry })));
    return packs.map(({ qty, lot, expiry }, index) => {
      const id = scene.newId();
      const pack = {
        barcode: scene.newSerial('PK'),
        poLineId,
        lot,
        expiry,
        position: index + 1,
        positionOf: packs.length,
      };
      scene.move({ id, productId, binId: null }, { type: 'receive', qty, toBinId, refId: receiptId }, pack);
      return id;
    });
  });
  return { receiptId, packIds };
}

export function receiveDelivery({ poId, lines, deliveryNote = null, ...delivery }: Delivery): Action<Received> {
  return (scene) => {
    const receiptId = delivery.receiptId ?? scene.newId();
    const packSizes = lines.flatMap(({ poLineId, rows, packSizeAssumed }) =>
      rows.slice(0, packSizeAssumed ? 0 : 1).map(({ packSize }) => ({ poLineId, packSize })),
    );
    const refused = lines.flatMap(({ poLineId, refused }) => (refused ? { poLineId, ...refused } : []));
    scene.edit({ kind: 'receipt', receiptId, poId, deliveryNote, packSizes, refused });
    const arrivals = lines.map(({ poLineId, rows }) => {
      return {
        productId: need(scene.records, 'poLines', poLineId).productId,
        toBinId: RECEIVING_BIN_ID,
        poLineId,
        rows,
      };
    });
    return makePacks(scene, receiptId, arrivals);
  };
}

export interface OpeningStock extends CartonRow {
  productId: string;
  binId: string;
}

/** Stock that is already on the shelves becomes stored packs, on a receipt of its own. */
export function receiveOpeningStock(stock: OpeningStock[]): Action<Received> {
  return (scene) => {
    const receiptId = scene.newId();
    scene.edit({ kind: 'receipt', receiptId, poId: null, deliveryNote: null, packSizes: [], refused: [] });
    const arrivals = stock.map(({ productId, binId, ...row }) => ({
      productId,
      toBinId: binId,
      poLineId: null,
      rows: [row],
    }));
    return makePacks(scene, receiptId, arrivals);
  };
}

export function undoReceipt(packs: Pack[], reason: string): Action<void> {
  return (scene) => {
    if (packs.length === 0) refuse('invalid', 'Choose the packs to undo.');
    for (const pack of packs) {
      if (pack.receiptId === null) refuse('invalid', `${pack.barcode} is on no receipt. Adjust it instead.`);
      scene.move(pack, { type: 'adjust', qty: -pack.qty, refId: pack.receiptId, reason });
    }
  };
}
