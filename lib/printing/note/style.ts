import type { Font } from '@/lib/printing/page';

/** Facts are pure black and lie on no tint: a mono printer or a fax turns grey into dots, and an 8 into a 3. */
export const INK = { brand: '#1A237E', alert: '#8B0000', divider: '#5B6380', leader: '#B4B9C9' };

export const TYPE = {
  title: { face: 'title', size: 17 },
  sender: { face: 'title', size: 18 },
  pill: { face: 'title', size: 9.5 },
  caption: { face: 'bold', size: 6.5 },
  customer: { face: 'bold', size: 13 },
  number: { face: 'bold', size: 11.5 },
  address: { face: 'sans', size: 10 },
  strong: { face: 'bold', size: 9.5 },
  body: { face: 'sans', size: 9 },
  row: { face: 'bold', size: 9 },
  small: { face: 'sans', size: 8.5 },
  foot: { face: 'sans', size: 7.5 },
} satisfies Record<string, Font>;

/** In millimetres, as are the thicknesses of rules. Office printers leave up to 6 mm unprinted. */
export const MARGIN = { side: 14, top: 13, bottom: 19 };
export const RULE = { hair: 0.15, fine: 0.25, bold: 0.5 };
