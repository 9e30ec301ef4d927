import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { PullPage } from '@/lib/warehouse/protocol';
import { TABLES, type User } from '@/lib/warehouse/records';

import { TestWarehouse } from './warehouse';

type Call = (method: string, path: string, body?: unknown) => Promise<unknown>;

/** The admin's device, driven by the test: it seeds a server, acts as a rival device, and reads the results. */
export class SeededWarehouse extends TestWarehouse {
  constructor(
    admin: Pick<User, 'id' | 'email'>,
    private readonly call: Call,
  ) {
    super(admin);
  }

  /** Sends what was done since the last push. All of it must be applied. */
  async push() {
    const entries = this.takeEntries();
    if (entries.length === 0) return;
    const answers = (await this.call('POST', '/sync/push', entries)) as { status: string }[];
    const rejected = answers.find(({ status }) => status !== 'applied');
    if (rejected) throw new Error(`The server refused a seed: ${JSON.stringify(rejected)}`);
  }

  /** Replaces `records` with what the server holds now. */
  async pull() {
    await this.push();
    const records = new MemoryRecords();
    let page: PullPage | undefined;
    do {
      page = (await this.call('GET', `/sync/pull${page ? `?since=${page.cursor}` : ''}`)) as PullPage;
      for (const table of TABLES) {
        for (const row of page.changes[table]) {
          records.set(table, row.id, row);
          this.seq = Math.max(this.seq, row.seq);
        }
      }
    } while (page.more);
    return (this.records = records);
  }
}
