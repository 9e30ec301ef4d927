import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { confirm } from '@/components/confirm';
import { adjustHref } from '@/components/links';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { signalRefusal } from '@/lib/device/haptics';
import { perform } from '@/lib/live/records';
import { useUser } from '@/lib/live/session';
import { settleRejection } from '@/lib/warehouse/actions/settling';
import { type Advice, waysToSettle } from '@/lib/warehouse/queries/rejection-advice';
import type { Rejection, Settlement } from '@/lib/warehouse/records';

const DROP = { label: 'Dismiss', title: 'Dismiss this?', message: 'It stays unbooked, and leaves this list.' };

/** "Put back" is one settlement, but it means something else for each kind of action. */
const PUT_BACK: Record<Advice['kind'], { label: string; title: string; message?: string }> = {
  pick: { label: 'Put back', title: 'Are the goods back?' },
  store: { label: 'Put back', title: 'Is the pack where it is booked?' },
  receipt: {
    label: 'Drop receipt',
    title: 'Are the labels off?',
    message: 'These packs will never become stock, and their labels will not scan.',
  },
  dispatch: {
    label: 'Did not leave',
    title: 'Are the goods still here?',
    message: 'Its note is dropped, and the order can be dispatched again.',
  },
  adjust: DROP,
  edit: DROP,
};

const MOST_PACKS_OFFERED = 3;

type Props = { rejection: Rejection; advice: Advice; author: string };

export function SettleButtons({ rejection, advice, author }: Props): ReactNode {
  const ways = waysToSettle(useUser(), rejection, advice);
  const [problem, setProblem] = useState<string | null>(null);
  const [adjusting, setAdjusting] = useState(false);
  const putBack = PUT_BACK[advice.kind];

  async function settle(how: Settlement, question?: Parameters<typeof confirm>[0]): Promise<void> {
    if (question && !(await confirm(question))) return;
    const outcome = await perform(settleRejection(rejection.id, how));
    if (outcome.ok) return toast(how === 'tryAgain' || how === 'bookAsDone' ? `Booked: ${advice.what}.` : 'Settled.');
    signalRefusal();
    setProblem(outcome.refusal.message);
  }

  const markPutBack = (): Promise<void> =>
    settle('putBack', { message: advice.todo, ...putBack, confirmLabel: putBack === DROP ? 'Dismiss' : 'Yes' });
  const bookAsDone = (): Promise<void> =>
    settle('bookAsDone', {
      title: 'Did it really happen?',
      message: `${advice.what}. This books it although the stock changed in between. Every other rule still holds.`,
      confirmLabel: 'Book it',
    });
  const markAdjusted = (): Promise<void> =>
    settle('adjusted', {
      title: 'Is the stock right now?',
      message: 'This changes no stock. It only takes the action off this list.',
      confirmLabel: 'Yes',
    });

  if (ways.length === 0) {
    const who = advice.kind === 'dispatch' ? 'An administrator' : `${author} or an administrator`;
    return <Text variant="small">{who} can settle this.</Text>;
  }
  const retryFirst = advice.kind === 'receipt';
  const packs = advice.packs.length <= MOST_PACKS_OFFERED ? advice.packs : [];
  return (
    <>
      {problem && <Notice tone="danger" title="Still not booked" message={problem} />}
      <Columns>
        <Button compact kind={retryFirst ? 'secondary' : 'main'} label={putBack.label} onPress={markPutBack} />
        {ways.includes('tryAgain') && (
          <Button
            compact
            kind={retryFirst ? 'main' : 'secondary'}
            label="Try again"
            onPress={() => settle('tryAgain')}
          />
        )}
        {ways.includes('bookAsDone') && <Button compact kind="secondary" label="Book as done" onPress={bookAsDone} />}
        {ways.includes('adjusted') && (
          <Button compact kind="secondary" label="Adjust" onPress={() => setAdjusting(!adjusting)} />
        )}
      </Columns>
      {adjusting && (
        <Notice title="Settle with an adjustment" message="Correct what the packs really hold, then come back here.">
          {packs.map(({ id, barcode }) => (
            <Button
              key={id}
              compact
              kind="secondary"
              label={`Adjust ${barcode}`}
              onPress={() => router.navigate(adjustHref(id))}
            />
          ))}
          {packs.length === 0 && (
            <Button compact kind="secondary" label="Adjust stock" onPress={() => router.navigate('/admin/adjust')} />
          )}
          <Button compact label="Mark as adjusted" onPress={markAdjusted} />
        </Notice>
      )}
    </>
  );
}
