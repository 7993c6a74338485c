import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/shared/forms/FormSheet';
import { TextField } from '@/components/shared/forms/TextField';
import { ListRow } from '@/components/shared/layout/ListRow';
import { createTextSchema } from '@/lib/core/textSchema';
import { useDecideApprovalMutation } from '@/lib/features/applications/mutations';
import type { ApplicationSummary } from '@/lib/features/applications/types';

const COMMON_REASONS = [
  { reason: 'Not the right role', icon: 'briefcase-outline' },
  { reason: 'Not interested in this company', icon: 'business-outline' },
  { reason: 'The location doesn’t work', icon: 'location-outline' },
  { reason: 'The salary is too low', icon: 'cash-outline' },
] as const;

const reasonSchema = z.object({
  reason: createTextSchema(500).min(1, 'Choose or write a reason'),
});

interface DeclineSheetProps {
  application: ApplicationSummary;
  onClose: () => void;
}

export function DeclineSheet({ application, onClose }: DeclineSheetProps) {
  const decideMutation = useDecideApprovalMutation(application);
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });

  function declineApplication(reason: string): void {
    decideMutation.mutate({ decision: 'declined', reason }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={`Why not ${application.company}?`}
      form={form}
      submitLabel="Decline with this reason"
      isSubmitDisabled={decideMutation.isPending}
      onSubmit={({ reason }) => declineApplication(reason)}
      onClose={onClose}
    >
      <View>
        {COMMON_REASONS.map(({ reason, icon }) => (
          <ListRow
            key={reason}
            label={reason}
            icon={icon}
            trailing={null}
            disabled={decideMutation.isPending}
            onPress={() => declineApplication(reason)}
          />
        ))}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label="Another reason"
        placeholder="It helps your team choose better"
        returnKeyType="go"
      />
    </FormSheet>
  );
}
