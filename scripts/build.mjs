// Builds the `warehouse-stock` command into dist/server and the browser app into dist/web.
//   --if-stale       only what is missing, or older than its sources
//   --when-packing   the same, but nothing at all during a checkout's own `npm ci`
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, realpathSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const root = resolve(import.meta.dirname, '..');
const flags = process.argv.slice(2);

const PARTS = [
  {
    name: 'server',
    made: 'dist/server/cli.mjs',
    sources: ['server', 'lib/warehouse', 'scripts/build-server.mjs', 'package-lock.json'],
  },
  {
    name: 'web',
    made: 'dist/web/index.html',
    sources: [
      ...['app', 'components', 'lib', 'assets', 'public', 'plugins', 'scripts/build-web.mjs'],
      ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
    ],
  },
];

function filesIn(path) {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn).sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** npm runs `prepare` for `npm pack` and for an install from git, which need the build, and also for this. */
function isOwnInstall() {
  const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
  return !['pack', 'publish'].includes(command) && realpathSync(project) === realpathSync(root);
}

if (flags.includes('--when-packing') && isOwnInstall()) process.exit();

process.chdir(root);
for (const { name, made, sources } of PARTS) {
  const stamp = `dist/${name}.fingerprint`;
  const now = fingerprint(sources);
  if (flags.length > 0 && existsSync(made) && existsSync(stamp) && readFileSync(stamp, 'utf8') === now) continue;
  console.error(`Building dist/${name}...`);
  rmSync(stamp, { force: true });
  // To stderr, because scripts read the tarball's name from what `npm pack` prints.
  execFileSync(process.execPath, [`scripts/build-${name}.mjs`], { stdio: ['ignore', 2, 2] });
  writeFileSync(stamp, now);
}
