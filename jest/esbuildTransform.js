const {createHash} = require('node:crypto');
const {transformSync} = require('esbuild');

module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1').update(path).update(source).digest('hex'),
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      sourcefile: path,
      sourcemap: 'inline',
      supported: {'dynamic-import': false},
    }),
};
