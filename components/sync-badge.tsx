import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { syncNow, useSyncStatus } from '@/lib/live/sync-status';
import { pressedLook, radii, sizes, space, toned, tones } from '@/lib/theme';

import { Box } from './plain';
import { Text } from './text';
import { toast } from './toast';

/** Synced, Offline or Pending n. A tap says what that means, and tries the server at once. */
export function SyncBadge(): ReactNode {
  'use memo';
  const { label, online, pending, problem } = useSyncStatus();
  const settled = online && pending === 0 && !problem;
  const tone = settled ? 'success' : 'warning';
  const Icon = settled ? Check : !online ? CloudOff : problem ? TriangleAlert : RefreshCw;

  function explain(): void {
    void syncNow();
    if (settled) toast('All your work has reached the server.');
    else if (!online) toast('No link to the server. Keep working: scans are saved here and sent later.', tone);
    else toast(problem ?? 'Sending your work to the server.', tone);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Sync status: ${label}`}
      onPress={explain}
      style={({ pressed }) => [styles.target, pressed && pressedLook]}
    >
      <Box style={[styles.badge, toned[tone].tint]}>
        <Icon size={14} strokeWidth={2.8} color={tones[tone].ink} />
        <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Box>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center', paddingRight: space.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
