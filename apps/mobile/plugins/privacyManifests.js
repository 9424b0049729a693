// Apple's codes for why an app calls each "required reason" API. `pod install` adds the libraries' own to the app's.

const SHARED_REASONS = {
  // The app group that carries the widgets' timelines, and the app's own defaults.
  UserDefaults: ['1C8F.1', 'CA92.1'],
  // Files in the app's own containers.
  FileTimestamp: ['C617.1'],
  // React Native measures time between events.
  SystemBootTime: ['35F9.1'],
};

const manifestOf = (reasons) => ({
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, codes]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: codes,
  })),
});

module.exports = {
  // The app also checks for free space before it writes a large file.
  app: manifestOf({ ...SHARED_REASONS, DiskSpace: ['E174.1'] }),
  widgets: manifestOf(SHARED_REASONS),
};
