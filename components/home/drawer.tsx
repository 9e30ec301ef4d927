import Feather from '@expo/vector-icons/Feather';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/button';
import { MessageHost } from '@/components/message-host';
import { Overlay } from '@/components/overlay';
import { confirmSignOut } from '@/components/shell/sign-out';
import { Text } from '@/components/text';
import { useUser } from '@/lib/live/session';
import { useSyncStatus } from '@/lib/live/sync-status';
import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

const PLACES = [
  { label: 'Shipments', href: '/shipments', icon: 'truck' },
  { label: 'Labels to print', href: '/labels', icon: 'printer' },
  { label: 'Bin labels', href: '/labels/bins', icon: 'grid' },
  { label: 'Label size', href: '/labels/size', icon: 'maximize' },
] as const;

type ItemProps = { label: string; icon: ComponentProps<typeof Feather>['name']; onPress: () => void };

function Item({ label, icon, onPress }: ItemProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && pressedLook]}
    >
      <Feather name={icon} size={20} color={colors.pink} />
      <Text variant="title" style={[styles.white, styles.grows]}>
        · {label} ·
      </Text>
    </Pressable>
  );
}

export function Drawer({ onClose }: { onClose: () => void }): ReactNode {
  const user = useUser();
  const { pending } = useSyncStatus();
  const { top, bottom } = useSafeAreaInsets();

  function open(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Overlay label="Menu" onClose={onClose} style={styles.place}>
      <View style={[styles.drawer, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.top}>
            <Text variant="header" role="heading" aria-level={2} style={styles.grows}>
              {user.displayName}
            </Text>
            <IconButton label="Close" icon={X} color={colors.white} onPress={onClose} />
          </View>
          <Text variant="small" style={styles.who}>
            {user.role === 'admin' ? 'Administrator' : 'Warehouse staff'}
            {'\n'}
            {user.email}
          </Text>
          {PLACES.map(({ href, ...place }) => (
            <Item key={href} {...place} onPress={() => open(href)} />
          ))}
          <View style={styles.grows} />
          <Item label="Sign out" icon="log-out" onPress={() => void confirmSignOut(pending)} />
          <Text variant="small" center style={styles.pink}>
            Warehouse Stock {Constants.expoConfig?.version}
          </Text>
        </ScrollView>
      </View>
      <MessageHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row' },
  drawer: {
    width: '82%',
    maxWidth: 340,
    borderTopRightRadius: radii.frame,
    borderBottomRightRadius: radii.frame,
    backgroundColor: colors.red,
  },
  content: { flexGrow: 1, gap: 10, padding: space.gutter },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  who: { marginTop: -space.md, marginBottom: space.lg, paddingLeft: space.xs, color: colors.pink },
  item: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.field,
    backgroundColor: colors.onDarkTint,
  },
  grows: { flex: 1 },
  white: { color: colors.white },
  pink: { color: colors.pink },
});
