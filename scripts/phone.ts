// Starts the server for the local network, and Expo's development server for a phone to load the app from.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serve } from '@/server/serve';
import { readSettings } from '@/server/settings';

async function main(): Promise<void> {
  const settings = readSettings({ HOST: '0.0.0.0', WEB_DIR: 'dist/web', ...process.env });
  const server = await serve(settings, console.log);
  console.log(
    server.networkUrl
      ? `Open the app with the QR code below. When it asks for the server, give ${server.networkUrl}`
      : 'No phone can reach this computer: it is on no network, or HOST is a loopback address.',
  );
  console.log(`In a browser here it is ${server.url}. The first administrator is ${settings.adminEmail}.`);

  // PORT is this server's, and Expo would take it for its own.
  const { PORT, ...env } = process.env;
  const words = [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, words, { stdio: 'inherit', env: { EXPO_NO_TELEMETRY: '1', ...env } });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [status] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = status ?? 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
