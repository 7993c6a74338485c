import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { PasswordField } from '@/components/shared/forms/PasswordField';
import { TextField } from '@/components/shared/forms/TextField';
import { showSuccessToast } from '@/lib/core/toast';
import { AUTH_ERROR_MESSAGES } from '@/lib/features/auth/errorMessages';
import { MIN_PASSWORD_LENGTH, resetPasswordSchema } from '@/lib/features/auth/formSchemas';
import { useResetPasswordMutation } from '@/lib/features/auth/mutations';

type ResetPasswordScreenProps = StaticScreenProps<{ email: string; isInvited: boolean }>;

export function ResetPasswordScreen({ route }: ResetPasswordScreenProps): ReactElement {
  const { email, isInvited } = route.params;
  const navigation = useNavigation();
  const resetPassword = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '', confirmation: '' },
  });

  return (
    <FormScreen
      title={isInvited ? 'Set your password' : 'Reset password'}
      form={form}
      submitLabel="Save password"
      onSubmit={async ({ code, password }) => {
        await resetPassword.mutateAsync({ email, code, password });
        showSuccessToast('Your password is saved. Sign in with it now.');
        navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }] });
      }}
      errorMessages={AUTH_ERROR_MESSAGES}
      canSubmitOffline
      shouldConfirmDiscard={false}
    >
      <Text className="text-base text-muted">
        If <Text className="font-semibold text-foreground">{email}</Text> has an account, its code
        is in the inbox. A code works for 15 minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        trailing={<ResendCodeButton email={email} />}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <PasswordField
        control={form.control}
        name="confirmation"
        label="Confirm password"
        autoComplete="new-password"
        returnKeyType="go"
      />
    </FormScreen>
  );
}
