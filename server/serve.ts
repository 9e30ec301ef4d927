import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { isPostgresUrl } from './database/connect';
import { localUrl, networkUrl } from './http/addresses';
import { buildApp, type Print } from './http/app';
import type { Settings } from './settings';
import { openWarehouse, type Conditions, type Warehouse } from './warehouse';

export interface RunningServer {
  url: string;
  /** Null if only this computer can reach it. */
  networkUrl: string | null;
  app: FastifyInstance;
  warehouse: Warehouse;
  /** Answers the requests under way, then closes the database. */
  stop(): Promise<void>;
}

/** Only its owner can enter it: it holds all the stock, and everyone's e-mail. */
export function makeDataFolder({ database }: Settings): void {
  if (!isPostgresUrl(database)) mkdirSync(dirname(database), { recursive: true, mode: 0o700 });
}

export async function serve(
  settings: Settings,
  print: Print,
  conditions?: Partial<Conditions>,
): Promise<RunningServer> {
  makeDataFolder(settings);
  const warehouse = await openWarehouse(settings.database, settings.adminEmail, conditions);
  try {
    const app = await buildApp(warehouse, settings, print);
    await app.listen({ host: settings.host, port: settings.port });
    const stop = async (): Promise<void> => {
      await app.close();
      await warehouse.writes;
      await warehouse.close();
    };
    return { url: localUrl(app.server), networkUrl: networkUrl(app.server, settings.publicUrl), app, warehouse, stop };
  } catch (error) {
    await warehouse.close();
    throw error;
  }
}
