import { z } from 'zod';
import { ARCHIVE_TABLES, archiveSearchSchema, movementFilterSchema, pagingSchema } from '@/lib/warehouse/protocol';
import { Archive } from '@/server/history/archive';
import { readFamily } from '@/server/history/family';
import { searchMovements } from '@/server/history/movements';
import { listsSchema, recordSchema } from '@/server/http/answer-schemas';
import type { Routes } from '@/server/http/routing';

const table = z.enum(ARCHIVE_TABLES);
const next = z.string().nullable().describe('Pass it as `before` for the following page.');
const records: z.ZodType<object[]> = z.array(recordSchema);

export const historyRoutes: Routes = async (app, { warehouse }) => {
  const archive = new Archive(warehouse);

  app.get(
    '/movements',
    {
      schema: {
        summary: 'Search the ledger, newest first',
        querystring: movementFilterSchema.extend(pagingSchema.shape),
        response: { 200: z.object({ movements: records, barcodes: z.record(z.string(), z.string()), next }) },
      },
    },
    ({ query }) => searchMovements(warehouse, query),
  );

  app.get(
    '/archive/:table',
    {
      schema: {
        summary: 'Search records of every age, newest first',
        params: z.object({ table }),
        querystring: archiveSearchSchema.extend(pagingSchema.shape),
        response: { 200: z.object({ rows: records, next }) },
      },
    },
    ({ caller, params, query }) => archive.search(caller, params.table, query),
  );

  app.get(
    '/archive/:table/:key',
    {
      schema: {
        summary: 'A record by id, pack barcode or note number, with the records that belong to it',
        params: z.object({ table, key: z.string() }),
        response: { 200: listsSchema as z.ZodType },
      },
    },
    ({ caller, params }) => readFamily(warehouse, caller.user, params.table, params.key),
  );
};
