import { createNativeServices } from '@/lib/device/native';
import { registerApp } from '@/registerApp';

// app.config.ts fails a release build unless these variables are set, with https URLs.
registerApp(createNativeServices(), {
  apiUrl: process.env.EXPO_PUBLIC_API_URL!,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL!,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL!,
});
