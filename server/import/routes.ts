import { PassThrough } from 'node:stream';
import { z } from 'zod';
import { ImportRefused } from '@/lib/warehouse/import/faults';
import { COLUMNS, IMPORT_KINDS } from '@/lib/warehouse/import/kinds';
import { DATE_ORDERS, PROGRESS_TYPE, type ProgressLine } from '@/lib/warehouse/import/report';
import { readSheet } from '@/lib/warehouse/import/sheet';
import { LIMITS } from '@/lib/warehouse/limits';
import { RequestError } from '@/server/errors';
import type { Routes } from '@/server/http/routing';
import { importSheet, type ImportRequest } from './import-sheet';

const flag = z.stringbool().default(false);
const count = z.int();

const reportSchema: z.ZodType = z.looseObject({
  rows: count,
  added: count,
  changed: count,
  unchanged: count,
  packs: count,
});

const schema = {
  summary: 'Import a CSV file, all or nothing',
  consumes: ['text/csv'],
  params: z.object({ kind: z.enum(IMPORT_KINDS) }),
  // Strict, so that a misspelt "dryrun" cannot import for real.
  querystring: z.strictObject({ dryRun: flag, again: flag, dates: z.enum(DATE_ORDERS).optional() }),
  body: z.unknown().meta({ type: 'string', format: 'binary' }),
  response: {
    200: reportSchema,
  },
};

/** A form (`curl -F file=@products.csv`) wraps the file. Any other body is the file itself. */
async function fileIn(body: unknown, type = ''): Promise<Uint8Array> {
  const bytes = body instanceof Uint8Array ? body : new Uint8Array();
  if (!/^multipart\//i.test(type)) return bytes;
  const form = await new Response(bytes as BodyInit, { headers: { 'content-type': type } })
    .formData()
    .catch(() => null);
  // React Native's FormData type hides Node's.
  const [[, file] = [], ...others] = (form ?? []) as Iterable<[string, unknown]>;
  if (!(file instanceof Blob) || others.length > 0)
    throw new RequestError(400, 'malformed', 'The form must hold one file and nothing else.');
  return new Uint8Array(await file.arrayBuffer());
}

function asRequestError(error: Error): Error {
  if (!(error instanceof ImportRefused)) return error;
  const { message, faults } = error;
  return new RequestError(422, 'import_refused', message, { row: faults[0].row, column: faults[0].column, faults });
}

export const importRoutes: Routes = async (app, { warehouse }) => {
  // Browsers call a CSV file text/csv, an Excel file or nothing, and curl calls it a form.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/import/:kind',
    // Compression would hold the lines of progress back.
    { config: { access: 'admin' }, bodyLimit: LIMITS.importBytes, compress: false, schema },
    async (request, reply) => {
      const { kind } = request.params;
      async function run(onProgress?: ImportRequest['onProgress']): ReturnType<typeof importSheet> {
        try {
          const sheet = readSheet(await fileIn(request.body, request.headers['content-type']), COLUMNS[kind]);
          return await importSheet(warehouse, request.caller, { ...request.query, kind, sheet, onProgress });
        } catch (error) {
          throw asRequestError(error as Error);
        }
      }
      if (request.headers.accept !== PROGRESS_TYPE) return run();

      const lines = new PassThrough();
      const send = (line: ProgressLine): void => void lines.write(`${JSON.stringify(line)}\n`);
      void run((progress) => send({ progress }))
        .then((report) => send({ report }))
        .catch((error: Error) => {
          if (error instanceof RequestError)
            return send({ error: error.code, message: error.message, ...error.details });
          request.log.error({ err: error }, 'An import failed');
          send({ error: 'server_error', message: 'The server could not import this. Try again.' });
        })
        .finally(() => lines.end());
      return reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(lines);
    },
  );
};
