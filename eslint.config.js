const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only from those after it. */
const LAYERS = [
  ['dev', 'test', 'scripts'],
  ['app'],
  ['features'],
  ['components'],
  ['hooks', 'stores', 'theme'],
  ['services'],
  ['lib'],
  ['packages'],
];
const APP_FOLDERS = LAYERS.slice(1, -1).flat();
const FEATURES = readdirSync(`${__dirname}/features`);

const boundaries = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  ...FEATURES.map((feature) => ({
    target: ['app', ...FEATURES.filter((other) => other !== feature).map((other) => `features/${other}`)],
    from: `features/${feature}`,
    except: ['index.ts'],
    message: 'Use another feature only through its index.ts.',
  })),
  { target: 'server', from: [...LAYERS[0], ...APP_FOLDERS], message: 'The server shares only packages/shared.' },
  { target: [...APP_FOLDERS, 'packages'], from: 'server', message: 'The server shares only packages/shared.' },
];

module.exports = defineConfig([
  { ignores: ['build', 'dev/dist', 'dev/public/sqlite', '**/.expo'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // Large bundled data is required where it is first used, to keep it out of start-up.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...APP_FOLDERS, 'packages', 'server'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: boundaries }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
          message: 'Hermes keeps a stale time zone after a flight. Name the zone, through lib/time.',
        },
      ],
    },
  },
  {
    files: ['features/**/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Modal', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Use the kit in components/ui, or ask() from stores/feedback.',
        },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|node:)', message: 'lib/ is pure logic.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the time in.' }],
    },
  },
]);
