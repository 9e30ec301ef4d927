import { copyOfRevision } from '@/lib/printing/note/copy';
import { layOutNote } from '@/lib/printing/note/lay-out';
import type { Records } from '@/lib/warehouse/indexes';
import type { Dispatch, NoteRevision } from '@/lib/warehouse/records';
import { makePdf } from './pdf';

/** The file that the server keeps of a revision, on the paper that the note was made for. */
export function drawNotePdf(records: Records, dispatch: Dispatch, revision: NoteRevision): Promise<Uint8Array> {
  return makePdf(layOutNote(copyOfRevision(records, dispatch, revision)));
}
