/** A layer imports only from itself and from the layers after it. */
const LAYERS = ['navigation', 'views', 'store', 'services', 'utils'];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/bench/**', '**/tests/**'],
  message: 'src/ must build with dev/, bench/ and tests/ deleted.',
};
const DEVICE_IMPORTS = {
  group: ['**/device'],
  message: 'Only index.js imports the device adapters. Take them from Services.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*'],
  message: 'This code also runs on the solver thread, where React Native is unavailable.',
};
const CHECKER_IMPORTS = {
  group: ['**/checker', '**/replayCuts'],
  message: 'The solver shares no code with the checker.',
};
const SOLVER_IMPORTS = {
  group: ['**/solver'],
  message: 'The checker shares no code with the solver.',
};

/** Returns an override that restricts the imports of `directory`, a path under src/. */
function restrictImports(directory, extraPatterns = []) {
  const layer = directory.split('/')[0];
  const upwardImports = LAYERS.slice(0, LAYERS.indexOf(layer)).map(upperLayer => ({
    group: [`**/${upperLayer}`],
    message: `Imports go one way: ${LAYERS.join(' -> ')}.`,
  }));
  const patterns = [TOOLING_IMPORTS, DEVICE_IMPORTS, ...upwardImports, ...extraPatterns];
  return {
    files: [`src/${directory}/**`],
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const TYPED_ARRAY_NAME = '/^(Big)?(Int|Uint|Float)\\d+(Clamped)?Array$/';
const ITERATOR_METHOD_NAME = '/^(keys|values|entries)$/';
const TYPED_ARRAY_MESSAGE =
  'Hermes builds an empty typed array from a Set or an iterator. Pass an array to the constructor.';

/** Constructs that work in Node and Chromium, and therefore in every test, but not on Hermes. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'WebAssembly', 'Buffer', 'Iterator'].map(
      name => ({ name, message: 'Hermes does not provide it.' }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: 'Hermes does not provide it. Sort a copy.' },
    { object: 'Object', property: 'groupBy', message: 'Hermes does not provide it.' },
    { object: 'Map', property: 'groupBy', message: 'Hermes does not provide it.' },
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ].map(property => ({ object: 'Intl', property, message: 'Hermes does not provide it.' })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `CallExpression[callee.object.name=${TYPED_ARRAY_NAME}][callee.property.name='from'][arguments.0.type!=/^(Object|Array)Expression$/]`,
      message: TYPED_ARRAY_MESSAGE,
    },
    {
      selector: `NewExpression[callee.name=${TYPED_ARRAY_NAME}] > :matches(NewExpression[callee.name='Set'], CallExpression[callee.property.name=${ITERATOR_METHOD_NAME}][arguments.length=0])`,
      message: TYPED_ARRAY_MESSAGE,
    },
    {
      selector: `MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=${ITERATOR_METHOD_NAME}][arguments.length=0]`,
      message: 'Hermes has no iterator methods. Spread the iterator into an array first.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['!.*.js', 'android/', 'ios/', 'vendor/', 'build/', 'coverage/', 'test-results/'],
  env: { es2022: true },
  rules: {
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['*.js'], env: { node: true } },
    { files: ['tests/setup.js'], env: { jest: true } },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...hermesRules,
        'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, DEVICE_IMPORTS] }],
      },
    },
    restrictImports('views'),
    restrictImports('store'),
    restrictImports('services'),
    restrictImports('services/solver', [REACT_IMPORTS, CHECKER_IMPORTS]),
    restrictImports('services/checker', [REACT_IMPORTS, SOLVER_IMPORTS]),
    restrictImports('utils', [REACT_IMPORTS]),
  ],
};
