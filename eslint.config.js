const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'playwright.config.ts'];

/** Each layer may import the ones after it. `src/utils` and `src/theme` are open to all. */
const LAYERS = [
  ['app'],
  ['components'],
  ['src/hooks', 'src/store'],
  ['src/services'],
  ['src/bluetooth', 'src/db'],
  ['src/domain'],
];
const SHIPPED_DIRECTORIES = [...LAYERS.flat(), 'src/utils', 'src/theme'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point one way: app → components → hooks, store → services → bluetooth, db → domain.',
  })),
  {
    target: [...SHIPPED_DIRECTORIES, 'src/createApp.ts'],
    from: 'src/platform',
    message: 'Only an entry point imports src/platform.',
  },
  {
    target: ['index.tsx', 'app', 'components', 'src'],
    from: ['dev', 'test'],
    message: 'Nothing that ships imports dev/ or test/.',
  },
];

const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
};
const SERVICE_ACCESS = {
  regex: '^@/src/(services|db|bluetooth)/|^@/src/hooks/useApp$',
  allowTypeImports: true,
  message: 'Screens reach services through a hook in src/hooks.',
};
const REACT_PACKAGES = {
  regex: '^(react|react-native|expo)([-/].*)?$|^zustand$',
  message: 'This layer runs under plain Node.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these, and the plugin's own parsing of every dependency is slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly.map(({ rules }) => ({ rules: rules ?? {} }))],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...restrictImports(ICON_INDEX),
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // An async function with no await is how an adapter turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services are plain objects of closures, so their functions are passed around unbound.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'components/AppRoot.tsx'],
    rules: restrictImports(ICON_INDEX, SERVICE_ACCESS),
  },
  {
    files: ['src/{domain,bluetooth,db,services,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(REACT_PACKAGES),
  },
);
