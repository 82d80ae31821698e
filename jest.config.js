const AS_SOURCE = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lodash-es',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${AS_SOURCE.join('|')})`],
  testTimeout: 120_000,
};
