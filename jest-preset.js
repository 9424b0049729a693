// For plain TypeScript: the workspace packages and the app's stores.
module.exports = {
  testEnvironment: 'node',
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!\\.pnpm|fast-check|pure-rand|marked)'],
  setupFiles: [require.resolve('./scripts/hermes-gaps.js'), require.resolve('./scripts/seed-properties.js')],
  transform: {
    '\\.[jt]s$': [
      require.resolve('babel-jest'),
      {
        babelrc: false,
        configFile: false,
        presets: [require.resolve('@babel/preset-typescript')],
        plugins: [
          require.resolve('@babel/plugin-transform-dynamic-import'),
          require.resolve('@babel/plugin-transform-export-namespace-from'),
          require.resolve('@babel/plugin-transform-modules-commonjs'),
        ],
      },
    ],
  },
};
