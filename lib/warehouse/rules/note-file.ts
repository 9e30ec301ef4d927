import type { Dispatch } from '@/lib/warehouse/records';

/** The dispatch once the server has stored that revision's PDF. */
export function withNoteFile(dispatch: Dispatch, revision: number, fileKey: string, seq: number): Dispatch {
  const revisions = dispatch.revisions.map((each) => (each.revision === revision ? { ...each, fileKey } : each));
  return { ...dispatch, revisions, noteFileKey: revisions[revisions.length - 1]?.fileKey ?? null, seq };
}
