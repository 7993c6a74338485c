/** Generates the native projects of a release in a temporary directory and checks them. */
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { PROJECT_DIRECTORY, runExpoRelease } from './runExpoRelease';

const USED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

interface AccessedApi {
  NSPrivacyAccessedAPITypeReasons: string[];
}

const buildDirectory = mkdtempSync(path.join(tmpdir(), 'behalfly-prebuild-'));
process.on('exit', () => rmSync(buildDirectory, { recursive: true }));
for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(path.join(PROJECT_DIRECTORY, name), path.join(buildDirectory, name), { recursive: true });
}
const packagesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
symlinkSync(packagesDirectory, path.join(buildDirectory, 'node_modules'));
runExpoRelease(['prebuild', '--no-install'], buildDirectory);
process.chdir(buildDirectory);

function readPlist(filePath: string) {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

function findLibraryFiles(pattern: string): string[] {
  return globSync(`${packagesDirectory}/{*,@*/*}/${pattern}`);
}

function readApiReasons(filePath: string): string[] {
  const apis: AccessedApi[] = readPlist(filePath).NSPrivacyAccessedAPITypes;
  return apis.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);
}

function assertFilesExist(patterns: string[]): void {
  const unmatchedPatterns = patterns.filter((pattern) => globSync(pattern).length === 0);
  assert.deepEqual(unmatchedPatterns, []);
}

describe('iOS', () => {
  const info = readPlist('ios/Behalfly/Info.plist');

  test('has the bundle identifier', () => {
    const project = readFileSync('ios/Behalfly.xcodeproj/project.pbxproj', 'utf8');
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "com\.behalfly\.app"/);
  });

  test('registers the URL scheme', () => {
    assert.equal(info.CFBundleURLTypes[0].CFBundleURLSchemes[0], 'behalfly');
  });

  test('has the push entitlement and no other', () => {
    const entitlements = readPlist('ios/Behalfly/Behalfly.entitlements');
    assert.deepEqual(Object.keys(entitlements), ['aps-environment']);
  });

  test('explains Face ID and photo access in its own words', () => {
    assert.match(info.NSFaceIDUsageDescription, /^Behalfly /);
    assert.match(info.NSPhotoLibraryUsageDescription, /^Behalfly /);
  });

  test('requests no unused permission', () => {
    const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), [
      'NSFaceIDUsageDescription',
      // expo-dev-launcher adds this key, and its build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('allows no cleartext traffic', () => {
    assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsLocalNetworking: false });
  });

  test('answers the export compliance question', () => {
    assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  });

  test("repeats every library's required-reason APIs in its privacy manifest", () => {
    const libraryReasons = findLibraryFiles('ios/PrivacyInfo.xcprivacy').flatMap(readApiReasons);
    const appReasons = readApiReasons('ios/Behalfly/PrivacyInfo.xcprivacy');
    assert.deepEqual(new Set(appReasons), new Set(libraryReasons));
  });

  test('has an icon and a splash image', () => {
    assertFilesExist([
      'ios/Behalfly/Images.xcassets/AppIcon.appiconset/*.png',
      'ios/Behalfly/Images.xcassets/SplashScreenLogo.imageset/*.png',
    ]);
  });
});

describe('Android', async () => {
  const { Manifest, Scheme } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const applicationAttributes = Manifest.getMainApplicationOrThrow(manifest).$;

  test('has the application id', () => {
    const buildScript = readFileSync('android/app/build.gradle', 'utf8');
    assert.match(buildScript, /applicationId 'com\.behalfly\.app'/);
  });

  test('registers the URL scheme', () => {
    assert.ok(Scheme.hasScheme('behalfly', manifest));
  });

  test('turns backup off', () => {
    assert.equal(applicationAttributes['android:allowBackup'], 'false');
  });

  test('allows no cleartext traffic', () => {
    assert.equal(applicationAttributes['android:usesCleartextTraffic'], 'false');
  });

  test('requests only used permissions, together with the libraries’ source manifests', async () => {
    const libraryManifests = await Promise.all(
      findLibraryFiles('android/src/main/AndroidManifest.xml').map(
        Manifest.readAndroidManifestAsync,
      ),
    );
    const permissions = new Set<string>();
    // The app's manifest comes last, because it can remove a library's permission.
    for (const source of [...libraryManifests, manifest]) {
      for (const { $: attributes } of source.manifest['uses-permission'] ?? []) {
        const name = attributes['android:name'].replace('android.permission.', '');
        if (attributes['tools:node'] === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    assert.deepEqual([...permissions].sort(), USED_ANDROID_PERMISSIONS);
  });

  test('gives FCM a default channel and icon', () => {
    const defaults = ['channel_id', 'icon'].map((suffix) =>
      Manifest.getMainApplicationOrThrow(manifest)['meta-data']?.find(
        ({ $ }) =>
          $['android:name'] === `com.google.firebase.messaging.default_notification_${suffix}`,
      ),
    );
    assert.equal(defaults[0]?.$['android:value'], 'updates');
    assert.equal(defaults[1]?.$['android:resource'], '@drawable/notification_icon');
  });

  test('has adaptive, notification and splash icons', () => {
    assertFilesExist(
      [
        'mipmap-*/ic_launcher_foreground.*',
        'mipmap-*/ic_launcher_monochrome.*',
        'drawable-*/notification_icon.png',
        'drawable-*/splashscreen_logo.png',
      ].map((pattern) => `android/app/src/main/res/${pattern}`),
    );
  });
});
