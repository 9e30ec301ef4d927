import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Node's server closes only once every connection has, and by itself ends only those that are between requests. */
export function endConnectionsOnClose(app: FastifyInstance): void {
  // Browsers open connections before they need them.
  const unused = new Set<Socket>();
  app.server.on('connection', (socket) => unused.add(socket.once('close', () => unused.delete(socket))));
  app.server.on('request', ({ socket }) => unused.delete(socket));

  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    for (const socket of unused) socket.destroy();
  });
  app.addHook('onSend', (_request, reply, payload, done) => {
    // A connection that was busy when the shutdown began would otherwise be kept alive.
    if (closing) reply.header('connection', 'close');
    done(null, payload);
  });
}
