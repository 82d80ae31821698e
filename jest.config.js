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
  fakeTimers: {enableGlobally: true},
  // Jest runs CommonJS, so `import()` must compile to `require`.
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${AS_SOURCE.join('|')})`],
  testTimeout: 120_000,
};
