import { NavigationContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useLive } from './running-device';

/** Reads again whenever the running device changes. A screen that is out of sight catches up when it comes back. */
export function useWhileInSight<T>(read: () => T): T {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopHearing = useLive.subscribe(() => (navigation?.isFocused() ?? true) && notify());
      const stopWatching = navigation?.addListener('focus', notify);
      return () => {
        stopHearing();
        stopWatching?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, read);
}
