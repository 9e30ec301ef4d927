import { expect, expectAccessible, test } from '../support/browser';

async function openNewOrder(device) {
  const page = await device({ path: '/admin/purchase-orders' });
  await page
    .getByRole('button', { name: /new|add/i })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Order number' }).fill('PO-9');
  return page;
}

test('typed text is not lost to either Back button without a question', async ({ device }) => {
  const page = await openNewOrder(device);
  const form = page.url();

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(form);
  await expect(page.getByRole('textbox', { name: 'Order number' })).toHaveValue('PO-9');

  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/admin/purchase-orders');
  await expect(page.getByRole('textbox', { name: 'Order number' })).toHaveCount(0);
});

test('a picker of 10,000 products draws only a few, scrolls, and finds the last by its name', async ({
  device,
  warehouse,
}) => {
  for (let number = 1; number <= 10_000; number++) {
    warehouse.product(`SKU-${number}`, { name: `Washer size ${number}` });
    if (number % 2500 === 0) await warehouse.push();
  }
  const page = await openNewOrder(device);
  await page.getByRole('button', { name: 'Add a line' }).click();
  const options = page.getByRole('dialog').getByRole('button', { name: /^SKU-/ });

  await options.first().hover();
  await page.mouse.wheel(0, 300);
  await expect(options.first()).not.toBeInViewport();
  expect(await options.count()).toBeLessThan(200);
  await expectAccessible(page);

  await page.getByRole('dialog').getByRole('searchbox').fill('10000 washer');
  await expect(options).toHaveCount(1);
  await options.click();
  await expect(page.getByRole('dialog', { name: 'Choose a product' })).toHaveCount(0);
  await expect(page.getByText('SKU-10000').first()).toBeVisible();
});

test('a switch can be worked with the space bar', async ({ device }) => {
  const page = await openNewOrder(device);
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).toBeChecked();
});
