// Exports the browser build, with its barcode decoder and the service worker that opens it offline.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const root = path.resolve(import.meta.dirname, '..');
const out = path.resolve(process.argv[2] ?? path.join(root, 'dist/web'));
const { resolve } = createRequire(import.meta.url);

execFileSync(process.execPath, [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', out], {
  cwd: root,
  stdio: 'inherit',
  env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
});

// The WebAssembly must be the very one that the decoder was built with.
const decoder = createRequire(resolve('barcode-detector')).resolve('zxing-wasm/reader/zxing_reader.wasm');
copyFileSync(decoder, path.join(out, 'zxing_reader.wasm'));

const { warnings } = await generateSW({
  globDirectory: out,
  globPatterns: ['**/*'],
  // Workbox would skip assets/node_modules, where the icon font is.
  globIgnores: ['metadata.json'],
  swDest: path.join(out, 'sw.js'),
  maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(`The app would not open offline:\n${warnings.join('\n')}`);
