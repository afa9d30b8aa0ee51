const NODE_LAYERS = 'backup,storage,summary,domain,validation,utils';

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  'standard-navigation',
].join('|');

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/src/{services,components,context,hooks,styles}/**/*.test.js',
    '<rootDir>/test/acceptance/**/*.test.js',
  ],
  testPathIgnorePatterns: platform === 'ios' ? ['androidBack'] : [],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM})/)`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        `<rootDir>/src/{${NODE_LAYERS}}/**/*.test.js`,
        '<rootDir>/dev/**/*.test.js',
        '<rootDir>/test/integration/**/*.test.js',
      ],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
