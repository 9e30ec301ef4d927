import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, space } from '@/lib/theme';

import { Button, type ButtonProps } from './button';
import { Box } from './plain';
import { Text } from './text';

export type EmptyStateProps = { icon?: LucideIcon; title: string; message?: string; action?: ButtonProps };

export function EmptyState({ icon: Icon = PackageOpen, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Box style={styles.state}>
      <Icon size={72} color={colors.red} strokeWidth={1.4} />
      <Text variant="heading" role="heading" aria-level={2} center>
        {title}
      </Text>
      {message ? (
        <Text tone="neutral" center>
          {message}
        </Text>
      ) : null}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </Box>
  );
}

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactNode {
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.red} />
      <Text tone="neutral" center>
        {message}
      </Text>
    </View>
  );
}

type FailureProps = { title?: string; message?: string; onRetry?: () => unknown };

function retry(onRetry: FailureProps['onRetry']): ButtonProps | undefined {
  return onRetry && { label: 'Try again', onPress: onRetry };
}

export function OfflineState({ title, message, onRetry }: FailureProps): ReactNode {
  return (
    <EmptyState
      icon={CloudOff}
      title={title ?? 'You are offline'}
      message={message ?? 'This is not on the device. It will load when you are back online.'}
      action={retry(onRetry)}
    />
  );
}

export function ErrorState({ title = 'Something went wrong', message, onRetry }: FailureProps): ReactNode {
  return <EmptyState icon={TriangleAlert} title={title} message={message} action={retry(onRetry)} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  action: { marginTop: space.sm },
});
