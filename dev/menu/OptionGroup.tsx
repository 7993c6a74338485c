import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

interface OptionGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View className="gap-2">
      <Text className="text-sm font-semibold text-muted">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            className={clsx(
              'rounded-xl border px-4 py-2.5',
              option === selectedOption ? 'border-accent' : 'border-border',
            )}
            onPress={() => onSelect(option)}
          >
            <Text className="text-base text-foreground">{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
