import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect, expectSync } from '../support/browser';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serverOptions: async ({}, use, { outputDir }) => {
    const webDir = join(outputDir, 'web');
    cpSync(process.env.WEB_DIR ?? 'dist/web', webDir, { recursive: true });
    await use({ webDir });
  },
});

const untilCached = (page) => expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

/** What the app does each hour. */
const lookForUpdate = (page) => page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));

/** Changes the page as a new build would, along with the revision that the service worker lists for it. */
function release(webDir: string, version: string) {
  const edit = (file, from, to) =>
    writeFileSync(join(webDir, file), readFileSync(join(webDir, file), 'utf8').replace(from, to));
  edit('index.html', /<body[^>]*>/, `<body data-version="${version}">`);
  edit('sw.js', /(url:"index\.html",revision:")/, `$1${version}`);
}

test('the app opens with its records after a reload while the server is down', async ({
  device,
  server,
  warehouse,
}) => {
  warehouse.purchaseOrder('PO-1', [[warehouse.product('BOLT-M8'), 10]]);
  const page = await device({ serviceWorkers: 'allow' });
  await untilCached(page);
  await server.stop();

  await page.goto('/a-link-never-opened-before');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.reload();
  await expectSync(page, 'Offline');
  await expect(page.getByRole('link', { name: '1 to receive' })).toBeVisible();
  expect(await page.evaluate(async () => (await fetch('/zxing_reader.wasm')).ok)).toBe(true);
  await expect.poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded']);
});

test('a new version is offered on Home, and otherwise taken at the next reload', async ({ device, serverOptions }) => {
  const page = await device({ serviceWorkers: 'allow' });
  const update = page.getByRole('button', { name: 'Update now' });
  await untilCached(page);

  release(serverOptions.webDir!, 'second');
  await lookForUpdate(page);
  await update.click();
  await expect(page.locator('body')).toHaveAttribute('data-version', 'second');
  await expectSync(page, 'Synced');

  release(serverOptions.webDir!, 'third');
  await lookForUpdate(page);
  await expect(update).toBeVisible();
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-version', 'third');
});

test('the switch to a new version ends, though requests were made during it', async ({ device, serverOptions }) => {
  const page = await device({ serviceWorkers: 'allow' });
  await untilCached(page);
  release(serverOptions.webDir!, 'second');
  await lookForUpdate(page);

  await page.getByRole('button', { name: 'Update now' }).evaluate((update: HTMLElement) => {
    update.click();
    for (let sent = 0; sent < 30; sent += 1) setTimeout(() => fetch('/health'), sent * 3);
  });
  await expect(page.locator('body')).toHaveAttribute('data-version', 'second');
});
