import type { Shape } from '@/lib/printing/page';
import { caption, moved, pill, rule, words, type Band } from './parts';
import { INK, RULE, TYPE } from './style';

const SPACE_ABOVE = 5;
const PILL = { width: 40, height: 6.5 };
const HEIGHT = 42;
const BETWEEN = 6;
const PADDING = 5;

function box(title: string, lead: string, x: number, width: number): Shape[] {
  const y = PILL.height / 2;
  const outline = { thickness: RULE.fine, color: INK.brand };
  const column = { x: x + PADDING, width: width - 2 * PADDING, align: 'center' } as const;
  return [
    { kind: 'box', x, y, width, height: HEIGHT - y, radius: 4, outline },
    ...pill(title, TYPE.pill, { x: x + (width - PILL.width) / 2, y: 0, ...PILL }),
    ...moved(words(lead, TYPE.foot, column), 0, PILL.height + 1.5).shapes,
  ];
}

/** A line to write on, with its name beneath. */
function blank(name: string, from: number, to: number, y: number): Shape[] {
  return [
    rule(from, to, y, RULE.fine, INK.divider),
    ...moved(caption(name, { x: from, width: to - from }), 0, y + 0.8).shapes,
  ];
}

/** The two boxes that the receiver fills in. */
export function signingBoxes(width: number): Band {
  const each = (width - BETWEEN) / 2;
  const [left, right] = [PADDING, each - PADDING];
  const second = each + BETWEEN;
  const shapes = [
    ...box('Received by', 'Received as listed, except for any discrepancies noted.', 0, each),
    ...blank('Name', left, right, 21),
    ...blank('Signature', left, right - 28, 36),
    ...blank('Date', right - 24, right, 36),
    ...box('Discrepancies', 'List anything missing or damaged, with its pack number.', second, each),
    ...[21, 28.5, 36].map((y) => rule(second + PADDING, width - PADDING, y, RULE.fine, INK.divider)),
  ];
  return moved({ height: HEIGHT, shapes }, 0, SPACE_ABOVE);
}
