import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { BrandHeading } from '@/components/auth/BrandHeading';
import { EmailField } from '@/components/auth/EmailField';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { PasswordField } from '@/components/shared/forms/PasswordField';
import { SwitchField } from '@/components/shared/forms/SwitchField';
import { AUTH_ERROR_MESSAGES } from '@/lib/features/auth/errorMessages';
import { signInSchema } from '@/lib/features/auth/formSchemas';
import { useSignInMutation } from '@/lib/features/auth/mutations';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { type SessionEndReason, useSessionStore } from '@/stores/sessionStore';

const END_REASON_NOTICES: Partial<Record<SessionEndReason, string>> = {
  expired: 'Your session has ended. Please sign in again.',
  biometricsFailed: 'Sign in with your password to continue.',
  biometricsUnavailable:
    'Your face or fingerprint is no longer available to Behalfly, so biometric sign-in is off. Sign in with your password.',
};

// In a shorter window, the logo would push "Forgot password" under the footer.
const MIN_LOGO_WINDOW_HEIGHT = 700;

/** `email` is the account whose password was just reset. */
type SignInScreenProps = StaticScreenProps<{ email: string } | undefined>;

export function SignInScreen({ route: { params } }: SignInScreenProps): ReactElement {
  const navigation = useNavigation();
  const hasLogo = useWindowDimensions().height >= MIN_LOGO_WINDOW_HEIGHT;
  const signIn = useSignInMutation();
  const notice = useSessionStore(({ endReason }) => endReason && END_REASON_NOTICES[endReason]);
  const rememberMe = useDeviceSettingsStore((settings) => settings.rememberMe);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: params?.email ?? '', password: '', rememberMe },
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Sign In"
      onSubmit={signIn.mutateAsync}
      errorMessages={AUTH_ERROR_MESSAGES}
      canSubmitOffline
      shouldConfirmDiscard={false}
    >
      <BrandHeading
        title="Sign in to Behalfly"
        subtitle="Your team is working on your search."
        hasLogo={hasLogo}
      />
      {notice && <InlineNotice message={notice} />}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" returnKeyType="go" />
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <SwitchField control={form.control} name="rememberMe" label="Remember me" />
        <TextButton
          label="Forgot password"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
    </FormScreen>
  );
}
