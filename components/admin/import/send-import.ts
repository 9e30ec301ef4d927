import { callServerForLines, ServerError } from '@/lib/live/server-calls';
import type { ImportKind } from '@/lib/warehouse/import/kinds';
import type { ImportOptions, ImportReport, Progress, ProgressLine } from '@/lib/warehouse/import/report';

/** The largest file, over a slow line, to a slow server. */
const TIME_OUT = 15 * 60_000;

/** Throws a ServerError, whose body lists the faults if the file was refused. */
export async function sendImport(
  kind: ImportKind,
  bytes: Uint8Array,
  options: ImportOptions,
  onProgress: (progress: Progress) => void,
): Promise<ImportReport> {
  let last: ProgressLine | undefined;
  const call = { query: { ...options }, body: bytes, contentType: 'text/csv', timeOut: TIME_OUT };
  await callServerForLines('POST', `/import/${kind}`, call, (line) => {
    last = line as ProgressLine;
    if ('progress' in last) onProgress(last.progress);
  });
  if (last && 'report' in last) return last.report;
  if (last && 'error' in last) throw new ServerError(last.message, 200, last.error, last);
  throw new ServerError('The connection was lost.', 0, 'unreachable');
}
