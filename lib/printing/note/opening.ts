import type { Font } from '@/lib/printing/page';
import { dayInWords } from '@/lib/warehouse/days';
import { markOf, type NoteCopy } from './copy';
import { letterhead } from './letterhead';
import { BARCODE_WIDTH, beside, caption, moved, noteBarcode, stacked, words, type Band } from './parts';
import { INK, RULE, TYPE } from './style';

const PADDING = { x: 5, y: 3.5 };
const NOT_GIVEN = '–';

function framed(
  content: Band,
  width: number,
  outline: { thickness: number; color: string },
  padding = PADDING.y,
): Band {
  const height = content.height + 2 * padding;
  return {
    height,
    shapes: [{ kind: 'box', x: 0, y: 0, width, height, radius: 4, outline }, ...moved(content, 0, padding).shapes],
  };
}

/** The time is given in UTC, because the devices that draw a note may stand in different zones. */
function explanation({ revised }: NoteCopy): string {
  if (!revised) return 'This dispatch was not accepted into the stock records. Check with the sender.';
  const when = `${dayInWords(revised.at.slice(0, 10))}, ${revised.at.slice(11, 16)} UTC`;
  return `${revised.change} on ${when}. Replaces revision ${revised.revision - 1}.`;
}

function markBanner(copy: NoteCopy, width: number): Band | null {
  const mark = markOf(copy);
  if (!mark) return null;
  const markWidth = copy.unconfirmed ? 36 : 27;
  const content = beside([
    words(mark.toUpperCase(), TYPE.strong, { x: PADDING.x, width: markWidth, color: INK.alert }),
    moved(words(explanation(copy), TYPE.small, { x: PADDING.x + markWidth, width: width - markWidth - 8 }), 0, 0.3),
  ]);
  return framed(content, width, { thickness: RULE.bold, color: INK.alert }, 2.4);
}

function addressee({ note }: NoteCopy, width: number): Band {
  const { customer, address } = note.order;
  const column = { x: PADDING.x, width: width - BARCODE_WIDTH - 2 * PADDING.x };
  return beside([
    stacked(
      [
        caption('Deliver to', column),
        words(customer, TYPE.customer, column, 16),
        address ? words(address, TYPE.address, column, 29) : null,
      ],
      1.2,
    ),
    noteBarcode(note.number, width, 12, TYPE.number, 'Note number'),
  ]);
}

function facts({ note, carrier, trackingRef }: NoteCopy, width: number): Band {
  const inner = width - 2 * PADDING.x;
  const row = (cells: [label: string, value: string | null][], font: Font = TYPE.strong): Band =>
    beside(
      cells.map(([label, value], index) => {
        const pitch = inner / cells.length;
        const column = { x: PADDING.x + index * pitch, width: pitch - (index < cells.length - 1 ? 3 : 0) };
        return stacked([caption(label, column), words(value ?? NOT_GIVEN, font, column, 16)], 0.7);
      }),
    );
  const rows = [
    row([
      ['Date', dayInWords(note.date)],
      ['Order number', note.order.number],
      ['Customer reference', note.order.reference],
    ]),
    row([
      ['Carrier', carrier],
      ['Tracking reference', trackingRef],
      ['Verified by', note.verifiedBy],
    ]),
    note.remark ? row([['Remark', note.remark]], TYPE.body) : null,
  ];
  return framed(stacked(rows, 3), width, { thickness: RULE.fine, color: INK.brand });
}

/** The top of the first page: who sends what to whom. */
export function opening(copy: NoteCopy, width: number): Band {
  return stacked(
    [
      letterhead({ ...copy.note.sender, logo: copy.logo }, width),
      markBanner(copy, width),
      addressee(copy, width),
      facts(copy, width),
    ],
    5,
  );
}
