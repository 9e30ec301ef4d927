import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Warehouse Stock`;
    }, [title]),
  );
}

export function useCloseWarning(enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [enabled]);
}

export function undoBrowserBack(): void {
  history.forward();
}
