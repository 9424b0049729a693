export default {
  promise: 'Decide today.\nHear from yourself later.',
  steps: {
    log: 'Log a big decision',
    seal: 'Seal a letter to your future self',
    open: 'Open it on review day',
  },
  restored_one: '{{count}} decision is back in your journal.',
  restored_other: '{{count}} decisions are back in your journal.',
  start: 'Get started',
  note: 'No account needed. Next, allow notifications so that you never miss a review day.',
};
