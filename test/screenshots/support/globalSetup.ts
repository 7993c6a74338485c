import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { writeContactSheets } from './contactSheets';
import { API_HOST, PROJECT_DIRECTORY } from './settings';

const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

async function exportPreview(): Promise<void> {
  // Metro caches the inlined API address, so these exports keep a cache of their own.
  const cacheDirectory = path.join(tmpdir(), 'behalfly-screenshots');
  await mkdir(cacheDirectory, { recursive: true });
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', 'dev'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: cacheDirectory,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
    },
  });
}

/** Runs a Python module that prints the URL on which it listens. */
async function startServer(
  moduleArguments: string[],
): Promise<{ url: string; child: ChildProcess }> {
  const child = spawn('.venv/bin/python', ['-u', '-m', ...moduleArguments], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) return { url, child };
  }
  throw new Error(`Server exited before listening: module=${moduleArguments[0]}\n${errorOutput}`);
}

async function stopServer(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

export default async function setUpScreenshots(): Promise<() => Promise<void>> {
  const startTime = Date.now();
  const api = await startServer(['dev.test_server', '--seed']);
  if (!process.env.SKIP_EXPORT) await exportPreview();
  const preview = await startServer([
    'http.server',
    '0',
    '--bind',
    '127.0.0.1',
    '--directory',
    BUNDLE_DIRECTORY,
  ]);
  process.env.API_URL = api.url;
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await Promise.all([stopServer(api.child), stopServer(preview.child)]);
    await writeContactSheets(startTime);
  };
}
