const { withEntitlementsPlist } = require('expo/config-plugins');

// Not the library's own plugin, which also publishes the container in the Files app. Android needs nothing here.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    const containers = [`iCloud.${config.ios.bundleIdentifier}`];
    Object.assign(mod.modResults, {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': containers,
      'com.apple.developer.ubiquity-container-identifiers': containers,
      'com.apple.developer.icloud-container-environment': 'Production',
    });
    return mod;
  });
