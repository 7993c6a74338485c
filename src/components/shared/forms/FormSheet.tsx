import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { BottomSheet } from '../overlays/BottomSheet';
import { FormActions } from './FormActions';
import {
  SubmitFormContext,
  useFormSubmission,
  type FormSubmissionOptions,
} from './useFormSubmission';
import { useLeaveConfirmation } from './useLeaveConfirmation';

interface FormSheetProps<Values extends FieldValues, Output> extends FormSubmissionOptions<
  Values,
  Output
> {
  title: string;
  onClose: () => void;
  shouldConfirmDiscard?: boolean;
  children: ReactNode;
}

/** A short form in a sheet. It is open while it is mounted, so each opening starts afresh. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  onClose,
  shouldConfirmDiscard = true,
  children,
  ...submissionOptions
}: FormSheetProps<Values, Output>) {
  const submission = useFormSubmission(submissionOptions);
  const confirmLeave = useLeaveConfirmation(submission.runningLabel !== null);

  async function requestClose(): Promise<void> {
    const needsConfirmation = shouldConfirmDiscard && submission.hasUnsavedChanges;
    if (!needsConfirmation || (await confirmLeave())) onClose();
  }

  return (
    <BottomSheet isVisible title={title} onClose={requestClose}>
      <SubmitFormContext value={submission.primaryButton.onPress}>{children}</SubmitFormContext>
      <FormActions submission={submission} />
    </BottomSheet>
  );
}
