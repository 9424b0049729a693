export default {
  off: 'Keep a copy in your own {{service}}',
  absent: 'Not available in a browser',
  absentHere: 'Not available here',
  absentNote: 'Your journal stays in this browser. Cloud sync is part of the iPhone and Android apps.',
  offNote: 'Turning sync off deletes nothing, on this device or in the cloud.',
  now: 'Sync now',
  last: 'Last synced',
  never: 'Not yet',
  icloud: {
    name: 'iCloud',
    'signed-out': 'Sign in to iCloud in Settings, and turn on iCloud Drive for this app.',
    unavailable: 'This build of the app cannot use iCloud.',
  },
  drive: {
    name: 'Google Drive',
    'signed-out': 'Google Drive access is needed. Turn sync off and on again to allow it.',
    unavailable: 'Google Drive cannot be used here. It needs Google Play services.',
  },
  status: {
    running: 'Syncing…',
    synced: 'Up to date with {{service}}',
    sending: 'Changes are waiting to go to {{service}}',
    receiving: 'Waiting for the rest of your journal from another device',
    skipped: 'Synced, except for files that could not be read',
    full: '{{service}} is full. Your changes are safe here until you free some space.',
    unreachable: 'Cannot reach {{service}}. Your changes are safe here, and sync will try again.',
    unsaved: 'Some changes could not be stored on this device. Check that it has free space.',
    'other-account': 'Paused: this device now uses a different {{service}} account.',
  },
  otherAccount:
    'Sign back in to the earlier account, or merge this journal with the new one. Sealed letters go with it, and a merge cannot be undone.',
  adoptAccount: 'Merge with this account',
  damagedFiles_one:
    '{{count}} damaged cloud file was skipped. Open the app on your other devices, so that they can replace it.',
  damagedFiles_other:
    '{{count}} damaged cloud files were skipped. Open the app on your other devices, so that they can replace them.',
  newerFiles_one: '{{count}} cloud file is from a newer version and was skipped. Update the app to read it.',
  newerFiles_other:
    '{{count}} cloud files are from a newer version and were skipped. Update the app to read them.',
  about: {
    heading: 'How it works',
    carried: 'Letters travel sealed',
    carriedDetail:
      'Decisions, reviews, tags, emotions, templates and letters sync, with photos and voice. Drafts, settings and app lock stay on each device.',
    own: 'Your cloud, not ours',
    ownDetail: 'It uses the account already on your phone. Nothing is sent to a server of ours.',
    apart: 'iPhone and Android stay apart',
    apartDetail: 'iPhones sync through iCloud and Android phones through Google Drive. The two do not meet.',
  },
};
