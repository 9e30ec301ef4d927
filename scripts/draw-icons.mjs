// Draws the app's icons into assets/. Run it after changing the mark; it needs Chromium on PATH.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { chromium } from '@playwright/test';

const [RED, NAVY, BLUSH, PINK] = ['#8B0000', '#1A237E', '#FFE4E8', '#FBCFE8'];
const BARS = [
  [30, 4],
  [36.5, 2],
  [41, 6],
  [49.5, 2],
  [54, 4],
  [60.5, 2],
  [65, 5],
];

/** A taped carton with a barcode on its side, on a 100-unit square. */
function carton({ lid, side, ink, tape }, scale) {
  const bars = BARS.map(([x, width]) => `<rect x="${x}" y="49" width="${width}" height="21" rx="1"/>`).join('');
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M21 37 L28.5 23.5 Q30 21 33 21 H67 Q70 21 71.5 23.5 L79 37 Z" fill="${lid}"/>
    <path d="M21 39.5 H79 V71 Q79 79 71 79 H29 Q21 79 21 71 Z" fill="${side}"/>
    <path d="M46 21 H54 L55.5 37 H44.5 Z" fill="${tape}"/><g fill="${ink}">${bars}</g></g>`;
}

const colour = { lid: PINK, side: BLUSH, ink: NAVY, tape: NAVY };
const stencil = { lid: 'white', side: 'white', ink: 'black', tape: 'black' };
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${RED}"/>`;
const PICTURES = [
  ['icon', 1024, ground(0) + carton(colour, 1.05)],
  // Android may crop an adaptive icon to a circle 61% as wide.
  ['adaptive-icon', 1024, carton(colour, 0.75)],
  [
    'monochrome-icon',
    1024,
    `<mask id="m">${carton(stencil, 0.75)}</mask><rect width="100" height="100" mask="url(#m)"/>`,
  ],
  ['splash', 512, ground(50) + carton(colour, 0.95)],
  ['favicon', 96, ground(22) + carton(colour, 1.25)],
];

const browser = await chromium.launch({ executablePath: execFileSync('which', ['chromium']).toString().trim() });
for (const [name, size, drawing] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${drawing}</svg>`);
  await page.screenshot({ path: path.join(import.meta.dirname, `../assets/${name}.png`), omitBackground: true });
}
await browser.close();
