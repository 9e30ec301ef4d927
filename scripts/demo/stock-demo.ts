import { copyOfRevision } from '@/lib/printing/note/copy';
import { layOutNote } from '@/lib/printing/note/lay-out';
import { pagesToPdf } from '@/lib/printing/pdf';
import { LISTED } from '@/lib/warehouse/indexes';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { User } from '@/lib/warehouse/records';
import { readAll, readIndexed } from '@/server/database/read-records';
import { storeNote } from '@/server/note-files';
import type { Warehouse } from '@/server/warehouse';
import { settle, write } from '@/server/writing';
import { sampleActions } from './sample-warehouse';

function drawText(): never {
  throw new Error("The sample notes may use only letters that a PDF's own fonts have.");
}

/** What the device that dispatched them would have uploaded. */
async function storeNotes(warehouse: Warehouse, admin: User): Promise<void> {
  const records = new MemoryRecords();
  for (const user of await readAll(warehouse.queries, 'users')) records.set('users', user.id, user);
  for (const dispatch of await readAll(warehouse.queries, 'dispatches')) {
    for (const revision of dispatch.revisions) {
      const pdf = await pagesToPdf(layOutNote(copyOfRevision(records, dispatch, revision)), { drawText });
      await storeNote(warehouse, admin, dispatch.id, revision.revision, Buffer.from(pdf));
    }
  }
}

/** Fills a warehouse that has no products yet. One that has is left as its user left it. */
export async function stockDemo(warehouse: Warehouse): Promise<void> {
  const [admin] = await readIndexed(warehouse.queries, 'activeAdmins', [LISTED]);
  if (!admin || (await readAll(warehouse.queries, 'products')).length > 0) return;
  await write(warehouse, async (writing) => {
    for (const { author, entries } of sampleActions(admin)) {
      const refusal = (await settle(writing, [{ senderId: author.id, entries }])).refusals.find(Boolean);
      if (refusal) throw new Error(`The server refused the sample warehouse: ${refusal.message}`);
    }
  });
  await storeNotes(warehouse, admin);
}
