import { z } from 'zod';
import { RequestError } from '@/server/errors';
import { networkUrl } from '@/server/http/addresses';
import type { Routes } from '@/server/http/routing';
import { readHead } from '@/server/warehouse';

export const serviceRoutes: Routes = async (app, { warehouse, settings }) => {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Whether the server is ready', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await readHead(warehouse.queries).catch(() => {
        throw new RequestError(503, 'database_down', 'The server cannot reach its database.');
      });
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/setup',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The address for phones, or null if the server listens only on loopback',
        response: { 200: z.object({ url: z.string().nullable() }) },
      },
    },
    async () => ({ url: networkUrl(app.server, settings.publicUrl) }),
  );

  app.get(
    '/openapi.json',
    { config: { access: 'anyone' }, schema: { summary: 'This description', response: { 200: z.unknown() } } },
    async () => app.swagger(),
  );
};
