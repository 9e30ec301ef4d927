import { bodyOf, editIn, type Edit, type MovementFacts } from '@/lib/warehouse/entries';
import { isOnHand, type Records } from '@/lib/warehouse/indexes';
import { binCodeOf, NOUNS, skuOf } from '@/lib/warehouse/lookups';
import { byRejectionAge } from '@/lib/warehouse/ordering';
import type { Pack, Rejection, Settlement, User } from '@/lib/warehouse/records';
import { settlementsFor } from '@/lib/warehouse/rules/settling';
import { counted, figure } from '@/lib/warehouse/wording';
import { goodsOf, whereabouts } from './floor-words';

export interface Advice {
  kind: 'pick' | 'store' | 'receipt' | 'dispatch' | 'adjust' | 'edit';
  /** What the user did: "Picked 4 × BOLT-M8 for SO-1". */
  what: string;
  /** What to do on the floor, so that the shelves match the records again. */
  todo: string;
  /** What the records say now of the one pack concerned. */
  booked: string | null;
  /** The packs concerned that the warehouse knows. */
  packs: Pack[];
}

type Words = Pick<Advice, 'kind' | 'what' | 'todo'>;

const EDITS: Record<Exclude<Edit['kind'], 'create' | 'update' | 'delete'>, string> = {
  receipt: 'Booked a receipt',
  closeShort: 'Closed an order short',
  reopenPurchaseOrder: 'Reopened an order',
  cancelPurchaseOrder: 'Cancelled an order',
  cancelSalesOrder: 'Cancelled an order',
  releaseShort: 'Released an order short',
  orderRest: 'Ordered the rest of an order',
  resumePicking: 'Resumed picking',
  pickScans: 'Started a pick',
  dispatch: 'Dispatched an order',
  reviseDispatch: "Changed a shipment's carrier or tracking reference",
  advanceDispatch: "Changed a shipment's status",
  labelsSent: 'Printed labels',
  settle: 'Settled a rejected action',
};

function movementsOf({ entries }: Rejection): MovementFacts[] {
  return entries.flatMap((entry) => ('movement' in entry ? entry.movement : []));
}

function orderNumberOf(records: Records, { orderId }: Rejection): string {
  const order = orderId && (records.get('salesOrders', orderId) ?? records.get('purchaseOrders', orderId));
  return order ? order.number : 'an order';
}

function editInWords(records: Records, edit: Edit): string {
  if (!('table' in edit)) return EDITS[edit.kind];
  const known: Record<string, unknown> = {
    ...records.get(edit.table, edit.recordId),
    ...('fields' in edit && edit.fields),
  };
  const name = known.sku ?? known.code ?? known.number ?? known.displayName;
  const verb = { create: 'Added', update: 'Changed', delete: 'Deleted' }[edit.kind];
  return name ? `${verb} ${NOUNS[edit.table]} ${String(name)}` : `${verb} the ${NOUNS[edit.table]}`;
}

function pickWords(records: Records, rejection: Rejection, pick: MovementFacts, source: Pack | undefined): Words {
  const goods = goodsOf(records, pick);
  // The goods belong with their pack, which may have been moved since.
  const bin = binCodeOf(records, source?.status === 'stored' ? source.binId : pick.fromBinId);
  const child = rejection.entries.find((entry) => 'movement' in entry && entry.pack);
  const label = child && 'movement' in child ? ` Throw away the label ${child.pack?.barcode}.` : '';
  return {
    kind: 'pick',
    what: `Picked ${goods} for ${orderNumberOf(records, rejection)}`,
    todo: `Put ${goods} back in ${bin}.${label}`,
  };
}

function storeWords(records: Records, move: MovementFacts, pack: Pack | undefined): Words {
  const goods = goodsOf(records, move);
  const bin = binCodeOf(records, move.toBinId);
  function todo(): string {
    if (!pack) return `Leave ${goods} in ${bin}, and settle the receipt or pick that made this pack first.`;
    if (pack.binId === move.toBinId) return `Leave ${pack.barcode} in ${bin}: it is booked there already.`;
    if (!isOnHand(pack)) return `If ${pack.barcode} is still in ${bin}, take it to an administrator.`;
    return `If ${pack.barcode} is still in ${bin}, take it to ${binCodeOf(records, pack.binId)}, or scan it into a bin again.`;
  }
  return { kind: 'store', what: `Put ${goods} in ${bin}`, todo: todo() };
}

function receiptWords(records: Records, rejection: Rejection, received: MovementFacts[]): Words {
  const productIds = Array.from(new Set(received.map(({ productId }) => productId)));
  const qty = received.reduce((sum, movement) => sum + movement.qty, 0);
  const [productId] = productIds;
  const goods =
    productId && productIds.length === 1 ? goodsOf(records, { productId, qty }) : counted(productIds.length, 'product');
  const remedy = rejection.reason === 'over_receipt' ? 'raised the order line' : 'removed the cause';
  return {
    kind: 'receipt',
    what: `Received ${goods} ${rejection.orderId ? `on ${orderNumberOf(records, rejection)}` : 'as opening stock'}`,
    todo:
      `Keep the ${counted(received.length, 'pack')} aside with the labels on. Once an administrator has ${remedy}, try again. ` +
      'If the goods were booked twice or go back, take these labels off.',
  };
}

function wordsFor(records: Records, rejection: Rejection, movements: MovementFacts[], packs: Pack[]): Words {
  const last = movements.at(-1);
  const dispatch = editIn(rejection.entries, 'dispatch');
  if (dispatch) {
    const { note, carrier } = dispatch;
    return {
      kind: 'dispatch',
      what: `Dispatched ${note.order.number} with ${carrier}`,
      todo: `Hold the ${counted(movements.length, 'pack')} of note ${note.number} if the carrier has not left. An administrator settles this.`,
    };
  }
  switch (last?.type) {
    case 'pick':
    case 'split':
      return pickWords(records, rejection, last, packs[0]);
    case 'putaway':
    case 'move':
      return storeWords(records, last, packs[0]);
    case 'receive':
      return receiptWords(records, rejection, movements);
    case 'adjust':
    case 'dispatch': {
      const one = movements.length === 1;
      const change = `${last.qty > 0 ? '+' : '−'}${figure(Math.abs(last.qty))}`;
      return {
        kind: 'adjust',
        what: `Adjusted ${one ? `${skuOf(records, last.productId)} by ${change}` : counted(movements.length, 'pack')}`,
        todo: `Count ${one ? (packs[0]?.barcode ?? 'the pack') : 'the packs'} again, and adjust what is still wrong.`,
      };
    }
    default: {
      const first = rejection.entries.map(bodyOf).find((body) => 'kind' in body);
      return {
        kind: 'edit',
        what: first ? editInWords(records, first) : 'Sent an action that could not be read',
        todo: 'It was not saved. Do it again if it is still needed.',
      };
    }
  }
}

export function describeRejection(records: Records, rejection: Rejection): Advice {
  const movements = movementsOf(rejection);
  const packIds = Array.from(new Set(movements.map(({ packId }) => packId)));
  const packs = packIds.flatMap((id) => records.get('packs', id) ?? []);
  const [only] = packs.length === 1 ? packs : [];
  const booked = only ? `${only.barcode} ${whereabouts(records, only)}.` : null;
  return { ...wordsFor(records, rejection, movements, packs), booked, packs };
}

/** Of the ways that the rules allow this user, those that mean something for this action. */
export function waysToSettle(user: User, rejection: Rejection, { kind, packs }: Advice): Settlement[] {
  const fits: Record<Settlement, boolean> = {
    putBack: true,
    tryAgain: rejection.entries.length > 0 && !editIn(rejection.entries, 'settle'),
    bookAsDone: kind !== 'edit' && kind !== 'receipt',
    adjusted: packs.length > 0,
  };
  return settlementsFor(user, rejection).filter((how) => fits[how]);
}

export function rejectionsOnOrder(records: Records, orderId: string): Rejection[] {
  return records.find('openRejectionsByOrder', orderId).sort(byRejectionAge);
}
