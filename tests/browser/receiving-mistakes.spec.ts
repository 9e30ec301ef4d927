import type { Page } from '@playwright/test';

import { receiveDelivery } from '@/lib/warehouse/actions/receiving';
import { putAway } from '@/lib/warehouse/actions/storing';
import { poLinesOf } from '@/lib/warehouse/lookups';
import { expect, expectAccessible, expectSync, scan, shot, test } from '@/tests/support/browser';
import { booked, count, expectLabels, giveReason, receiveAndReturn, stockTheDock } from '@/tests/support/dock';
import { alert, barcodesIn, button, card, field, status } from '@/tests/support/on-page';

/** On the admin's form of an order for nuts. */
async function orderInstead(page: Page, qty: string) {
  await card(page, 'NUT-M8').click();
  await field(page, 'Quantity').fill(qty);
  await button(page, 'Change line').click();
  await button(page, 'Save').click();
}

test('of 100 ordered and 100 received, an admin can allow 10 more, and not 11', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  const path = `/receive/${small.id}`;
  const [dock, office] = [
    await device({ path, email: warehouse.user('picker@example.com').email }),
    await device({ path }),
  ];
  await expect(card(dock, 'NUT-M8')).toBeVisible();
  await expect(button(dock, 'Manage order')).toBeHidden();
  await card(dock, 'NUT-M8').click();
  await count(dock, '101');
  await expect(alert(dock, 'At most 100 more of NUT-M8 can be received on PO-1043.')).toBeVisible();
  await expect(button(dock, 'Allow over-receipt')).toBeHidden();
  await count(dock, '100');
  await receiveAndReturn(dock, 2);
  await card(dock, 'NUT-M8').click();
  await expect(status(dock, 'This line is fully received')).toBeVisible();

  await button(office, 'Manage order').click();
  await office.getByRole('switch', { name: /Allow over-receipt/ }).click();
  await expectAccessible(office);
  await count(dock, '11');
  await expect(alert(dock, 'At most 10 more of NUT-M8')).toBeVisible();
  await expect(button(dock, 'Receive and print')).toBeDisabled();
  await count(dock, '10');
  await expect(status(dock, '1 pack: 1 × 10')).toContainText('10 more than ordered');
  await receiveAndReturn(dock, 1);
  await expect(card(dock, 'NUT-M8')).toContainText('10 over');
  expect((await booked(dock, warehouse)).quantities).toEqual([50, 50, 10]);
});

test('an admin allows over-receipt or raises the line without losing the count', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${small.id}` });
  await card(page, 'NUT-M8').click();
  await count(page, '120');
  await shot(page, 'receiving-over');
  await button(page, 'Allow over-receipt').click();
  await expect(alert(page, 'At most 110 more of NUT-M8')).toBeVisible();
  await button(page, 'Raise the line').click();
  await expect(page).toHaveURL(`/admin/purchase-orders/${small.id}`);
  await orderInstead(page, '120');
  await expect(field(page, 'Quantity received')).toHaveValue('120');
  await receiveAndReturn(page, 3);
  expect((await booked(page, warehouse)).quantities).toEqual([50, 50, 20]);
});

test('52 typed for 25: an admin undoes the receipt, the order reopens, and the old labels scan as void', async ({
  warehouse,
  device,
}) => {
  const order = warehouse.purchaseOrder('PO-1044', [[warehouse.product('BOLT-M8', { name: 'Hex bolt M8 × 40' }), 52]], {
    supplier: 'Northern Fasteners',
  });
  const packs = warehouse.receive(order, 52, 20);
  const path = `/receipt/${packs[0].receiptId}`;
  const staff = await device({ path, email: warehouse.user('picker@example.com').email });
  await expect(button(staff, 'Print labels')).toBeVisible();
  await expect(button(staff, /^Undo/)).toHaveCount(0);

  const page = await device({ path });
  await expect(card(page, packs[0].barcode)).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'receiving-receipt');
  await button(page, 'Undo receipt').click();
  await button(page, 'Undo').click();
  await expect(alert(page, 'Give a reason.')).toBeVisible();
  await giveReason(page, 'Typed 52 for 25', 'Undo');
  await expect(card(page, packs[0].barcode)).toContainText('Void');
  await expect(button(page, 'Print labels')).toBeHidden();

  await booked(page, warehouse);
  const adjustments = warehouse.records.all('movements').filter(({ type }) => type === 'adjust');
  expect(adjustments.sort((a, b) => a.seq - b.seq)).toMatchObject(
    [-20, -20, -12].map((qty) => ({ qty, reason: 'Typed 52 for 25', refId: packs[0].receiptId })),
  );
  expect(warehouse.get('purchaseOrders', order.id).status).toBe('open');
  await button(page, /^Order PO-1044/).click();
  await expect(card(page, 'BOLT-M8')).toContainText('Received0Outstanding52');

  await expect(card(staff, packs[0].barcode)).toContainText('Void');
  await staff.goto('/put-away');
  await expectSync(staff, 'Synced');
  await scan(staff, packs[0].barcode);
  await expect(alert(staff, 'void')).toBeVisible();
});

test('single packs are undone, but never one that was picked or split', async ({ warehouse, device }) => {
  const { small, nuts } = stockTheDock(warehouse);
  const [picked, split, scanned, ticked, kept] = warehouse.receive(small, 100, 20);
  const bin = warehouse.bin('A-01');
  const sale = warehouse.salesOrder('SO-1', [[nuts, 25]]);
  for (const pack of [picked, split]) warehouse.act(putAway(pack, bin));
  warehouse.pick(sale, picked);
  warehouse.pick(sale, split, 5);
  const page = await device({ path: `/receipt/${kept.receiptId}` });

  await button(page, 'Undo packs').click();
  for (const { barcode } of [picked, split]) await expect(page.getByRole('checkbox', { name: barcode })).toBeDisabled();
  await scan(page, split.barcode);
  await expect(alert(page, `${split.barcode} was split`)).toBeVisible();
  await scan(page, scanned.barcode);
  await page.getByRole('checkbox', { name: ticked.barcode }).click();
  await expectAccessible(page);
  await button(page, 'Undo 2 packs').click();
  await giveReason(page, 'Counted twice', 'Undo');
  await expect(page.getByText('40 units undone')).toBeVisible();
  const { packs } = await booked(page, warehouse);
  expect(packs.filter(({ voided }) => voided).map(({ id }) => id)).toEqual([scanned.id, ticked.id]);
  expect(warehouse.get('purchaseOrders', small.id).status).toBe('partial');

  await button(page, 'Undo receipt').click();
  await expect(page.getByText('It leaves 2 packs already picked, split or adjusted.')).toBeVisible();
  await giveReason(page, 'Counted twice', 'Undo');
  await expect(page.getByText('60 units undone')).toBeVisible();
});

test('an admin closes an order short with a reason, and reopens it', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  warehouse.receive(small, 60, 60);
  const page = await device({ path: `/receive/${small.id}` });
  await button(page, 'Manage order').click();
  await button(page, 'Close short').click();
  await giveReason(page, 'Discontinued', 'Close order');
  await expect(status(page, 'PO-1043 was closed short')).toContainText('Reason: Discontinued');
  await booked(page, warehouse);
  expect(warehouse.get('purchaseOrders', small.id)).toMatchObject({
    status: 'closed',
    closedShortReason: 'Discontinued',
  });

  await card(page, 'NUT-M8').click();
  await expect(button(page, 'Reopen order')).toBeVisible();
  await expect(field(page, 'Quantity received')).toBeHidden();
  await button(page, 'Reopen order').click();
  await expect(field(page, 'Quantity received')).toHaveValue('40');
  await button(page, 'Back').click();
  await booked(page, warehouse);
  expect(warehouse.get('purchaseOrders', small.id).status).toBe('partial');
});

test('a line is never edited below what was received', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  warehouse.receive(small, 60, 60);
  const page = await device({ path: `/receive/${small.id}` });
  await button(page, 'Manage order').click();
  await button(page, 'Edit order').click();
  await card(page, 'NUT-M8').click();
  await field(page, 'Quantity').fill('59');
  await button(page, 'Change line').click();
  await expect(alert(page, '60 or more')).toBeVisible();
  expect(poLinesOf(await warehouse.pull(), small.id)).toMatchObject([{ qtyOrdered: 100 }]);
});

test('of two offline receipts for one line the second is rejected, and "Try again" books it under the same barcodes', async ({
  warehouse,
  device,
}) => {
  const { small } = stockTheDock(warehouse);
  const path = `/receive/${small.id}`;
  const [first, second] = [
    await device({ path }),
    await device({ path, email: warehouse.user('picker@example.com').email }),
  ];
  let printed: string[] = [];
  for (const page of [first, second]) {
    await card(page, 'NUT-M8').click();
    await page.context().setOffline(true);
    await count(page, '80');
    await button(page, 'Receive and print').click();
    await expectLabels(page, 2);
    printed = barcodesIn(await page.getByRole('main').ariaSnapshot());
    await button(page, 'Back').click();
    await expectSync(page, 'Pending 1');
  }
  await first.context().setOffline(false);
  await expectSync(first, 'Synced');
  await second.context().setOffline(false);
  for (const page of [first, second])
    await expect(alert(page, 'Not booked: ').first()).toContainText('More than was ordered');
  await expect(card(second, 'NUT-M8')).toContainText('Received80');
  expect((await booked(second, warehouse)).quantities).toEqual([50, 30]);

  await button(first, 'Manage order').click();
  await button(first, 'Edit order').click();
  await orderInstead(first, '160');
  await expect(card(second, 'NUT-M8')).toContainText('Ordered160');
  await button(second, 'Review').click();
  await button(second, 'Try again').click();
  await expect(card(second, 'NUT-M8')).toContainText('Received160');
  const { packs } = await booked(second, warehouse);
  expect(packs.slice(2).map(({ barcode }) => barcode)).toEqual([...new Set(printed)]);
  await expect(button(first, 'Review')).toBeHidden();
});

test('a delivery that a colleague has overtaken says which line no longer fits', async ({ warehouse, device }) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await page.getByRole('checkbox', { name: /^NUT-M8/ }).click();
  await button(page, 'Review delivery').click();
  const nutLine = poLinesOf(warehouse.records, order.id)[1];
  warehouse.act(
    receiveDelivery({ poId: order.id, lines: [{ poLineId: nutLine.id, rows: [{ qty: 30, packSize: 30 }] }] }),
  );
  await warehouse.push();
  await expect(card(page, 'NUT-M8')).toContainText('At most 70 more of NUT-M8');
  await expect(button(page, 'Receive and print')).toBeDisabled();
  await card(page, 'NUT-M8').click();
  await count(page, '70');
  await button(page, 'Save to delivery').click();
  await receiveAndReturn(page, 2);
  expect((await booked(page, warehouse)).quantities).toEqual([30, 50, 20]);
});

test('the second half of a double tap on a line cannot land on "Receive and print"', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${small.id}` });
  // Looks as soon as the button is there, before any timer can run, so a slow machine sees the same.
  const takesTap = await card(page, 'NUT-M8').evaluate(
    (line: HTMLElement) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const receive = document.querySelector('[aria-label="Receive and print"]');
          const box = receive?.getBoundingClientRect();
          if (box?.width)
            resolve(receive!.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2)));
        }).observe(document.body, { childList: true, subtree: true, attributes: true });
        line.click();
      }),
  );
  expect(takesTap).toBe(false);
  await receiveAndReturn(page, 2);
});

test('a double tap and a resend give one receipt', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${small.id}` });
  let pushes = 0;
  await page.route('**/sync/push', async (route) => {
    if ((pushes += 1) > 1) return route.continue();
    // The server books it, and its answer is lost.
    await route.fetch();
    await route.abort();
  });
  // Nor may a pull bring the answer first.
  await expectSync(page, 'Synced');
  await page.route('**/sync/pull*', (route) => (pushes > 1 ? route.continue() : route.abort()));
  // A change ends the pull that is already waiting.
  warehouse.product('TAPE');
  await warehouse.push();
  await expectSync(page, 'Offline');
  await card(page, 'NUT-M8').click();
  await count(page, '30', '10');
  await button(page, 'Receive and print').evaluate((receive: HTMLElement) => [receive.click(), receive.click()]);
  await expectLabels(page, 3);
  await button(page, 'Back').click();
  await expect.poll(() => pushes, { timeout: 90_000 }).toBeGreaterThan(1);
  expect(await booked(page, warehouse)).toMatchObject({ quantities: [10, 10, 10], receipts: [{}] });
});

test('a receipt is whole after the app dies with it unsent, and absent if it could not be saved', async ({
  warehouse,
  device,
}) => {
  const { small } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${small.id}` });
  await card(page, 'NUT-M8').click();
  await count(page, '30', '10');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.mendStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function (...written) {
      const request = put.apply(this, written);
      request.onsuccess = () => this.transaction.abort();
      return request;
    };
  });
  await button(page, 'Receive and print').click();
  await expect(alert(page, 'Not received')).toBeVisible();
  await expect(field(page, 'Quantity received')).toHaveValue('30');
  await expect(page.getByRole('main')).toContainText('Received0Outstanding100');

  await page.evaluate(() => void globalThis.mendStorage());
  await page.route('**/sync/push', (route) => route.abort());
  await expect(async () => {
    await button(page, 'Receive and print').click({ timeout: 1000 });
    await expect(alert(page, 'Not received')).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expectLabels(page, 3);
  const profile = page.context();
  await page.close();
  expect((await warehouse.pull()).all('packs')).toEqual([]);

  const restarted = await profile.newPage();
  await restarted.goto(`/receive/${small.id}`);
  await expect(card(restarted, 'NUT-M8')).toContainText('Received30');
  expect(await booked(restarted, warehouse)).toMatchObject({ quantities: [10, 10, 10], receipts: [{}] });
});
