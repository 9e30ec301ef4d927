import Feather from '@expo/vector-icons/Feather';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useOpenTasks } from '@/components/home/use-open-tasks';
import { Text } from '@/components/text';
import { colors, pressedLook, radii, shadows, sizes, space } from '@/lib/theme';

const TABS = [
  { route: 'attention', label: 'Needs attention', icon: 'bell' },
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'stock', label: 'Stock', icon: 'package' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { attention } = useOpenTasks();
  return (
    <View role="navigation" style={[styles.place, { bottom: insets.bottom + space.md }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const count = route === 'attention' ? attention : 0;
          return (
            <Pressable
              key={route}
              role="tab"
              aria-label={count > 0 ? `${label}, ${count}` : label}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={({ pressed }) => [styles.tab, selected && styles.selected, pressed && pressedLook]}
            >
              <View>
                <Feather name={icon} size={22} color={selected ? colors.pink : colors.white} />
                {count > 0 && (
                  <View style={styles.count}>
                    <Text variant="badge" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.countText}>
                      {count > 99 ? '99+' : count}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="badge" maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.label}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: sizes.dialog,
    height: sizes.bar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.bar,
    ...shadows.strong,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.pill },
  selected: { backgroundColor: colors.chip },
  label: { fontSize: 11, fontWeight: '600', color: colors.white },
  count: { position: 'absolute', top: -4, left: 15, width: 40, alignItems: 'flex-start' },
  countText: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    fontSize: 12,
    color: colors.red,
    backgroundColor: colors.white,
  },
});
