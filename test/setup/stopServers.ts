import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export default async function stopServers(): Promise<void> {
  await Promise.all(testServerProcesses.map(stopServer));
}

/** The server drops its database when its standard input closes. */
async function stopServer(serverProcess: ChildProcess): Promise<void> {
  // Awaiting an exit that has happened would end Jest with status 0, even after a failed test.
  if (serverProcess.exitCode !== null || serverProcess.signalCode !== null) return;
  serverProcess.stdin?.end();
  await once(serverProcess, 'exit');
}
