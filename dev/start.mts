/** `npm run dev`: prepares the database, then runs the API, the worker and Metro. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const SERVER_DIRECTORY = 'server';
const PYTHON = '.venv/bin/python';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}

function runPython(args: string[], stdio: 'ignore' | 'inherit'): boolean {
  return spawnSync(PYTHON, args, { cwd: SERVER_DIRECTORY, stdio }).status === 0;
}

if (!runPython(['-c', 'import celery, fastapi, psycopg'], 'ignore')) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}
if (!runPython(['-m', 'dev.prepare'], 'inherit')) process.exit(1);

const lanAddress = getLanAddress();
console.log(`
Development build: open it and enter http://${lanAddress}:${METRO_PORT} (see docs/phone-builds.md)
Browser preview:   http://localhost:${METRO_PORT}
The menu that drives the fakes is F2 in the preview, and "Fakes" in a phone's developer menu.
Mail and pushes are printed below. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON} -m uvicorn dev.asgi:app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir behalfly`,
      cwd: SERVER_DIRECTORY,
      env: { PUBLIC_URL: `http://${lanAddress}:${API_PORT}` },
    },
    {
      name: 'worker',
      command: `${PYTHON} -m dev.worker`,
      cwd: SERVER_DIRECTORY,
      env: { PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'metro',
      command: `expo start dev --dev-client --port ${METRO_PORT}`,
      // Without these, Expo's CLI contacts its servers and downloads its DevTools.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  {
    killOthersOn: ['success', 'failure'],
    killTimeout: 10_000,
    prefixColors: ['auto'],
    padPrefix: true,
  },
);

await result.catch(() => {
  process.exitCode = 1;
});
