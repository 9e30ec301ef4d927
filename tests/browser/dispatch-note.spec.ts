import { updateRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { button } from '@/tests/support/on-page';
import { expect, expectAccessible, expectSync, shot, test } from '../support/browser';
import { drawLogo } from '../support/logos';
import { notePage, savedPdf, verifyAndDispatch } from '../support/note-screens';
import { manyPacks, pickOrder, SAMPLE_NOTE, shipOrder } from '../support/notes';
import { pageSizes } from '../support/pdf';
import { watchPrintDialog } from '../support/print-dialog';

const TWO_PACKS = { lines: [{ sku: 'BOLT-M8', name: 'Hex bolt', packs: [{ qty: 10 }, { qty: 4 }] }] };

test('acceptance check 8: confirming with a carrier dispatches the order, and the note PDF lists both packs', async ({
  warehouse,
  device,
}) => {
  const { order, packs } = pickOrder(warehouse, TWO_PACKS);
  const { email } = warehouse.user('picker@example.com');
  const page = await device({ email, path: `/dispatch/${order.id}` });
  await verifyAndDispatch(page, packs);

  const { name, text } = await savedPdf(page);
  for (const { barcode, qty } of packs) expect(text).toContain(`${barcode} ${qty} `);
  for (const words of ['SO-2041', 'Sample Customer', 'Sample Freight', 'Picker 1', '2 packs on 1 line pcs 14 14 0']) {
    expect(text).toContain(words);
  }

  await expectSync(page, 'Synced');
  await warehouse.pull();
  const { status, dispatchId } = warehouse.get('salesOrders', order.id);
  expect([status, ...packs.map(({ id }) => warehouse.get('packs', id).status)]).toEqual(Array(3).fill('dispatched'));
  expect(name).toBe(`Dispatch-note-${warehouse.get('dispatches', dispatchId).note.number}.pdf`);

  await button(page, 'Shipments').click();
  await expect(button(page, /SO-2041.*Verified/)).toBeVisible();
});

test('the preview turns page by page, prints, and keeps the chosen paper', async ({ warehouse, device }) => {
  const { dispatch } = shipOrder(manyPacks(60), warehouse);
  const barcodes = dispatch.note.lines.flatMap(({ packs }) => packs.map(({ barcode }) => barcode));
  const page = await device({ path: `/shipments/${dispatch.id}/note` });
  await expect(notePage(page)).toContainText(barcodes[0]!);
  await expect(notePage(page)).not.toContainText(barcodes.at(-1)!);
  await expectAccessible(page);
  await button(page, 'Next page').click();
  await expect(notePage(page)).toContainText(barcodes.at(-1)!);
  await expect(button(page, 'Next page')).toBeDisabled();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await notePage(page).boundingBox())!.width).toBeGreaterThan(600);

  const dialog = await watchPrintDialog(page);
  await dialog.fail('No printer');
  await button(page, 'Print').click();
  await expect(page.getByRole('alert')).toContainText('Printing failed');
  await dialog.fail();
  await button(page, 'Print').click();
  await expect.poll(() => dialog.jobs).toHaveLength(1);
  for (const barcode of barcodes) expect(dialog.jobs[0]).toContain(barcode);

  await button(page, /^Paper: A4/).click();
  expect((await pageSizes((await savedPdf(page)).bytes))[0]!.width).toBeCloseTo(215.9, 0);
  await page.reload();
  await expect(button(page, /^Paper: Letter/)).toBeVisible();
});

test('a note made offline is saved at once, and its upload outlives a restart and a failing server', async ({
  warehouse,
  device,
  server,
}) => {
  const { order, packs } = pickOrder(warehouse, TWO_PACKS);
  const page = await device({ path: `/dispatch/${order.id}`, serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await expectSync(page, 'Synced');
  await page.context().setOffline(true);
  await verifyAndDispatch(page, packs);
  await page.reload();
  await expectSync(page, 'Pending 1');
  const made = await savedPdf(page);
  expect(made.text).toContain(packs[1]!.barcode);

  let refused = 0;
  await page.context().route('**/files/dispatch-notes/**', (route) => {
    refused += 1;
    return route.fulfill({ status: 500, json: { error: 'internal', message: 'The disk is full.' } });
  });
  await page.context().setOffline(false);
  await expect.poll(() => refused).toBeGreaterThan(0);
  await expect(page.getByText('The PDF is not on the server yet')).toBeVisible();
  const [dispatch] = (await warehouse.pull()).all('dispatches');
  expect(dispatch!.noteFileKey).toBeNull();

  const address = page.url();
  await page.goto('about:blank');
  await page.context().unrouteAll();
  await page.goto(address);
  await expect(button(page, 'Open stored PDF')).toBeVisible();

  await warehouse.pull();
  warehouse.act(updateRecord('products', warehouse.get('products', packs[0]!.productId), { name: 'Renamed' }));
  const { email } = warehouse.user('picker@example.com');
  const second = await device({ email, path: `/shipments/${dispatch!.id}/note`, timezoneId: 'Pacific/Kiritimati' });
  expect(await savedPdf(second, 'Open stored PDF')).toMatchObject({ name: made.name, text: made.text });
  expect((await savedPdf(second)).text, 'drawn again there').toBe(made.text);

  const { noteFileKey } = warehouse.get('dispatches', dispatch!.id);
  expect((await server.call('GET', `/files/${noteFileKey}`)).status).toBe(401);
});

test('an order released short ships what there is, its note says what was not sent, and the rest is ordered', async ({
  warehouse,
  device,
}) => {
  const { order, packs } = pickOrder(warehouse, {
    lines: [{ sku: 'GLUE', name: 'Glue', ordered: 10, packs: [{ qty: 8 }] }],
  });
  const page = await device({ path: `/pick/${order.id}` });
  await button(page, 'Release short').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Supplier is late');
  await button(page, 'Release').click();
  await expect(page.getByText('Supplier is late')).toBeVisible();
  await page.goto(`/dispatch/${order.id}`);
  await verifyAndDispatch(page, packs);
  const { text } = await savedPdf(page);
  expect(text).toContain('GLUE Glue pcs 10 8 2');
  expect(text, 'the reason is not for the customer').not.toContain('Supplier is late');

  await button(page, 'Shipments').click();
  await button(page, /SO-2041.*Part delivery/).click();
  await expect(page.getByText('2 of 10 not sent')).toBeVisible();
  await button(page, 'Order the rest').click();
  await expect(page.getByText('The rest is on SO-2041-R1')).toBeVisible();
  await expectSync(page, 'Synced');
  const rest = (await warehouse.pull()).all('soLines').filter(({ soId }) => soId !== order.id);
  expect(rest).toMatchObject([{ qtyOrdered: 2 }]);
});

test('a rejected offline dispatch keeps its note, marked, and the order cannot ship again until an admin settles it', async ({
  warehouse,
  device,
}) => {
  const { order, packs } = pickOrder(warehouse, TWO_PACKS);
  const { email } = warehouse.user('picker@example.com');
  const page = await device({ email, path: `/dispatch/${order.id}` });
  await page.context().setOffline(true);
  await verifyAndDispatch(page, packs);
  const address = page.url();
  await expect(notePage(page)).not.toContainText('NOT CONFIRMED');

  // Meanwhile a colleague books one pack back into its bin, and picks it again.
  const [bin] = warehouse.records.all('bins').filter(({ kind }) => kind === 'storage');
  warehouse.act(putAway(packs[0]!, bin!));
  warehouse.pick(order, packs[0]!);
  await warehouse.push();
  await page.context().setOffline(false);

  await expect(notePage(page)).toContainText('NOT CONFIRMED');
  expect(page.url()).toBe(address);
  await expectAccessible(page);
  await shot(page, 'dispatch-not-confirmed');
  const { name, text } = await savedPdf(page);
  expect(name).toMatch(/-not-confirmed\.pdf$/);
  for (const words of ['NOT CONFIRMED', ...packs.map(({ barcode }) => barcode)]) expect(text).toContain(words);
  await button(page, 'Shipments').click();
  await expect(button(page, /SO-2041.*Not confirmed/)).toBeVisible();

  const admin = await device({ path: `/dispatch/${order.id}` });
  await expect(admin.getByText('An earlier dispatch is not confirmed')).toBeVisible();
  await expect(button(admin, 'Confirm')).toBeDisabled();
  await admin.goto('/attention');
  await button(admin, /note$/).click();
  await expect(notePage(admin)).toContainText('NOT CONFIRMED');
  await button(admin, 'Needs attention').click();
  await button(admin, 'Book as done').click();
  await button(admin, 'Book it').click();

  await expect(button(page, /SO-2041.*Verified/)).toBeVisible();
  await page.goto(address);
  await expect(button(page, 'Open stored PDF')).toBeVisible();
  const stored = await savedPdf(page, 'Open stored PDF');
  expect(stored.name).toBe(name.replace('-not-confirmed', ''));
  expect(stored.text).not.toContain('NOT CONFIRMED');
  expect((await warehouse.pull()).all('dispatches')).toHaveLength(1);
});

test('the whole page of a note shows on a phone and at a desk', async ({ warehouse, device, page: blank }) => {
  const { dispatch } = shipOrder({ ...SAMPLE_NOTE, logo: await drawLogo(blank) }, warehouse);
  const page = await device({ path: `/shipments/${dispatch.id}/note` });
  await expect(notePage(page)).toBeInViewport({ ratio: 0.95 });
  await shot(page, 'dispatch-note-screen');
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(async () => (await notePage(page).boundingBox())!.width).toBeGreaterThan(600);
  await expectAccessible(page);
});
