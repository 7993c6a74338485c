import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export default async function stopServers(): Promise<void> {
  await Promise.all(testServerProcesses.map(stopServer));
}

/** The server drops its database when its standard input closes. */
async function stopServer(serverProcess: ChildProcess): Promise<void> {
  if (serverProcess.exitCode !== null) return;
  serverProcess.stdin?.end();
  await once(serverProcess, 'exit');
}
