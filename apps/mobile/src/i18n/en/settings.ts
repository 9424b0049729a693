export default {
  preferences: 'Preferences',
  language: 'Language',
  systemLanguage: 'Same as system',
  writing: 'Writing',
  templates: 'Templates',
  tags: 'Tags',
  emotions: 'Emotions',
  journal: 'Your journal',
  sync: 'Cloud sync',
  about: 'About',
  version: 'Version',
  plan: {
    get: 'Get Pro',
    none: 'Basic · {{used}} of {{limit}} decisions',
    lifetime: 'Lifetime',
    subscription: 'Subscription',
  },
};
