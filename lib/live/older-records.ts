import { changesIn } from '@/lib/sync/puller';
import type {
  ArchivePage,
  ArchiveSearch,
  ArchiveTable,
  Family,
  MovementFilter,
  MovementPage,
} from '@/lib/warehouse/protocol';
import type { Movement, Tables } from '@/lib/warehouse/records';
import { resolveBarcode, type Scanned } from '@/lib/warehouse/resolve-barcode';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { currentRecords, useHistoryComplete, useRecords } from './records';
import { runningDevice, useLive } from './running-device';
import { callServer, ServerError } from './server-calls';
import { useIsTyping } from './use-is-typing';

const EXPORT_PAGE = 5000;

export interface Older {
  loading: boolean;
  /** The device lacks older rows and the server could not be asked, so the list should say that it is incomplete. */
  offline: boolean;
  /** Null at the end. It fits ListScreen's `more`. */
  more: { onLoad(): void; loading: boolean } | null;
}

/** `before` starts the list below a row, as a page's `next` does. */
type From = { before?: string };
type Query = (ArchiveSearch | MovementFilter) & From;

/** Asks again when the connection comes back. */
function useRetryOnline(failed: boolean, retry: () => unknown): void {
  const online = useLive((state) => state.status.online);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a failure while online must not start a loop
  useEffect(() => void (online && failed && retry()), [online]);
}

function usePages<P extends { next: string | null }>(
  path: string,
  query: Query,
  wanted: boolean,
): Older & { pages: P[] | undefined } {
  const enabled = !useHistoryComplete() && wanted;
  const typing = useIsTyping(('q' in query && query.q) || '');
  // The device's own rows are drawn before the server is asked.
  const waiting = useDeferredValue(false, enabled) || typing;
  const { data, isLoading, isError, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam }) => callServer<P>('GET', path, { query: { ...query, before: pageParam ?? query.before } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    enabled: enabled && !waiting,
  });
  useRetryOnline(enabled && isError, refetch);
  const onLoad = (): void => void fetchNextPage({ cancelRefetch: false });
  return {
    pages: enabled ? data?.pages : undefined,
    loading: isLoading || (enabled && waiting),
    offline: enabled && isError,
    more: enabled && hasNextPage ? { onLoad, loading: isFetchingNextPage } : null,
  };
}

/** The server's matches of every age, newest first. It is not asked, and there are none, while the device holds all history. */
export function useOlder<T extends ArchiveTable>(
  table: T,
  search: ArchiveSearch,
  wanted = true,
): Older & { rows: Tables[T][] } {
  const { pages, ...state } = usePages<ArchivePage<T>>(`/archive/${table}`, search, wanted);
  return { ...state, rows: useMemo(() => pages?.flatMap((page) => page.rows) ?? [], [pages]) };
}

type Movements = Omit<MovementPage, 'next'>;

function joined(pages: MovementPage[]): Movements {
  return {
    movements: pages.flatMap((page): Movement[] => page.movements),
    barcodes: Object.assign({}, ...pages.map((page) => page.barcodes)) as Movements['barcodes'],
  };
}

/** As `useOlder`, for Movements. */
export function useOlderMovements(filter: MovementFilter & From, wanted = true): Older & Movements {
  const { pages, ...state } = usePages<MovementPage>('/movements', filter, wanted);
  return { ...state, ...useMemo(() => joined(pages ?? []), [pages]) };
}

/** Hands over every page of a search in turn, for an export or a total. Throws if the server cannot be asked. */
export async function readAllPages<P extends { next: string | null }>(
  path: string,
  query: Query,
  onPage: (page: P) => void | Promise<void>,
): Promise<void> {
  const fetchPage = (before?: string): Promise<P> =>
    callServer<P>('GET', path, { query: { ...query, before, limit: EXPORT_PAGE } });
  for (let coming: Promise<P> | null = fetchPage(query.before); coming;) {
    const page: P = await coming;
    // The server reads the next page while this one is handled. A failure is heard when its turn comes.
    coming = page.next ? fetchPage(page.next) : null;
    coming?.catch(() => undefined);
    await onPage(page);
  }
}

/** Lends the store a record that it has dropped, with all that its screen shows. False if the server has none either. */
async function borrowRecord(table: ArchiveTable, idOrBarcode: string): Promise<boolean> {
  try {
    const family = await callServer<Family>('GET', `/archive/${table}/${encodeURIComponent(idOrBarcode)}`);
    const { store } = runningDevice();
    await store.historyLoad;
    store.borrow(changesIn(family));
    return true;
  } catch (error) {
    if (error instanceof ServerError && error.status === 404) return false;
    throw error;
  }
}

/** What a pack barcode or note number stands for, once the server was asked for it. Throws if it cannot be asked. */
export async function resolveOnServer(serial: string): Promise<Scanned> {
  await borrowRecord(serial.startsWith('PK') ? 'packs' : 'dispatches', serial);
  return resolveBarcode(currentRecords(), serial);
}

/**
 * While the device lacks older history, borrows the record and its family. Read them with `useRecords` as usual.
 * `loading` and `offline` are true only while the record itself is missing.
 */
export function useFetched(
  table: ArchiveTable,
  idOrBarcode: string | null | undefined,
): { loading: boolean; offline: boolean } {
  const key = idOrBarcode ?? '';
  const held = useRecords(
    (records) => !!records.get(table, key) || resolveBarcode(records, key).kind !== 'unknown',
    [table, key],
  );
  const floor = useLive(({ device }) => device?.store.replica.position?.floor);
  const enabled = !useHistoryComplete() && key !== '';
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['borrowed', table, key, floor],
    queryFn: () => borrowRecord(table, key),
    enabled,
  });
  useRetryOnline(enabled && isError, refetch);
  return { loading: !held && isFetching, offline: !held && enabled && isError };
}
