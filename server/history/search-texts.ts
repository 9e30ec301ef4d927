import { setImmediate } from 'node:timers/promises';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, RecordTable, Schema } from '@/server/database/schema';
import { TextBlocks } from './text-blocks';

/** The first search of a table reads all of it. Other requests get their turn between reads. */
const ROWS_A_READ = 2000;

type Rows = SelectQueryBuilder<Schema, RecordTable, { id: string; search: unknown }>;

/**
 * One table's search texts, in memory. No plain index finds a word inside a text, and the database would read every
 * record to do so. Each search first reads what has changed, so it also sees other processes' writes.
 */
export class SearchTexts {
  private readonly blocks = new TextBlocks();
  /** Every change up to here is held. Null until the table has been read. */
  private seq: number | null = null;
  /** One read at a time, or an older text could replace a newer one. */
  private reading: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly queries: Queries,
    private readonly table: RecordTable,
  ) {}

  /** The texts as they were at `headSeq`, or later. */
  async at(headSeq: number): Promise<TextBlocks> {
    const caughtUp = this.reading.then(() => this.catchUp(headSeq));
    this.reading = caughtUp.catch(() => {});
    await caughtUp;
    return this.blocks;
  }

  private async catchUp(headSeq: number): Promise<void> {
    if (this.seq === null) await this.readAll();
    else if (this.seq < headSeq) await this.take(this.rows().where('live', 'in', [0, 1]).where('seq', '>', this.seq));
    this.seq = Math.max(this.seq ?? 0, headSeq);
  }

  private async readAll(): Promise<void> {
    for (let last: string | undefined = ''; last !== undefined; await setImmediate()) {
      last = await this.take(this.rows().where('id', '>', last).orderBy('id').limit(ROWS_A_READ));
    }
  }

  private rows(): Rows {
    return this.queries.selectFrom(this.table).select(['id', 'search']);
  }

  /** Gives the last row's id. */
  private async take(query: Rows): Promise<string | undefined> {
    const rows = await query.execute();
    this.blocks.put(rows.map(({ id, search }) => [id, String(search ?? '')]));
    return rows.at(-1)?.id;
  }
}
