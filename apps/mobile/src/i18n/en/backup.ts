export default {
  title: 'Backup',
  heading: 'Your journal in one file',
  last: 'Last backup made on {{date}}',
  none: 'No backup made yet',
  anyone: 'There is no password: anyone with the file and this app can restore it.',
  save: 'Save a backup',
  saveToFolder: 'Save to a folder',
  saving: 'Making the backup',
  lockReason: 'Save a backup of your journal',
  made: {
    folder: 'Saved as {{name}} in the folder you chose.',
    share: 'The backup was made. Check that {{name}} arrived where you sent it: the app cannot tell.',
    download: 'The backup was made. Look for {{name}} in your downloads.',
    notKept: 'I did not keep it',
    unreadRecords_one: '{{count}} decision could not be read on this device, and is not in it.',
    unreadRecords_other: '{{count}} decisions could not be read on this device, and are not in it.',
    incompleteLetters_one:
      '{{count}} letter is in it without a photo or voice note, which is missing here or over 16 MB. Keep your older backups.',
    incompleteLetters_other:
      '{{count}} letters are in it without a photo or voice note, which is missing here or over 16 MB. Keep your older backups.',
  },
  leftOut_one:
    "{{count}} letter has photos or voice that are in no copy. Android's own backup takes only 25 MB; a backup file holds it all.",
  leftOut_other:
    "{{count}} letters have photos or voice that are in no copy. Android's own backup takes only 25 MB; a backup file holds it all.",
  offer: 'One file, still sealed, for any phone',
  uncopied_one: 'A sealed letter has been in no backup file or cloud sync for 90 days.',
  uncopied_other: '{{count}} sealed letters have been in no backup file or cloud sync for 90 days.',
  restore: 'Restore a backup',
  restoreNote:
    'It merges with what is here. You see what will change first, and newer words are never replaced.',
  checking: 'Checking the file',
  confirm: 'Restore',
  restoring: 'Restoring',
  restored: 'Backup restored',
  partlyRestored: 'Backup partly restored',
  stopped: 'Stopped. What came back so far is whole. Restore again to finish.',
  unfinished: 'A restore did not finish. Restore the same file again to bring back the rest.',
  preview: {
    title: 'Restore this backup?',
    from: 'Made on {{date}}',
    nothingTitle: 'Nothing to restore',
    nothing: 'Your journal already has everything in this backup.',
    nothingNew: 'This backup adds nothing to your journal.',
    stayDeleted_one: '{{count}} decision in this backup was deleted from your journal, and stays deleted.',
    stayDeleted_other: '{{count}} decisions in this backup were deleted from your journal, and stay deleted.',
    onlyDeletes: 'This backup adds only a note of what was deleted, so that it does not come back.',
    nothingLeft: 'Nothing that is whole in this file is new to your journal.',
    newDecisions_one: '{{count}} new decision',
    newDecisions_other: '{{count}} new decisions',
    updatedDecisions: '{{count}} updated',
    sealedLetters_one: '{{count}} sealed letter',
    sealedLetters_other: '{{count}} sealed letters',
    sealedNote: 'Sealed letters stay sealed until their day.',
    repairedLetters_one: 'Missing photos or voice for {{count}} letter',
    repairedLetters_other: 'Missing photos or voice for {{count}} letters',
    incompleteLetters_one: '{{count}} letter lacks a photo or voice note',
    incompleteLetters_other: '{{count}} letters lack a photo or voice note',
    libraryItems_one: '{{count}} tag, emotion or template',
    libraryItems_other: '{{count}} tags, emotions or templates',
    deletedDecisions_one: '{{count}} decision deleted',
    deletedDecisions_other: '{{count}} decisions deleted',
    deletedThere: 'Already deleted where this backup was made.',
    destroys_one:
      'Already deleted where this backup was made. Also destroys {{count}} sealed letter, unread.',
    destroys_other:
      'Already deleted where this backup was made. Also destroys {{count}} sealed letters, unread.',
  },
  damage: {
    restorable: '{{damage}} What is listed below can still be restored.',
    some: 'This file is damaged or cut short.',
    lost_one: 'This file is damaged or cut short, and {{count}} decision in it cannot be read.',
    lost_other: 'This file is damaged or cut short, and {{count}} decisions in it cannot be read.',
    notRestored_one: '{{count}} decision could not be read.',
    notRestored_other: '{{count}} decisions could not be read.',
    leftOut_one:
      '{{count}} decision was left out. To have its words, restore again with “Include incomplete letters”.',
    leftOut_other:
      '{{count}} decisions were left out. To have their words, restore again with “Include incomplete letters”.',
    tryAnother: 'The file is damaged. Another copy of it, or the device that made it, can bring the rest.',
    include: 'Include incomplete letters',
    incomplete_one:
      "{{count}} decision's letter lost a photo or voice note. It is left out unless you turn this on. Try another copy of the file first.",
    incomplete_other:
      '{{count}} decisions have a letter that lost a photo or voice note. They are left out unless you turn this on. Try another copy of the file first.',
  },
  refusals: {
    'empty-file': 'This file is empty. If it is in a cloud drive, download it to this device first.',
    'text-file': 'This looks like a CSV or Markdown file, not a backup. Those go in through Import.',
    'zip-file':
      'This looks like a ZIP file, not a backup. Unzip it first: a ZIP export holds Markdown, which goes in through Import.',
    'other-file': 'This is not a backup. Look for a file whose name ends in .djbackup.',
    newer: 'This backup is from a newer version. Update the app, then restore it. Nothing was changed.',
    damaged: 'This file is damaged or cut short, and nothing more can be restored from it. Try another copy.',
    'over-limit':
      'This is more than a backup can hold: 200,000 decisions, and 16 MB for one photo or voice note.',
    'unsafe-name': 'This file has been altered and cannot be restored. Nothing was changed.',
    'no-space': 'There is not enough free space. Free about {{size}} MB and try again.',
    'nothing-to-save': 'There is nothing to back up yet.',
    'not-owner': 'Could not confirm that it is you. Try again.',
    'save-failed': 'The backup could not be written. Check that there is free space, and try again.',
    'read-failed': 'The file could not be read. Copy it to this device and try again.',
    'restore-failed':
      'Not everything could be stored. What came back is whole. Check that there is free space, then restore again.',
  },
  about: {
    heading: 'How it works',
    holds: 'Everything you wrote',
    holdsDetail:
      'Decisions, notes, reviews and letters with their photos and voice, and your own tags, emotions and templates. Drafts and settings stay here.',
    sealed: 'Letters stay sealed',
    sealedDetail: 'Only this app can open the file, and each letter still waits for its day.',
    moves: 'Moves to any device',
    movesDetail:
      'The same file restores on iPhone, on Android and in a browser. Keep it somewhere off this device.',
  },
};
