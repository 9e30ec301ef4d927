import type { Area, Shape } from '@/lib/printing/page';
import { blockHeight, fitText, lineHeight, placeBlock, placeLine } from '@/lib/printing/text';
import { figure } from '@/lib/warehouse/wording';
import type { PackLabel } from './label';
import { font, nameBlock, packBars, rule, shrunk } from './parts';

/** Type sizes are for the printable part of a 4 × 6 in label. Other labels scale them. */
const REFERENCE = { width: 94.6, height: 142.4 };
/** Where each band ends, as a share of the height. */
const BANDS = { product: 0.27, quantity: 0.505, facts: 0.755 };
const FACT_ROWS = 3;

function facts(label: PackLabel, { x, y, width, height }: Area, scale: number): Shape[] {
  const cells = [
    ['PURCHASE ORDER', label.poNumber],
    ['RECEIVED', label.received],
    ['LOT', label.lot],
    ['EXPIRY', label.expiry],
    ['PACK', label.position],
    ['FOR SALES ORDER', label.soNumber],
  ].filter((cell): cell is [string, string] => Boolean(cell[1]));
  const caption = font('sans', 8 * scale);
  const rowHeight = height / FACT_ROWS;
  const top = y + (height - Math.ceil(cells.length / 2) * rowHeight) / 2;
  return cells.flatMap(([title, value], index) => {
    const place = {
      x: x + ((index % 2) * (width + 2)) / 2,
      y: top + Math.floor(index / 2) * rowHeight,
      width: width / 2 - 1,
    };
    const room = rowHeight - lineHeight(caption);
    const block = fitText(value, font('bold', 16 * scale), place.width, room);
    const shown = blockHeight(block) <= room + 1e-6 ? block : shrunk(value, block.font, place.width, { maxLines: 2 });
    return [...placeLine(title, caption, place), ...placeBlock(shown, { ...place, y: place.y + lineHeight(caption) })];
  });
}

/** A pack's label on upright stock, as for a pallet: product, quantity, facts and barcode, one under the other. */
export function tallPackLabel(label: PackLabel, area: Area, dpi: number): Shape[] {
  const { x, y, width, height } = area;
  const scale = Math.min(width / REFERENCE.width, height / REFERENCE.height);
  const gap = 2 * scale;
  const [productEnd, quantityEnd, factsEnd] = [
    y + height * BANDS.product,
    y + height * BANDS.quantity,
    y + height * BANDS.facts,
  ];
  const centred = { x, width, align: 'center' as const };

  const sku = fitText(label.sku, font('bold', 42 * scale), width, (productEnd - y) * 0.5);
  const nameTop = y + blockHeight(sku);
  const name = nameBlock(label.name, 20 * scale, width, productEnd - gap - nameTop);

  const unit = shrunk(label.unit, font('bold', 18 * scale), width);
  const number = shrunk(figure(label.qty), font('bold', 62 * scale), width);
  const overlap = 0.04 * lineHeight(number.font);
  const numberTop = (productEnd + quantityEnd - blockHeight(number) - blockHeight(unit) + overlap) / 2 - gap / 4;

  const codeFont = font('bold', 18 * scale);
  const codeTop = y + height - lineHeight(codeFont);
  const barsTop = factsEnd + 2 * gap;

  return [
    ...placeBlock(sku, { x, y, width }),
    ...placeBlock(name, { x, y: nameTop, width }),
    ...placeBlock(number, { ...centred, y: numberTop }),
    ...placeBlock(unit, { ...centred, y: numberTop + blockHeight(number) - overlap }),
    ...facts(label, { x, y: quantityEnd + gap, width, height: factsEnd - quantityEnd - 1.5 * gap }, scale),
    ...[productEnd, quantityEnd, factsEnd].map((at) => rule(x, at, x + width, at, 0.5)),
    packBars(label.barcode, { x, y: barsTop, width, height: codeTop - barsTop - gap / 2 }, dpi),
    ...placeLine(label.barcode, codeFont, { ...centred, y: codeTop }),
  ];
}
