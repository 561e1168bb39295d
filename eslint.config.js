const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.tsx', '{app,components,constants,hooks,lib,types}/**/*.{ts,tsx}'];
const TYPED_FILES = [...APP_FILES, '{dev,scripts}/**/*.{ts,tsx}'];
const PURE_FILES = ['lib/{rules,import,export,format}/**'];

const NO_DEV_CODE = {
  regex: '(^@|\\.\\.?)/(dev|test|scripts)/',
  message: 'The app must work without this directory.',
};
const NO_SERVICE_IMPLEMENTATION = {
  regex: 'services/expo/|^expo-(?!image$|status-bar$)|datetimepicker',
  caseSensitive: true,
  message: 'Only an entry point constructs services. Use useServices().',
};
const NO_SQL = {
  regex: '^kysely|^@/lib/database/',
  allowTypeImports: true,
  message: 'SQL belongs in lib/queries or lib/commands.',
};
const NO_DATA_ACCESS = {
  regex: '^@/lib/(queries|commands|services)/',
  allowTypeImports: true,
  message: 'Take the data as a parameter.',
};
const NO_UI = {
  regex: '^react|^@react-|^@/(app|components|hooks)/',
  allowTypeImports: true,
  message: 'lib/ does not depend on the interface.',
};
const NO_SCREENS = {
  regex: '^@/app/',
  message: 'Imports run from screens to components and hooks.',
};
const NO_HOOKS = { regex: '^@/hooks/', message: 'A design system primitive has no project data.' };

const HERMES_GAPS = [
  { selector: 'MemberExpression[property.name="toSorted"]', message: 'Hermes lacks toSorted.' },
  {
    selector: 'MemberExpression[property.name="localeCompare"]',
    message: 'localeCompare is slow on Android. Use compareText.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat|Segmenter)$/]',
    message: 'Hermes lacks this Intl class.',
  },
];
const NODE_20_GAPS = [
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((member) => ({ ...member, message: 'The tests also run on Node 20, which lacks it.' }));
const NETWORK_METHOD = {
  selector:
    'Identifier[name=/^(downloadFileAsync|createDownloadTask|createUploadTask|upload|openURL|sendBeacon)$/]',
  message: 'The app makes no network calls.',
};
const UNGUARDED_PUSH = {
  selector: 'MemberExpression[object.name="navigation"][property.name="push"]',
  message: 'A double tap would push the screen twice. Use useOpenLink.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colors belong in constants/palette.ts.',
};

function restrictImports(files, patterns) {
  const paths = [{ name: 'expo/fetch', message: NETWORK_METHOD.message }];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPED_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An async method without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
            name,
            message: NETWORK_METHOD.message,
          })),
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_GAPS,
        NETWORK_METHOD,
        UNGUARDED_PUSH,
        COLOR_LITERAL,
      ],
    },
  },
  {
    files: [...APP_FILES, 'test/**/*.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...NODE_20_GAPS] },
  },
  { files: ['constants/*[pP]alette.ts'], rules: { 'no-restricted-syntax': 'off' } },
  restrictImports(APP_FILES, []),
  restrictImports(['app/**'], [NO_SERVICE_IMPLEMENTATION, NO_SQL]),
  restrictImports(['{components,hooks}/**'], [NO_SERVICE_IMPLEMENTATION, NO_SQL, NO_SCREENS]),
  restrictImports(
    ['components/ui/**'],
    [NO_SERVICE_IMPLEMENTATION, NO_SQL, NO_SCREENS, NO_DATA_ACCESS, NO_HOOKS],
  ),
  restrictImports(['lib/{commands,queries,database}/**'], [NO_SERVICE_IMPLEMENTATION, NO_UI]),
  restrictImports(PURE_FILES, [NO_SERVICE_IMPLEMENTATION, NO_UI, NO_SQL, NO_DATA_ACCESS]),
]);
