const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

require('./scripts/writeTokenCss')();

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a screen that is never opened costs nothing at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/theme/global.css',
  dtsFile: './src/theme/uniwind.generated.d.ts',
});
