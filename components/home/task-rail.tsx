import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, pressedLook, radii, shadows, sizes, space } from '@/lib/theme';
import { figure } from '@/lib/warehouse/wording';

import { useOpenTasks } from './use-open-tasks';

const TASKS = [
  { key: 'receive', label: 'to receive', href: '/receive' },
  { key: 'labels', label: 'labels to print', href: '/labels' },
  { key: 'putAway', label: 'to put away', href: '/put-away' },
  { key: 'pick', label: 'to pick', href: '/pick' },
  { key: 'dispatch', label: 'to dispatch', href: '/dispatch' },
] as const;

/** A chip for each kind of work that is waiting. */
export function TaskRail(): ReactNode {
  const counts = useOpenTasks();
  const waiting = TASKS.filter(({ key }) => counts[key] > 0);
  return (
    <View role="group" aria-label="Open tasks" style={styles.rail}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {waiting.length === 0 && (
          <Text variant="button" style={styles.label}>
            No open tasks
          </Text>
        )}
        {waiting.map(({ key, label, href }) => {
          const words = counts[key] === 1 ? label.replace('labels', 'label') : label;
          return (
            <Pressable
              key={key}
              role="link"
              aria-label={`${figure(counts[key])} ${words}`}
              onPress={() => router.navigate(href)}
              style={({ pressed }) => [styles.target, pressed && pressedLook]}
            >
              <View style={styles.chip}>
                <Text variant="code" style={styles.count}>
                  {figure(counts[key])}
                </Text>
                <Text variant="button" style={styles.label}>
                  {words}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.bar, ...shadows.light },
  chips: {
    minHeight: sizes.pill,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  target: { minHeight: sizes.target, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.chip,
  },
  count: { color: colors.white, letterSpacing: 0 },
  label: { fontSize: 12, letterSpacing: 0.6 },
});
