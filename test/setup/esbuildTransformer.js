const { transformSync } = require('esbuild');
const path = require('node:path');

const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      loader: LOADERS[path.extname(filePath)],
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: filePath,
      sourcemap: true,
    }),
};
