import type { FastifyInstance } from 'fastify';
import type { Outgoing } from '@/lib/sync/platform';
import { NEXT_PAGE_HEADER, WAREHOUSE_HEADER } from '@/lib/warehouse/protocol';
import { connect } from '@/server/database/connect';
import { buildApp } from '@/server/http/app';
import { readSettings } from '@/server/settings';
import { backUp } from '@/server/upkeep/backup';
import { restore } from '@/server/upkeep/restore';
import { openWarehouse, readHead, type Conditions, type Warehouse } from '@/server/warehouse';

export const ADMIN_EMAIL = 'admin@example.com';

const settings = readSettings({ LOG_LEVEL: 'error' });

export interface Reply {
  status: number;
  identity: string | null;
  next?: string;
  text: string;
}

/** The real server, routes and all, on SQLite in memory and with no socket. */
export class Host {
  warehouse!: Warehouse;
  seq = 0;
  /** The last code printed for each address. */
  readonly codes = new Map<string, string>();
  private app!: FastifyInstance;

  constructor(
    private readonly conditions: Partial<Conditions>,
    private readonly onFault: (fault: unknown) => void,
  ) {}

  async start(backup?: string[]) {
    await this.stop();
    const database = connect(':memory:');
    if (backup) await restore(database, backup, this.conditions);
    this.warehouse = await openWarehouse(database, ADMIN_EMAIL, this.conditions);
    this.app = await buildApp(this.warehouse, settings, (line) => {
      const [, email, code] = /^Sign-in code for (.+): (\d+)$/.exec(line) ?? [];
      if (email && code) this.codes.set(email, code);
      else this.onFault(new Error(`The server logged ${line}`));
    });
    this.seq = (await readHead(this.warehouse.queries)).seq;
  }

  async backUp() {
    const lines: string[] = [];
    await backUp(this.warehouse, (some) => lines.push(...some));
    return lines;
  }

  async handle(url: string, { method, headers, body }: Omit<Outgoing, 'signal'>): Promise<Reply> {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const reply = await this.app.inject({ method: method as 'GET', url, headers, payload });
    if (method !== 'GET') this.seq = (await readHead(this.warehouse.queries)).seq;
    const { [WAREHOUSE_HEADER]: identity, [NEXT_PAGE_HEADER]: next } = reply.headers as Record<string, string>;
    return { status: reply.statusCode, identity: identity!, next, text: reply.body };
  }

  async stop() {
    await this.app?.close();
    await this.warehouse?.close();
  }
}
