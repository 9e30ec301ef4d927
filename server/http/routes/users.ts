import { z } from 'zod';
import { FIELDS, id, time, type Fields } from '@/lib/warehouse/fields';
import type { User } from '@/lib/warehouse/records';
import { issueCodeFor, saveUser } from '@/server/accounts/users';
import { readAll } from '@/server/database/read-records';
import { userSchema } from '@/server/http/answer-schemas';
import type { Routes } from '@/server/http/routing';

const config = { access: 'admin' } as const;
const params = z.object({ id });
const { role, active } = FIELDS.users.shape;

/** The server sets these. They are taken and left unused, so that a user can be sent back whole. */
const READ_ONLY = { id: id.optional(), createdAt: time.optional(), seq: z.int().optional() };

function editable({ id, createdAt, seq, ...fields }: Partial<User>): Partial<Fields<'users'>> {
  return fields;
}

export const userRoutes: Routes = async (app, { warehouse }) => {
  app.get('/users', { config, schema: { summary: 'List the users', response: { 200: z.array(userSchema) } } }, () =>
    readAll(warehouse.queries, 'users'),
  );

  app.post(
    '/users',
    {
      config,
      schema: {
        summary: 'Create a user',
        body: FIELDS.users.extend({ ...READ_ONLY, role: role.default('staff'), active: active.default(true) }),
        response: { 201: userSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const user = await saveUser(warehouse, caller, null, editable(body));
      return reply.code(201).send(user);
    },
  );

  app.patch(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'Edit, disable or enable a user',
        params,
        body: FIELDS.users.partial().extend(READ_ONLY),
        response: { 200: userSchema },
      },
    },
    (request) => saveUser(warehouse, request.caller, request.params.id, editable(request.body)),
  );

  app.post(
    '/users/:id/code',
    {
      config,
      schema: {
        summary: 'Issue a sign-in code to hand to a colleague',
        params,
        response: { 200: z.object({ code: z.string(), expiresAt: time }) },
      },
    },
    (request) => issueCodeFor(warehouse, request.params.id),
  );
};
