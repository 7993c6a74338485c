import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useThemeColors } from '@/theme/useThemeColors';

import type { Option } from '../buttons/ChipGroup';
import { Icon } from '../display/Icon';
import { FieldFrame } from './FieldFrame';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export interface DropdownInputProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** A dropdown outside a form. DropdownField binds it to one. */
export function DropdownInput<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  hint,
  error,
  disabled = false,
}: DropdownInputProps<Value>) {
  const colors = useThemeColors();
  // Dropdown writes an `_index` property into each item.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Dropdown
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<Value>) => onChange(option.value)}
        disable={disabled}
        placeholder={placeholder}
        search={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.muted}
        autoScroll={false}
        inverted={false}
        renderRightIcon={() => <Icon name="chevron-down" size={18} />}
        selectedTextProps={{ numberOfLines: 1 }}
        activeColor={colors.accentTint}
        iconColor={colors.muted}
        style={styles.dropdown}
        placeholderStyle={{ color: colors.muted }}
        selectedTextStyle={{ color: disabled ? colors.muted : colors.foreground }}
        itemTextStyle={{ color: colors.foreground }}
        inputSearchStyle={[styles.search, { color: colors.foreground, borderColor: colors.border }]}
        containerStyle={[
          styles.list,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: { flex: 1, height: 44 },
  list: { borderRadius: 12, borderWidth: 1, overflow: 'hidden' },
  search: { borderRadius: 8 },
});
