import type { User } from '@/lib/warehouse/records';
import { withNoteFile } from '@/lib/warehouse/rules/note-file';
import { readRecords } from './database/read-records';
import { RequestError } from './errors';
import type { Warehouse } from './warehouse';
import { store, write } from './writing';

function isPdf(body: unknown): body is Buffer {
  return Buffer.isBuffer(body) && body.toString('latin1', 0, 5) === '%PDF-';
}

/** Gives the file's key. The first PDF of a revision is the one that stays. */
export async function storeNote(
  warehouse: Warehouse,
  sender: User,
  dispatchId: string,
  revision: number,
  bytes: unknown,
): Promise<string> {
  if (!isPdf(bytes)) throw new RequestError(415, 'not_a_pdf', 'A dispatch note must be a PDF file.');
  return write(warehouse, async (writing) => {
    const [dispatch] = await readRecords(writing.transaction, 'dispatches', [dispatchId]);
    if (!dispatch) throw new RequestError(404, 'not_found', 'There is no such dispatch.');
    const stored = dispatch.revisions.find((candidate) => candidate.revision === revision);
    if (!stored) throw new RequestError(404, 'not_found', `This note has no revision ${revision}.`);
    if (stored.fileKey) return stored.fileKey;

    const key = `${dispatch.note.number}-${revision}.pdf`;
    const seq = writing.head.seq + 1;
    await writing.transaction.insertInto('files').values({ id: key, userId: sender.id, bytes }).execute();
    const row = withNoteFile(dispatch, revision, key, seq);
    await store(writing, [{ table: 'dispatches', id: dispatchId, row, before: dispatch }], seq);
    return key;
  });
}

export async function readFile({ queries }: Warehouse, key: string): Promise<Buffer> {
  const file = await queries.selectFrom('files').select('bytes').where('id', '=', key).executeTakeFirst();
  if (!file) throw new RequestError(404, 'not_found', 'There is no such file.');
  return file.bytes;
}
