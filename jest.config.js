const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@dr.pogodin',
  '@bam.tech',
];

const sharedConfig = {
  transform: { '\\.(js|jsx|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

// Component tests (*.test.jsx) and native adapter tests run once for each platform.
const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/jestResolver.cjs',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  transform: {
    ...sharedConfig.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  testMatch: ['<rootDir>/**/*.test.jsx', '<rootDir>/src/utils/device/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.js'],
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/utils/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupPropertyTests.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
