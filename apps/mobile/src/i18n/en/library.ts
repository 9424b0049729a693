export default {
  yours: 'Your own',
  builtIn: 'Built in',
  builtInNote: "These follow the app's language. Your own words are never translated.",
  room: 'Basic holds {{limit}} of your own. Pro has no limit.',
  add: 'Add',
  name: 'Name',
  rename: 'Rename {{name}}',
  delete: 'Delete {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  deleteConfirm: 'Delete it',
  tag: {
    add: 'Add a tag',
    rename: 'Rename tag',
    deleteBody: 'Decisions with this tag stay as they are, without it.',
  },
  emotion: {
    add: 'Add an emotion',
    rename: 'Rename emotion',
    deleteBody: 'Decisions and reviews with this emotion stay as they are, without it.',
  },
  refusals: {
    'name-required': 'Give it a name.',
    'name-taken': 'You already have one with this name.',
    'library-full': 'Your templates hold as much text as they can. Shorten this one, or delete another.',
    'item-deleted': 'This was deleted on another device.',
  },
};
