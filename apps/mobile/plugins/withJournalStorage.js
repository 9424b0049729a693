const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const DATABASE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

// Once a rule includes anything, all else stays behind, and that covers SecureStore's preferences.
const RECORDS = '<include domain="database" path="RKStorage"/>';
// Past 25 MB Android's cloud backup uploads nothing at all, so media moves only from phone to phone.
const FILES = '<include domain="file" path="journal/"/>';

const RULES = {
  // Android 11 and older.
  journal_backup_rules: `<full-backup-content>
  ${RECORDS}
  <include domain="file" path="journal/" requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  journal_data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    ${RECORDS}
  </cloud-backup>
  <device-transfer>
    ${RECORDS}
    ${FILES}
  </device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        await writeFile(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/journal_backup_rules',
      'android:dataExtractionRules': '@xml/journal_data_extraction_rules',
    });
    return mod;
  });

const withRoomyDatabase = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== DATABASE_LIMIT.key), DATABASE_LIMIT];
    return mod;
  });

const withRecordsInIosBackup = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/** With the libraries' defaults, a new phone would not get the journal, and Android would stop at 6 MB. */
module.exports = (config) =>
  withPlugins(config, [withRuleFiles, withRulesInManifest, withRoomyDatabase, withRecordsInIosBackup]);
