// Runs a command with TEST_DATABASE_URL pointing at a throw-away PostgreSQL on a free loopback port.
// Usage: node scripts/with-postgres.mjs vitest run tests/server
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

const [command, ...words] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/with-postgres.mjs COMMAND [ARGUMENT...]');
  process.exit(2);
}

// Debian keeps the server's programs off the PATH.
const newest = existsSync(DEBIAN) ? Math.max(...readdirSync(DEBIAN).map(Number)) : null;
const programs = newest ? join(DEBIAN, String(newest), 'bin') : '';

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null;

const folder = mkdtempSync(join(tmpdir(), 'warehouse-postgres-'));
if (owner) chownSync(folder, owner.uid, owner.gid);
const data = join(folder, 'data');

function run(program, ...options) {
  execFileSync(join(programs, program), ['-D', data, ...options], {
    ...owner,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

try {
  const password = randomBytes(12).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  run('initdb', '-U', 'postgres', '--pwfile=password', '--auth=scram-sha-256', '-E', 'UTF8', '--locale=C', '--no-sync');
  const port = await freePort();
  run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);

  const TEST_DATABASE_URL = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const child = spawn(command, words, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL } });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
  rmSync(folder, { recursive: true });
}
