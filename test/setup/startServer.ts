import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

declare global {
  var testServerProcess: ChildProcess;
}

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Starts the API on a temporary database, for every test file of the run. */
export default async function startServer(): Promise<void> {
  const serverProcess = spawn('.venv/bin/python', ['-m', 'dev.test_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.testServerProcess = serverProcess;

  process.env.TEST_API_URL = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    serverProcess.once('error', reject);
    serverProcess.once('exit', (code) => reject(new Error(`dev.test_server exited: code=${code}`)));
  });
}
