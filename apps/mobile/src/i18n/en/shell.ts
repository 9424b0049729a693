export default {
  notFound: 'There is nothing at this address.',
  loadFailed: {
    title: 'Your journal could not be read',
    body: 'Nothing was changed or removed. Try again, or restart your device.',
  },
  crashed: {
    title: 'This screen ran into a problem',
    body: 'Your journal and drafts are safe.',
  },
  faults_one: '{{count}} decision could not be read. Its data is untouched, and its reminders stay.',
  faults_other: '{{count}} decisions could not be read. Their data is untouched, and their reminders stay.',
  newer_one: '{{count}} decision was saved by a newer version. Update the app to see it.',
  newer_other: '{{count}} decisions were saved by a newer version. Update the app to see them.',
  restored_one: '{{count}} decision was restored from its spare copy. Its latest changes may be missing.',
  restored_other:
    '{{count}} decisions were restored from their spare copies. Their latest changes may be missing.',
  faultsRemain_one: '{{count}} decision still cannot be read. Sync or a backup can bring it back.',
  faultsRemain_other: '{{count}} decisions still cannot be read. Sync or a backup can bring them back.',
  unlisted: 'The journal’s files could not be read, so a decision may be missing here. Nothing was changed.',
  discard: {
    offer: 'Discard…',
    title_one: 'Discard {{count}} unreadable decision?',
    title_other: 'Discard {{count}} unreadable decisions?',
    message:
      'This erases what is left on this device, with any letters, photos and voice notes. It cannot be undone. Copies in your cloud or a backup are not touched.',
    confirm: 'Discard',
  },
  draftsUnread_one: '{{count}} unfinished draft could not be read, so its form starts empty.',
  draftsUnread_other: '{{count}} unfinished drafts could not be read, so their forms start empty.',
  draftsNewer_one: '{{count}} unfinished draft was saved by a newer version. Update the app to see it.',
  draftsNewer_other: '{{count}} unfinished drafts were saved by a newer version. Update the app to see them.',
  draftsRestored_one:
    '{{count}} unsealed letter was restored from its spare copy. Read it over before you seal it.',
  draftsRestored_other:
    '{{count}} unsealed letters were restored from their spare copies. Read them over before you seal them.',
  slots: {
    settings: 'Your settings',
    library: 'Your tags, emotions and templates',
    other: 'Some details of this device',
  },
  slotUnread: '{{what}} could not be read, so the defaults are in use.',
  slotNewer: '{{what}} were saved by a newer version. Update the app to use them.',
  loading: 'Loading your journal',
};
