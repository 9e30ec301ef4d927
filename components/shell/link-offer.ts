import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { watchSignInLinks } from '@/lib/device/sign-in-link';
import { signIn } from '@/lib/live/session';
import type { User } from '@/lib/warehouse/records';

/**
 * Uses up a sign-in link that was opened while someone is signed in. Left alone, its owner would work under the
 * other's name, and it would sign them in by itself at the next sign-out.
 */
export function offerOpenedLink(current: User): void {
  const stop = watchSignInLinks(async ({ email, code }) => {
    if (email.toLowerCase() === current.email) return;
    const agreed = await confirm({
      title: `Sign in as ${email}?`,
      message: `This signs ${current.displayName} out. Any unsent work stays on this device for them.`,
      confirmLabel: 'Sign in',
    });
    const outcome = agreed ? await signIn(email, code) : null;
    if (outcome?.ok === false) toast(outcome.refusal.message, 'danger');
  });
  stop();
}
