const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const { widgets } = require('./privacyManifests');

// The target that expo-widgets creates, and its folder and group.
const TARGET = 'ExpoWidgetsTarget';
const FILE = 'PrivacyInfo.xcprivacy';

/**
 * React Native gathers privacy manifests for the app target only, so the extension needs its own.
 * List this before expo-widgets: mods run in reverse order, and the target must exist by then.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    writeFileSync(join(mod.modRequest.platformProjectRoot, TARGET, FILE), plist.build(widgets));
    if (project.hasFile(FILE)) return mod;

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: FILE,
      groupName: TARGET,
      project,
      isBuildFile: true,
      targetUuid,
    });
    return mod;
  });
