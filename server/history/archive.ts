import { sql } from 'kysely';
import { checked, id, optionalParagraph } from '@/lib/warehouse/fields';
import type { ArchivePage, ArchiveSearch, ArchiveTable } from '@/lib/warehouse/protocol';
import type { Tables, User } from '@/lib/warehouse/records';
import { searchWords } from '@/lib/warehouse/search';
import { isRestricted } from '@/lib/warehouse/visibility';
import { parseRows } from '@/server/database/read-records';
import { keysIn } from '@/server/database/statements';
import type { Warehouse } from '@/server/warehouse';
import { SearchTexts } from './search-texts';

/** A dispatch holds its whole note, so fewer of them make a page. */
const DISPATCHES_A_PAGE = 200;

/** Packs are too many to hold in memory. */
const HELD: ArchiveTable[] = ['purchaseOrders', 'salesOrders', 'dispatches'];

const searchSchema = optionalParagraph('The search');

type Search = ArchiveSearch & { before?: string; limit: number };

export class Archive {
  private readonly texts: Map<ArchiveTable, SearchTexts>;

  constructor(private readonly warehouse: Warehouse) {
    this.texts = new Map(HELD.map((table) => [table, new SearchTexts(warehouse.queries, table)]));
  }

  /** Newest first by id, which begins with the time that the record was made, and never changes between pages. */
  async search(
    viewer: User,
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
    const texts = this.texts.get(table);
    if (texts && words.length > 0) {
      query = query.where(keysIn(queries, await texts.find(words, most + 1, before)).include('id'));
    } else {
      for (const word of words) {
        query = query.where(sql<boolean>`search like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
      }
    }

    const found = await query
      .orderBy('id', 'desc')
      .limit(most + 1)
      .execute();
    const rows = parseRows<Tables[ArchiveTable]>(found.slice(0, most));
    return { rows, next: found.length > most ? (rows.at(-1)?.id ?? null) : null };
  }
}
