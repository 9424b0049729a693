// Also published as the privacy policy page: see scripts/release/writePrivacyPage.js.
export default {
  title: 'Privacy',
  headline: 'Your journal stays with you',
  summary:
    'Decision Journal has no account, server, advertising or analytics. Its developer receives nothing that you write, record or do in the app.',
  sections: {
    device: {
      heading: 'On your device',
      text: 'Your decisions, notes, letters, photos and voice notes are stored in the app’s private storage. Photos lose their location before they are stored.',
    },
    outside: {
      heading: 'Reminders, widgets and calendar',
      text: 'They show dates and counts, never a title or a letter. Reminders are scheduled on your device.',
    },
    sync: {
      heading: 'Cloud sync',
      text: 'Sync is off until you turn it on. It copies your journal, sealed letters included, to a hidden folder in your own iCloud or Google Drive, under Apple’s or Google’s terms. The app can see nothing else there.',
    },
    backups: {
      heading: 'Backups and exports',
      text: 'Your phone’s own backup can include the journal. A backup file, export or share card goes only where you send it. A backup file holds your sealed letters, and anyone with the file and this app can restore it.',
    },
    permissions: {
      heading: 'Permissions',
      text: 'The microphone, camera and photos are used only for what you add to a letter, and for saving a card. Calendar access is used only to keep your review days there. Your face and fingerprint are checked by the system and never reach the app.',
    },
    purchases: {
      heading: 'Purchases',
      text: 'Apple or Google handles payment. The app learns only whether you have Pro and until when.',
    },
    deleting: {
      heading: 'Deleting',
      text: 'Deleting a decision erases its text and media here and, with sync on, in your cloud. Removing the app erases the journal on this device. Copies in your cloud storage and backups stay until you delete them there.',
    },
    limits: {
      heading: 'What a seal is not',
      text: 'A seal is a promise to yourself, not encryption. Changing the device’s date opens a letter, and the app lock guards the screens, not the files.',
    },
    contact: {
      heading: 'Questions',
      text: 'Write to the support address on the app’s store page.',
    },
  },
};
