// Makes a fresh clone ready: installs the packages if they are missing or stale, and with --build builds likewise.
// It runs before anything is installed, so it uses only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

process.chdir(resolve(import.meta.dirname, '..'));

function run(command, ...words) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = command === 'npm' && process.platform === 'win32';
  const { status, error } = spawnSync(command, words, { stdio: 'inherit', shell });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

function packagesIn(lockFile) {
  return existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};
}

/** npm writes its own list of what it installed once it has finished. Optional packages differ by platform. */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      path === '' || installed[path]?.version === version || (!installed[path] && (optional || devOptional)),
  );
}

/** Its compiled part fits only the version of Node that installed it. */
function sqliteLoads() {
  return spawnSync(process.execPath, ['-e', 'new (require("better-sqlite3"))(":memory:")']).status === 0;
}

if (!isInstalled()) {
  console.log('Installing the packages. This takes a few minutes, once.');
  run('npm', 'ci', '--include=dev', '--no-audit', '--no-fund');
}
if (!sqliteLoads()) run('npm', 'rebuild', 'better-sqlite3');
if (process.argv.includes('--build')) run(process.execPath, 'scripts/build.mjs', '--if-stale');
