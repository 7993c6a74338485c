import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import packageJson from './package.json';

const BRAND_COLOR = '#2563eb';

// Expo CLI sets NODE_ENV to production whenever it bundles for a release. NativeWind evaluates this
// file for an export of the dev entry too, which APP_VARIANT identifies.
const isRelease =
  process.env.NODE_ENV === 'production' && process.env.APP_VARIANT !== 'development';

const buildSettingsSchema = z.object({
  APP_IDENTIFIER: z.string().default('com.behalfly.app'),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_SERVICES_FILE: z.string().optional(),
});

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https URL' });

const releaseSettingsSchema = buildSettingsSchema.extend({
  EXPO_PUBLIC_API_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: httpsUrlSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('Expected an email address'),
});

function parseBuildSettings(): z.infer<typeof buildSettingsSchema> {
  const result = (isRelease ? releaseSettingsSchema : buildSettingsSchema).safeParse(process.env);
  if (result.success) return result.data;
  throw new Error(
    `Invalid build settings (see docs/phone-builds.md):\n${z.prettifyError(result.error)}`,
  );
}

// Apple can miss the manifests of statically linked libraries, so their reasons are repeated here.
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'OtherUserContent',
  'CrashData',
];

// The project template and libraries request these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

export default function createConfig(): ExpoConfig {
  const settings = parseBuildSettings();

  return {
    name: 'Behalfly',
    slug: 'behalfly',
    scheme: 'behalfly',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: settings.APP_IDENTIFIER,
      buildNumber: String(settings.APP_BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // A development build reaches Metro and the API over http on the local network.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: !isRelease },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: settings.APP_IDENTIFIER,
      versionCode: settings.APP_BUILD_NUMBER,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        'expo-build-properties',
        {
          android: {
            usesCleartextTraffic: false,
            // Notifee ships its Android core in a Maven repository inside its npm package.
            extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
          },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Behalfly uses your photos so that you can attach one.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Behalfly uses Face ID to unlock your account.' },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'updates' },
      ],
      'expo-secure-store',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#f9fafb',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#030712' },
        },
      ],
    ],
  };
}
