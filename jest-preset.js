// For plain TypeScript: the workspace packages and the app's stores.
module.exports = {
  testEnvironment: 'node',
  injectGlobals: true,
  setupFiles: [require.resolve('./scripts/hermes-gaps.js')],
  transform: {
    '\\.ts$': [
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
