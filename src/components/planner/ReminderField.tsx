import { max } from 'date-fns/max';
import type { FieldValues } from 'react-hook-form';

import { DateField } from '@/components/shared/forms/DateField';
import type { FieldProps } from '@/components/shared/forms/fieldProps';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useNotificationStatus } from '@/lib/features/notifications/permission';
import { getSuggestedTime } from '@/lib/features/schedule/eventTimes';

interface ReminderFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  /** The day on which the picker opens. Defaults to today. */
  suggestedDate?: string;
}

export function ReminderField<Values extends FieldValues, Output>({
  suggestedDate,
  ...fieldProps
}: ReminderFieldProps<Values, Output>) {
  const now = useCurrentTime();
  const isBlocked = (useNotificationStatus()?.permission ?? 'granted') !== 'granted';
  return (
    <DateField
      {...fieldProps}
      label="Reminder"
      mode="datetime"
      placeholder="None"
      hint={isBlocked ? 'Turn on notifications in Settings to get reminders.' : undefined}
      isClearable
      initialDate={max([getSuggestedTime(now, suggestedDate), getSuggestedTime(now)])}
    />
  );
}
