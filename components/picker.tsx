import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

import { IconButton } from './button';
import { FieldBox, FieldFrame, FieldOpener, type FieldProps } from './field-frame';
import type { Verdict } from './scanner/use-scan-queue';
import { SearchPill } from './search-pill';
import { Sheet } from './sheet';
import { EmptyState } from './states';
import { Text } from './text';

export type PickerOption = { value: string; label: string; detail?: string };

type Choosing = {
  options: readonly PickerOption[];
  value?: string | null;
  /** Lets an option be chosen by scanning: gives the value that a barcode stands for. */
  valueOfCode?: (code: string) => string | undefined;
  /** What to do when there is nothing to choose from. */
  emptyMessage?: string;
};

type SheetProps = Choosing & { title: string; onPick: (value: string) => void; onClose: () => void };

export function PickerSheet(props: SheetProps): ReactNode {
  const { title, options, value, valueOfCode, emptyMessage, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const texts = useMemo(() => options.map(({ label, detail }) => `${label} ${detail ?? ''}`.toLowerCase()), [options]);
  const matches = useMemo(() => {
    const words = sought.toLowerCase().split(/\s+/);
    return options.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  }, [options, texts, sought]);

  function pick(chosen: string): void {
    onClose();
    onPick(chosen);
  }

  function pickByCode(code: string): Verdict | undefined {
    const found = valueOfCode?.(code);
    const option = options.find((candidate) => candidate.value === found);
    if (!option) return { ok: false, message: `${code} is not in this list.` };
    pick(option.value);
  }

  return (
    <Sheet fill title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchPill label="Search" value={query} onChange={setQuery} onScan={valueOfCode && pickByCode} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          options.length > 0 ? (
            <EmptyState icon={SearchX} title="Nothing matches" message="Try fewer letters." />
          ) : (
            <EmptyState title="Nothing to choose from" message={emptyMessage} />
          )
        }
        renderItem={({ item }) => (
          <Pressable
            role="button"
            onPress={() => pick(item.value)}
            style={({ pressed }) => [styles.option, pressed && pressedLook]}
          >
            <View style={styles.words}>
              <Text variant="code">{item.label}</Text>
              {item.detail ? <Text variant="small">{item.detail}</Text> : null}
            </View>
            {item.value === value && <Check size={22} color={colors.success} />}
          </Pressable>
        )}
      />
    </Sheet>
  );
}

export type PickerFieldProps = FieldProps &
  Choosing & {
    onChange: (value: string | null) => void;
    placeholder?: string;
    /** Offers to clear the choice. */
    optional?: boolean;
    disabled?: boolean;
  };

export function PickerField(props: PickerFieldProps): ReactNode {
  const { label, options, value, onChange, placeholder = 'Choose', optional, disabled } = props;
  const [open, setOpen] = useState(false);
  const chosen = useMemo(() => options.find((option) => option.value === value), [options, value]);
  const clearable = optional && chosen && !disabled;
  return (
    <FieldFrame {...props}>
      <FieldBox invalid={Boolean(props.error)} disabled={disabled}>
        <FieldOpener
          label={label}
          shown={chosen && [chosen.label, chosen.detail].filter(Boolean).join(' · ')}
          placeholder={placeholder}
          icon={clearable || disabled ? undefined : ChevronDown}
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
        {clearable && <IconButton label={`Clear ${label}`} icon={X} onPress={() => onChange(null)} />}
      </FieldBox>
      {open && <PickerSheet {...props} title={label} onPick={onChange} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.gutter, paddingBottom: space.md },
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  option: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.white,
  },
  words: { flex: 1 },
});
