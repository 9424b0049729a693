const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFiles = require('./withAndroidFiles');

const DATABASE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

// An `include` excludes everything that is not listed, which keeps SecureStore's preferences out.
const RECORDS = '<include domain="database" path="RKStorage"/>';
// Past 25 MB Android's cloud backup uploads nothing at all. The app copies here as much media as fits.
const BUDGETED_MEDIA = '<include domain="file" path="backup-media/"/>';
// All the media moves only from phone to phone.
const FILES = '<include domain="file" path="journal/"/>';

const RULE_FILES = {
  // Android 7 to 8.1 abort the whole backup at a third attribute, so they cannot be given `requireFlags`.
  'src/main/res/xml/journal_backup_rules.xml': `<full-backup-content>
  ${RECORDS}
  ${BUDGETED_MEDIA}
</full-backup-content>`,
  // Android 9 to 11.
  'src/main/res/xml-v28/journal_backup_rules.xml': `<full-backup-content>
  ${RECORDS}
  ${BUDGETED_MEDIA}
  <include domain="file" path="journal/" requireFlags="deviceToDeviceTransfer"/>
</full-backup-content>`,
  // Android 12 and newer.
  'src/main/res/xml/journal_data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
    ${RECORDS}
    ${BUDGETED_MEDIA}
  </cloud-backup>
  <device-transfer>
    ${RECORDS}
    ${FILES}
  </device-transfer>
</data-extraction-rules>`,
};

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/journal_backup_rules',
      'android:dataExtractionRules': '@xml/journal_data_extraction_rules',
    });
    return mod;
  });

const withLargerDatabase = (config) =>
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
  withPlugins(config, [
    [withAndroidFiles, RULE_FILES],
    withRulesInManifest,
    withLargerDatabase,
    withRecordsInIosBackup,
  ]);
