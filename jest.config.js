// These ship only ES modules or untranspiled React Native code.
const TRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus',
  '@noble',
  'env-paths',
  'is-safe-filename',
  'htmlparser2',
  'dom[^/]*',
  'entities',
  'stemmer',
  'jose',
  'mime',
  'mobx[^/]*',
  'pretty-bytes',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const shared = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/server'],
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED.join('|')})/)`],
};

// React Native's preset takes several times as long, and Node needs none of it.
const MODULES_ONLY = {
  configFile: false,
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
  ],
};

const phone = (platform, tests) => ({
  ...shared,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: tests.map(pattern => `<rootDir>/__tests__/${pattern}`),
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/__tests__/doubles/install.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phone_setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      transform: {'\\.m?js$': ['babel-jest', MODULES_ONLY]},
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(screens|device)/'],
    },
    // Screens differ little between the two, so most run only as iOS.
    phone('ios', ['{screens,device}/!(*.android).test.js']),
    phone('android', ['device/*.test.js', 'screens/*.android.test.js']),
  ],
};
