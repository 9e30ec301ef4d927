import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '@/lib/warehouse/limits';
import { backUp } from '@/server/upkeep/backup';
import { DATABASES, openSite } from '@/tests/support/server-site';

const OPEN = ['GET /health', 'GET /openapi.json', 'POST /auth/request', 'POST /auth/verify'];
const FOR_STAFF = [
  'POST /auth/sign-out',
  'POST /sync/push',
  'GET /sync/pull',
  'PUT /files/dispatch-notes/{dispatchId}',
  'GET /files/{key}',
  'GET /movements',
  'GET /archive/{table}',
  'GET /archive/{table}/{key}',
];
const ODD_TEXT = ['%00', '%ED%A0%80', '%', '-1', '1e99', "'--", '..%2F..%2Fetc', '__proto__', 'x'.repeat(3000)];
const ODD_BODIES = [
  '',
  '{',
  'null',
  '7',
  '"text"',
  '[null]',
  '{"email":{"a":1},"code":[]}',
  '{"displayName":"a\\u0000"}',
];

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: object;
}

/** The routes come from the server's own description, so a new one is tried too, and counts as an admin's. */
describe.each(DATABASES)('every route, on %s', (kind) => {
  async function setUp() {
    const { server, admin, hire } = await openSite(kind);
    const [picker, gone] = [await hire(), await hire('gone@example.com', 'admin')];
    await admin.call('PATCH', `/users/${gone.user.id}`, { active: false });
    const usual: Record<string, string> = { id: picker.user.id, table: 'packs', kind: 'products' };

    const { paths } = await server.ok('GET', '/openapi.json');
    const routes = Object.entries<Record<string, Operation>>(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([verb, { parameters = [], requestBody }]) => {
        const method = verb.toUpperCase() as InjectOptions['method'];
        async function send(token?: string, { body, type = 'application/json', given = {} }: Sent = {}) {
          const filled = path.replace(/{(\w+)}/g, (_, name) => given[name] ?? usual[name] ?? randomUUID());
          const query = Object.entries(given).map((pair) => pair.join('='));
          const headers = {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(body !== undefined && { 'content-type': type }),
          };
          const answer = await server.app.inject({ method, url: `${filled}?${query.join('&')}`, headers, body });
          return { route: `${method} ${path}`, status: answer.statusCode, ...answer.json() };
        }
        return { name: `${method} ${path}`, parameters, takesBody: Boolean(requestBody), send };
      }),
    );
    type Sent = { body?: string | Buffer; type?: string; given?: Record<string, string> };

    async function contents() {
      const lines: string[] = [];
      await backUp(server.warehouse, (some) => lines.push(...some));
      return lines;
    }
    return { admin, picker, gone, routes, contents, before: await contents() };
  }

  const explained = { error: expect.stringMatching(/^[a-z_]+$/), message: expect.stringMatching(/\w+ \w+/) };
  const clientError = expect.toSatisfy((status: number) => status >= 400 && status < 500);

  it('refuses a caller with no token, a made-up one, a disabled one, or too low a role', async () => {
    const { picker, gone, routes, contents, before } = await setUp();
    expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining([...OPEN, ...FOR_STAFF, 'POST /users']));
    for (const { name, send } of routes.filter(({ name }) => !OPEN.includes(name))) {
      expect(await send()).toMatchObject({ status: 401, ...explained });
      expect(await send('made-up')).toMatchObject({ status: 401, ...explained });
      expect(await send(gone.token)).toMatchObject({ status: 403, error: 'inactive' });
      if (!FOR_STAFF.includes(name))
        expect(await send(picker.token)).toMatchObject({ status: 403, error: 'forbidden' });
    }
    expect(await contents()).toEqual(before);
  });

  it('explains a malformed or oversized body, and changes nothing', async () => {
    const { admin, routes, contents, before } = await setUp();
    const oversized = Buffer.alloc(LIMITS.noteBytes + 1, ' ');
    for (const { name, send } of routes.filter(({ takesBody }) => takesBody)) {
      const type = name.includes('/import') ? 'text/csv' : undefined;
      for (const sent of [...ODD_BODIES.map((body) => ({ body, type })), { body: '<a/>', type: 'text/xml' }, {}]) {
        expect(await send(admin.token, sent), JSON.stringify(sent)).toMatchObject({
          status: clientError,
          ...explained,
        });
      }
      expect(await send(admin.token, { body: oversized, type })).toMatchObject({ status: 413, error: 'too_large' });
    }
    const tooMany = Array(LIMITS.pushEntries + 1).fill({});
    expect(await admin.call('POST', '/sync/push', tooMany)).toMatchObject({ status: 413, body: explained });
    expect(await contents()).toEqual(before);
  });

  it('never fails on odd text in its path or query', async () => {
    const { admin, routes, contents, before } = await setUp();
    for (const { parameters, send } of routes) {
      for (const given of parameters.flatMap(({ name }) => ODD_TEXT.map((text) => ({ [name]: text })))) {
        const answer = await send(admin.token, { given });
        if (answer.status === 200) continue;
        expect(answer, JSON.stringify(given).slice(0, 50)).toMatchObject({ status: clientError, ...explained });
      }
    }
    expect(await contents()).toEqual(before);
  });
});
