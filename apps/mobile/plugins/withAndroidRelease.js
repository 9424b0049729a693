const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { withAppBuildGradle, withDangerousMod, withPlugins } = require('expo/config-plugins');

// The template signs a release with the debug key, under a comment that says not to.
const DEBUG_KEY_IN_RELEASE = /(release \{\n)(?:\s*\/\/.*\n)*\s*signingConfig signingConfigs\.debug\n/;

/** A prebuild without `--clean` runs over files that already have the addition. */
function appendOnce(text, fileName) {
  const addition = readFileSync(join(__dirname, 'android', fileName), 'utf8');
  return text.includes(addition) ? text : `${text}\n${addition}`;
}

const withReleaseGradle = (config) =>
  withAppBuildGradle(config, (mod) => {
    const unsigned = mod.modResults.contents.replace(DEBUG_KEY_IN_RELEASE, '$1');
    mod.modResults.contents = appendOnce(unsigned, 'release.gradle');
    return mod;
  });

const withKeepRules = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      writeFileSync(file, appendOnce(readFileSync(file, 'utf8'), 'keep-rules.pro'));
      return mod;
    },
  ]);

/** What an Android release needs to start, to be signed for Google Play and to hold the legal links. */
module.exports = (config) => withPlugins(config, [withReleaseGradle, withKeepRules]);
