import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { noteHref } from '@/components/links';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { useUser } from '@/lib/live/session';
import { colors, radii, space } from '@/lib/theme';
import { timeInWords } from '@/lib/warehouse/days';
import { editIn } from '@/lib/warehouse/entries';
import { userNameOf } from '@/lib/warehouse/lookups';
import { describeRejection } from '@/lib/warehouse/queries/rejection-advice';
import type { Rejection } from '@/lib/warehouse/records';
import { REFUSAL_TITLES } from '@/lib/warehouse/refusal';
import { builtOn } from '@/lib/warehouse/rules/settling';
import { counted } from '@/lib/warehouse/wording';

import { SettleButtons } from './settle-buttons';

/** What happened, why the server refused it, what to do on the floor, and the ways to settle it. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const user = useUser();
  const { advice, author, followers } = useRecords(
    (records) => ({
      advice: describeRejection(records, rejection),
      author: userNameOf(records, rejection.userId),
      followers: builtOn(records, rejection).length,
    }),
    [rejection],
  );
  const title = REFUSAL_TITLES[rejection.reason];
  const dispatch = editIn(rejection.entries, 'dispatch');
  const orderToRaise = user.role === 'admin' && advice.kind === 'receipt' && rejection.orderId;
  return (
    <Card
      testID="rejection"
      title={advice.what}
      detail={`${author} · ${timeInWords(rejection.at)}`}
      badge={{ label: title, tone: 'danger', icon: OctagonX }}
      actions={
        <>
          {dispatch && (
            <Button
              compact
              kind="secondary"
              icon={FileText}
              label="Unconfirmed note"
              onPress={() => router.navigate(noteHref(dispatch.dispatchId))}
            />
          )}
          {orderToRaise && (
            <Button
              compact
              kind="secondary"
              label="Edit the order"
              onPress={() => router.navigate(`/admin/purchase-orders/${orderToRaise}`)}
            />
          )}
          <SettleButtons rejection={rejection} advice={advice} author={author} />
        </>
      }
    >
      <Text>{[rejection.message.replace(`${title}: `, ''), advice.booked].filter(Boolean).join(' ')}</Text>
      <View style={styles.todo}>
        <Text variant="label">What to do</Text>
        <Text variant="strong">{advice.todo}</Text>
      </View>
      {followers > 0 && <Text variant="small">Booking this also retries {counted(followers, 'later action')}.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  todo: { gap: space.xs, padding: space.md, borderRadius: radii.chip, backgroundColor: colors.navyTint },
});
