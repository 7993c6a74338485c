import { createContext, useEffect, useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { getErrorMessage, type ErrorMessages } from '@/lib/api/errors';
import { applyServerErrors } from '@/lib/api/formErrors';
import { useIsOnline } from '@/lib/core/network';
import { showErrorToast } from '@/lib/core/toast';

import type { Action } from '../buttons/action';

export interface SubmitAction<Output> {
  label: string;
  /** Receives valid values. If it rejects, the error is shown and the input is kept. */
  onSubmit: (values: Output) => unknown;
}

export interface FormSubmissionOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: SubmitAction<Output>['onSubmit'];
  /** A second way to submit, such as "Save and add another". */
  secondaryAction?: SubmitAction<Output>;
  /** The domain's wording for the server's error codes. */
  errorMessages?: ErrorMessages;
  isSubmitDisabled?: boolean;
  canSubmitOffline?: boolean;
}

export interface FormSubmission {
  primaryButton: Action;
  secondaryButton: Action | undefined;
  /** The label of the button whose submission is in progress. */
  runningLabel: string | null;
  isBlocked: boolean;
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
}

/** Lets a field's return key submit the form around it. */
export const SubmitFormContext = createContext<(() => void) | undefined>(undefined);

export function useFormSubmission<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  secondaryAction,
  errorMessages,
  isSubmitDisabled = false,
  canSubmitOffline = false,
}: FormSubmissionOptions<Values, Output>): FormSubmission {
  const isOnline = useIsOnline();
  const { errors, isDirty } = useFormState({ control: form.control });
  const [runningLabel, setRunningLabel] = useState<string | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);
  const isBlocked = isSubmitDisabled || !(isOnline || canSubmitOffline);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runAction(action: SubmitAction<Output>): Promise<void> {
    if (isBlocked || isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningLabel(action.label);
    try {
      await form.handleSubmit((values) => action.onSubmit(values))();
    } catch (error) {
      if (isMountedRef.current) applyServerErrors(form, error, errorMessages);
      else showErrorToast(`Not saved. ${getErrorMessage(error, errorMessages)}`);
    } finally {
      isRunningRef.current = false;
      setRunningLabel(null);
    }
  }

  return {
    primaryButton: {
      label: submitLabel,
      onPress: () => void runAction({ label: submitLabel, onSubmit }),
    },
    secondaryButton: secondaryAction && {
      label: secondaryAction.label,
      onPress: () => void runAction(secondaryAction),
    },
    runningLabel,
    isBlocked,
    errorMessage: errors.root?.message,
    hasUnsavedChanges: isDirty,
  };
}
