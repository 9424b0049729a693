const { execFileSync } = require('node:child_process');
const { globSync, readFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, XML } = require('expo/config-plugins');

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

function autolinking(action, platform) {
  const command = [require.resolve('expo/bin/autolinking'), action, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, encoding: 'utf8' }));
}

const linkedModules = (platform) => autolinking('resolve', platform).modules;

/** The native source folders of every Expo module and React Native library in the `ios` or `android` build. */
function linkedFolders(platform) {
  const expo = linkedModules(platform === 'ios' ? 'apple' : platform)
    .flatMap(({ pods, projects }) => pods ?? projects ?? [])
    .map(({ podspecDir, sourceDir }) => podspecDir ?? sourceDir);
  const others = Object.values(autolinking('react-native-config', platform).dependencies).map(
    ({ root, platforms }) => platforms[platform].sourceDir ?? join(root, '{ios,apple}'),
  );
  return [...expo, ...others].map((folder) => relative(APP, folder));
}

/** An Xcode target's shell scripts, and the paths under ios/ that its Resources phase copies. */
function xcodeTarget(name) {
  const project = IOSConfig.XcodeUtils.getPbxproj(APP);
  const { objects } = project.hash.project;
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, name);
  const phases = (kind) => target.buildPhases.flatMap(({ value }) => objects[kind][value] ?? []);
  function pathOf(buildFile) {
    const { fileRef } = objects.PBXBuildFile[buildFile.value];
    const group = Object.values(objects.PBXGroup).find(({ children }) =>
      children?.some(({ value }) => value === fileRef),
    );
    const parts = [group?.path, objects.PBXFileReference[fileRef]?.path];
    return parts.filter(Boolean).join('/').replaceAll('"', '');
  }
  return {
    scripts: phases('PBXShellScriptBuildPhase').map(({ shellScript }) => shellScript),
    resources: phases('PBXResourcesBuildPhase').flatMap(({ files }) => files.map(pathOf)),
  };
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
  linkedFolders,
  linkedModules,
  read,
  readPlist,
  readXml,
  xcodeTarget,
};
