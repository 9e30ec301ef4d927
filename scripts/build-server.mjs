// Bundles the server and the warehouse's rules into one file. The packages in `dependencies` stay outside it.
import { join, resolve } from 'node:path';
import { build } from 'esbuild';

const root = resolve(import.meta.dirname, '..');

await build({
  absWorkingDir: root,
  entryPoints: ['server/cli.ts'],
  outfile: resolve(process.argv[2] ?? join(root, 'dist/server/cli.mjs')),
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
