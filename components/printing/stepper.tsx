import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/button';
import { FieldBox, FieldFrame } from '@/components/field-frame';
import { Text } from '@/components/text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value in words, where the bare number would not do. */
  shown?: string;
  /** The spoken names of the two buttons. */
  less: string;
  more: string;
}

/** A small number, set without the keyboard. */
export function Stepper({ label, value, onChange, min, max, step = 1, shown, less, more }: Props): ReactNode {
  return (
    <FieldFrame label={label}>
      <FieldBox>
        <IconButton label={less} icon={Minus} disabled={value <= min} onPress={() => onChange(value - step)} />
        <Text variant="code" center aria-live="polite" style={styles.value}>
          {shown ?? value}
        </Text>
        <IconButton label={more} icon={Plus} disabled={value >= max} onPress={() => onChange(value + step)} />
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
