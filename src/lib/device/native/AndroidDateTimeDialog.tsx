import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import { clampDate, type DateTimeDialogProps } from '../dateTimeDialog';

interface PickerStep {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): null {
  const [step, setStep] = useState<PickerStep>({ mode: mode === 'time' ? 'time' : 'date', value });

  const handleSelection = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && step.mode === 'date') {
      setStep({ mode: 'time', value: date });
    } else {
      // The time dialog does not enforce the bounds.
      onConfirm(clampDate(date, minimumDate, maximumDate));
    }
  });

  const openPicker = useEffectEvent((pickerStep: PickerStep) => {
    DateTimePickerAndroid.open({
      ...pickerStep,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  // Opening the dialog again on each render would reset the user's selection.
  useEffect(() => {
    openPicker(step);
    return () => void DateTimePickerAndroid.dismiss(step.mode);
  }, [step]);

  return null;
}
