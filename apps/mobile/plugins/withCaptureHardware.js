const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
// Google Play takes the CAMERA and RECORD_AUDIO permissions to mean that the app cannot run without these.
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone'];

/** Replaces the manifest's entries of the same names. */
function setEntries(manifest, tag, entries) {
  const names = entries.map((entry) => entry['android:name']);
  const others = (manifest[tag] ?? []).filter(({ $ }) => !names.includes($['android:name']));
  manifest[tag] = [...others, ...entries.map(($) => ({ $ }))];
}

/** Android's manifest entries for taking a photo and recording a voice note. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    // Up to Android 9, expo-image-picker refuses to open the camera without this permission.
    setEntries(manifest, 'uses-permission', [
      {
        'android:name': WRITE_STORAGE,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    ]);
    setEntries(
      manifest,
      'uses-feature',
      OPTIONAL_HARDWARE.map((name) => ({
        'android:name': `android.hardware.${name}`,
        'android:required': 'false',
      })),
    );
    return mod;
  });
