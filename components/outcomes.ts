import { perform } from '@/lib/live/records';
import type { Action } from '@/lib/warehouse/actions/scene';
import type { Outcome } from '@/lib/warehouse/refusal';

import { toast } from './toast';

/** Shows a refusal as a toast, and `success` if there is none. True if the work was done. */
export function toastOutcome(outcome: Outcome<unknown>, success?: string): boolean {
  if (!outcome.ok) toast(outcome.refusal.message, 'danger');
  else if (success) toast(success);
  return outcome.ok;
}

/** For an action that has no form to show its refusal in. */
export async function performAndToast(action: Action<unknown>, success?: string): Promise<boolean> {
  return toastOutcome(await perform(action), success);
}
