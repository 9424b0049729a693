export default {
  notFound: 'There is nothing at this address.',
  loadFailed: {
    title: 'Your journal could not be read',
    body: 'Nothing was changed or removed. Try again; if a newer version of the app stored it, update the app first.',
  },
  crashed: {
    title: 'This screen ran into a problem',
    body: 'Your journal and drafts are safe.',
  },
  faults_one: '{{count}} decision could not be read. Its data is untouched, and its reminders stay.',
  faults_other: '{{count}} decisions could not be read. Their data is untouched, and their reminders stay.',
  newer_one: '{{count}} decision was saved by a newer version. Update the app to see it.',
  newer_other: '{{count}} decisions were saved by a newer version. Update the app to see them.',
  restored_one: '{{count}} decision was damaged in storage and has been restored from its spare copy.',
  restored_other:
    '{{count}} decisions were damaged in storage and have been restored from their spare copies.',
};
