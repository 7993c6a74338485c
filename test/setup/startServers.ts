import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

declare global {
  var testServerProcesses: ChildProcess[];
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/**
 * Starts an API on a temporary database for each Jest worker. On a shared one, tests would receive
 * each other's events: an announcement reaches every user, and an admin follows every client.
 */
export default async function startServers({ maxWorkers }: { maxWorkers: number }): Promise<void> {
  globalThis.testServerProcesses = [];
  const baseUrls = await Promise.all(Array.from({ length: maxWorkers }, startServer));
  process.env.TEST_API_URLS = baseUrls.join(',');
}

/** Resolves to the server's base URL. */
function startServer(): Promise<string> {
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev.test_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  testServerProcesses.push(serverProcess);

  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    serverProcess.once('error', reject);
    serverProcess.once('exit', (code) => reject(new Error(`dev.test_server exited: code=${code}`)));
  });
}
