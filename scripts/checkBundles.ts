/** Exports the production entry for iOS and Android and checks what the bundles hold. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { PROJECT_DIRECTORY, RELEASE_API_URL, runExpoRelease } from './runExpoRelease';

const MAX_BYTECODE_BYTES = 6_000_000;

const testPassword = execFileSync(
  '.venv/bin/python',
  ['-c', 'from dev.settings import TEST_PASSWORD; print(TEST_PASSWORD)'],
  { cwd: path.join(PROJECT_DIRECTORY, 'server'), encoding: 'utf8' },
).trim();

const outputDirectory = path.join(PROJECT_DIRECTORY, 'output/bundles');
runExpoRelease(['export', '--source-maps', '--output-dir', outputDirectory]);

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`);
    assert.ok(bundlePath, `The export holds no bytecode: platform=${platform}`);
    // Hermes stores ASCII string literals verbatim.
    const bytecode = readFileSync(bundlePath);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );

    test('holds the native services and the configured API address', () => {
      assert.ok(sources.includes('/src/lib/device/native/push.ts'));
      assert.ok(bytecode.includes(RELEASE_API_URL));
    });

    test('has at most 6 MB of bytecode', (context) => {
      context.diagnostic(`${platform} bytecode: ${bytecode.length} bytes`);
      assert.ok(bytecode.length <= MAX_BYTECODE_BYTES);
    });

    test('holds no module from dev/ or test/', () => {
      const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
      assert.deepEqual(developmentSources, []);
    });

    test('holds no test login', () => {
      assert.equal(bytecode.includes(testPassword), false);
      // name@example.com is the email field's placeholder.
      assert.equal(bytecode.toString('latin1').match(/.{8}(?<!name)@example\.com/gs), null);
    });
  });
}
