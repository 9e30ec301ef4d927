// Installs the package into a folder outside the checkout, as a user would, and tests the installed command.
// It comes from `npm pack`, or with --git from this repository's last commit.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

const root = resolve(import.meta.dirname, '..');
const folder = mkdtempSync(join(tmpdir(), 'warehouse-package-'));

// Under `npm run`, these tie a nested npm to the checkout.
const { npm_config_local_prefix, npm_command, INIT_CWD, ...env } = process.env;

function npm(cwd, words, more = {}) {
  execFileSync('npm', words, { cwd, stdio: 'inherit', env: { ...env, ...more } });
}

function tarball() {
  npm(root, ['pack', '--loglevel=warn', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(root)}` : tarball();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, ['install', '--no-audit', '--no-fund', source]);
  const INSTALLED_COMMAND = join(folder, 'node_modules/.bin/warehouse-stock');
  npm(root, ['exec', '--no', '--', 'vitest', 'run', 'tests/server/installed'], { INSTALLED_COMMAND });
} finally {
  rmSync(folder, { recursive: true });
}
