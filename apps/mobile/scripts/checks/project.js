const { execFileSync } = require('node:child_process');
const { globSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

// Reads what `expo prebuild` and `expo export` made. Paths are relative to the app's folder.

const APP = join(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';

const find = (pattern) => globSync(pattern, { cwd: APP });
const read = (path) => readFileSync(join(APP, path), 'utf8');

const readPlist = (path) => plist.parse(read(path));
const readXml = (path) => XML.parseXMLAsync(read(path));

const IOS_APP = 'ios/DecisionJournal';
const infoPlist = () => readPlist(`${IOS_APP}/Info.plist`);
const entitlements = () => readPlist(`${IOS_APP}/DecisionJournal.entitlements`);
const androidManifest = async () => (await readXml(`${ANDROID_MAIN}/AndroidManifest.xml`)).manifest;

function linkedModules(platform) {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, encoding: 'utf8' })).modules;
}

/** Every source file in a platform's release bundles. A bundle without its source map throws. */
const bundledSources = (platform) =>
  find(`dist/_expo/static/js/${platform}/*.js`)
    .flatMap((path) => JSON.parse(read(`${path}.map`)).sections)
    .flatMap(({ map }) => map.sources);

module.exports = {
  bundledSources,
  ANDROID_MAIN,
  APP,
  IOS_APP,
  androidManifest,
  entitlements,
  find,
  infoPlist,
  linkedModules,
  read,
  readXml,
};
