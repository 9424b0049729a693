export default {
  title: 'Decision Journal Pro',
  promise: 'Room for every decision',
  invitation: 'Write longer letters, and look further ahead.',
  held: 'You have Pro',
  thanks: 'Thank you. All of this is yours.',
  basic: 'Basic',
  unlimited: 'No limit',
  compared: '{{name}}: {{basic}} on Basic, {{pro}} on Pro',
  limits: {
    decisions: 'Decisions',
    cyclesPerDecision: 'Cycles per decision',
    letterCharacters: 'Letter characters',
    letterPhotos: 'Photos per letter',
    voiceSeconds: 'Seconds of voice',
    ownLabels: 'Your tags, emotions',
  },
  also: 'Also in Pro',
  features: {
    customCycles: {
      name: 'Longer cycles',
      detail: '{{longestPreset}} days, or any length up to {{longest}}',
    },
    extraReminders: {
      name: 'Stronger reminders',
      detail: 'Before the day, and again that evening',
    },
    skins: {
      name: 'Ritual skins',
      detail: 'More papers, envelopes and seals',
    },
    fullReports: {
      name: 'Full insights',
      detail: 'Bias report, charts and your yearbook',
    },
    templates: {
      name: 'Templates',
      detail: 'Built in, and your own',
    },
    appLock: {
      name: 'App lock',
      detail: 'By face, fingerprint or passcode',
    },
    richExports: {
      name: 'More exports',
      detail: 'CSV, PDF, long image and ZIP',
    },
    ritualWidgets: {
      name: 'Ritual widgets',
      detail: 'A quiet hint when a letter is ready',
    },
  },
  keeping: 'If Pro ends, every decision and letter stays yours.',
  testPurchase: 'Test purchase, no charge',
  buy: {
    lifetime: 'Buy lifetime',
    subscription: 'Subscribe',
  },
  once: 'one payment',
  each: { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' },
  every: {
    day: 'every {{length}} days',
    week: 'every {{length}} weeks',
    month: 'every {{length}} months',
    year: 'every {{length}} years',
  },
  renews: 'A subscription renews until you cancel.',
  renewal:
    'A subscription is charged to your store account, and renews automatically for the same period and price. To stop it, cancel in your store account at least 24 hours before the period ends.',
  upgrade: 'Buying lifetime does not cancel a subscription. Cancel it in your store account.',
  links: {
    manage: 'Manage subscription',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  linkFailed: 'The page could not be opened.',
  noStore: 'Pro cannot be bought on this device. Check that its app store is signed in and allows purchases.',
  restore: 'Restore purchases',
  loading: 'Asking the store…',
  ends: {
    purchased: 'Pro is unlocked.',
    restored: 'Pro is restored.',
    pending: 'The purchase is waiting for approval.',
    cancelled: 'Purchase cancelled. Nothing has changed.',
    refused: 'The store declined the purchase. Nothing has changed.',
    'nothing-to-restore': 'No earlier purchase was found.',
    unreachable: 'The store did not answer. Check your connection and try again.',
  },
};
