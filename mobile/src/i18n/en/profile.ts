export const profile = {
  title: 'Profile',
  stations: {
    title: 'My stations',
    none: 'No stations yet',
    workerHint: 'Ask your coordinator to add you to one.',
    coordinatorHint: 'You see every order. Join a station to get its notifications.',
    change: 'Change my stations',
  },
  notifications: {
    title: 'Notifications',
    toggle: 'Push notifications',
    on: 'When a car can be booked or is ready',
    off: 'Off. They still show in the Notifications tab.',
    blocked: 'Off in system settings',
  },
  account: {
    title: 'Account',
    changeName: 'Change name',
    name: 'Name',
    nameHint: 'Colleagues see it on your notes and in timelines.',
    nameSaved: 'Name changed',
  },
  phone: {
    title: 'This phone',
    unsent: 'Unsent',
    allSent: 'Everything is sent',
    unsentCount_one: '{{count}} item',
    unsentCount_other: '{{count}} items',
    version: 'App version',
  },
  password: {
    set: 'Set password',
    change: 'Change password',
    setIntro:
      'With a password you can sign in without waiting for a code. Saving it signs you out on your other phones.',
    changeIntro: 'Changing your password signs you out on your other phones.',
    current: 'Current password',
    currentHint: 'Forgot it? Sign in with a code and leave this empty.',
    currentRequired: 'Enter your current password',
    currentWrong: 'This is not your current password',
    new: 'New password',
    newHint: 'At least {{minimum}} characters',
    save: 'Save password',
    saved: 'Password saved',
    codeNeededTitle: 'Confirm that it is you',
    codeNeeded: 'Sign out, sign in with a code from your e-mail, and come straight back here.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Prepline?',
    message: 'This phone stops getting your notifications.',
    unsentTitle: 'Sign out with unsent work?',
    unsentMessage_one:
      '{{count}} item has not been sent. It stays on this phone, and your colleagues will not see it until you sign in here again.',
    unsentMessage_other:
      '{{count}} items have not been sent. They stay on this phone, and your colleagues will not see them until you sign in here again.',
  },
} as const;
