const plain = require('../../jest-preset');

const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/noStyles.js',
  '^@/lib/services$': '<rootDir>/tests/support/fakeServices.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^zustand$': '<rootDir>/tests/support/resettableZustand.ts',
};

const UNCOMPILED = [
  '\\.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uniwind',
  'marked',
  '@shopify/flash-list',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{screens,adapters}/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/../../scripts/hermes-gaps.js', '<rootDir>/tests/support/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/eachTest.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...plain,
      displayName: 'stores',
      testMatch: ['<rootDir>/tests/stores/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/eachTest.ts'],
      moduleNameMapper,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
