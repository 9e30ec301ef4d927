import { z } from 'zod';
import { id } from '@/lib/warehouse/fields';
import { LIMITS } from '@/lib/warehouse/limits';
import type { Routes } from '@/server/http/routing';
import { readFile, storeNote } from '@/server/note-files';

const PDF = 'application/pdf';
const pdfSchema = z.unknown().meta({ type: 'string', format: 'binary' });

export const fileRoutes: Routes = async (app, { warehouse }) => {
  // It is the bytes that must be a PDF, whatever type a device gives them.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    '/files/dispatch-notes/:dispatchId',
    {
      bodyLimit: LIMITS.noteBytes,
      schema: {
        summary: "Store the PDF of a dispatch note's revision. A repeat gives the stored key",
        consumes: [PDF],
        params: z.object({ dispatchId: id }),
        querystring: z.object({ revision: z.coerce.number().int().min(1).max(LIMITS.noteRevisions).default(1) }),
        body: pdfSchema,
        response: { 200: z.object({ noteFileKey: z.string() }) },
      },
    },
    async ({ caller, params, query, body }) => ({
      noteFileKey: await storeNote(warehouse, caller.user, params.dispatchId, query.revision, body),
    }),
  );

  app.get(
    '/files/:key',
    {
      schema: {
        summary: 'Download a stored PDF',
        produces: [PDF],
        params: z.object({ key: z.string().regex(/^[\w.-]+$/, 'Not a file key.') }),
        response: { 200: pdfSchema },
      },
    },
    async ({ params }, reply) => {
      const bytes = await readFile(warehouse, params.key);
      return reply.type(PDF).header('content-disposition', `attachment; filename="${params.key}"`).send(bytes);
    },
  );
};
