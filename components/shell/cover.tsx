import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '@/assets/splash.png';
import { Text } from '@/components/text';
import { colors, sizes, space } from '@/lib/theme';

/** The app's mark and name above whatever comes before the warehouse: opening, signing in, or a failure. */
export function Cover({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        <Image source={mark} aria-hidden alt="" style={styles.mark} />
        <Text variant="header" role="heading" aria-level={1} center style={styles.name}>
          Warehouse Stock
        </Text>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  mark: { width: 112, height: 112 },
  name: { fontSize: 24, color: colors.red },
  body: { width: '100%', maxWidth: sizes.dialog, gap: space.lg },
});
