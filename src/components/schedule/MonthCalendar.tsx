import { Text, View, type ViewProps } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { formatLongDate } from '@/lib/core/formatting/dates';
import { getHolidayName, hasHolidayData } from '@/lib/features/holidays/regions';
import { type AgendaByDate, getAgendaTypes } from '@/lib/features/schedule/agenda';
import { EVENT_TYPES } from '@/lib/features/schedule/eventTypes';
import {
  formatMonth,
  getFirstDate,
  getMonth,
  getMonthDates,
  shiftMonth,
} from '@/lib/features/schedule/months';
import { useCurrentUser } from '@/stores/sessionStore';
import { useThemeColors } from '@/theme/useThemeColors';

import { CalendarDay, type DayMarking } from './CalendarDay';

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
// Calendar reads its theme once, so it holds no colour that changes with dark mode.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  today: string;
  /** The grid shows the month of this date. */
  selectedDate: string;
  agendaByDate: AgendaByDate;
  onSelectDate: (date: string) => void;
  onLayout: ViewProps['onLayout'];
}

export function MonthCalendar({
  today,
  selectedDate,
  agendaByDate,
  onSelectDate,
  onLayout,
}: MonthCalendarProps) {
  const colors = useThemeColors();
  const { region } = useCurrentUser();
  const month = getMonth(selectedDate);

  function changeMonth(monthCount: number): void {
    const newMonth = shiftMonth(month, monthCount);
    onSelectDate(newMonth === getMonth(today) ? today : getFirstDate(newMonth));
  }

  function getMarking(date: string): DayMarking {
    const types = getAgendaTypes(agendaByDate[date]).map((type) => EVENT_TYPES[type]);
    const labels = [
      formatLongDate(date),
      date === today && 'today',
      getHolidayName(region, date),
      ...types.map(({ label }) => label),
    ];
    return {
      selected: date === selectedDate,
      today: date === today,
      dots: types.map(({ label, color }) => ({ key: label, color: colors[color] })),
      accessibilityLabel: labels.filter(Boolean).join(', '),
    };
  }

  return (
    <View onLayout={onLayout} className="mx-4 rounded-2xl bg-surface pb-1 shadow-sm">
      <View className="flex-row items-center px-1 pt-1">
        <IconButton
          label="Previous month"
          icon="chevron-back"
          iconSize={20}
          onPress={() => changeMonth(-1)}
        />
        <Text role="heading" className="flex-1 text-center text-base font-bold text-foreground">
          {formatMonth(month)}
        </Text>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          iconSize={20}
          onPress={() => changeMonth(1)}
        />
      </View>
      <Calendar
        initialDate={getFirstDate(month)}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        markedDates={Object.fromEntries(
          getMonthDates(month).map((date) => [date, getMarking(date)]),
        )}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={CALENDAR_THEME}
      />
      {!hasHolidayData(region, selectedDate) && (
        <Text className="px-4 pb-2 text-center text-xs text-muted">
          No holidays are available for your region in this year.
        </Text>
      )}
    </View>
  );
}

function WeekdayRow() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text key={index} className="flex-1 text-center text-xs text-muted">
          {initial}
        </Text>
      ))}
    </View>
  );
}
