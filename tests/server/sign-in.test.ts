import { describe, expect, it } from 'vitest';
import { backUp } from '@/server/upkeep/backup';
import { callsOf, DATABASES, openSite } from '@/tests/support/server-site';

const MINUTE = 60_000;
const EMAIL = 'picker1@example.com';

describe.each(DATABASES)('signing in, on %s', (kind) => {
  async function setUp(env = {}) {
    const clock = { now: Date.now() };
    const site = await openSite(kind, { conditions: { now: () => clock.now }, env });
    const picker = await site.hire(EMAIL);
    const ask = (email = EMAIL) => site.server.call('POST', '/auth/request', { body: { email } });
    const verify = (code: string, email = EMAIL) => site.server.call('POST', '/auth/verify', { body: { email, code } });
    const newCode = async () => (await ask(), site.server.codeFor(EMAIL));
    const issue = async () => (await site.admin.call('POST', `/users/${picker.user.id}/code`)).body.code;
    const edit = (fields: object) => site.admin.call('PATCH', `/users/${picker.user.id}`, fields);
    return { ...site, picker, clock, ask, verify, newCode, issue, edit };
  }

  it('tells an unknown or disabled address that it is not provisioned, and sends no code', async () => {
    const { server, ask, edit } = await setUp();
    await edit({ active: false });
    const printed = server.printed.length;
    for (const email of ['stranger@example.com', EMAIL]) {
      expect(await ask(email)).toMatchObject({ status: 403, body: { error: 'not_provisioned' } });
    }
    expect(server.printed).toHaveLength(printed);
  });

  it('takes a code once, forgiving the case of the address and spaces in the code', async () => {
    const { verify, newCode } = await setUp();
    const code = await newCode();
    const tries = await Promise.all([1, 2, 3].map(() => verify(code.replace(/..../, '$& '), ' Picker1@Example.com')));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    expect(tries.find(({ status }) => status === 200)!.body.user.email).toBe(EMAIL);
  });

  it('refuses a code after ten minutes, after a newer one, and for another user', async () => {
    const { server, clock, verify, newCode, ask } = await setUp();
    const older = await newCode();
    const code = await newCode();
    await ask(server.adminEmail);
    expect((await verify(older)).status).toBe(401);
    expect((await verify(code, server.adminEmail)).status).toBe(401);
    clock.now += 10 * MINUTE;
    expect((await verify(code)).status).toBe(401);
  });

  it('allows five tries of a code, also when they come at once', async () => {
    const { verify, newCode } = await setUp();
    for (const [wrong, status] of [
      [4, 200],
      [5, 401],
    ] as const) {
      const code = await newCode();
      await Promise.all(Array.from({ length: wrong }, () => verify('wrong')));
      expect((await verify(code)).status).toBe(status);
    }
  });

  it('gives no more guesses to someone who asks for code after code', async () => {
    const { clock, ask, verify, newCode, picker } = await setUp();
    let code = '';
    for (let round = 0; round < 5; round += 1) {
      code = await newCode();
      for (let guess = 0; guess < 4; guess += 1) expect((await verify('wrong')).status).toBe(401);
    }
    expect(await verify(code)).toMatchObject({ status: 429, body: { message: expect.stringContaining('60 minutes') } });
    expect((await ask()).status).toBe(429);
    expect((await picker.call('GET', '/sync/pull')).status).toBe(200);

    clock.now += 60 * MINUTE;
    expect((await verify(await newCode())).status).toBe(200);
  });

  it("cannot be made to flood a user's mailbox, and an admin's code still lets the user in", async () => {
    const { ask, verify, issue } = await setUp();
    const statuses = [];
    for (let asked = 0; asked < 11; asked += 1) statuses.push((await ask()).status);
    expect(statuses).toEqual([...Array(10).fill(200), 429]);
    expect((await verify(await issue())).status).toBe(200);
  });

  it("keeps an admin's code good when the user also asks for one", async () => {
    const { ask, verify, issue } = await setUp();
    const code = await issue();
    await ask();
    expect((await verify(code)).status).toBe(200);
  });

  it('voids a code when the address that it went to is corrected', async () => {
    const { verify, newCode, edit } = await setUp();
    const code = await newCode();
    await edit({ email: 'picker2@example.com' });
    expect((await verify(code, 'picker2@example.com')).status).toBe(401);
  });

  it('lets a shift of 200 sign in from one address, and slows a flood that names other senders', async () => {
    const { server, office, send } = await setUp();
    const emails = Array.from({ length: 200 }, (_, at) => office.user(`shift${at}@example.com`).email);
    await send();
    for (const email of emails) expect((await server.signIn(email)).user.email).toBe(email);

    const statuses = new Set();
    for (let sent = 0; sent < 1300 && !statuses.has(429); sent += 1) {
      const headers = { 'x-forwarded-for': `192.0.2.${sent % 250}` };
      statuses.add((await server.app.inject({ method: 'POST', url: '/auth/request', headers, body: {} })).statusCode);
    }
    expect(statuses).toEqual(new Set([400, 429]));
  });

  it('limits each address by itself behind a trusted proxy', async () => {
    const { server } = await setUp({ TRUST_PROXY: '127.0.0.1' });
    const from = (address: string) =>
      server.app.inject({ method: 'POST', url: '/auth/verify', headers: { 'x-forwarded-for': address }, body: {} });
    const flood = await Promise.all(Array.from({ length: 601 }, () => from('192.0.2.1')));
    expect(flood.filter((answer) => answer.json().error === 'too_many_requests')).toHaveLength(1);
    expect((await from('192.0.2.2')).statusCode).toBe(400);
  });

  it('signs out one device and leaves the others, whose sign-in does not expire', async () => {
    const { server, picker, clock } = await setUp();
    const other = callsOf(server, (await server.signIn(EMAIL)).token);
    expect((await picker.call('POST', '/auth/sign-out')).status).toBe(200);
    clock.now += 1000 * 24 * 60 * MINUTE;
    expect((await picker.call('GET', '/sync/pull')).status).toBe(401);
    expect((await other.call('GET', '/sync/pull')).status).toBe(200);
  });

  it('does not let a lost phone back in when its user is enabled again', async () => {
    const { picker, edit } = await setUp();
    await edit({ active: false });
    expect(await picker.call('GET', '/sync/pull')).toMatchObject({ status: 403, body: { error: 'inactive' } });
    await edit({ active: true });
    expect((await picker.call('GET', '/sync/pull')).status).toBe(401);
  });

  it('keeps tokens and codes out of the database and the log', async () => {
    const { server, picker, issue } = await setUp({ LOG_LEVEL: 'info' });
    const code = await issue();
    await picker.pull();
    const stored = [JSON.stringify(await server.warehouse.queries.selectFrom('codes').selectAll().execute())];
    await backUp(server.warehouse, (lines) => stored.push(...lines));
    const log = server.printed.filter((line) => line.startsWith('{')).join();
    expect(log).toContain('/sync/pull');
    for (const secret of [picker.token, `"${code}"`, `"${server.codeFor(EMAIL)}"`]) {
      expect(stored.join() + log).not.toContain(secret);
    }
  });
});
