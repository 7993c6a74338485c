import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { isForcedRemoval } from '@/lib/core/forcedRemoval';

import { ScreenFooter } from '../layout/ScreenFooter';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScreenLayout } from '../layout/ScreenLayout';
import { useBottomInset } from '../layout/useBottomInset';
import { isUserNavigation } from '../layout/useCloseScreen';
import { FormActions } from './FormActions';
import {
  SubmitFormContext,
  useFormSubmission,
  type FormSubmissionOptions,
} from './useFormSubmission';
import { useLeaveConfirmation } from './useLeaveConfirmation';

// Keeps the focused field's error in view, between its caret and the footer.
const FIELD_CLEARANCE = 48;

interface FormScreenProps<Values extends FieldValues, Output>
  extends ScreenHeaderProps, FormSubmissionOptions<Values, Output> {
  shouldConfirmDiscard?: boolean;
  children: ReactNode;
}

/** A screen of fields, with its submit button above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  leading,
  actions,
  shouldConfirmDiscard = true,
  children,
  ...submissionOptions
}: FormScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const submission = useFormSubmission(submissionOptions);
  const isSaving = submission.runningLabel !== null;
  const confirmLeave = useLeaveConfirmation(isSaving);
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(shouldConfirmDiscard && submission.hasUnsavedChanges, async ({ data }) => {
    const isSaveComplete = isSaving && !isUserNavigation(data.action);
    const canLeave = isSaveComplete || isForcedRemoval(data.action) || (await confirmLeave());
    if (canLeave) navigation.dispatch(data.action);
  });

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      leading={leading}
      actions={actions}
      background="surface"
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-6 p-6">
          <SubmitFormContext value={submission.primaryButton.onPress}>{children}</SubmitFormContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FormActions submission={submission} />
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenLayout>
  );
}
