import type { CodeSent } from '@/lib/sync/device';
import { strandedQueues, type StrandedQueue } from '@/lib/sync/status';
import type { User } from '@/lib/warehouse/records';
import type { Outcome } from '@/lib/warehouse/refusal';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { runningDevice, useLive, type Session } from './running-device';

export type { StrandedQueue };

export function useSession(): Session {
  return useLive(useShallow((state) => state.session));
}

export function useUser(): User {
  const user = useLive((state) => state.lastUser);
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}

export function useIsAdmin(): boolean {
  return useUser().role === 'admin';
}

export function setServerUrl(url: string): Promise<Outcome<void>> {
  return runningDevice().setServerUrl(url);
}

export function requestCode(email: string): Promise<Outcome<CodeSent>> {
  return runningDevice().requestCode(email);
}

export function signIn(email: string, code: string): Promise<Outcome<void>> {
  return runningDevice().signIn(email, code);
}

export function signOut(): Promise<Outcome<void>> {
  return runningDevice().signOut();
}

/** Other people's unsent work on this device. Only an admin is told of it. */
export function useStrandedQueues(): StrandedQueue[] {
  // As text, so that an unchanged list compares equal.
  const text = useLive(({ device, session }) =>
    JSON.stringify(device && session.user?.role === 'admin' ? strandedQueues(device.store.stranded) : []),
  );
  return useMemo(() => JSON.parse(text) as StrandedQueue[], [text]);
}

/** Resolves once the work is in the admin's own queue, where the badge counts it. */
export function sendOnBehalf(userId: string): Promise<Outcome<void>> {
  return runningDevice().sendOnBehalf(userId);
}

export function discardQueue(userId: string): Promise<Outcome<void>> {
  return runningDevice().discardQueue(userId);
}
