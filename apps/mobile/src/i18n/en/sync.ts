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
    receiving: 'Waiting for the rest of your journal to download',
    skipped: 'Partly synced: some cloud files could not be read.',
    full: '{{service}} is full. Your changes are safe here until you free some space.',
    unreachable: 'Cannot reach {{service}}. Your changes are safe here, and sync will try again.',
    unsaved: 'Some changes could not be stored on this device. Check that it has free space.',
    'other-account': 'Paused: this device now uses a different {{service}} account.',
    unreadable: 'Partly synced: a decision cannot be read on this device.',
    failing: 'Some files could not be transferred. Sync will try them again.',
    missing: 'Up to date with {{service}}, but some photos or voice notes are missing',
    'unknown-account': 'Paused until you confirm that this {{service}} account is yours.',
  },
  brief: {
    off: 'Off',
    on: 'On',
    synced: 'Up to date',
    waiting: 'Waiting',
    incomplete: 'Incomplete',
    'signed-out': 'Signed out',
    full: 'Cloud full',
    paused: 'Paused',
    unavailable: 'Unavailable',
  },
  notice: {
    'signed-out':
      'Sync has stopped, because this device is signed out of {{service}}. Your journal is safe here.',
    'other-account': 'Sync is paused, because this device now uses a different {{service}} account.',
    'unknown-account': 'Sync is paused until you confirm your {{service}} account.',
    unavailable: 'Sync has stopped, because {{service}} cannot be used on this device.',
    full: '{{service}} is full, so your latest changes are only on this device.',
    unsent: 'Some changes have waited three days or more to reach {{service}}. They are safe here.',
    action: 'See sync',
  },
  unknownAccount:
    'This device no longer knows which account your journal was synced with. Go on only if the account on it is yours: sealed letters go with the journal, and a merge cannot be undone.',
  otherAccount:
    'Sign back in to the earlier account, or merge this journal with the new one. Sealed letters go with it, and a merge cannot be undone.',
  adoptAccount: 'Merge with this account',
  damagedFiles_one:
    '{{count}} damaged cloud file was skipped. Open the app on your other devices, so that they can replace it.',
  damagedFiles_other:
    '{{count}} damaged cloud files were skipped. Open the app on your other devices, so that they can replace them.',
  discard: {
    offer: 'Discard damaged files…',
    title_one: 'Discard {{count}} damaged cloud file?',
    title_other: 'Discard {{count}} damaged cloud files?',
    message:
      'Decisions and letters that are only there cannot be read, and will be gone for good. Nothing on this device changes, and another device that still has them sends them again.',
    confirm: 'Discard',
  },
  newerFiles_one: '{{count}} cloud file is from a newer version and was skipped. Update the app to read it.',
  newerFiles_other:
    '{{count}} cloud files are from a newer version and were skipped. Update the app to read them.',
  failedParts_one: '{{count}} part of your journal could not be transferred. The rest goes on syncing.',
  failedParts_other: '{{count}} parts of your journal could not be transferred. The rest goes on syncing.',
  refusedRecords_one:
    '{{count}} item in the cloud cannot be read by this version. It is kept there unchanged.',
  refusedRecords_other:
    '{{count}} items in the cloud cannot be read by this version. They are kept there unchanged.',
  missingMedia_one:
    '{{count}} decision has a photo or voice note that is neither here nor in the cloud. If another device has it, open the app there.',
  missingMedia_other:
    '{{count}} decisions have photos or voice notes that are neither here nor in the cloud. If another device has them, open the app there.',
  about: {
    heading: 'How it works',
    carried: 'Letters travel sealed',
    carriedDetail:
      'Decisions, reviews, tags, emotions, templates and letters sync, with photos and voice. Drafts, settings and app lock stay on each device.',
    own: 'Your cloud, not ours',
    ownDetail: 'It uses the account already on your phone. Nothing is sent to a server of ours.',
    apart: 'iPhone and Android stay apart',
    apartDetail:
      'iPhones sync through iCloud and Android phones through Google Drive. To move between them, save a backup and restore it.',
  },
};
