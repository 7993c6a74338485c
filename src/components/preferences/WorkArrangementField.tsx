import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/shared/buttons/Chip';
import { FieldFrame } from '@/components/shared/forms/FieldFrame';
import type { PreferencesFormOutput, PreferencesFormValues } from '@/lib/features/preferences/form';
import { WORK_ARRANGEMENT_OPTIONS } from '@/lib/features/preferences/labels';

interface WorkArrangementFieldProps {
  control: Control<PreferencesFormValues, unknown, PreferencesFormOutput>;
}

export function WorkArrangementField({ control }: WorkArrangementFieldProps) {
  const { field } = useController({ control, name: 'workArrangements' });

  return (
    <FieldFrame label="Work arrangement" isUnderlined={false}>
      <View className="flex-row flex-wrap gap-2">
        {WORK_ARRANGEMENT_OPTIONS.map(({ value, label }) => {
          const isSelected = field.value.includes(value);
          const otherValues = field.value.filter((selected) => selected !== value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              icon={isSelected ? 'checkmark' : undefined}
              onPress={() => field.onChange(isSelected ? otherValues : [...otherValues, value])}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}
