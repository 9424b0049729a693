const { withXcodeProject } = require('expo/config-plugins');

const PHASE = 'Check the legal links';
// `install` is Xcode's action for an archive. The two files say where Node is.
const SCRIPT = [
  '[ "$ACTION" = install ] || exit 0',
  'for file in .xcode.env .xcode.env.local; do [ ! -f "$SRCROOT/$file" ] || . "$SRCROOT/$file"; done',
  '"$NODE_BINARY" "$SRCROOT/../scripts/release/check.js"',
].join('\\n');

/** Fails an archive that lacks the links, also one started from Xcode's menu, which inherits no shell variables. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (firstTarget.buildPhases.some(({ comment }) => comment === PHASE)) return mod;
    const options = { shellPath: '/bin/sh', shellScript: SCRIPT };
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, options);
    // First, so that the failure does not wait for the whole build.
    firstTarget.buildPhases.unshift(firstTarget.buildPhases.pop());
    return mod;
  });
