export default {
  promise: 'Decide today.\nHear from yourself later.',
  steps: {
    log: 'Log a big decision',
    seal: 'Seal a letter to your future self',
    open: 'Open it on review day',
  },
  restored_one: 'Your journal is back, with {{count}} decision.',
  restored_other: 'Your journal is back, with {{count}} decisions.',
  start: 'Get started',
  note: 'No account needed. Next, allow notifications so that you never miss a review day.',
};
