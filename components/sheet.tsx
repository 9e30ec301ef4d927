import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, column, radii, space } from '@/lib/theme';

import { IconButton } from './button';
import { MessageHost } from './message-host';
import { Overlay } from './overlay';
import { Box } from './plain';
import { Text } from './text';

type Props = {
  title: string;
  onClose: () => void;
  visible?: boolean;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to its content, such as a list. */
  fill?: boolean;
  children: ReactNode;
};

export function Sheet({ title, onClose, visible = true, footer, fill, children }: Props): ReactNode {
  'use memo';
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} style={styles.place}>
      <View style={[styles.sheet, fill && styles.fill, { marginTop: top + space.xl, paddingBottom: bottom }]}>
        <Box style={styles.bar}>
          <Text variant="header" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon={X} color={colors.white} onPress={onClose} />
        </Box>
        {fill ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <Box style={styles.footer}>{footer}</Box> : null}
      </View>
      <MessageHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end' },
  sheet: {
    ...column,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.xl,
    backgroundColor: colors.red,
  },
  title: { flex: 1, fontSize: 17 },
  content: { padding: space.gutter, gap: space.lg },
  footer: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
});
