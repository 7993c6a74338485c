import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/shared/forms/ChoiceField';
import { DateField } from '@/components/shared/forms/DateField';
import { SwitchField } from '@/components/shared/forms/SwitchField';
import { TextField } from '@/components/shared/forms/TextField';
import { formatIsoDate } from '@/lib/core/formatting/dates';
import { createTaskFormSchema } from '@/lib/features/planner/formSchemas';
import { useSaveTaskMutation } from '@/lib/features/planner/mutations';
import { type Task, TASK_KIND_LABELS, TASK_KINDS } from '@/lib/features/planner/tasks';

import { PlannerItemForm } from './PlannerItemForm';
import { ReminderField } from './ReminderField';

const KIND_OPTIONS = TASK_KINDS.map((value) => ({ value, label: TASK_KIND_LABELS[value] }));

interface TaskEditorProps {
  /** The task to edit. Without it, the form creates one. */
  task?: Task;
  defaultDue?: string;
}

export function TaskEditor({ task, defaultDue = formatIsoDate(new Date()) }: TaskEditorProps) {
  const saveMutation = useSaveTaskMutation(task);
  const form = useForm({
    resolver: zodResolver(createTaskFormSchema(task?.reminderAt)),
    values: {
      title: task?.title ?? '',
      kind: task?.kind ?? 'other',
      due: task?.due ?? defaultDue,
      done: task?.done ?? false,
      reminderAt: task?.reminderAt ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const due = useWatch({ control, name: 'due' });

  return (
    <PlannerItemForm
      itemType="task"
      itemId={task?.id}
      form={form}
      onSave={saveMutation.mutateAsync}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!task}
        returnKeyType="done"
      />
      <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <DateField control={control} name="due" label="Due date" />
      <ReminderField control={control} name="reminderAt" suggestedDate={due} />
      {task && <SwitchField control={control} name="done" label="Done" />}
    </PlannerItemForm>
  );
}
