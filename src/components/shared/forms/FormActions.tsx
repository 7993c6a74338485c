import { View } from 'react-native';

import type { Action } from '../buttons/action';
import { Button } from '../buttons/Button';
import { InlineNotice } from '../display/InlineNotice';
import type { FormSubmission } from './useFormSubmission';

export function FormActions({ submission }: { submission: FormSubmission }) {
  const { errorMessage, primaryButton, secondaryButton, runningLabel, isBlocked } = submission;

  function renderButton(action: Action, variant: 'primary' | 'secondary') {
    const isLoading = runningLabel === action.label;
    const isOtherActionRunning = runningLabel !== null && !isLoading;

    return (
      <Button
        {...action}
        variant={variant}
        isLoading={isLoading}
        disabled={isBlocked || isOtherActionRunning}
        className="max-w-full grow"
      />
    );
  }

  return (
    <View className="gap-3">
      {errorMessage ? <InlineNotice tone="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {secondaryButton && renderButton(secondaryButton, 'secondary')}
        {renderButton(primaryButton, 'primary')}
      </View>
    </View>
  );
}
