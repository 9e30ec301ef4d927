import { create } from 'zustand';

const HOUR_MS = 3_600_000;
const NUDGE_MS = 1000;
const useWaiting = create<{ apply: (() => void) | null }>(() => ({ apply: null }));

/** A request made during the switch stalls it in Chromium for up to five minutes. Any navigation starts it again. */
function nudge(): void {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: '/health' });
  frame.addEventListener('load', () => frame.remove());
  document.body.append(frame);
}

function switchTo(worker: ServiceWorker): void {
  if (worker.state !== 'installed') return location.reload();
  const nudging = setInterval(nudge, NUDGE_MS);
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    clearInterval(nudging);
    location.reload();
  });
  worker.postMessage({ type: 'SKIP_WAITING' });
}

/** A new version waits for the next reload or for a tap, so that it never interrupts a scan or a form. */
async function keepOffline(): Promise<void> {
  // Registering waits for any download in progress, by when the user may be at work. Looking up does not.
  const { serviceWorker } = navigator;
  const registration = (await serviceWorker.getRegistration()) ?? (await serviceWorker.register('/sw.js'));
  if (registration.waiting && serviceWorker.controller) return switchTo(registration.waiting);

  function offerOnceInstalled(): void {
    const worker = registration.installing;
    if (!worker || !registration.active) return;
    worker.addEventListener('statechange', () => {
      if (worker.state === 'installed') useWaiting.setState({ apply: () => switchTo(worker) });
    });
  }
  const check = (): void => void registration.update().catch(() => {});
  offerOnceInstalled();
  registration.addEventListener('updatefound', offerOnceInstalled);
  check();
  setInterval(check, HOUR_MS);
}

// Without HTTPS there are no service workers. The app then still works offline, until the page is reloaded.
if (!__DEV__) keepOffline().catch(() => {});

export function useAppUpdate(): (() => void) | null {
  return useWaiting((state) => state.apply);
}
