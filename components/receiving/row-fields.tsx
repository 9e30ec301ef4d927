import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Columns } from '@/components/columns';
import { FormDate, FormNumber, FormText } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { colors, space } from '@/lib/theme';
import { dayInWords, isExpired, localDay } from '@/lib/warehouse/days';
import type { CountedLine, LineForm } from '@/lib/warehouse/line-form';

type Props = {
  control: Control<LineForm, unknown, CountedLine>;
  index: number;
  unit: string;
  withLot: boolean;
  /** Given when the line has several rows. */
  onRemove?: () => void;
};

/** So many units at one pack size, of one lot. */
export function RowFields({ control, index, unit, withLot, onRemove }: Props): ReactNode {
  const [qty = '', packSize = '', expiry] = useWatch({
    control,
    name: [`rows.${index}.qty`, `rows.${index}.packSize`, `rows.${index}.expiry`],
  });
  // No digit may be cut off: the unit gives way first, and then each field takes the whole width.
  const stacked = qty.length > 8 || packSize.length > 5;
  const suffix = stacked || qty.length + Math.min(unit.length, 8) / 2 <= 8 ? unit : undefined;
  const row = `Row ${index + 1}`;
  return (
    <View role={onRemove && 'group'} aria-label={onRemove && row} style={[styles.fields, onRemove && styles.ruled]}>
      {onRemove && (
        <View style={styles.heading}>
          <Text variant="heading">{row}</Text>
          <IconButton label={`Remove ${row.toLowerCase()}`} icon={X} onPress={onRemove} />
        </View>
      )}
      <View style={styles.pair}>
        <View style={[styles.quantity, stacked && styles.whole]}>
          <FormNumber control={control} name={`rows.${index}.qty`} label="Quantity received" suffix={suffix} />
        </View>
        <View style={styles.size}>
          <FormNumber control={control} name={`rows.${index}.packSize`} label="Pack size" />
        </View>
      </View>
      {withLot && (
        <Columns minWidth={150}>
          <FormText control={control} name={`rows.${index}.lot`} label="Lot" autoCapitalize="characters" />
          <FormDate control={control} name={`rows.${index}.expiry`} label="Expiry" optional />
        </Columns>
      )}
      {expiry && isExpired({ expiry }, localDay(new Date())) && (
        <Notice tone="warning" message={`These goods expired on ${dayInWords(expiry)}.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
  ruled: { borderTopWidth: 1.5, borderColor: colors.pink },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    marginBottom: -space.md,
  },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  quantity: { flexGrow: 3, flexBasis: 180 },
  whole: { flexBasis: '100%' },
  size: { flexGrow: 2, flexBasis: 110 },
});
