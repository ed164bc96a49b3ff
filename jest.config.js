const ACCEPTANCE_TESTS = 'tests/acceptance/**/*.test.tsx';

const ESM_PACKAGES = ['@noble', '@scure'];

const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'standard-navigation',
];

const transformOnly = packages => [`node_modules/(?!(${packages.join('|')})/)`];

const sharedOptions = {
  cacheDirectory: '<rootDir>/build/cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/tests/support/silenceDebugLog.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: transformOnly(ESM_PACKAGES),
};

const phoneOptions = {
  ...sharedOptions,
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/tests/support/jest/PhoneEnvironment.js',
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpPhone.ts'],
  transformIgnorePatterns: transformOnly([
    ...ESM_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
};

// The preset's platform is iOS.
const androidOptions = {
  ...phoneOptions,
  haste: {
    defaultPlatform: 'android',
    platforms: ['android', 'ios', 'native'],
  },
};

const defineProject = (displayName, options, ...patterns) => ({
  ...options,
  displayName,
  testMatch: patterns.map(pattern => `<rootDir>/${pattern}`),
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineProject(
      'unit',
      nodeOptions,
      '{domain,client,functions/src,backoffice,dev,scripts}/**/*.test.ts',
      'tests/project/**/*.test.ts',
    ),
    defineProject('app', phoneOptions, 'src/**/*.test.{ts,tsx}'),
    defineProject('rules', nodeOptions, 'tests/rules/**/*.test.ts'),
    defineProject('functions', nodeOptions, 'tests/functions/**/*.test.ts'),
    defineProject('conformance', nodeOptions, 'tests/conformance/*.test.ts'),
    defineProject('acceptance', phoneOptions, ACCEPTANCE_TESTS),
    defineProject('acceptance-android', androidOptions, ACCEPTANCE_TESTS),
  ],
};
