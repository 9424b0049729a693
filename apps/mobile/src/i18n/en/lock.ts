export default {
  title: 'App lock',
  switch: 'Lock the journal',
  note: 'Asks when the app starts and after a minute away, and hides the journal in the app switcher.',
  noteAndroid:
    'Asks when the app starts and after a minute away. It also hides the journal in the app switcher, which blocks screenshots.',
  browser: 'App lock is unavailable in a browser. It works in the phone app.',
  lapsed: 'Pro has ended, and your lock stays on. If you turn it off, turning it on again needs Pro.',
  locked: {
    title: 'Your journal is locked',
    body: 'Use your face, fingerprint or passcode.',
    action: 'Unlock',
  },
  noPasscode: {
    title: 'This phone has no passcode',
    body: 'App lock needs one, so it will be turned off. Set a passcode on your phone to use it again.',
    action: 'Open journal',
  },
  problems: {
    failed: 'Could not confirm that it is you. Try again.',
    'no-passcode': "Set a passcode in your phone's settings first.",
  },
  reasons: {
    unlock: 'Unlock your journal',
    turnOn: 'Turn on app lock',
    turnOff: 'Turn off app lock',
  },
  offer: {
    title: 'Lock your journal again?',
    body: 'App lock was on before, but it does not travel with a backup. It is off on this phone.',
    action: 'Set up app lock',
  },
};
