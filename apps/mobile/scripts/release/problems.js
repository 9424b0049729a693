const { accessSync, constants, existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

// What stands in the way of a store build, as sentences. Each function takes the environment.

const isHttpsUrl = (text) => URL.canParse(text) && new URL(text).protocol === 'https:';

function hasProgram(name, { PATH = '' }) {
  return PATH.split(delimiter).some((folder) => {
    try {
      accessSync(join(folder, name), constants.X_OK);
      return true;
    } catch {
      return false;
    }
  });
}

/** Both stores require these two links beside a subscription. */
const linkProblems = (env) =>
  ['EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL']
    .filter((name) => !isHttpsUrl(env[name]))
    .map((name) => `Set ${name} to an https address in apps/mobile/.env.`);

const iosProblems = (env) =>
  [
    !/^[A-Z0-9]{10}$/.test(env.APPLE_TEAM_ID ?? '') &&
      'Set APPLE_TEAM_ID to your ten-character team id in apps/mobile/.env.',
    !hasProgram('xcodebuild', env) && 'Xcode was not found. An iOS build needs a Mac with Xcode.',
    !hasProgram('pod', env) && 'CocoaPods was not found. Install it with `brew install cocoapods`.',
  ].filter(Boolean);

const androidProblems = (env) =>
  [
    !existsSync(env.ANDROID_HOME ?? '') &&
      'The Android SDK was not found. Install it with Android Studio, and set ANDROID_HOME to its folder.',
    !env.JAVA_HOME && !hasProgram('java', env) && 'Java was not found. Install JDK 17, or set JAVA_HOME.',
  ].filter(Boolean);

module.exports = { androidProblems, iosProblems, linkProblems };
