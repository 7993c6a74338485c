const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import the layers after it, and none before it.
const LAYERS = [
  ['./test'],
  ['./dev'],
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/lib/features'],
  ['./src/lib/core', './src/lib/api', './src/lib/device', './src/stores', './src/theme'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server/', 'output/', '**/dist/', '**/.expo/', 'src/lib/api/schema.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      // tsc reports the same errors without parsing every dependency again.
      'import/namespace': 'off',
    },
  },
]);
