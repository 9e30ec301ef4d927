import Grid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldBox, FieldFrame, FieldOpener } from '@/components/field-frame';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Sheet as LabelSheet } from '@/lib/printing/labels/stocks';
import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

interface Props {
  sheet: LabelSheet;
  value: number;
  /** Labels in the job, to show which positions it will fill. */
  count: number;
  onChange: (position: number) => void;
}

/** Chooses the first free position of a part-used sheet, on a picture of the sheet. */
export function StartPosition({ sheet, value, count, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const positions = Array.from({ length: sheet.across * sheet.down }, (_, index) => index + 1);
  return (
    <FieldFrame label="Start at">
      <FieldBox>
        <FieldOpener
          label="Start at"
          shown={`Position ${value} of ${positions.length}`}
          placeholder=""
          icon={Grid}
          onPress={() => setOpen(true)}
        />
      </FieldBox>
      <Sheet title="First free label" visible={open} onClose={() => setOpen(false)}>
        <Text>Hold the sheet as it will print, and tap the first label that is still on it.</Text>
        <View role="radiogroup" aria-label="First free label" style={styles.paper}>
          {positions.map((position) => {
            const filled = position >= value && position < value + count;
            return (
              <View key={position} style={[styles.cell, { width: `${Math.floor(10000 / sheet.across) / 100}%` }]}>
                <Pressable
                  role="radio"
                  aria-checked={position === value}
                  aria-label={`Position ${position}`}
                  onPress={() => {
                    onChange(position);
                    setOpen(false);
                  }}
                  style={({ pressed }) => [
                    styles.label,
                    position < value && styles.used,
                    filled && styles.filled,
                    position === value && styles.first,
                    pressed && pressedLook,
                  ]}
                >
                  <Text variant="code" style={position === value && styles.firstText}>
                    {position}
                  </Text>
                </Pressable>
              </View>
            );
          })}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.white,
  },
  cell: { padding: 2 },
  label: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  used: { borderStyle: 'dashed', backgroundColor: colors.disabled },
  filled: { borderColor: colors.navy, backgroundColor: colors.navyTint },
  first: { backgroundColor: colors.navy },
  firstText: { color: colors.white },
});
