import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { useLive } from './running-device';

type SetValue<T> = (value: T | ((current: T) => T)) => void;

function decode<T>(text: string | undefined, schema: z.ZodType<T>, fallback: T): T {
  const result = text === undefined ? null : schema.safeParse(JSON.parse(text));
  return result?.success ? result.data : fallback;
}

/**
 * A small value that outlives a restart. Keys that start with `work/` are cleared with the records.
 * Setting it to its fallback frees the key.
 */
export function useRemembered<T>(key: string, schema: z.ZodType<T>, fallback: T): [T, SetValue<T>] {
  const remembered = useLive((state) => state.device?.store.remembered);
  const subscribe = useCallback(
    (notify: () => void) => remembered?.changed.listen(notify) ?? (() => undefined),
    [remembered],
  );
  const text = useSyncExternalStore(subscribe, () => remembered?.get(key));
  const latest = useRef({ schema, fallback });
  latest.current = { schema, fallback };
  const fallbackText = JSON.stringify(fallback);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- callers write both inline, so they are new at each render
  const value = useMemo(() => decode(text, schema, fallback), [text, fallbackText]);
  const set = useCallback<SetValue<T>>(
    (next) => {
      const current = (): T => decode(remembered?.get(key), latest.current.schema, latest.current.fallback);
      const nextText = JSON.stringify(next instanceof Function ? next(current()) : next);
      // If storage refuses it, it holds until the app closes. The next scan reports the storage.
      remembered?.set(key, nextText === fallbackText ? undefined : nextText).catch(() => undefined);
    },
    [remembered, key, fallbackText],
  );
  return [value, set];
}
