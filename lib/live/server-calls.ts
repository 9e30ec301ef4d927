import type { Call } from '@/lib/sync/server-link';
import { runningDevice } from './running-device';

export { ServerError } from '@/lib/sync/server-link';
export { queryClient } from './query-client';

/** As the signed-in user. Throws a ServerError whose message is fit to show. */
export async function callServer<T = unknown>(method: string, path: string, call?: Call): Promise<T> {
  return runningDevice().link.json<T>(method, path, call);
}

/** As `callServer`, for a long job that reports its progress as lines of JSON. */
export async function callServerForLines(
  method: string,
  path: string,
  call: Call,
  onLine: (line: unknown) => void,
): Promise<void> {
  return runningDevice().link.lines(method, path, call, onLine);
}

export async function downloadFile(key: string): Promise<Uint8Array> {
  return runningDevice().link.bytes(`/files/${key.split('/').map(encodeURIComponent).join('/')}`);
}
