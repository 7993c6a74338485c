import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` is one edge-to-edge row, for filters. `wrap` fills its parent, for forms. */
  layout?: 'scroll' | 'wrap';
}

/** Chips of which one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-2', layout === 'wrap' ? 'flex-wrap' : 'px-4')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === 'wrap') return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
