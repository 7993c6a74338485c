import { runInThisContext } from 'node:vm';

export const TEST_TIME_ZONES = ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'] as const;

// Jest gives each test file a copy of `process.env`, and Node watches TZ only on the original.
const nodeEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = nodeEnvironment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete nodeEnvironment.TZ;
  else nodeEnvironment.TZ = originalTimeZone;
});

/** Sets the time zone of `Date` and `Intl` until the end of the test. */
export function setDeviceTimeZone(timeZone: string): void {
  nodeEnvironment.TZ = timeZone;
}
