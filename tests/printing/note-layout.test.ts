import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureText } from '@/lib/printing/fonts';
import { copyOfRevision, type NoteCopy } from '@/lib/printing/note/copy';
import { layOutNote } from '@/lib/printing/note/lay-out';
import { usualPaper } from '@/lib/printing/note/paper';
import { ALIGN_SHARE, barAreas, MM_PER_POINT, type Page, type Printout } from '@/lib/printing/page';
import { reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import { saveOrganisation, updateRecord } from '@/lib/warehouse/actions/records';
import { PAPERS } from '@/lib/warehouse/entries';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import { longestNote, noteOfPacks, SAMPLE_NOTE, shipOrder, withPacks } from '../support/notes';

const UNPRINTABLE_EDGE = 8;
const LOGO = { dataUri: 'data:image/png;base64,iVBORw0KGgoAAAA=', width: 300, height: 300 };

const textsOf = (page: Page) => page.shapes.flatMap((shape) => (shape.kind === 'text' ? shape.text : []));
const allTexts = ({ pages }: Printout) => pages.flatMap(textsOf);

function inkOf({ shapes }: Page) {
  return shapes.flatMap((shape) => {
    if (shape.kind === 'image') return [{ ...shape, text: 'the logo' }];
    if (shape.kind === 'bars') {
      const last = barAreas(shape).at(-1)!;
      const quiet = 10 * shape.module;
      return [{ ...shape, text: 'bars', x: shape.x - quiet, width: last.x + last.width - shape.x + quiet }];
    }
    if (shape.kind !== 'text') return [];
    const [em, width] = [shape.size * MM_PER_POINT, measureText(shape.text, shape)];
    const x = shape.x + (shape.width - width) * ALIGN_SHARE[shape.align];
    return [{ text: shape.text, x, y: shape.baseline - 0.85 * em, width, height: 1.05 * em }];
  });
}

/** What a person would find wrong with the pages. */
function faultsOf(copy: NoteCopy, paper = copy.note.paper) {
  const { pages } = layOutNote(copy, paper);
  const faults: string[] = [];
  pages.forEach((page, index) => {
    const ink = inkOf(page);
    ink.forEach((a, at) => {
      const margin = Math.min(a.x, a.y, page.width - a.x - a.width, page.height - a.y - a.height);
      if (margin < UNPRINTABLE_EDGE) faults.push(`"${a.text}" is off the page`);
      for (const b of ink.slice(at + 1)) {
        const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
        const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
        if (across > 0.01 && down > 0.01) faults.push(`"${a.text}" runs into "${b.text}"`);
      }
    });
    for (const text of [copy.note.number, 'SKU', 'Not sent', `Page ${index + 1} of ${pages.length}`]) {
      if (!textsOf(page).includes(text)) faults.push(`Page ${index + 1} lacks "${text}"`);
    }
    if (textsOf(page).includes('Signature'.toUpperCase()) !== (index === pages.length - 1))
      faults.push('Misplaced boxes');
  });
  const listed = pages.flatMap(textsOf).filter((text) => /^PK\w{10}$/.test(text));
  const sent = copy.note.lines.flatMap((line) => line.packs.map(({ barcode }) => barcode));
  if (listed.join() !== sent.join()) faults.push('The packs are not those sent');
  return faults;
}

describe.each(PAPERS)('on %s', (paper) => {
  test('wherever the pages break, each pack is listed once, under its SKU, and the receiver signs beneath goods', () => {
    const { copy } = noteOfPacks(150);
    for (let count = 1; count <= 150; count++) {
      const part = withPacks(copy, count);
      expect(faultsOf(part, paper), `${count} packs`).toEqual([]);
      for (const page of layOutNote(part, paper).pages) {
        const order = textsOf(page).flatMap((text) => /^(SKU-|PK)/.exec(text)?.[1] ?? []);
        expect([order[0], order.at(-1)], `${count} packs`).toEqual(['SKU-', 'PK']);
      }
    }
  });

  test.each(['Heavy duty ', 'W', '上海', 'Жщ ', 'شركة ', '📦'])('every field at its limit in "%s" fits', (letters) => {
    const { copy } = shipOrder({ ...longestNote(letters), logo: LOGO });
    const note = { ...copy.note, verifiedBy: copy.carrier };
    expect(faultsOf({ ...copy, note, unconfirmed: true }, paper)).toEqual([]);
  });

  test('a note with more units than a page holds totals every one', () => {
    const lines = Array.from({ length: 90 }, (_, n) => ({ sku: `S${n}`, unit: `u${n}`, packs: [{ qty: n + 1 }] }));
    const { copy } = shipOrder({ lines });
    expect(faultsOf(copy, paper)).toEqual([]);
    expect(allTexts(layOutNote(copy, paper)).filter((text) => /^u\d+$/.test(text))).toHaveLength(180);
  });
});

test('no mix of names, addresses and lines makes text collide', () => {
  const { copy } = shipOrder({ ...SAMPLE_NOTE, logo: LOGO });
  const text = (maxLength: number, breaks = '') =>
    fc.string({ unit: fc.constantFrom(...`aeinoMW  -上ЖلN${breaks}`), minLength: 1, maxLength, size: 'max' });
  const line = fc.record({
    sku: text(40),
    name: text(200),
    unit: text(24),
    ordered: fc.integer({ min: 250, max: 1e9 }),
  });
  const fields = { customer: text(200), address: text(500, '\n'), remark: text(500, '\n'), carrier: text(200) };
  fc.assert(
    fc.property(
      fc.record(fields),
      fc.array(line, { minLength: 4, maxLength: 4 }),
      fc.constantFrom(...PAPERS),
      (typed, lines, paper) => {
        const { customer, address, remark, carrier } = typed;
        const note = {
          ...copy.note,
          remark,
          sender: { name: customer, address, contact: carrier, logoId: null },
          order: { ...copy.note.order, customer, address },
          lines: copy.note.lines.map((each, index) => ({ ...each, ...lines[index] })),
        };
        expect(faultsOf({ ...copy, note, carrier }, paper)).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('an address of very many lines is run on, and none of it is lost', () => {
  const parts = Array.from({ length: 100 }, (_, index) => `a${index}`);
  const { copy } = shipOrder({ ...SAMPLE_NOTE, order: { address: parts.join('\n') } });
  expect(faultsOf(copy)).toEqual([]);
  expect(allTexts(layOutNote(copy)).join(' ')).toContain(parts.join(', '));
});

test('renaming a product, the sender or the staff member, or changing the logo, leaves a note as it was', () => {
  const { warehouse, dispatch, copy } = shipOrder({ ...SAMPLE_NOTE, logo: LOGO });
  const before = layOutNote(copy);
  expect(before.pages[0]!.shapes).toContainEqual(expect.objectContaining({ dataUri: LOGO.dataUri }));

  for (const product of warehouse.records.all('products'))
    warehouse.act(updateRecord('products', product, { name: 'New' }));
  warehouse.act(updateRecord('users', warehouse.get('users', dispatch.userId), { displayName: 'New' }));
  const organisation = warehouse.get('organisations', ORGANISATION_ID);
  const logo = { ...LOGO, dataUri: 'data:image/jpeg;base64,/9j/AAAA' };
  warehouse.act(saveOrganisation(organisation, { name: 'New', address: null, contact: null }, logo));

  const now = warehouse.get('dispatches', dispatch.id);
  expect(layOutNote(copyOfRevision(warehouse.fork().records, now, now.revisions[0]!))).toEqual(before);
});

test('a revision is marked on every page and in its name, and the first stays as it was', () => {
  const { warehouse, dispatch, copy } = noteOfPacks(120);
  const now = () => Date.parse('2031-05-04T23:30:00Z');
  warehouse.act(reviseDispatch(dispatch, { carrier: dispatch.carrier, trackingRef: 'TRK-9' }), { now });
  const revised = warehouse.get('dispatches', dispatch.id);
  const [first, second] = revised.revisions.map((each) => layOutNote(copyOfRevision(warehouse.records, revised, each)));

  expect(first).toEqual(layOutNote(copy));
  expect(allTexts(first!).join()).not.toMatch(/revision|TRK-9/i);
  expect(second!.title).toBe(`Dispatch note ${dispatch.note.number} revision 2`);
  for (const page of second!.pages) expect(textsOf(page)).toContain('REVISION 2');
  expect(allTexts(second!)).toContain('TRK-9');
  expect(allTexts(second!)).toContain('Tracking reference added on 4 May 2031, 23:30 UTC. Replaces revision 1.');
});

test('an unconfirmed note says so on every page', () => {
  const { pages } = layOutNote({ ...noteOfPacks(120).copy, unconfirmed: true });
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) expect(textsOf(page)).toContain('NOT CONFIRMED');
});

test.each([
  ['en-US', 'America/Chicago', 'Letter'],
  ['fr-CA', 'America/Toronto', 'Letter'],
  ['en-US', 'Europe/Berlin', 'A4'],
  ['pt-BR', 'America/Sao_Paulo', 'A4'],
  ['en-GB', 'Europe/London', 'A4'],
])('a device set to %s in %s starts on %s', (locale, timeZone, paper) => {
  expect(usualPaper({ locale, timeZone })).toBe(paper);
});
