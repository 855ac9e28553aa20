const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/__tests__/**', 'e2e/**'];

/** Imports point down this list. */
const LAYERS = ['app', 'features', 'state', 'services', 'db', 'design', 'i18n', 'core'];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'Nothing leaves the device.';

const bannedPackages = [
  { name: 'expo/fetch', message: NO_NETWORK },
  { name: 'date-fns', message: 'Import by subpath: the bundler keeps all that an index names.' },
];

const bannedEverywhere = [
  { regex: '(^|/)dev/', message: 'Only tests and benchmarks import dev/.' },
  { regex: '^@/.*/adapters/', message: 'Only the two entries import adapters.' },
  {
    regex: `^(\\.\\./)+(${LAYERS.join('|')})/`,
    message: 'Reach another layer through the @/ alias.',
  },
];

function layerRules(layer, index) {
  const above = LAYERS.slice(0, index).map((upper) => ({
    regex: `^@/${upper}/`,
    message: `${layer}/ lies below ${upper}/.`,
    allowTypeImports: upper === 'services' && layer !== 'core',
  }));
  const screenless = ['state', 'db', 'i18n', 'core'].includes(layer)
    ? [{ regex: '^(react|expo|@expo|@react-native)', message: `${layer}/ runs with no screen.` }]
    : [];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: bannedPackages, patterns: [...bannedEverywhere, ...above, ...screenless] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon'].map((property) => ({
          property,
          message: NO_NETWORK,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/PushToken|AutoServerRegistration|(To|From)TopicAsync|^(download|upload)(File)?Async$|^create(Download|Upload)/]',
          message: NO_NETWORK,
        },
      ],
    },
  },
  ...LAYERS.map(layerRules),
]);
