import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { button, download } from '@/tests/support/on-page';

import { expect, test, typeCode } from '../support/browser';
import { furnish } from '../support/floor';
import { said, synced } from '../support/floor-pages';
import { pagePicture } from '../support/pdf';

/** Chromium plays this JPEG as its camera's picture, over and over. */
const VIEW = join(tmpdir(), `camera-view-${process.pid}.mjpeg`);

test.use({
  launchOptions: [
    ({ launchOptions }, use) =>
      use({
        ...launchOptions,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIEW}`],
      }),
    { scope: 'worker' },
  ],
});
test.afterEach(() => rm(VIEW, { force: true }));

/** Prints the one label that waits, and holds it up to the camera, a little askew. */
async function showPrintedLabel(page, pack) {
  await page.goto(`/pack/${pack.id}`);
  await button(page, /print label/i).click();
  const { bytes } = await download(page, 'Share PDF');
  const label = await pagePicture(bytes, { page: 1, dpi: 203 });
  const view = await page.context().newPage();
  await view.setViewportSize({ width: 1280, height: 720 });
  await view.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #b08d57">
    <img style="max-width: 1100px; height: 620px; object-fit: contain; rotate: 2deg" src="data:image/png;base64,${label.toString('base64')}">`);
  await view.screenshot({ path: VIEW, type: 'jpeg', scale: 'css' });
  await view.close();
  await page.context().grantPermissions(['camera']);
}

test('the camera reads a label that the app printed', async ({ device, warehouse }) => {
  const { bolt, shelf, picker } = furnish(warehouse);
  const [pack] = warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolt, 10]]), 10);
  const page = await device({ email: picker.email });
  await showPrintedLabel(page, pack);

  await page.goto('/put-away');
  await expect(page.getByTestId('in-hand')).toContainText(pack.barcode);
  await typeCode(page, shelf.code);
  await expect(said(page, 'stored in A-01-03')).toBeVisible();
  expect((await synced(page, warehouse)).get('packs', pack.id).binId).toBe(shelf.id);
});
