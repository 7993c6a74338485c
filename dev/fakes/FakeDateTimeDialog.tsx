import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ComponentType, useState } from 'react';
import { Modal, Pressable, Text, TextInput, View } from 'react-native';

import type { DateTimeDialogProps } from '@/lib/device';

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

export interface DateTimeInputProps {
  mode: DateTimeDialogProps['mode'];
  'aria-label': string;
  value: string;
  onChangeText: (text: string) => void;
}

interface FakeDateTimeDialogProps extends DateTimeDialogProps {
  Input?: ComponentType<DateTimeInputProps>;
}

function PlainTextInput(props: DateTimeInputProps) {
  return <TextInput {...props} />;
}

/** Takes the value as text, in the formats of HTML's date and time inputs. */
export function FakeDateTimeDialog({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
  Input = PlainTextInput,
}: FakeDateTimeDialogProps) {
  const textFormat = TEXT_FORMATS[mode];
  const [text, setText] = useState(format(value, textFormat));
  const selectedDate = parse(text, textFormat, value);
  const isSelectable =
    !Number.isNaN(selectedDate.getTime()) &&
    (!minimumDate || text >= format(minimumDate, textFormat)) &&
    (!maximumDate || text <= format(maximumDate, textFormat));

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View className="flex-1 justify-center bg-backdrop p-6">
        <View className="gap-4 rounded-2xl bg-surface p-5">
          <Text className="text-lg font-bold text-foreground">{title}</Text>
          <Input mode={mode} aria-label="Picker value" value={text} onChangeText={setText} />
          <View className="flex-row justify-end">
            <Pressable role="button" aria-label="Cancel picker" className="p-3" onPress={onCancel}>
              <Text className="text-base text-muted">Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              aria-label="Confirm picker"
              className="p-3"
              disabled={!isSelectable}
              onPress={() => onConfirm(selectedDate)}
            >
              <Text
                className={`text-base font-bold ${isSelectable ? 'text-accent' : 'text-muted'}`}
              >
                Done
              </Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}
