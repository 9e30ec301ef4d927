import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createConnection } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { useCommand } from '@/tests/support/server-process';
import { callsOf, DATABASES, moveIn, scratchDatabase } from '@/tests/support/server-site';

const { program, run, start } = useCommand();

it('explains itself, and what it does not understand', async () => {
  expect(await run(['--help'])).toEqual({ status: 0, output: expect.stringContaining('restore FILE') });
  for (const words of [['launch'], ['backup'], ['check', 'file']]) {
    expect(await run(words)).toEqual({ status: 2, output: expect.stringContaining('Usage:') });
  }
});

it('names each bad setting, without repeating a password', async () => {
  const settings = { PORT: 'eighty', DATABASE_URL: 'mysql://u:secret@db', PUBLIC_URL: 'stock', ADMIN_EMAIL: 'me' };
  const { status, output } = await run(['start'], settings);
  expect(status).toBe(1);
  expect(output.match(/^\w+(?=: )/gm)!.sort()).toEqual(Object.keys(settings).sort());
  expect(output).not.toContain('secret');
});

it('says how to sign in, and that a port is taken', async () => {
  const server = await start({ ...(await scratchDatabase('SQLite')), ADMIN_EMAIL: 'Owner@example.com' });
  expect(server.printed.join()).toContain('Sign in as owner@example.com');
  const second = await run([], { ...(await scratchDatabase('SQLite')), PORT: new URL(server.url).port });
  expect(second).toEqual({ status: 1, output: expect.stringContaining('is in use') });
});

it('stops when the npm that started it is told to', async () => {
  const env = { ...process.env, ...(await scratchDatabase('SQLite')), PORT: '0', npm_lifecycle_event: 'start' };
  const shell = spawn('sh', ['-c', '"$0" start; exit', program], { env, detached: true });
  let output = '';
  shell.stdout.on('data', (text) => (output += text));
  onTestFinished(() => void (output.includes('Stopped.') || process.kill(-shell.pid!, 'SIGKILL')));
  await expect.poll(() => output, { timeout: 60_000 }).toContain('Sign in as');
  shell.kill('SIGTERM');
  await expect.poll(() => output, { timeout: 30_000 }).toContain('Stopped.');
});

it('stops cleanly while a browser holds a connection that it has not used', async () => {
  const server = await start(await scratchDatabase('SQLite'));
  const spare = createConnection(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  await once(spare, 'connect');
  await server.ok('GET', '/health');
  expect(await server.end('SIGTERM')).toBe(0);
});

describe.each(DATABASES)('on %s', (kind) => {
  it('stops cleanly: a waiting device is answered, and all is there after a restart', async () => {
    const database = await scratchDatabase(kind);
    const server = await start({ ...database, LOG_LEVEL: 'info' });
    const { admin, office, send } = await moveIn(server);
    const bin = office.bin('A-01');
    await send();
    const since = await admin.cursor();
    const waiting = admin.pull({ since, wait: 10 });
    while (!server.printed.join().includes('wait=10')) await sleep(10);

    expect(await server.end('SIGTERM')).toBe(0);
    expect((await waiting).cursor).toBe(since);
    const again = callsOf(await start(database), admin.token);
    expect((await again.records()).get('bins', bin.id)).toEqual(bin);
  });
});
