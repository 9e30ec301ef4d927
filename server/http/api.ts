import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { authenticator, requireAdmin } from '@/server/accounts/tokens';
import { RequestError } from '@/server/errors';
import { importRoutes } from '@/server/import/routes';
import { errorSchema } from './answer-schemas';
import { authRoutes } from './routes/auth';
import { fileRoutes } from './routes/files';
import { historyRoutes } from './routes/history';
import { serviceRoutes } from './routes/service';
import { syncRoutes } from './routes/sync';
import { userRoutes } from './routes/users';
import type { Services } from './routing';

const ROUTES = [serviceRoutes, authRoutes, userRoutes, syncRoutes, fileRoutes, historyRoutes, importRoutes];

/** Registers every route behind the check of its caller. Gives the first segments of their paths. */
export async function serveApi(app: FastifyInstance, services: Services): Promise<Set<string>> {
  const roots = new Set<string>();
  const authenticate = authenticator(services.warehouse);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Warehouse Stock', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(async (api) => {
    await api.register(rateLimit, {
      global: false,
      errorResponseBuilder: (_request, { after }) =>
        new RequestError(429, 'too_many_requests', `Too many requests from this address. Try again in ${after}.`),
    });

    api.decorateRequest('caller');
    api.addHook('onRoute', (route) => {
      roots.add(route.url.split('/')[1] ?? '');
      route.schema = {
        ...route.schema,
        security: route.config?.access === 'anyone' ? [] : [{ token: [] }],
        response: { ...(route.schema?.response as object), default: errorSchema },
      };
    });

    // Before the body is read, so that a stranger's upload costs nothing.
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      const { access } = request.routeOptions.config;
      if (access === 'anyone') return;
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.caller = await authenticate(token);
      if (access === 'admin') requireAdmin(request.caller.user);
    });

    for (const routes of ROUTES) await api.register(routes, services);
  });

  return roots;
}
