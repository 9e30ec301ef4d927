import { refusal } from '@/lib/store/store';
import type { Action } from '@/lib/warehouse/actions/scene';
import type { Holdings } from '@/lib/warehouse/indexes';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Table, Tables } from '@/lib/warehouse/records';
import type { Outcome } from '@/lib/warehouse/refusal';
import { useMemo, type DependencyList } from 'react';
import { useLive } from './running-device';
import { isSameSelection } from './same-selection';
import { useWhileInSight } from './use-while-in-sight';

const NOTHING = new MemoryRecords();

/** They change in place: read what you need, and do not keep them across an await. */
export function currentRecords(): Holdings {
  return useLive.getState().device?.store.records ?? NOTHING;
}

/** Gives the selection for the records as they now are: the earlier one, while it says the same. */
function selectionOf<T>(select: (records: Holdings) => T): () => T {
  let last: { version: number; value: T } | undefined;
  return () => {
    const version = useLive.getState().recordsVersion;
    if (last?.version !== version) {
      const value = select(currentRecords());
      last = { version, value: last && isSameSelection(last.value, value) ? last.value : value };
    }
    return last.value;
  };
}

/** Selects again after each change to the records, and renders again if that gives something else. */
export function useRecords<T>(select: (records: Holdings) => T, deps: DependencyList): T {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the linter checks `deps` against `select` at each caller
  return useWhileInSight(useMemo(() => selectionOf(select), deps));
}

export function useRecord<T extends Table>(table: T, id: string | null | undefined): Tables[T] | undefined {
  return useRecords((records) => (id ? records.get(table, id) : undefined), [table, id]);
}

/** Resolves once the action is in the journal. A failed write is a refusal with the code 'not_saved'. */
export async function perform<T>(action: Action<T>): Promise<Outcome<T>> {
  return useLive.getState().device?.store.perform(action) ?? refusal('not_saved', 'Not saved: the app is not open.');
}

/** False for the first moments after a start, while only the live records are in memory. */
export function useHistoryLoaded(): boolean {
  return useLive(({ device }) => !!device?.store.replica.historyLoaded);
}

/** False if the device lacks older history, which the server then has to be asked for. */
export function useHistoryComplete(): boolean {
  return useLive(({ device }) => !!device?.store.replica.historyLoaded && !device.store.replica.position?.floor);
}
