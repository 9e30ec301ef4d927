import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, space } from '@/lib/theme';

import { IconButton } from './button';
import { Input } from './input';
import { Box } from './plain';
import { HandheldScans } from './scanner/handheld-scans';
import { ScanButton } from './scanner/scan-button';
import type { ScanHandler } from './scanner/use-scan-queue';

export type SearchPillProps = {
  /** The placeholder, and the spoken name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  /** Adds a scan button, and takes handheld scans. Without it, a handheld scan becomes the search. */
  onScan?: ScanHandler;
};

export function SearchPill({ label, value, onChange, onSubmit, onScan }: SearchPillProps): ReactNode {
  'use memo';
  return (
    <Box style={styles.pill}>
      <Search size={20} color={colors.placeholder} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        style={styles.input}
      />
      {value !== '' && <IconButton label="Clear search" icon={X} color={colors.muted} onPress={() => onChange('')} />}
      {onScan && <ScanButton label="Scan a barcode" onScan={onScan} />}
      <HandheldScans fallback onScan={onScan ?? onChange} />
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.light,
  },
  input: { paddingHorizontal: space.sm, fontSize: 16, fontWeight: '600', outlineWidth: 0 },
});
