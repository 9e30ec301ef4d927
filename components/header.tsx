import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, radii, shadows, sizes, space } from '@/lib/theme';
import { figure } from '@/lib/warehouse/wording';

import { IconButton } from './button';
import { Box } from './plain';
import { SyncBadge } from './sync-badge';
import { Text } from './text';

export type HeaderProps = {
  title: string;
  /** Where Back leads when the screen was opened by a link. `false` hides Back. */
  back?: Href | false;
  /** Takes the place of Back. */
  leading?: ReactNode;
  /** A round button at the right: "+" unless an icon is given. */
  action?: { label: string; onPress: () => unknown; icon?: LucideIcon };
  count?: number;
  sync?: boolean;
};

export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export const Header = memo(function Header({
  title,
  back = '/',
  leading,
  action,
  count,
  sync,
}: HeaderProps): ReactNode {
  const narrow = useWindowDimensions().width < 480;
  const crowded = narrow && title.length > (sync ? 9 : 14);
  return (
    <Box style={styles.pill}>
      <Box style={styles.side}>
        {leading ??
          (back && <IconButton label="Back" icon={ChevronLeft} color={colors.white} onPress={() => goBack(back)} />)}
      </Box>
      <Text
        variant="header"
        role="heading"
        aria-level={1}
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, crowded && styles.smallTitle]}
      >
        {title}
      </Text>
      <Box style={[styles.side, styles.end]}>
        {sync && <SyncBadge />}
        {count !== undefined && (
          <Box style={styles.count}>
            <Text variant="code" maxFontSizeMultiplier={1.3} style={styles.countText}>
              {figure(count)}
            </Text>
          </Box>
        )}
        {action && <IconButton icon={Plus} {...action} color={colors.white} fill={colors.onDarkTint} />}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  pill: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
    ...shadows.strong,
  },
  side: { minWidth: sizes.target, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1, paddingHorizontal: space.xs },
  smallTitle: { fontSize: 16, letterSpacing: 0.8 },
  count: {
    minWidth: 32,
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.white,
  },
  countText: { fontSize: 15, letterSpacing: 0, color: colors.red },
});
