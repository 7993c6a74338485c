import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import {
  formatDayWithWeekday,
  formatIsoDate,
  formatTime,
  parseDate,
} from '@/lib/core/formatting/dates';
import { useDeviceServices } from '@/lib/device';

import type { FieldProps } from './fieldProps';
import { PickerInput } from './PickerInput';

const VALUE_FORMATTERS = {
  date: formatDayWithWeekday,
  time: formatTime,
  datetime: (date: Date) => `${formatDayWithWeekday(date)}, ${formatTime(date)}`,
};

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  mode?: keyof typeof VALUE_FORMATTERS;
  placeholder?: string;
  isClearable?: boolean;
  /** Where the picker opens while the field is empty. Defaults to now. */
  initialDate?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Called after the user has picked or cleared the value. */
  onChange?: (value: string | null) => void;
}

/** The value is `yyyy-MM-dd` in `date` mode, an ISO instant in the others, and null when empty. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  placeholder = 'Not set',
  isClearable = false,
  initialDate,
  minimumDate,
  maximumDate,
  onChange,
}: DateFieldProps<Values, Output>) {
  const { DateTimeDialog } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const [dialogDate, setDialogDate] = useState<Date | null>(null);
  const selectedDate = field.value ? parseDate(field.value) : undefined;

  function changeValue(value: string | null): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueText={selectedDate && VALUE_FORMATTERS[mode](selectedDate)}
        placeholder={placeholder}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        onPress={() => setDialogDate(selectedDate ?? initialDate ?? new Date())}
        onClear={isClearable ? () => changeValue(null) : undefined}
      />
      {dialogDate && (
        <DateTimeDialog
          title={label}
          mode={mode}
          value={dialogDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setDialogDate(null)}
          onConfirm={(date) => {
            setDialogDate(null);
            changeValue(mode === 'date' ? formatIsoDate(date) : date.toISOString());
          }}
        />
      )}
    </>
  );
}
