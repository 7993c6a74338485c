import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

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
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(value)];

  // Another screen can open this one with a selection that lies beyond the edge.
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function recordCenter(key: string, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters((centers) => ({ ...centers, [key]: x + width / 2 }));
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-2', layout === 'wrap' ? 'flex-wrap' : 'px-4')}
    >
      {options.map((option) => {
        const key = String(option.value);
        return (
          <View key={key} className="shrink" onLayout={(event) => recordCenter(key, event)}>
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        );
      })}
    </View>
  );
  if (layout === 'wrap') return chips;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
