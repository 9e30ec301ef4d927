import { saveOrganisation } from '@/lib/warehouse/actions/records';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';

import { expect, expectAccessible, expectSync, scan, shot, test } from '../support/browser';

test('Home counts the open tasks, live, and names the organisation', async ({ device, warehouse }) => {
  const bolt = warehouse.product('BOLT-M8');
  const [first, second] = warehouse.stock(bolt, warehouse.bin('A-01-03'), 20, 10);
  const order = warehouse.purchaseOrder('PO-1', [[bolt, 100]]);
  warehouse.purchaseOrder('PO-2', [[bolt, 100]]);
  warehouse.salesOrder('SO-1', [[bolt, second.qty]]);
  warehouse.pick(warehouse.salesOrder('SO-2', [[bolt, 10]]), first);
  const organisation = warehouse.get('organisations', ORGANISATION_ID);
  warehouse.act(saveOrganisation(organisation, { name: 'Sample Fixings Ltd', address: null, contact: null }));
  const page = await device();

  const chips = page.getByRole('group', { name: 'Open tasks' }).getByRole('link');
  await expect(chips).toHaveText([/2\s*to receive/, /2\s*labels to print/, /1\s*to pick/, /1\s*to dispatch/]);
  await expect(page.getByText('Sample Fixings Ltd')).toBeVisible();

  warehouse.receive(order, 25, 10);
  await warehouse.push();
  await expect(page.getByRole('link', { name: '3 to put away' })).toBeAttached();
  await expectAccessible(page);
  await shot(page, 'home');

  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('dialog', { name: 'Menu' })).toContainText('admin@example.com');
  await expectAccessible(page);
});

test('staff have no Admin tile, and a link does not get them in', async ({ device, warehouse }) => {
  const { email } = warehouse.user('picker1@example.com');
  const page = await device({ email });
  await expect(page.getByRole('button', { name: 'Reports' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Admin' })).toHaveCount(0);

  for (const path of ['/admin', '/admin/users', '/admin/products/new', '/admin/organisation']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Administrators only' })).toBeVisible();
  }
});

test('a link that leads nowhere offers the way home', async ({ device }) => {
  const page = await device({ path: '/no-such-page' });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('signing out warns about unsent work, and a scan does not answer the question', async ({ device, warehouse }) => {
  const [pack] = warehouse.receive(warehouse.purchaseOrder('PO-1', [[warehouse.product('BOLT-M8'), 10]]), 10);
  warehouse.bin('A-01-03');
  const page = await device({ path: '/put-away' });
  await page.context().setOffline(true);
  await scan(page, pack.barcode);
  await scan(page, 'A-01-03');
  await expectSync(page, 'Pending 1');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  const question = page.getByRole('dialog', { name: '1 action not sent yet' });
  await question.getByRole('button', { name: 'Sign out anyway' }).focus();
  await scan(page, pack.barcode);
  await expect(question).toContainText('Answer this first');
  await expectAccessible(page);

  await question.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a second tab takes over, and the first can take the app back', async ({ device }) => {
  const first = await device();
  const second = await first.context().newPage();
  await second.goto('/');
  await expectSync(second, 'Synced');
  await first.getByRole('button', { name: 'Use it here' }).click();
  await expectSync(first, 'Synced');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
});
