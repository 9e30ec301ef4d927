import { confirm } from '@/components/confirm';
import { toastOutcome } from '@/components/outcomes';
import { signOut } from '@/lib/live/session';
import { counted } from '@/lib/warehouse/wording';

export async function confirmSignOut(unsent: number): Promise<void> {
  const agreed = await confirm(
    unsent > 0
      ? {
          title: `${counted(unsent, 'action')} not sent yet`,
          message:
            'If you sign out now, this work stays on this device and nobody else sees it until you sign in here again.',
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
          danger: true,
        }
      : { title: 'Sign out?', message: 'You will need a new code to sign in again.', confirmLabel: 'Sign out' },
  );
  if (agreed) toastOutcome(await signOut());
}
