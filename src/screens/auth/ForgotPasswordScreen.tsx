import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { forgotPasswordSchema } from '@/lib/features/auth/formSchemas';
import { useRequestResetCodeMutation } from '@/lib/features/auth/mutations';

type ForgotPasswordScreenProps = StaticScreenProps<{ email?: string; isInvited?: boolean }>;

export function ForgotPasswordScreen({ route }: ForgotPasswordScreenProps): ReactElement {
  const { email = '', isInvited = false } = route.params;
  const navigation = useNavigation();
  const requestCode = useRequestResetCodeMutation();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });

  function openResetPassword(values: { email: string }): void {
    navigation.navigate('ResetPassword', { email: values.email, isInvited });
  }

  return (
    <FormScreen
      title={isInvited ? 'Set your password' : 'Forgot password'}
      form={form}
      submitLabel="Send code"
      onSubmit={async (values) => {
        await requestCode.mutateAsync(values.email);
        // The user may have gone back during the request.
        if (navigation.isFocused()) openResetPassword(values);
      }}
      secondaryAction={{ label: 'I have a code', onSubmit: openResetPassword }}
      canSubmitOffline
      shouldConfirmDiscard={false}
    >
      <Text className="text-base text-muted">
        {isInvited
          ? 'Enter the email that your invitation was sent to. We’ll send you a 6-digit code.'
          : 'Enter the email that you sign in with. We’ll send you a 6-digit code.'}
      </Text>
      <EmailField control={form.control} name="email" returnKeyType="go" autoFocus />
    </FormScreen>
  );
}
