import { copyOfRevision, type NoteCopy } from '@/lib/printing/note/copy';
import { releaseShort } from '@/lib/warehouse/actions/orders';
import { dispatchOrder, pickedPacks } from '@/lib/warehouse/actions/dispatching';
import { pickPack } from '@/lib/warehouse/actions/picking';
import { saveOrganisation } from '@/lib/warehouse/actions/records';
import type { Fields } from '@/lib/warehouse/fields';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import { soLinesOf } from '@/lib/warehouse/lookups';
import type { Product } from '@/lib/warehouse/records';
import { TestWarehouse } from './warehouse';

export interface LinePlan {
  sku: string;
  name?: string;
  unit?: string;
  /** Left out, the line is sent in full. */
  ordered?: number;
  packs: { qty: number; lot?: string; expiry?: string }[];
}

export interface OrderPlan {
  lines: LinePlan[];
  order?: Partial<Fields<'salesOrders'>>;
  sender?: Omit<Fields<'organisations'>, 'logoId'>;
  logo?: Fields<'logos'>;
}

export interface NotePlan extends OrderPlan {
  dispatch?: Partial<Parameters<typeof dispatchOrder>[0]>;
}

/** Stocks and picks an order by the real rules. One that lacks stock is left in picking. */
export function pickOrder(warehouse: TestWarehouse, { lines, order: fields, sender, logo }: OrderPlan) {
  const { records } = warehouse;
  if (sender) warehouse.act(saveOrganisation(warehouse.get('organisations', ORGANISATION_ID), sender, logo));
  const bin = records.all('bins').find(({ kind }) => kind === 'storage') ?? warehouse.bin('A-01-01');
  const ordered = lines.map(({ sku, name = `Product ${sku}`, unit = 'pcs', ordered, packs }): [Product, number] => [
    records.find('productBySku', sku.toUpperCase())[0] ?? warehouse.product(sku, { name, unit }),
    ordered ?? packs.reduce((sum, { qty }) => sum + qty, 0),
  ]);
  const order = warehouse.salesOrder('SO-2041', ordered, fields);
  soLinesOf(records, order.id).forEach(({ id }, index) => {
    for (const { qty, ...batch } of lines[index]!.packs) {
      const [pack] = warehouse.stock(ordered[index]![0], bin, qty, qty, batch);
      warehouse.act(pickPack({ line: warehouse.get('soLines', id), pack: pack!, qty }));
    }
  });
  return { order: warehouse.get('salesOrders', order.id), packs: pickedPacks(records, order.id) };
}

/** An order taken all the way out of the door, released short if need be. */
export function shipOrder(plan: NotePlan, warehouse = new TestWarehouse()) {
  const { order, packs } = pickOrder(warehouse, plan);
  if (order.status !== 'picked') warehouse.act(releaseShort(order.id, 'Out of stock'));
  const request = { soId: order.id, scannedPackIds: packs.map(({ id }) => id), carrier: 'Sample Freight' };
  // Two shipments of one millisecond would be listed in either order.
  const taken = warehouse.records.all('dispatches').map(({ createdAt }) => Date.parse(createdAt));
  let at = warehouse.author.now();
  while (taken.includes(at)) at += 1;
  const id = warehouse.act(dispatchOrder({ ...request, ...plan.dispatch }), { now: () => at });
  const dispatch = warehouse.get('dispatches', id);
  const copy: NoteCopy = copyOfRevision(warehouse.records, dispatch, dispatch.revisions[0]!);
  return { warehouse, order, packs, dispatch, copy };
}

/** So many packs, 45 to a line, in two units. */
export function manyPacks(count: number): OrderPlan {
  const lines = Array.from({ length: Math.ceil(count / 45) }, (_, line) => ({
    sku: `SKU-${line + 1}`,
    unit: line % 2 ? 'm' : 'pcs',
    packs: Array.from({ length: Math.min(45, count - line * 45) }, (_, pack) => ({
      qty: 1 + ((line * 31 + pack * 17) % 250),
      ...(line % 3 !== 2 && { lot: `L${line}-${pack % 4}`, expiry: '2031-03-31' }),
    })),
  }));
  return { lines };
}

export function noteOfPacks(count: number, dispatch?: NotePlan['dispatch']) {
  return shipOrder({ ...manyPacks(count), dispatch });
}

export const SAMPLE_NOTE: NotePlan = {
  sender: {
    name: 'Sample Fixings Ltd',
    address: 'Unit 4, Canal Road Trading Estate\nLeeds LS12 2TU',
    contact: '0113 496 0000 · dispatch@example.com',
  },
  order: {
    customer: 'Example Joinery Works',
    address: 'Goods In, Gate 2\n18 Foundry Lane\nSheffield S3 8EN',
    reference: 'PO-77310',
  },
  dispatch: { trackingRef: 'SF 4471 0928 3365', remark: 'Deliver before noon. A forklift is on site.' },
  lines: [
    {
      sku: 'BOLT-M8-40',
      name: 'Hex bolt M8 × 40, zinc plated',
      packs: [100, 100, 50].map((qty) => ({ qty, lot: 'B2611-04' })),
    },
    {
      sku: 'GLUE-D4-1L',
      name: 'Waterproof wood adhesive D4, 1 litre',
      unit: 'bottle',
      ordered: 10,
      packs: [
        { qty: 6, lot: 'G-5520', expiry: '2031-03-31' },
        { qty: 2, lot: 'G-5587', expiry: '2031-06-30' },
      ],
    },
    { sku: 'SEAL-EPDM-9', name: 'Door seal, EPDM, 9 mm, black', unit: 'm', packs: [{ qty: 150 }] },
    { sku: 'HINGE-100-SS', name: 'Ball-bearing hinge 100 mm, stainless', ordered: 24, packs: [] },
  ],
};

export const MARKUP = `<b>Nuts & "Bolts"</b> <script>alert(1)</script>`;
export const SCRIPTS = {
  chinese: '上海精密五金有限公司',
  cyrillic: 'ООО «Северный склад»',
  arabic: 'شركة النور للتجارة',
};

/** Every field at its limit, in `letters`. */
export function longestNote(letters: string): NotePlan {
  const text = (length: number) => letters.repeat(length).slice(0, length).trim();
  return {
    sender: { name: text(200), address: text(500), contact: text(200) },
    order: { number: text(24), customer: text(200), address: text(500), reference: text(200) },
    dispatch: { carrier: text(200), trackingRef: text(200), remark: text(500) },
    lines: [
      {
        sku: text(40),
        name: text(200),
        unit: text(24),
        ordered: 1_000_000_000,
        packs: [{ qty: 999_999_999, lot: text(24), expiry: '2031-11-28' }],
      },
    ],
  };
}

/** The note as it would be with only its first so many packs, for trying many lengths quickly. */
export function withPacks(copy: NoteCopy, count: number): NoteCopy {
  let left = count;
  const lines = copy.note.lines.flatMap((line) => {
    const packs = line.packs.slice(0, left);
    left -= packs.length;
    const sent = packs.reduce((sum, { qty }) => sum + qty, 0);
    return packs.length > 0 ? [{ ...line, packs, sent, ordered: sent }] : [];
  });
  return { ...copy, note: { ...copy.note, lines } };
}
