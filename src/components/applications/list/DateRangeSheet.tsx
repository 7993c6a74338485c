import { useForm, useWatch } from 'react-hook-form';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { DateField } from '@/components/shared/forms/DateField';
import { FormSheet } from '@/components/shared/forms/FormSheet';
import { parseDate } from '@/lib/core/formatting/dates';
import type { DateRange } from '@/lib/features/applications/useListFilters';

interface DateRangeSheetProps {
  range: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onApply, onClose }: DateRangeSheetProps) {
  const form = useForm({ defaultValues: range });
  const { control } = form;
  const { from, to } = useWatch({ control });
  const isReversed = Boolean(from && to && from > to);

  function applyRange(newRange: DateRange): void {
    onApply(newRange);
    onClose();
  }

  return (
    <FormSheet
      title="Filter by date"
      form={form}
      submitLabel="Apply"
      onSubmit={applyRange}
      onClose={onClose}
      isSubmitDisabled={isReversed}
      shouldConfirmDiscard={false}
      canSubmitOffline
    >
      <DateField control={control} name="from" label="From" placeholder="Any date" isClearable />
      <DateField
        control={control}
        name="to"
        label="To"
        placeholder="Any date"
        initialDate={from ? parseDate(from) : undefined}
        hint="The day it was applied for, or else the day it was added."
        isClearable
      />
      {isReversed && <InlineNotice tone="danger" message="“From” must be on or before “To”." />}
    </FormSheet>
  );
}
