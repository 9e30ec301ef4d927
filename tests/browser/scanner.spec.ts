import { expect, expectAccessible, scan, shot, test } from '../support/browser';

function receivePacks(warehouse, count: number) {
  const bolt = warehouse.product('BOLT-M8', { name: 'Hex bolt M8 × 40, zinc' });
  return warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolt, count * 10]]), count * 10, 10);
}

const binsOf = async (warehouse, packs) => {
  const records = await warehouse.pull();
  return packs.map(({ id }) => records.get('bins', records.get('packs', id).binId).code);
};

test('a scanner that ends in Tab needs no field, and its spaces and Enter press no focused button', async ({
  device,
  warehouse,
}) => {
  const packs = receivePacks(warehouse, 2);
  warehouse.bin('COLD 1');
  const page = await device({ path: '/put-away' });
  await page.getByRole('button', { name: 'Back' }).focus();

  await scan(page, packs[0].barcode, { end: 'Tab' });
  await scan(page, 'COLD 1', { end: 'Tab' });
  await scan(page, packs[1].barcode);
  await scan(page, 'COLD 1');

  await expect.poll(() => binsOf(warehouse, packs)).toEqual(['COLD 1', 'COLD 1']);
  await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();
});

test('a scan leaves a half-typed code alone, and typing by hand is not taken for a scan', async ({
  device,
  warehouse,
}) => {
  const packs = receivePacks(warehouse, 1);
  warehouse.bin('A-01-03');
  const page = await device({ path: '/put-away' });
  const field = page.getByRole('textbox', { name: 'Type a code' });

  await field.fill('A-01');
  await scan(page, packs[0].barcode, { msPerKey: 50 });
  await expect(page.getByText('Scan a bin')).toBeVisible();
  await expect(field).toHaveValue('A-01');
  await expectAccessible(page);
  await shot(page, 'scanner');

  await field.pressSequentially('-03', { delay: 120 });
  await field.press('Enter', { delay: 120 });
  await expect.poll(() => binsOf(warehouse, packs)).toEqual(['A-01-03']);
});

test('a barcode of digits scanned into the focused quantity never becomes the quantity', async ({
  device,
  warehouse,
}) => {
  const bolt = warehouse.product('BOLT-M8');
  const [pack] = warehouse.stock(bolt, warehouse.bin('A-01-03'), 5000);
  const order = warehouse.salesOrder('SO-1', [[bolt, 4000]]);
  const page = await device({ path: `/pick/${order.id}` });
  await scan(page, 'A-01-03');
  await scan(page, pack.barcode);
  const quantity = page.getByRole('textbox', { name: 'Quantity' });
  await quantity.fill('7');
  await quantity.selectText();

  await scan(page, '1234');

  await expect(page.getByRole('alert').last()).toBeVisible();
  await expect(quantity).toHaveValue('7');
  expect((await warehouse.pull()).get('packs', pack.id).qty).toBe(5000);
});

test('a refusal is brought into view when the list is scrolled far down', async ({ device, warehouse }) => {
  receivePacks(warehouse, 40);
  const page = await device({ path: '/put-away' });
  await page.mouse.move(180, 600);
  await page.mouse.wheel(0, 1000);
  await expect(page.getByText('Scan a pack', { exact: true })).not.toBeInViewport();

  await scan(page, 'NO-SUCH-CODE');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('only the screen in front hears a scan', async ({ device, warehouse }) => {
  const [pack] = receivePacks(warehouse, 1);
  const page = await device();

  await page.getByRole('button', { name: 'Reports' }).click();
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await scan(page, pack.barcode);
  await expect(page.getByText('There is nothing to scan here')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await scan(page, pack.barcode);
  await expect(page).toHaveURL(/\/(stock|pack)/);
  await expect(page.getByText(pack.barcode).first()).toBeVisible();
});

test('the app asks no host but its own server for anything, the barcode decoder included', async ({
  device,
  server,
}) => {
  const page = await device({ permissions: ['camera'] });
  const asked: string[] = [];
  page.context().on('request', (request) => asked.push(request.url()));
  // A canvas stands in for the camera, so that the decoder is loaded.
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d')!.fillRect(0, 0, 300, 150), 100);
      return canvas.captureStream();
    };
  });

  const decoder = page.waitForResponse(`${server.url}/zxing_reader.wasm`);
  await page.goto('/put-away');
  expect((await decoder).ok()).toBe(true);
  expect(asked.filter((url) => url.startsWith('http') && !url.startsWith(`${server.url}/`))).toEqual([]);

  await page.getByRole('button', { name: 'Turn camera off' }).click();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Use camera' })).toBeVisible();
});
