import { clsx } from 'clsx';
import { Pressable, Text, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { getHolidayName } from '@/lib/features/holidays/regions';
import { useCurrentUser } from '@/stores/sessionStore';

// Seven columns leave no room for larger text. The day's list repeats it all at full scale.
const MAX_FONT_SCALE = 1.25;

export type DayMarking = NonNullable<CalendarProps['marking']>;

interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps) {
  const { region } = useCurrentUser();
  if (!date) return null;
  const { selected, today, dots = [], accessibilityLabel } = marking;
  const holidayName = getHolidayName(region, date.dateString);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress?.(date)}
      className="min-h-12 w-full items-center active:opacity-60"
    >
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-full',
          selected ? 'bg-accent-fill' : today ? 'bg-accent-tint' : 'bg-surface',
        )}
      >
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={clsx(
            'text-[15px]',
            today && 'font-bold',
            selected ? 'text-on-fill' : today ? 'text-accent' : 'text-foreground',
          )}
        >
          {date.day}
        </Text>
      </View>
      {dots.length > 0 && (
        <View className="mt-0.5 flex-row gap-0.5">
          {dots.map(({ key, color }) => (
            <View
              key={key}
              className="h-1.5 w-1.5 rounded-full"
              style={{ backgroundColor: color }}
            />
          ))}
        </View>
      )}
      {holidayName !== undefined && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="px-0.5 text-[10px] leading-3 tracking-[-0.4px] text-muted"
        >
          {holidayName}
        </Text>
      )}
    </Pressable>
  );
}
