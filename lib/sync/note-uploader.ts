import type { Store } from '@/lib/store/store';
import { LISTED } from '@/lib/warehouse/indexes';
import type { DrawNote } from './platform';
import { ServerError, type ServerLink } from './server-link';

/**
 * Stores on the server the PDF of each note revision that this device made. A note is drawn from its record alone,
 * so the records are the queue: a confirmed revision with no file is a file still to send.
 */
export class NoteUploader {
  /** Sent, but not yet shown as such by a pull. */
  private readonly sent = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly link: ServerLink,
    private readonly drawNote: DrawNote,
  ) {}

  /** One note that fails does not hold up the others. */
  async upload(): Promise<void> {
    const { records } = this.store.replica;
    let failure: unknown = null;
    for (const { id } of records.shown.find('dispatchesAwaitingFile', LISTED)) {
      const dispatch = records.confirmed('dispatches', id);
      for (const revision of dispatch?.revisions ?? []) {
        const name = `${id}/${revision.revision}`;
        if (!dispatch || revision.fileKey || revision.deviceId !== this.store.profile.deviceId || this.sent.has(name))
          continue;
        try {
          await this.link.json('PUT', `/files/dispatch-notes/${id}`, {
            query: { revision: revision.revision },
            body: await this.drawNote(records.shown, dispatch, revision),
            contentType: 'application/pdf',
          });
          this.sent.add(name);
        } catch (error) {
          if (error instanceof ServerError && error.code === 'unreachable') throw error;
          const cause = error instanceof Error ? error.message : String(error);
          failure = new ServerError(
            `Dispatch note ${dispatch.note.number} is not yet on the server. ${cause}`,
            0,
            'not_uploaded',
          );
        }
      }
    }
    if (failure) throw failure;
  }
}
