// Serves a sample warehouse from a data folder of its own.
import { join } from 'node:path';
import { start } from '@/server/command/start';
import { makeDataFolder } from '@/server/serve';
import { readSettings } from '@/server/settings';
import { openWarehouse } from '@/server/warehouse';
import { stockDemo } from './demo/stock-demo';

async function main(): Promise<void> {
  // The real warehouse's database and mail settings are never passed on.
  const { PORT, HOST, ADMIN_EMAIL, WEB_DIR = 'dist/web', DATA_DIR } = process.env;
  const folder = DATA_DIR ? join(DATA_DIR, 'demo') : 'data-demo';
  const settings = readSettings({ PORT, HOST, ADMIN_EMAIL, WEB_DIR, DATA_DIR: folder });
  makeDataFolder(settings);
  const warehouse = await openWarehouse(settings.database, settings.adminEmail);
  await stockDemo(warehouse).finally(() => warehouse.close());
  await start(settings);
  console.log(`Staff are picker1@example.com and picker2@example.com. Delete ${folder} to start the demo afresh.`);
  console.log('With no scanner, type the codes that the screens show.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
