const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@exodus',
  '@gorhom',
  '@mapbox',
  '@reduxjs',
  '@rnmapbox',
  '@shopify',
  'immer',
  'nanoevents',
  'p-[a-z]+',
  'pbf',
  'quick-lru',
  'react-redux',
];

module.exports = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__', '<rootDir>/__mocks__'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/phoneBuild/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...require('./aliases'),
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')}))`],
  setupFiles: ['<rootDir>/jest/seedProperties.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/setUpPhone.js'],
});
