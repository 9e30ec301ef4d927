import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { WAREHOUSE_HEADER } from '@/lib/warehouse/protocol';
import { codeSender } from '@/server/accounts/send-code';
import type { Settings } from '@/server/settings';
import type { Warehouse } from '@/server/warehouse';
import { serveApi } from './api';
import { endConnectionsOnClose } from './closing';
import { answerError } from './error-answers';
import { securityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

/** Takes each line for the console: the log, and sign-in codes when there is no mail server. */
export type Print = (line: string) => void;

/** The whole server, not yet listening. Closing it leaves the warehouse open. */
export async function buildApp(warehouse: Warehouse, settings: Settings, print: Print): Promise<FastifyInstance> {
  const app = Fastify({
    // A request is logged by method, path and address. Tokens and codes travel only in headers and bodies.
    logger: { level: settings.logLevel, stream: { write: (line) => print(line.trimEnd()) } },
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: 16 * 1024,
    requestTimeout: 300_000,
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);

  endConnectionsOnClose(app);
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(WAREHOUSE_HEADER, warehouse.identity);
    done(null, payload);
  });

  await app.register(helmet, securityHeaders(settings.publicUrl));
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 32 * 1024,
    globalDecompression: false,
  });
  const apiRoots = await serveApi(app, { warehouse, settings, sendCode: codeSender(settings, print) });
  await serveWebApp(app, settings.webDir, apiRoots);
  return app;
}
