import AxeBuilder from '@axe-core/playwright';
import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { SeededWarehouse } from './seeded-warehouse';
import { type ServerOptions, startServer, type TestServer } from './server';

export { expect };

type Fixtures = {
  serverOptions: ServerOptions;
  /** The real server, with a database of its own. */
  server: TestServer;
  warehouse: SeededWarehouse;
  /** Fails the test if a page of a watched profile asks another host for anything, or throws. */
  watch: (context: BrowserContext) => void;
  /** Pushes the seed, then signs in (as the admin, unless `email` is given) in a new browser profile. */
  device: (options?: { email?: string; path?: string } & BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startServer(serverOptions);
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  warehouse: async ({ server }, use) => {
    const { token, user } = await server.signIn(server.adminEmail);
    await use(new SeededWarehouse(user, (method, path, body) => server.ok(method, path, { token, body })));
  },

  watch: async ({ server }, use) => {
    const faults: string[] = [];
    await use((context) => {
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) faults.push(`Asked another host: ${request.url()}`);
      });
      context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
      // The server's policy stops most requests to other hosts before they are made, and says so here.
      context.on('console', (line) => line.text().includes('Content Security Policy') && faults.push(line.text()));
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  device: async ({ browser, server, warehouse, watch }, use) => {
    const profiles: BrowserContext[] = [];
    await use(async ({ email = server.adminEmail, path, ...options } = {}) => {
      await warehouse.push();
      const context = await browser.newContext({ baseURL: server.url, ...options });
      profiles.push(context);
      watch(context);
      const page = await context.newPage();
      await server.ok('POST', '/auth/request', { body: { email } });
      await page.goto(`/sign-in#${new URLSearchParams({ email, code: server.codeFor(email) })}`);
      await expectSync(page, 'Synced');
      if (path) {
        await page.goto(path);
        await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Warehouse Stock');
      }
      return page;
    });
    await Promise.all(profiles.map((context) => context.close()));
  },
});

export function expectSync(page: Page, label: string) {
  return expect(page.getByRole('button', { name: `Sync status: ${label}`, exact: true })).toBeVisible();
}

type Keying = { end?: 'Enter' | 'Tab'; msPerKey?: number };

/** A handheld scanner. The keys carry their own times, so a busy machine does not turn them into slow typing. */
export async function scan(page: Page, code: string, { end = 'Enter', msPerKey = 4 }: Keying = {}) {
  const keyboard = await page.context().newCDPSession(page);
  const keys = [
    ...[...code].map((key) => (key === '\u001d' ? { key: ']', modifiers: 2 } : { key, text: key })),
    end === 'Enter' ? { key: end, text: '\r', windowsVirtualKeyCode: 13 } : { key: end, windowsVirtualKeyCode: 9 },
  ];
  const began = Date.now();
  await Promise.all(
    keys.flatMap((key, index) => {
      const timestamp = (began + index * msPerKey) / 1000;
      return [
        keyboard.send('Input.dispatchKeyEvent', { type: 'keyDown', timestamp, ...key }),
        keyboard.send('Input.dispatchKeyEvent', { type: 'keyUp', timestamp, key: key.key }),
      ];
    }),
  );
  await keyboard.detach();
}

/** Types a code into the scanner box by hand. */
export async function typeCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Type a code' }).last().fill(code);
  await page.getByRole('button', { name: 'Enter code' }).last().click();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)),
  ).toEqual([]);
}

/** The docs' pictures are retaken by running the browser tests with SCREENSHOTS=1. */
export async function shot(page: Page, name: string) {
  if (process.env.SCREENSHOTS !== '1') return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `docs/images/${name}.png` });
}
