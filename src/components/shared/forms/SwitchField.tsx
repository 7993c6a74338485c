import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, Text, View } from 'react-native';

import { ToggleSwitch } from '../buttons/ToggleSwitch';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });

  return (
    <View className="shrink flex-row items-center gap-3">
      <ToggleSwitch label={label} value={field.value} onChange={field.onChange} />
      <Pressable
        accessible={false}
        onPress={() => field.onChange(!field.value)}
        className="min-h-11 shrink justify-center"
      >
        <Text className="text-base text-foreground">{label}</Text>
        {hint ? <Text className="text-sm text-muted">{hint}</Text> : null}
      </Pressable>
    </View>
  );
}
