import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { openSite, scratchFolder } from '@/tests/support/server-site';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';

async function setUp(env = {}) {
  const folder = scratchFolder();
  const webDir = join(folder, 'web');
  mkdirSync(webDir);
  writeFileSync(join(folder, 'private.txt'), 'private');
  for (const name of ['index.html', 'sw.js', 'decoder.wasm', BUNDLE]) writeFileSync(join(webDir, name), name);
  return openSite('SQLite', { webDir, env });
}

it("serves the app's page at every screen's path, and JSON for what the API lacks", async () => {
  const { server } = await setUp();
  for (const path of ['/', '/sign-in', '/receive/line/7?from=a.b']) {
    expect(String(await server.ok('GET', path))).toBe('index.html');
  }
  for (const request of ['GET /sync/nothing', 'GET /auth/verify', 'GET /gone.js', 'POST /receive', 'DELETE /users/7']) {
    const [method, path] = request.split(' ');
    expect(await server.call(method!, path!), request).toMatchObject({ status: 404, body: { error: 'not_found' } });
  }
});

it('serves nothing from outside the build', async () => {
  const { server } = await setUp();
  for (const path of ['/..%2Fprivate.txt', '/%2e%2e%5cprivate.txt', '/%00.js']) {
    expect([400, 403, 404], path).toContain((await server.call('GET', path)).status);
  }
});

it('lets browsers keep fingerprinted files, check the others, and store no answer of the API', async () => {
  const { server, admin } = await setUp();
  const caching = async (path: string) => (await admin.call('GET', path)).headers.get('cache-control');
  expect(await caching(`/${BUNDLE}`)).toContain('immutable');
  for (const path of ['/', '/stock', '/sw.js']) expect(await caching(path)).toBe('no-cache');
  expect(await caching('/sync/pull')).toBe('no-store');
  expect((await server.call('GET', '/decoder.wasm')).headers.get('content-type')).toBe('application/wasm');
});

it('sends security headers that work on plain HTTP, and insists on HTTPS only where it is set up', async () => {
  const { headers } = await (await setUp()).server.call('GET', '/');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.has('strict-transport-security')).toBe(false);
  const secure = await setUp({ PUBLIC_URL: 'https://stock.example.com' });
  expect((await secure.server.call('GET', '/')).headers.has('strict-transport-security')).toBe(true);
});

it('tells an admin the address for phones, if there is one', async () => {
  expect(await (await setUp()).admin.get('/setup')).toEqual({ url: null });
  const { admin } = await setUp({ PUBLIC_URL: 'https://stock.example.com/' });
  expect(await admin.get('/setup')).toEqual({ url: 'https://stock.example.com' });
});

it("describes the API from the routes' own schemas", async () => {
  const { paths } = await (await setUp()).server.ok('GET', '/openapi.json');
  const push = paths['/sync/push'].post;
  expect(push.security).toEqual([{ token: [] }]);
  expect(JSON.stringify(push.requestBody)).toContain('"basedOn"');
  expect(paths['/sync/pull'].get.parameters).toContainEqual(expect.objectContaining({ name: 'wait', in: 'query' }));
  expect(paths['/*']).toBeUndefined();
});
