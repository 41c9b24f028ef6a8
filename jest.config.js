const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@kingstinct',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'd3-',
  'internmap',
  'fit-file-parser',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

/** Screens and native adapters run under React Native's preset for `platform`. */
function createNativeProject(platform) {
  // The caller of jest-expo's preset, with React Compiler on as it is in the app.
  const transformer = [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
  ];
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
  transform: { '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.ts'],
};

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  testTimeout: 60_000,
};
