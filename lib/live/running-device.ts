import { openKeyValue } from '@/lib/device/key-value';
import { fixedServerUrl, watchNetwork } from '@/lib/device/network';
import { drawNotePdf } from '@/lib/device/note-pdf';
import { randomBytes } from '@/lib/device/random';
import { tokens } from '@/lib/device/secure-store';
import type { Clock } from '@/lib/store/platform';
import { Device } from '@/lib/sync/device';
import type { Platform } from '@/lib/sync/platform';
import { syncStatus, type SessionState, type SyncStatus } from '@/lib/sync/status';
import type { User } from '@/lib/warehouse/records';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { queryClient } from './query-client';

export interface Session extends SessionState {
  /** The phase is 'failed' because another browser tab has taken over. `startApp` takes the app back. */
  otherTab: boolean;
}

export interface LiveState {
  device: Device | null;
  session: Session;
  status: SyncStatus;
  /** Both stay as they were once the session ends, for the screens that are on their way out. */
  lastUser: User | null;
  recordsVersion: number;
}

const OTHER_TAB = 'The app is open in another tab. Only one tab can work at a time.';
const OPENING: Session = {
  phase: 'opening',
  user: null,
  notice: null,
  problem: null,
  serverUrl: null,
  progress: 0,
  otherTab: false,
};
const AT_REST = { device: null, status: syncStatus(false, 0, null) };

export const useLive = create<LiveState>(() => ({ ...AT_REST, session: OPENING, lastUser: null, recordsVersion: 0 }));

const clock: Clock = {
  now: () => Date.now(),
  after(milliseconds, work) {
    const timer = setTimeout(work, milliseconds);
    return () => clearTimeout(timer);
  },
};

let opening: Promise<void> | null = null;
let disconnect: (() => void) | null = null;

export function runningDevice(): Device {
  const { device } = useLive.getState();
  if (!device) throw new Error('The app is not open.');
  return device;
}

/** Mirrors the device into React's state, and tells it what the platform hears. Returns what undoes that. */
function connect(device: Device): () => void {
  let storeVersion = -1;
  let viewer = device.store.replica.viewer;
  let watched: { url: string; stop(): void } | null = null;
  const publish = (): void => {
    const { session, status, store, serverUrl: url } = device;
    if (url && url !== watched?.url) {
      watched?.stop();
      watched = { url, stop: watchNetwork(url, (connected) => device.networkChanged(connected)) };
    }
    if (viewer !== store.replica.viewer) queryClient.clear();
    viewer = store.replica.viewer;
    const showsMore = session.phase === 'ready' && storeVersion !== store.version;
    if (showsMore) storeVersion = store.version;
    useLive.setState(({ lastUser, recordsVersion }) => ({
      device,
      session: { ...session, otherTab: false },
      status,
      lastUser: session.user ?? lastUser,
      recordsVersion: recordsVersion + Number(showsMore),
    }));
  };
  const stopPublishing = device.changed.listen(publish);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') device.syncNow();
    else void device.store.housekeeper.save();
  });
  publish();
  return () => {
    stopPublishing();
    appState.remove();
    watched?.stop();
    device.close();
  };
}

function stop(session: Session): void {
  disconnect?.();
  disconnect = opening = null;
  useLive.setState({ ...AT_REST, session });
}

/**
 * Resolves when the app is open or has failed to open. It opens once, and again after a failure.
 * Tests hand in their own parts of the platform.
 */
export function startApp(overrides: Partial<Platform> = {}): Promise<void> {
  const open = async (): Promise<void> => {
    useLive.setState({ session: OPENING });
    let takenOver = false;
    const giveWay = (): void => {
      if (!takenOver) stop({ ...OPENING, phase: 'failed', problem: OTHER_TAB, otherTab: true });
      takenOver = true;
    };
    try {
      const device = await Device.open({
        storage: await openKeyValue(giveWay),
        send: (url, request) => fetch(url, request as RequestInit),
        reportFault: (error) => console.error(error),
        drawNote: drawNotePdf,
        clock,
        tokens,
        randomBytes,
        fixedServerUrl,
        ...overrides,
      });
      if (takenOver) device.close();
      else disconnect = connect(device);
    } catch (error) {
      if (!takenOver)
        stop({ ...OPENING, phase: 'failed', problem: error instanceof Error ? error.message : String(error) });
    }
  };
  return (opening ??= open());
}

/** Leaves the device as killing the app would. */
export function stopApp(): void {
  stop(OPENING);
  queryClient.clear();
}
