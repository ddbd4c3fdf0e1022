module.exports = {
  displayName: 'unit',
  testEnvironment: 'node',
  roots: ['src', 'server', 'scripts', 'watch'].map(dir => `<rootDir>/${dir}`),
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: require('./aliases'),
  transform: {'\\.(ts|m?js)$': '<rootDir>/jest/esbuildTransform.js'},
  transformIgnorePatterns: ['node_modules/(canvaskit-wasm|sql\\.js|esbuild)/'],
  setupFiles: ['<rootDir>/jest/seedProperties.js'],
  // Jest's sandbox makes each look-up of a global slow.
  sandboxInjectedGlobals: ['Math', 'Number'],
};
