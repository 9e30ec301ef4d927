import type { Queries, RecordTable } from '@/server/database/schema';
import { runOften } from '@/server/database/statements';

interface Text {
  id: string;
  seq: number;
  /** Null once deleted. */
  search: string | null;
}

/**
 * One table's search texts, in memory. No plain index finds a word inside a text, and the database would read every
 * record whole to do so. Each search first reads what has changed, so it also sees other processes' writes.
 */
export class SearchTexts {
  private readonly byId = new Map<string, Text>();
  private readonly oldestFirst: Text[] = [];
  private seq = 0;

  constructor(
    private readonly queries: Queries,
    private readonly table: RecordTable,
  ) {}

  /** The highest ids below `before` of the records that have all the words. */
  async find(words: string[], count: number, before?: string): Promise<string[]> {
    await this.catchUp();
    const found: string[] = [];
    for (let at = this.oldestFirst.length - 1; at >= 0 && found.length < count; at -= 1) {
      const { id, search } = this.oldestFirst[at] as Text;
      if (words.every((word) => search?.includes(word)) && (!before || id < before)) found.push(id);
    }
    return found;
  }

  private async catchUp(): Promise<void> {
    const { queries, table, seq, byId, oldestFirst } = this;
    const changed = await runOften(queries, `texts of ${table}`, [0, 1, seq], () =>
      queries.selectFrom(table).select(['id', 'seq', 'search']).where('live', 'in', [0, 1]).where('seq', '>', seq),
    );
    const before = byId.size;
    for (const text of changed as Text[]) {
      const held = byId.get(text.id);
      if (!held) {
        byId.set(text.id, text);
        oldestFirst.push(text);
      }
      // Two searches can overlap, and the older read can come back last.
      else if (text.seq > held.seq) Object.assign(held, text);
      this.seq = Math.max(this.seq, text.seq);
    }
    if (byId.size > before) oldestFirst.sort((one, other) => (one.id < other.id ? -1 : 1));
  }
}
