import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampDate, type DateTimeDialogProps } from '../dateTimeDialog';

/** The iOS picker is an inline view, so this sheet supplies its buttons. */
export function IosDateTimeDialog({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The picker displays an out-of-range value as the nearest bound, without reporting a change.
  const [selectedDate, setSelectedDate] = useState(clampDate(value, minimumDate, maximumDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-backdrop" onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View className="rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center">
            <Pressable role="button" className="p-4 active:opacity-60" onPress={onCancel}>
              <Text className="text-base text-accent">Cancel</Text>
            </Pressable>
            <Text role="heading" className="flex-1 text-center text-base font-bold text-foreground">
              {title}
            </Text>
            <Pressable
              role="button"
              className="p-4 active:opacity-60"
              onPress={() => onConfirm(selectedDate)}
            >
              <Text className="text-base font-bold text-accent">Done</Text>
            </Pressable>
          </View>
          <View className="items-center">
            <DateTimePicker
              accessibilityLabel={title}
              mode={mode}
              display={mode === 'time' ? 'spinner' : 'inline'}
              value={selectedDate}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onValueChange={(_event, date) => setSelectedDate(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
