import { zodResolver } from '@hookform/resolvers/zod';
import { addMonths } from 'date-fns/addMonths';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/shared/forms/DateField';
import { TextField } from '@/components/shared/forms/TextField';
import { formatIsoDate } from '@/lib/core/formatting/dates';
import { createGoalFormSchema } from '@/lib/features/planner/formSchemas';
import type { Goal } from '@/lib/features/planner/goals';
import { useSaveGoalMutation } from '@/lib/features/planner/mutations';

import { PlannerItemForm } from './PlannerItemForm';
import { ReminderField } from './ReminderField';

/** Edits `goal`, or creates one. */
export function GoalEditor({ goal }: { goal?: Goal }) {
  const saveMutation = useSaveGoalMutation(goal);
  const form = useForm({
    resolver: zodResolver(createGoalFormSchema(goal?.reminderAt)),
    values: {
      title: goal?.title ?? '',
      target: String(goal?.target ?? ''),
      current: String(goal?.current ?? 0),
      periodEnd: goal?.periodEnd ?? formatIsoDate(addMonths(new Date(), 1)),
      reminderAt: goal?.reminderAt ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;

  return (
    <PlannerItemForm
      itemType="goal"
      itemId={goal?.id}
      form={form}
      onSave={saveMutation.mutateAsync}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="For example, coffee chats"
        autoFocus={!goal}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('target')}
      />
      <TextField
        control={control}
        name="target"
        label="Target"
        placeholder="How many?"
        keyboardType="number-pad"
      />
      <TextField
        control={control}
        name="current"
        label="Done so far"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <DateField
        control={control}
        name="periodEnd"
        label="Ends on"
        minimumDate={goal ? undefined : new Date()}
      />
      <ReminderField control={control} name="reminderAt" />
    </PlannerItemForm>
  );
}
