export default {
  preferences: 'Preferences',
  language: 'Language',
  systemLanguage: 'Same as system',
  skins: 'Ritual skins',
  about: 'About',
  version: 'Version',
  plan: {
    get: 'Get Pro',
    none: 'Basic · {{used}} of {{limit}} decisions',
    lifetime: 'Lifetime',
    subscription: 'Subscription',
  },
};
