import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/components/choices';
import { ScanField } from '@/components/scan-field';
import { TextField } from '@/components/text-field';
import { useRecords } from '@/lib/live/records';
import { space } from '@/lib/theme';
import { recentCarriers } from '@/lib/warehouse/queries/shipments';

/** As typed. */
export type Carriage = { carrier: string; trackingRef: string };

type Props = { value: Carriage; onChange: (value: Carriage) => void; errors?: Partial<Carriage> };

export function CarrierFields({ value, onChange, errors }: Props): ReactNode {
  const recent = useRecords(recentCarriers, []);
  const setCarrier = (carrier: string): void => onChange({ ...value, carrier });
  return (
    <View style={styles.fields}>
      <View style={styles.carrier}>
        <TextField
          label="Carrier"
          value={value.carrier}
          onChangeText={setCarrier}
          error={errors?.carrier}
          autoCapitalize="words"
        />
        {recent.length > 0 && (
          <Chips
            label="Recent carriers"
            hideLabel
            options={recent.map((carrier) => ({ value: carrier, label: carrier }))}
            value={value.carrier.trim()}
            onChange={setCarrier}
          />
        )}
      </View>
      <ScanField
        label="Tracking reference"
        hint="Optional. Scan it from the carrier’s label."
        value={value.trackingRef}
        onChangeText={(trackingRef) => onChange({ ...value, trackingRef })}
        error={errors?.trackingRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  carrier: { gap: space.sm },
});
