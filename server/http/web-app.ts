import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { RequestError } from '@/server/errors';

/** The bundler puts a hash of the content in these files' names. */
const FINGERPRINTED = /[.-][0-9a-f]{32}\.\w+$/;

/** Serves the browser build, and its one page for every path of the app. A path under `apiRoots` is never one. */
export async function serveWebApp(
  app: FastifyInstance,
  webDir: string | undefined,
  apiRoots: Set<string>,
): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header('cache-control', FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = !apiRoots.has(path.split('/')[1] ?? '') && !path.includes('.');
    if (webDir && isScreen && ['GET', 'HEAD'].includes(request.method)) return reply.sendFile('index.html');
    throw new RequestError(404, 'not_found', 'There is nothing at this address.');
  });
}
