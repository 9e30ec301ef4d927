import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { expect, expectAccessible, expectSync, test } from '../support/browser';

async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('acceptance check 2: an e-mail with no User record is not provisioned, and sees no data', async ({
  page,
  warehouse,
}) => {
  warehouse.stock(warehouse.product('BOLT-M8'), warehouse.bin('A-01-03'), 10);
  await warehouse.push();

  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
  await askForCode(page, 'stranger@example.com');
  await expect(page.getByRole('alert')).toHaveText('Account not provisioned – contact your administrator');
  await expectAccessible(page);

  for (const path of ['/stock?q=BOLT-M8', '/admin/products', '/labels']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/BOLT-M8|A-01-03/);
  }
});

test('a wrong code is refused, and the right one leads to Home and lasts through a reload', async ({
  page,
  server,
}) => {
  await page.goto('/sign-in');
  await askForCode(page, 'not an address');
  await expect(page.getByRole('alert')).toContainText('Enter your work e-mail');
  await askForCode(page, server.adminEmail);
  await enterCode(page, '0');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);

  await enterCode(page, server.codeFor(server.adminEmail));
  await expectSync(page, 'Synced');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an unreachable server is reported, and asking again works once it is back', async ({ page, context, server }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(server.adminEmail);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText(/try again/i);

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

async function openLink(page, server, email) {
  await server.ok('POST', '/auth/request', { body: { email } });
  await page.goto(`/sign-in#${new URLSearchParams({ email, code: server.codeFor(email) })}`);
}

test("a colleague's link, opened at a shared desk, offers to change who is signed in", async ({
  device,
  server,
  warehouse,
}) => {
  const picker = warehouse.user('picker1@example.com');
  const page = await device();
  await openLink(page, server, picker.email);
  await page
    .getByRole('dialog', { name: `Sign in as ${picker.email}?` })
    .getByRole('button', { name: 'Sign in' })
    .click();
  await expect(page.getByRole('button', { name: /^Admin/ })).toHaveCount(0);
  await expectSync(page, 'Synced');
  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('dialog', { name: 'Menu' })).toContainText(picker.email);
});

test('a link that was opened while signed in does not undo the next sign-out', async ({ device, server }) => {
  const page = await device();
  await openLink(page, server, server.adminEmail);
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog', { name: 'Sign out?' }).getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Work e-mail' })).toHaveValue('');
});

const withMail = test.extend<{ mail: { port: number; texts: string[]; down: boolean } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  mail: async ({}, use) => {
    const mail = { port: 0, texts: [] as string[], down: false };
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onConnect: (_, done) => done(mail.down ? new Error('Closed for maintenance') : undefined),
      async onData(stream, _, done) {
        const quotedPrintable = Buffer.concat(await stream.toArray()).toString();
        mail.texts.push(quotedPrintable.replaceAll('=\r\n', '').replaceAll('=3D', '='));
        done();
      },
    });
    await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
    mail.port = (smtp.server.address() as AddressInfo).port;
    await use(mail);
    smtp.close();
  },
  serverOptions: ({ mail }, use) =>
    use({ env: { SMTP_URL: `smtp://127.0.0.1:${mail.port}`, ADMIN_EMAIL: 'admin+stock@example.com' } }),
});

withMail('the link in the e-mail signs in, once', async ({ page, browser, server, mail }) => {
  await page.goto('/sign-in');
  await askForCode(page, server.adminEmail);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  const [link] = /\/sign-in#\S+/.exec(mail.texts[0])!;

  await page.goto(link);
  await expectSync(page, 'Synced');
  await expect(page).toHaveURL('/');

  const other = await browser.newPage();
  await other.goto(server.url + link);
  await expect(other.getByRole('alert')).toContainText(/code/i);
  await other.close();
});

withMail('sign-in says so when mail is down', async ({ page, server, mail }) => {
  mail.down = true;
  await page.goto('/sign-in');
  await askForCode(page, server.adminEmail);
  await expect(page.getByRole('alert')).toContainText('The e-mail could not be sent');
});
