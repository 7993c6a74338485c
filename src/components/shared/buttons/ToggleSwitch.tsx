import { Switch } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

interface ToggleSwitchProps {
  /** For screen readers. The visible text belongs to the row around the switch. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleSwitch({ label, value, onChange, disabled = false }: ToggleSwitchProps) {
  const colors = useThemeColors();

  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.accentFill }}
      thumbColor={colors.onFill}
    />
  );
}
