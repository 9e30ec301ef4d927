export const fixedServerUrl: string | undefined = window.location.origin;

/** In Chromium, NetInfo listens to the connection's estimated speed instead of these two events. */
export function watchNetwork(_serverUrl: string, onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  window.addEventListener('online', () => onChange(true), { signal: listening.signal });
  window.addEventListener('offline', () => onChange(false), { signal: listening.signal });
  return () => listening.abort();
}
