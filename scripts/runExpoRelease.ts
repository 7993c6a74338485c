import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);
export const RELEASE_API_URL = 'https://api.behalfly.invalid';

// Metro caches inlined settings, so the placeholders below must stay out of its default cache.
const CACHE_DIRECTORY = path.join(tmpdir(), 'behalfly-release-checks');

/** Runs Expo CLI with the settings of a release build. */
export function runExpoRelease(cliArguments: string[], cwd = PROJECT_DIRECTORY): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd,
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      TMPDIR: CACHE_DIRECTORY,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: RELEASE_API_URL,
      EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://behalfly.invalid/privacy',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@behalfly.invalid',
    },
  });
}
