import Feather from '@expo/vector-icons/Feather';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, pressedLook, radii, shadows, space } from '@/lib/theme';
import { figure } from '@/lib/warehouse/wording';

import { useOpenTasks } from './use-open-tasks';

type TileProps = {
  label: string;
  href: string;
  icon: ComponentProps<typeof Feather>['name'];
  /** Open tasks. Only the floor's four large tiles have them. */
  count?: number;
};

function Tile({ label, href, icon, count }: TileProps): ReactNode {
  const large = count !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={count ? `${count} waiting` : undefined}
      onPress={() => router.navigate(href)}
      style={({ pressed }) => [styles.tile, large ? styles.large : styles.small, pressed && pressedLook]}
    >
      <Feather name={icon} size={large ? 34 : 22} color={large ? colors.white : colors.navy} />
      <Text variant="button" center maxFontSizeMultiplier={1.3} style={large ? styles.largeText : styles.smallText}>
        {label}
      </Text>
      {count ? (
        <Text variant="code" maxFontSizeMultiplier={1.3} style={styles.count}>
          {count > 999 ? '999+' : figure(count)}
        </Text>
      ) : null}
    </Pressable>
  );
}

export function Tiles({ admin }: { admin: boolean }): ReactNode {
  const tasks = useOpenTasks();
  return (
    <View style={styles.frame}>
      <View style={[styles.row, styles.grows]}>
        <Tile label="Receive" href="/receive" icon="download" count={tasks.receive} />
        <Tile label="Put-away" href="/put-away" icon="map-pin" count={tasks.putAway} />
      </View>
      <View style={[styles.row, styles.grows]}>
        <Tile label="Pick" href="/pick" icon="shopping-cart" count={tasks.pick} />
        <Tile label="Dispatch" href="/dispatch" icon="truck" count={tasks.dispatch} />
      </View>
      <View style={styles.row}>
        <Tile label="Stock" href="/stock" icon="package" />
        <Tile label="Reports" href="/reports" icon="bar-chart-2" />
        {admin && <Tile label="Admin" href="/admin" icon="settings" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    maxHeight: 480,
    gap: 10,
    padding: space.md,
    borderRadius: radii.frame,
    backgroundColor: colors.lilac,
    ...shadows.light,
  },
  row: { flexDirection: 'row', gap: 10 },
  grows: { flexGrow: 1 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.frame - space.md },
  large: { minHeight: 96, gap: space.sm, backgroundColor: colors.navy },
  small: { minHeight: 68, gap: space.xs, backgroundColor: colors.white },
  largeText: { fontSize: 15 },
  smallText: { fontSize: 12, letterSpacing: 0.8, color: colors.navy },
  count: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    minWidth: 26,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 13,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
    textAlign: 'center',
    color: colors.red,
    backgroundColor: colors.white,
  },
});
