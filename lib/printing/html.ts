import { inWholePoints, MM_PER_POINT, pageSizeOf, type Printout } from './page';
import { escapeMarkup, svgNodes, viewBox, type SvgNode } from './svg';

/** Print engines round the page's height, and anything that overhangs it adds a blank page. In millimetres. */
const HEIGHT_ALLOWANCE = 0.5;

const HYPHENATED: Record<string, string> = {
  fontSize: 'font-size',
  fontFamily: 'font-family',
  fontWeight: 'font-weight',
  fontStyle: 'font-style',
  textAnchor: 'text-anchor',
  strokeWidth: 'stroke-width',
};

function attributeList(attributes: SvgNode['attributes']): string {
  let list = '';
  for (const [name, value] of Object.entries(attributes)) {
    list += ` ${HYPHENATED[name] ?? name}="${typeof value === 'number' ? value : escapeMarkup(value)}"`;
  }
  return list;
}

function markup({ tag, attributes, text = '', clip }: SvgNode): string {
  const element = `<${tag}${attributeList(attributes)}>${escapeMarkup(text)}</${tag}>`;
  if (!clip) return element;
  const window = { ...clip, viewBox: `${clip.x} ${clip.y} ${clip.width} ${clip.height}` };
  return `<svg${attributeList(window)}>${element}</svg>`;
}

/**
 * A document of one SVG a page. Each is scaled to the paper's width, since CSS millimetres are not true size on iOS,
 * and its view is the paper as rounded to whole points, so that the scaling leaves the bars at their exact width.
 */
export function pagesToHtml(printout: Printout): string {
  const paper = inWholePoints(pageSizeOf(printout));
  const width = paper.width * MM_PER_POINT;
  const height = paper.height * MM_PER_POINT - HEIGHT_ALLOWANCE;
  const pages = printout.pages.map(
    ({ shapes }) =>
      `<section><svg viewBox="${viewBox(width, height)}" preserveAspectRatio="xMinYMin slice">` +
      `${shapes.flatMap(svgNodes).map(markup).join('')}</svg></section>`,
  );
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(printout.title)}</title>
<style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
html, body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
section { position: relative; padding-top: ${((100 * height) / width).toFixed(3)}%; overflow: hidden; page-break-inside: avoid }
section + section { page-break-before: always }
section > svg { position: absolute; top: 0; left: 0; width: 100%; height: 100% }
text { font-variant-ligatures: none; text-rendering: geometricPrecision }
</style></head><body>${pages.join('\n')}</body></html>`;
}
