import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useThemeColors } from '@/theme/useThemeColors';

import type { Option } from '../buttons/ChipGroup';
import { Icon } from '../display/Icon';
import { ActionSheet } from '../overlays/ActionSheet';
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
  const dropdownRef = useRef<IDropdownRef>(null!);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Dropdown writes an `_index` property into each item.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Dropdown
        ref={dropdownRef}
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
        selectedTextProps={{ numberOfLines: 1, accessible: false, importantForAccessibility: 'no' }}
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
      {/* Dropdown has no role and its list is one element to VoiceOver, which gets a sheet instead. */}
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={options.find((option) => option.value === value)?.label ?? placeholder}
        disabled={disabled}
        onPress={() => dropdownRef.current.open()}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setIsSheetOpen(!disabled)}
        onAccessibilityTap={() => setIsSheetOpen(!disabled)}
        className="absolute inset-0 opacity-40 active:bg-surface"
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  dropdown: { flex: 1, height: 44 },
  list: { borderRadius: 12, borderWidth: 1, overflow: 'hidden' },
  search: { borderRadius: 8 },
});
