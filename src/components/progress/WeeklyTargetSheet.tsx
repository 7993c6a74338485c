import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/shared/forms/FormSheet';
import { TextField } from '@/components/shared/forms/TextField';
import { useWeeklyTargetMutation, type ProgressReport } from '@/lib/features/progress/queries';
import { weeklyTargetSchema } from '@/lib/features/progress/weeklyTargetForm';

interface WeeklyTargetSheetProps {
  report: ProgressReport;
  onClose: () => void;
}

export function WeeklyTargetSheet({ report, onClose }: WeeklyTargetSheetProps) {
  const targetMutation = useWeeklyTargetMutation(report.clientId);
  const form = useForm({
    resolver: zodResolver(weeklyTargetSchema),
    defaultValues: { weeklyTarget: String(report.weeklyTarget ?? '') },
  });

  return (
    <FormSheet
      title="Weekly target"
      form={form}
      submitLabel="Save target"
      onClose={onClose}
      onSubmit={async ({ weeklyTarget }) => {
        await targetMutation.mutateAsync(weeklyTarget);
        onClose();
      }}
    >
      <TextField
        control={form.control}
        name="weeklyTarget"
        label="Applications a week"
        hint="Your client sees this. Leave it empty for no target."
        keyboardType="number-pad"
        autoFocus
      />
    </FormSheet>
  );
}
