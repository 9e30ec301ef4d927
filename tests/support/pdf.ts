import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Reads PDFs back as a printer and a scanner would, through poppler and zbar. Lengths are millimetres. */

const MM_PER_POINT = 25.4 / 72;

async function run(command: string, args: string[]) {
  return (await promisify(execFile)(command, args, { maxBuffer: 1 << 28 })).stdout;
}

async function inScratch<T>(work: (folder: string) => Promise<T>) {
  const folder = await mkdtemp(join(tmpdir(), 'printed-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function withFile<T>(pdf: Uint8Array, work: (file: string, folder: string) => Promise<T>) {
  return inScratch(async (folder) => {
    await writeFile(join(folder, 'in.pdf'), pdf);
    return work(join(folder, 'in.pdf'), folder);
  });
}

async function pageFiles(folder: string) {
  const names = (await readdir(folder)).filter((name) => name.startsWith('page'));
  return names.sort().map((name) => join(folder, name));
}

export async function pageSizes(pdf: Uint8Array) {
  const info = await withFile(pdf, (file) => run('pdfinfo', ['-l', '-1', file]));
  return [...info.matchAll(/^Page .*size: +([\d.]+) x ([\d.]+)/gm)].map(([, width, height]) => ({
    width: Number(width) * MM_PER_POINT,
    height: Number(height) * MM_PER_POINT,
  }));
}

/** Each page's text, with the columns of a row on one line. */
export async function pageTexts(pdf: Uint8Array) {
  const text = await withFile(pdf, (file) => run('pdftotext', ['-layout', file, '-']));
  return text.split('\f').slice(0, -1);
}

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&apos;': "'" };

/** Each page's words, with their boxes. */
export async function pageWords(pdf: Uint8Array) {
  const xml = await withFile(pdf, (file) => run('pdftotext', ['-bbox', file, '-']));
  const pages = xml.split('<page ').slice(1);
  return pages.map((page) =>
    [...page.matchAll(/<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g)].map((match) => {
      const [left, top, right, bottom] = match.slice(1, 5).map((points) => Number(points) * MM_PER_POINT);
      return { text: match[5].replace(/&\w+;/g, (entity) => ENTITIES[entity]), left, top, right, bottom };
    }),
  );
}

async function scan(files: string[]) {
  const args = ['--quiet', '--xml', '--nodbus', '-Sdisable', '-Scode128.enable', '-Sx-density=0', '-Sy-density=8'];
  // zbarimg exits with 4 when a picture has no barcode.
  const xml: string = await run('zbarimg', [...args, ...files]).catch((error) => {
    if (error.code !== 4) throw error;
    return error.stdout;
  });
  const sources = xml.split('<source ').slice(1);
  return sources.map((source) => [...source.matchAll(/<!\[CDATA\[(.*?)\]\]><\/data>/g)].map(([, code]) => code).sort());
}

/** The distinct Code 128s on each page, sorted, read from a pure black-and-white raster: grey hides faults. */
export function pageBarcodes(pdf: Uint8Array, dpi = 203) {
  return withFile(pdf, async (file, folder) => {
    await run('pdftoppm', ['-mono', '-r', String(dpi), file, join(folder, 'page')]);
    return scan(await pageFiles(folder));
  });
}

/** The Code 128s in each PNG. */
export function pictureBarcodes(pictures: Uint8Array[]) {
  return inScratch(async (folder) => {
    const files = pictures.map((_, index) => join(folder, `${index}.png`));
    await Promise.all(files.map((file, index) => writeFile(file, pictures[index])));
    return scan(files);
  });
}

/** One page, counted from 1, as a PNG. */
export function pagePicture(pdf: Uint8Array, { page = 1, dpi = 150, mono = false } = {}) {
  return withFile(pdf, async (file, folder) => {
    const range = ['-f', String(page), '-l', String(page), '-singlefile'];
    await run('pdftoppm', [
      '-png',
      ...(mono ? ['-mono'] : []),
      '-r',
      String(dpi),
      ...range,
      file,
      join(folder, 'page'),
    ]);
    return readFile(join(folder, 'page.png'));
  });
}

/** One page in black and white. `inkWithin` gives the bounds of the ink in a part of it, or nothing if that is blank. */
export function pageInk(pdf: Uint8Array, { page = 1, dpi = 300 } = {}) {
  return withFile(pdf, async (file, folder) => {
    const range = ['-f', String(page), '-l', String(page), '-singlefile'];
    await run('pdftoppm', ['-mono', '-r', String(dpi), ...range, file, join(folder, 'page')]);
    const bitmap = await readFile(join(folder, 'page.pbm'));
    const [header, columns, rows] = /^P4\s(\d+) (\d+)\s/.exec(bitmap.toString('latin1', 0, 32))!;
    const stride = Math.ceil(Number(columns) / 8);
    const dot = 25.4 / dpi;
    return function inkWithin({ x, y, width, height }) {
      let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
      const lastColumn = Math.min(Number(columns), (x + width) / dot);
      for (let row = Math.ceil(y / dot); row < Math.min(Number(rows), (y + height) / dot); row++) {
        for (let column = Math.ceil(x / dot); column < lastColumn; column++) {
          if (!(bitmap[header.length + row * stride + (column >> 3)] & (128 >> (column & 7)))) continue;
          [left, top] = [Math.min(left, column), Math.min(top, row)];
          [right, bottom] = [Math.max(right, column + 1), row + 1];
        }
      }
      return right < 0 ? undefined : { left: left * dot, top: top * dot, right: right * dot, bottom: bottom * dot };
    };
  });
}
