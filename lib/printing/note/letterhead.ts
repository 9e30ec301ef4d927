import { A4, type Page } from '@/lib/printing/page';
import type { Note } from '@/lib/warehouse/entries';
import type { NoteCopy } from './copy';
import { beside, moved, pill, rule, stacked, words, type Band, type Column } from './parts';
import { INK, MARGIN, RULE, TYPE } from './style';

/** The most room that a logo gets, in millimetres. */
export const LOGO = { width: 62, height: 20 };
const TITLE = { width: 78, height: 11 };

export type Sender = Omit<Note['sender'], 'logoId'> & Pick<NoteCopy, 'logo'>;

function logoBand({ dataUri, width, height }: NonNullable<NoteCopy['logo']>): Band {
  const scale = Math.min(LOGO.width / width, LOGO.height / height);
  const area = { x: 0, y: 0, width: width * scale, height: height * scale };
  return { height: area.height, shapes: [{ kind: 'image', dataUri, ...area }] };
}

/** The logo at the left and the sender at the right. With no logo the name takes its place; with no sender, nothing. */
function senderBand({ name, address, contact, logo }: Sender, width: number): Band | null {
  const right: Column = { x: width / 2, width: width / 2, align: 'right' };
  const details = stacked(
    [
      logo && name ? words(name, TYPE.number, { ...right, color: INK.brand }, 11) : null,
      address ? words(address, TYPE.small, right, 25) : null,
      contact ? words(contact, TYPE.small, right, 8) : null,
    ],
    0.8,
  );
  const nameColumn = { x: 0, width: details.height > 0 ? width / 2 - 4 : width, color: INK.brand };
  const emblem = logo ? logoBand(logo) : name ? words(name, TYPE.sender, nameColumn, 22) : null;
  const height = Math.max(emblem?.height ?? 0, details.height);
  if (height === 0) return null;
  return beside([emblem, details].map((band) => band && moved(band, 0, (height - band.height) / 2)));
}

function title(width: number): Band {
  const x = (width - TITLE.width) / 2;
  const middle = TITLE.height / 2;
  return {
    height: TITLE.height,
    shapes: [
      rule(0, x - 3, middle, RULE.bold),
      ...pill('DISPATCH NOTE', TYPE.title, { x, y: 0, ...TITLE }),
      rule(width - x + 3, width, middle, RULE.bold),
    ],
  };
}

export function letterhead(sender: Sender, width: number): Band {
  return stacked([senderBand(sender, width), title(width)], 5);
}

/** The top strip of a first page, to show an admin how the sender will print. */
export function letterheadSample(sender: Sender): Page {
  const edge = MARGIN.side / 2;
  const width = A4.width - 2 * MARGIN.side;
  const { height, shapes } = moved(letterhead(sender, width), edge, edge);
  return { width: width + 2 * edge, height: height + edge, shapes };
}
