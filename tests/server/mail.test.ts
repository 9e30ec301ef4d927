import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { scratchDatabase, serverOn } from '@/tests/support/server-site';

const email = 'admin@example.com';

async function setUp(env = {}) {
  const mails: { from: unknown; to: string[]; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) => done(password === 'p@ss' ? null : new Error('No'), { user: 'stock' }),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ from: envelope.mailFrom, to: envelope.rcptTo.map(({ address }) => address), body });
      done();
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  let closed: Promise<void> | undefined;
  const stopMail = () => (closed ??= new Promise((done) => smtp.close(done)));
  onTestFinished(stopMail);

  const SMTP_URL = `smtp://stock:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const server = await serverOn(await scratchDatabase('SQLite'), { env: { SMTP_URL, ...env } });
  return { server, mails, stopMail };
}

it('signs in with the code from a mail, which is never printed', async () => {
  const { server, mails } = await setUp({ MAIL_FROM: 'Stock <stock@example.com>' });
  expect(await server.ok('POST', '/auth/request', { body: { email } })).toEqual({ sentTo: 'mail' });
  expect(mails).toMatchObject([{ from: { address: 'stock@example.com' }, to: [email] }]);
  const code = /code is (\d+)/.exec(mails[0]!.body)![1]!;
  expect((await server.ok('POST', '/auth/verify', { body: { email, code } })).user.role).toBe('admin');
  expect(server.printed.join()).not.toContain(code);
});

it("signs in with a mail's link, which leads to PUBLIC_URL", async () => {
  const { server, mails } = await setUp({ PUBLIC_URL: 'https://stock.example.com/' });
  await server.ok('POST', '/auth/request', { body: { email } });
  const link = new URL(/https:\S+/.exec(mails[0]!.body)![0]);
  expect(link.origin + link.pathname + link.search).toBe('https://stock.example.com/sign-in');
  const body = Object.fromEntries(new URLSearchParams(link.hash.slice(1)));
  expect((await server.ok('POST', '/auth/verify', { body })).user.email).toBe(email);
});

it('never points the link at a host that the request names', async () => {
  const { server, mails } = await setUp();
  await server.app.inject({
    method: 'POST',
    url: '/auth/request',
    headers: { host: 'other.example' },
    body: { email },
  });
  expect(mails[0]!.body).toContain(`${server.url}/sign-in#`);
});

it('says so when mail is down, and tells the operator why without the password', async () => {
  const { server, stopMail } = await setUp();
  await stopMail();
  expect(await server.call('POST', '/auth/request', { body: { email } })).toMatchObject({
    status: 503,
    body: { error: 'mail_down', message: expect.stringContaining('ask an administrator') },
  });
  expect(server.printed.join()).toContain('ECONNREFUSED');
  expect(server.printed.join()).not.toMatch(/p(@|%40)ss/);
});
