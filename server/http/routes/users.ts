import { z } from 'zod';
import { FIELDS, id, time } from '@/lib/warehouse/fields';
import { issueCodeFor, saveUser } from '@/server/accounts/users';
import { readAll } from '@/server/database/read-records';
import { userSchema } from '@/server/http/answer-schemas';
import type { Routes } from '@/server/http/routing';

const config = { access: 'admin' } as const;
const params = z.object({ id });
const { role, active } = FIELDS.users.shape;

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
        body: FIELDS.users.extend({ role: role.default('staff'), active: active.default(true) }),
        response: { 201: userSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const user = await saveUser(warehouse, caller, null, body);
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
        body: FIELDS.users.partial(),
        response: { 200: userSchema },
      },
    },
    (request) => saveUser(warehouse, request.caller, request.params.id, request.body),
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
