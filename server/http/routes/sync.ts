import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { editEntrySchema, movementEntrySchema } from '@/lib/warehouse/entries';
import { FIELDS, id } from '@/lib/warehouse/fields';
import { LIMITS } from '@/lib/warehouse/limits';
import { NEXT_PAGE_HEADER, pullQuerySchema, WAREHOUSE_HEADER } from '@/lib/warehouse/protocol';
import { TABLES } from '@/lib/warehouse/records';
import { figure } from '@/lib/warehouse/wording';
import { RequestError } from '@/server/errors';
import { listsSchema } from '@/server/http/answer-schemas';
import type { Routes } from '@/server/http/routing';
import { ChangeWatch } from '@/server/sync/change-watch';
import { pull } from '@/server/sync/pull';
import { pushesTo } from '@/server/sync/push';

/** All that is asked of a push as a whole. The rules check each action by itself, so that a bad one blocks no other. */
const anyEntries = z.custom(
  (body) => Array.isArray(body) && body.every((entry) => typeof entry === 'object' && entry !== null),
  'Must be an array of entries, each an object.',
);

const answerSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(['applied', 'rejected']),
  reason: z.string().optional(),
  message: z.string().optional(),
});

const pageSchema = z.object({
  changes: listsSchema,
  deleted: z.array(z.object({ table: z.enum(TABLES), id })),
  answered: z.array(id),
  floor: z.int().optional(),
  role: FIELDS.users.shape.role,
  cursor: z.string(),
  more: z.boolean(),
});

/** The headers that guard a page take a tenth of a scan's time to make, and no browser can open these as a page. */
const NOT_A_PAGE = { helmet: false } as const;

/**
 * Every device pulls each change. Were short pages compressed for each of them, a server that fell a little behind
 * would fall further and further.
 */
const COMPRESSED_FROM = 512 * 1024;

export const syncRoutes: Routes = async (app, { warehouse }) => {
  const push = pushesTo(warehouse);
  const watch = new ChangeWatch(warehouse);
  app.addHook('preClose', async () => watch.stop());

  app.post(
    '/sync/push',
    {
      ...NOT_A_PAGE,
      bodyLimit: LIMITS.pushBytes,
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: anyEntries }),
      schema: {
        summary: 'Apply Movements and edits, in order',
        body: z.array(z.union([movementEntrySchema, editEntrySchema])).max(LIMITS.pushEntries),
        response: { 200: z.array(answerSchema) },
      },
    },
    async ({ caller, body, headers, log }) => {
      if (body.length > LIMITS.pushEntries) {
        throw new RequestError(413, 'too_large', `A push can have at most ${figure(LIMITS.pushEntries)} entries.`);
      }
      return push({
        senderId: caller.user.id,
        entries: body,
        identity: headers[WAREHOUSE_HEADER] as string | undefined,
        onFault: (err) => log.error({ err }, 'An action could not be saved, and was rejected'),
      });
    },
  );

  app.get(
    '/sync/pull',
    {
      ...NOT_A_PAGE,
      compress: { threshold: COMPRESSED_FROM },
      schema: {
        summary: 'The records that changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pageSchema as z.ZodType },
      },
    },
    async ({ caller, query }, reply) => {
      const { json, next } = await pull(warehouse, caller, query, watch);
      if (next) reply.header(NEXT_PAGE_HEADER, next);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );
};
