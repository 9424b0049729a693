const plain = require('../../jest-preset');

const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/noStyles.js',
  '^@/lib/services$': '<rootDir>/tests/support/fakeServices.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^zustand$': '<rootDir>/tests/support/resettableZustand.ts',
};

const SCRIPTS = '\\.[jt]sx?$';

const UNCOMPILED = [
  '\\.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'uniwind',
  'marked',
  'fast-png',
  'iobuffer',
  '@shopify/flash-list',
];

/** The preset's own transforms, with `import()` added: Jest cannot run it, and Metro's Babel leaves it as it is. */
function transformFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform[SCRIPTS];
  const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')];
  return { ...transform, [SCRIPTS]: [babelJest, { ...options, plugins }] };
}

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{screens,adapters}/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/../../scripts/hermes-gaps.js', '<rootDir>/tests/support/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/eachTest.ts', '<rootDir>/tests/support/eachPhoneTest.ts'],
  moduleNameMapper,
  transform: transformFor(platform),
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
