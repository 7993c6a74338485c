import { once } from 'node:events';

/** The server drops its database when its standard input closes. */
export default async function stopServer(): Promise<void> {
  if (testServerProcess.exitCode !== null) return;
  testServerProcess.stdin?.end();
  await once(testServerProcess, 'exit');
}
