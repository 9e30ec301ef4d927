import { measureText } from '@/lib/printing/fonts';
import { MM_PER_POINT, type Area, type Font, type Shape } from '@/lib/printing/page';
import {
  blockHeight,
  fitText,
  lineHeight,
  placeBlock,
  SMALLEST_TYPE,
  sizeToFit,
  type Block,
} from '@/lib/printing/text';
import { figure } from '@/lib/warehouse/wording';
import type { PackLabel } from './label';
import { font, nameBlock, rule, shrunk } from './parts';

/** In points, on a 4 × 2 in label. */
const TYPE = { sku: 22, name: 12.5, quantity: 46, unit: 12 };
/** The most of the width that the quantity may take. It gives up room, step by step, to a very long SKU. */
const QUANTITY_SHARES = [0.38, 0.29, 0.17] as const;
/** A head lower than this, in millimetres, has the unit beside the quantity, which can then be larger. */
const LOW_HEAD = 12;
const SMALLEST = font('bold', SMALLEST_TYPE);
const SMALL_LINE = lineHeight(SMALLEST);

function noTallerThan(type: Font, height: number): Font {
  return font(type.face, Math.min(type.size, (type.size * height) / lineHeight(type)));
}

function unitUnder(quantity: string, unitName: string, fonts: { number: Font; unit: Font }, area: Area): Shape[] {
  const { x, y, width, height } = area;
  // A number is easily misread across two lines, so it wraps only when the smallest type will not do.
  const least = fitText(quantity, SMALLEST, width);
  const maxLines = Math.min(2, Math.floor(height / SMALL_LINE) - least.lines.length);
  const unit = shrunk(unitName, fonts.unit, width, { maxLines });
  const room = height - blockHeight(unit);
  const number = least.lines.length > 1 ? least : shrunk(quantity, noTallerThan(fonts.number, room), width);
  const top = y + (room - blockHeight(number)) / 2;
  return [
    ...placeBlock(number, { x, y: top, width, align: 'center' }),
    ...placeBlock(unit, { x, y: top + blockHeight(number) - 0.04 * lineHeight(number.font), width, align: 'center' }),
  ];
}

function unitBeside(quantity: string, unitName: string, fonts: { number: Font; unit: Font }, area: Area): Shape[] {
  const unitWidth = measureText(unitName, fonts.unit);
  const width = area.width - unitWidth - 0.5;
  const size = sizeToFit(quantity, noTallerThan(fonts.number, area.height), width);
  if (size < noTallerThan(fonts.number, area.height - lineHeight(fonts.unit)).size) {
    return unitUnder(quantity, unitName, fonts, area);
  }
  const number = { lines: [quantity], font: font('bold', size) };
  const y = area.y + (area.height - blockHeight(number)) / 2;
  const unitTop = y + 0.9 * (size - fonts.unit.size) * MM_PER_POINT;
  return [
    ...placeBlock(number, { x: area.x, y, width, align: 'right' }),
    ...placeBlock(shrunk(unitName, fonts.unit, unitWidth), { x: area.x + width + 0.5, y: unitTop, width: unitWidth }),
  ];
}

/** The top of a wide label: the SKU and name at the left, the quantity at the right. The name moves nothing. */
export function packHead(label: PackLabel, { x, y, width, height }: Area, scale: number): Shape[] {
  const gap = 2 * scale;
  const quantity = figure(label.qty);
  const fonts = { number: font('bold', TYPE.quantity * scale), unit: font('bold', TYPE.unit * Math.max(scale, 0.6)) };
  const skuFont = font('bold', TYPE.sku * scale);
  const low = height < LOW_HEAD;
  const [numberWidth, unitWidth] = [measureText(quantity, fonts.number), measureText(label.unit, fonts.unit)];
  const wanted = Math.max(low ? numberWidth + unitWidth + 0.5 : Math.max(numberWidth, unitWidth), width * 0.2);

  function divide(share: number): { right: number; left: number; sku: Block } {
    const right = Math.min(wanted, width * share);
    const left = width - right - 2 * gap;
    const room = Math.min(Math.max(lineHeight(skuFont), height * 0.5), height - SMALL_LINE);
    return { right, left, sku: fitText(label.sku, skuFont, left, room) };
  }
  let columns = divide(QUANTITY_SHARES[0]);
  for (const share of QUANTITY_SHARES.slice(1)) {
    if (blockHeight(columns.sku) + SMALL_LINE > height + 1e-6) columns = divide(share);
  }
  const { right, left, sku } = columns;

  const name = nameBlock(label.name, TYPE.name * Math.max(scale, 0.6), left, height - blockHeight(sku));
  return [
    ...placeBlock(sku, { x, y, width: left }),
    ...placeBlock(name, { x, y: y + blockHeight(sku), width: left }),
    rule(x + left + gap, y, x + left + gap, y + height + 0.6 * scale, 0.3),
    ...(low ? unitBeside : unitUnder)(quantity, label.unit, fonts, { x: x + width - right, y, width: right, height }),
  ];
}
