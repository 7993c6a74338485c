import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);
export const RELEASE_API_URL = 'https://api.behalfly.invalid';

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'behalfly-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs Expo CLI with the settings of a release build. */
export function runExpoRelease(cliArguments: string[], cwd = PROJECT_DIRECTORY): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd,
    stdio: 'inherit',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      // Metro caches inlined settings, so these placeholders must stay out of its shared cache.
      TMPDIR: createTemporaryDirectory(),
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: RELEASE_API_URL,
      EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://behalfly.invalid/privacy',
      EXPO_PUBLIC_SUPPORT_EMAIL: 'support@behalfly.invalid',
    },
  });
}
