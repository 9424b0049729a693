const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes each text to its path, which is relative to android/app. */
module.exports = (config, files) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [path, text] of Object.entries(files)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app', path);
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, `${text}\n`);
      }
      return mod;
    },
  ]);
