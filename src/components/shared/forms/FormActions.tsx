import { View } from 'react-native';

import { Button } from '../buttons/Button';
import { InlineNotice } from '../display/InlineNotice';
import type { FormSubmission } from './useFormSubmission';

export function FormActions({ submission }: { submission: FormSubmission }) {
  const { errorMessage, primaryButton, secondaryButton } = submission;

  return (
    <View className="gap-3">
      {errorMessage ? <InlineNotice tone="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {secondaryButton && (
          <Button {...secondaryButton} variant="secondary" className="max-w-full grow" />
        )}
        <Button {...primaryButton} className="max-w-full grow" />
      </View>
    </View>
  );
}
