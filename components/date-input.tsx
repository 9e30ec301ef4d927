import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/lib/theme';
import { dayInWords, localDay } from '@/lib/warehouse/days';

import { Button, IconButton } from './button';
import type { DateInputProps } from './date-input-props';
import { FieldBox, FieldFrame, FieldOpener } from './field-frame';
import { Sheet } from './sheet';

export function DateInput({ value, onChange, optional, ...field }: DateInputProps): ReactNode {
  const [draft, setDraft] = useState<Date | null>(null);
  const clearable = optional && value !== null;

  function choose(date: Date): void {
    setDraft(null);
    onChange(localDay(date));
  }

  function open(): void {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ value: start, onValueChange: (_, day) => choose(day) });
    else setDraft(start);
  }

  return (
    <FieldFrame {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <FieldOpener
          label={field.label}
          shown={value ? dayInWords(value) : undefined}
          placeholder="Choose"
          icon={clearable ? undefined : Calendar}
          onPress={open}
        />
        {clearable && <IconButton label={`Clear ${field.label}`} icon={X} onPress={() => onChange(null)} />}
      </FieldBox>
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label="Use this day" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            value={draft}
            display="inline"
            themeVariant="light"
            accentColor={colors.navy}
            onValueChange={(_, day) => setDraft(day)}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
