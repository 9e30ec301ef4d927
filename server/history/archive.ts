import { checked, id, optionalParagraph } from '@/lib/warehouse/fields';
import type { ArchivePage, ArchiveSearch, ArchiveTable } from '@/lib/warehouse/protocol';
import type { Tables } from '@/lib/warehouse/records';
import { searchWords } from '@/lib/warehouse/search';
import { isRestricted } from '@/lib/warehouse/visibility';
import type { Caller } from '@/server/accounts/tokens';
import { parseRows } from '@/server/database/read-records';
import { keysIn } from '@/server/database/statements';
import type { Warehouse } from '@/server/warehouse';
import { SearchTexts } from './search-texts';

/** A dispatch holds its whole note, so fewer of them make a page. */
const DISPATCHES_A_PAGE = 200;

const searchSchema = optionalParagraph('The search');

type Search = ArchiveSearch & { before?: string; limit: number };

export class Archive {
  private readonly texts: Partial<Record<ArchiveTable, SearchTexts>> = {};

  constructor(private readonly warehouse: Warehouse) {}

  /** Newest first by id, which begins with the time that the record was made, and never changes between pages. */
  async search(
    { user: viewer, head }: Caller,
    table: ArchiveTable,
    { q = '', from, to, before, limit }: Search,
  ): Promise<ArchivePage<ArchiveTable>> {
    const { queries } = this.warehouse;
    const most = table === 'dispatches' ? Math.min(limit, DISPATCHES_A_PAGE) : limit;
    const words = searchWords(checked(searchSchema, q, 'q') ?? '');
    let query = queries.selectFrom(table).select('json').where('json', 'is not', null);
    if (before) query = query.where('id', '<', checked(id, before, 'before'));

    if (table === 'pickSessions') {
      if (words.length > 0) return { rows: [], next: null };
      if (from) query = query.where('startedAt', '>=', from);
      if (to) query = query.where('startedAt', '<', to);
      if (isRestricted(viewer, table)) query = query.where('pickerId', '=', viewer.id);
    }
    if (words.length > 0) {
      const texts = await (this.texts[table] ??= new SearchTexts(queries, table)).at(head.seq);
      query = query.where(keysIn(queries, texts.find(words, most + 1, before)).include('id'));
    }

    const found = await query
      .orderBy('id', 'desc')
      .limit(most + 1)
      .execute();
    const rows = parseRows<Tables[ArchiveTable]>(found.slice(0, most));
    return { rows, next: found.length > most ? (rows.at(-1)?.id ?? null) : null };
  }
}
