import { button } from '@/tests/support/on-page';

import { expect, expectSync, test } from '../support/browser';
import { furnish } from '../support/floor';
import { answer, refusal, said, synced } from '../support/floor-pages';

function seed(warehouse) {
  const { bolt, shelf } = furnish(warehouse);
  const packs = warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolt, 20]]), 20, 10);
  async function putAway(page, pack) {
    await answer(page, 'Scan a pack', pack.barcode);
    await answer(page, 'Scan a bin', shelf.barcode);
  }
  return { packs, putAway };
}

const stored = (records) => records.all('packs').filter(({ status }) => status === 'stored').length;

async function secondTab(page) {
  const tab = await page.context().newPage();
  await tab.goto('/put-away');
  return tab;
}

test('the newest tab takes over the queue, and the other can take it back, also without Web Locks', async ({
  device,
  warehouse,
}) => {
  const { packs, putAway } = seed(warehouse);
  const first = await device();
  const profile = first.context();
  await profile.addInitScript(() => delete Navigator.prototype.locks);
  await profile.route('**/sync/push', (route) => route.abort());
  await first.goto('/put-away');
  await putAway(first, packs[0]);
  await expectSync(first, 'Pending 1');

  const second = await secondTab(first);
  await expect(first.getByText('The app is open in another tab')).toBeVisible();
  await putAway(second, packs[1]);
  await expectSync(second, 'Pending 2');

  await button(first, 'Use it here').click();
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await expectSync(first, 'Pending 2');
  await profile.unroute('**/sync/push');
  expect(stored(await synced(first, warehouse))).toBe(2);
});

test('a tab that missed the takeover cannot write, and does not show its scan as done', async ({
  device,
  warehouse,
}) => {
  const { packs, putAway } = seed(warehouse);
  const frozen = await device({ path: '/put-away' });
  await frozen.context().addInitScript(() => (BroadcastChannel.prototype.postMessage = () => undefined));
  await expectSync(frozen, 'Synced');
  await answer(frozen, 'Scan a pack', packs[0].barcode);
  const second = await secondTab(frozen);
  await expectSync(second, 'Synced');

  await answer(frozen, 'Scan a bin', 'A-01-03');
  await expect(frozen.getByText('The app is open in another tab')).toBeVisible();
  await putAway(second, packs[1]);
  await expect(said(second, 'stored in A-01-03')).toBeVisible();
  expect(stored(await synced(second, warehouse))).toBe(1);
});

test('a scan that the browser has no room for is shown as failed, and can be made again', async ({
  device,
  warehouse,
}) => {
  const { packs, putAway } = seed(warehouse);
  const page = await device({ path: '/put-away' });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      const request = put.apply(this, given);
      if (!document.body.dataset.hasRoom) this.transaction.abort();
      return request;
    };
  });
  await putAway(page, packs[0]);
  await expect(refusal(page, 'Not saved')).toBeVisible();
  expect(stored(await synced(page, warehouse))).toBe(0);

  await page.evaluate(() => (document.body.dataset.hasRoom = 'yes'));
  await answer(page, 'Scan a bin', 'A-01-03');
  await expect(said(page, 'stored in A-01-03')).toBeVisible();
  expect(stored(await synced(page, warehouse))).toBe(1);
});
