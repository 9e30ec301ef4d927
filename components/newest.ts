import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is true only in the most recently mounted of the parts that use it. */
export function createUseIsNewest(): () => boolean {
  const useMounted = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsNewest() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useMounted.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useMounted(({ ids }) => ids.at(-1) === id || !ids.includes(id));
  };
}
