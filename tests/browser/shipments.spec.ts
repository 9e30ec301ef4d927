import { advanceDispatch } from '@/lib/warehouse/actions/dispatching';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import { LIMITS } from '@/lib/warehouse/limits';
import { button, field } from '@/tests/support/on-page';
import { expect, expectAccessible, expectSync, scan, shot, test } from '../support/browser';
import { drawLogo, drawNoise, pngBytes } from '../support/logos';
import { notePage, savedPdf, verifyAndDispatch } from '../support/note-screens';
import { pickOrder, SAMPLE_NOTE, shipOrder } from '../support/notes';
import { pageBarcodes, pageInk } from '../support/pdf';
import type { TestWarehouse } from '../support/warehouse';

const lines = [{ sku: 'BOLT-M8', packs: [{ qty: 10 }] }];

function shipOne(warehouse: TestWarehouse, number: string, customer: string, carrier: string) {
  return shipOrder({ lines, order: { number, customer }, dispatch: { carrier } }, warehouse).dispatch;
}

test('shipments are searched and filtered, and the barcode on a printed note opens its own', async ({
  warehouse,
  device,
}) => {
  warehouse.act(advanceDispatch(shipOne(warehouse, 'SO-2039', 'Harbour Boatyard', 'Parcel Post').id, 'delivered'));
  warehouse.act(advanceDispatch(shipOne(warehouse, 'SO-2040', 'Hillside Builders', 'Own van').id, 'shipped'));
  const { dispatch } = shipOrder(SAMPLE_NOTE, warehouse);
  const page = await device({ path: `/shipments/${dispatch.id}/note` });
  const [[printed]] = await pageBarcodes((await savedPdf(page)).bytes);
  await button(page, 'Shipments').click();
  const rows = button(page, /^SO-/);
  await expect(rows).toHaveText([/SO-2041.*Verified/s, /SO-2040.*Shipped/s, /SO-2039.*Delivered/s]);
  await expectAccessible(page);
  await shot(page, 'shipments');

  await page.getByRole('radio', { name: 'Shipped' }).click();
  await expect(rows).toHaveText([/SO-2040/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('harbour parcel');
  await expect(rows).toHaveText([/SO-2039/]);
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await scan(page, printed!);
  await expect(page).toHaveURL(`/shipments/${dispatch.id}`);
  await page.goto('/');
  await expectSync(page, 'Synced');
  await scan(page, printed!);
  await expect(page).toHaveURL(`/shipments/${dispatch.id}`);
});

test('a shipment moves from verified to shipped to delivered, and shows who and when', async ({
  warehouse,
  device,
}) => {
  const { dispatch } = shipOrder(SAMPLE_NOTE, warehouse);
  const { email } = warehouse.user('picker@example.com');
  const page = await device({ email, path: `/shipments/${dispatch.id}` });
  const desk = await device({ path: `/shipments/${dispatch.id}` });
  await button(page, 'Mark as shipped').click();
  await button(page, 'Shipped').click();
  await expect(button(page, 'Mark as delivered')).toBeVisible();
  await expectAccessible(page);
  await expectSync(page, 'Synced');
  await shot(page, 'shipment');
  await button(desk, 'Mark as delivered').click();
  await button(desk, 'Delivered').click();

  const stamp = (step: string, name: string) => new RegExp(`${step}${name} · \\d+ \\w{3} \\d{4}, \\d\\d:\\d\\d`);
  await expect(page.getByRole('listitem')).toHaveText([
    stamp('Verified', 'Administrator'),
    stamp('Shipped', 'Picker 1'),
    stamp('Delivered', 'Administrator'),
  ]);
  await expect(button(page, /^Mark as/)).toBeHidden();
});

test('a new carrier and a scanned tracking reference make a marked revision, and the earlier one stays', async ({
  warehouse,
  device,
}) => {
  shipOne(warehouse, 'SO-1', 'Harbour Boatyard', 'Parcel Post');
  const { order, packs } = pickOrder(warehouse, { lines });
  const page = await device({ path: `/dispatch/${order.id}` });
  await verifyAndDispatch(page, packs, 'Own van');
  const original = await savedPdf(page, 'Open stored PDF');
  await button(page, 'Shipments').click();
  await button(page, /^SO-2041/).click();

  await button(page, 'Edit tracking').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Carrier').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Carrier is required.');
  await page.getByRole('radio', { name: 'Parcel Post' }).click();
  await scan(page, '1Z999AA10123456784');
  await expect(field(page, 'Tracking reference')).toHaveValue('1Z999AA10123456784');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await button(page, /^Revision 2 Carrier and tracking reference changed/).click();
  const revised = await savedPdf(page, 'Open stored PDF');
  expect(revised.name).toBe(original.name.replace('.pdf', '-revision-2.pdf'));
  for (const words of ['REVISION 2', 'Parcel Post 1Z999AA10123456784']) expect(revised.text).toContain(words);

  await page.getByRole('radio', { name: 'Revision 1' }).click();
  await expect(notePage(page)).toContainText('Own van');
  expect((await savedPdf(page, 'Open stored PDF')).bytes.equals(original.bytes)).toBe(true);
  await button(page, 'Show the latest').click();
  await expect(notePage(page)).toContainText('Parcel Post');
});

test.describe('on a device that has dropped its oldest history', () => {
  test.use({ serverOptions: { conditions: { deviceMovements: 2 } } });

  test('an old shipment is found on the server, and its note is drawn again', async ({ warehouse, device, server }) => {
    const old = shipOne(warehouse, 'SO-1', 'Harbour Boatyard', 'Parcel Post');
    await warehouse.push();
    const { token } = await server.signIn(server.adminEmail);
    await server.ok('PUT', `/files/dispatch-notes/${old.id}`, { token, body: Buffer.from('%PDF-1.4') });
    for (const number of ['SO-2', 'SO-3']) shipOne(warehouse, number, 'Hillside Builders', 'Own van');
    const page = await device();

    await page.route('**/archive/**', (route) => route.abort());
    await page.goto('/shipments');
    await expect(page.getByText('Older shipments are missing')).toBeVisible();
    await expect(button(page, /^SO-/)).toHaveText([/SO-3/, /SO-2/]);
    await page.unrouteAll();

    await page.getByRole('searchbox').fill('harbour');
    await button(page, /^SO-1/).click();
    await button(page, 'Open note').click();
    expect((await savedPdf(page)).text).toContain(old.note.lines[0]!.packs[0]!.barcode);

    await page.goto('/shipments');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await scan(page, old.note.number);
    await expect(button(page, 'Open note')).toBeVisible();
    await page.goto('/shipments/DN0000000000');
    await expect(page.getByText('Shipment not found')).toBeVisible();
  });
});

test('the sender and a large transparent logo, set under Admin, head the next note', async ({ warehouse, device }) => {
  const { order, packs } = pickOrder(warehouse, { lines });
  const page = await device({ path: '/admin/organisation' });
  async function choose(name: string, buffer: Buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, /^(Choose|Change) logo$/).click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'image/png', buffer });
  }
  async function save() {
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/admin');
    await page.goto('/');
    await expectSync(page, 'Synced');
    await warehouse.pull();
    return warehouse.get('logos', warehouse.get('organisations', ORGANISATION_ID).logoId);
  }

  await choose('broken.png', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a picture');
  const noise = await drawNoise(page, 900, 300);
  expect(noise.length).toBeGreaterThan(LIMITS.logoLength);
  await choose('noise.png', pngBytes(noise));
  await expect(button(page, 'Remove logo')).toBeVisible();
  expect((await save()).width).toBeGreaterThan(200);

  await page.goto('/admin/organisation');
  await field(page, 'Name').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Name can have at most 200 characters.');
  const { name, address, contact } = SAMPLE_NOTE.sender!;
  await field(page, 'Name').fill(name!);
  await field(page, 'Address').fill(address!);
  await field(page, 'Contact').fill(contact!);
  await button(page, 'Remove logo').click();
  await choose('logo.png', pngBytes((await drawLogo(page, 5)).dataUri));
  const preview = page.getByRole('img', { name: /with a logo/ });
  await expect(preview).toContainText(name!);
  await expectAccessible(page);
  await preview.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await shot(page, 'organisation');
  const logo = await save();
  expect(logo.width / logo.height).toBeCloseTo(3, 1);
  expect(logo.width).toBeLessThan(1000);

  await page.goto(`/dispatch/${order.id}`);
  await verifyAndDispatch(page, packs);
  const { bytes, text } = await savedPdf(page);
  for (const words of [name!, ...address!.split('\n'), contact!]) expect(text).toContain(words);
  const inkWithin = await pageInk(bytes);
  expect(inkWithin({ x: 14, y: 13, width: 60, height: 20 })).toBeDefined();
  expect(inkWithin({ x: 14, y: 13, width: 2, height: 2 }), "the logo's empty corner").toBeUndefined();
});
