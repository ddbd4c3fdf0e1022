const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

/** Top first. A folder may import from its own row and the rows below. */
const LAYERS = [
  ['app'],
  ['navigation', 'screens'],
  ['components'],
  ['hooks'],
  ['runtime'],
  ['store'],
  ['persistence'],
  ['services'],
  ['translations', 'schemas', 'config', 'theme'],
  ['model'],
];

const RELATIVE = {regex: '^\\.\\.?/', message: 'Import through an alias.'};
const WHOLE_LIBRARY = {
  regex: '^date-fns(/locale)?$',
  message: 'Import one function: the index loads hundreds of modules.',
};
const OUTSIDE_THE_APP = {
  regex: '^(node:|@(testing|scripts|server|bench|e2e)/)',
  message: 'Phones cannot load this.',
};
const PLATFORM = {
  regex: '^(react|expo|maplibre-gl|@(expo|react|shopify|rnmapbox|reduxjs))',
  message: 'The model is plain TypeScript.',
};

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const layerRules = LAYERS.map((folders, depth) => {
  const above = LAYERS.slice(0, depth).flat();
  return {
    files: folders.map(folder => `src/${folder}/**`),
    ignores: ['**/*.test.*'],
    rules: forbid(
      RELATIVE,
      OUTSIDE_THE_APP,
      WHOLE_LIBRARY,
      {regex: `^@/(${above.join('|')})(/|$)`, message: 'Imports run downward.'},
      ...(folders.includes('model') ? [PLATFORM] : []),
    ),
  };
});

module.exports = [
  {ignores: ['dist', '.cache', '.expo', 'public', 'android', 'ios']},
  ...expo,
  prettier,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...forbid(RELATIVE),
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // The compiler checks these, and each parses every imported library.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map(rule => [`import/${rule}`, 'off']),
    ),
  },
  ...layerRules,
  {
    files: ['**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly', jest: 'readonly'}},
  },
  {
    files: ['**/*.test.*', '{jest,e2e,__mocks__,__tests__}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
];
