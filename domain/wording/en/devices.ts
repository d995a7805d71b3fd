export const devices = {
  'devices.unnamed': 'Unnamed device',
  'devices.browser': '{browser} on {system}',
  'devices.current': 'This device',
  'devices.signedIn': 'Signed in {at, date}',
  'devices.lastUsed': 'Last used {at, date}',
  'devices.advice': 'Sign out any device that you have lost or do not recognise.',
  'devices.none.title': 'No devices',
  'devices.none.message': 'Each device that you sign in on appears here.',

  'devices.one.label': 'Sign out {name}',
  'devices.one.title': 'Sign out {name}?',
  'devices.one.message':
    'It will stop getting notifications, and need a code or your password to get back in.',
  'devices.one.done': 'Device signed out',
  'devices.others.label': 'Sign out all others',
  'devices.others.title': 'Sign out all other devices?',
  'devices.others.confirm': 'Sign them out',
  'devices.others.done': 'Other devices signed out',

  'devices.signOut': 'Sign out',
  'devices.signOut.title': 'Sign out?',
  'devices.signOut.safe': 'Everything stays in your account for when you return.',
  'devices.signOut.deleting': 'Your account will be deleted as you asked.',
  'devices.signOut.loses': 'Signing out deletes {unsent} from this device. This cannot be undone.',
  'devices.signOut.drafts': '{count, plural, one {# draft} other {# drafts}}',
  'devices.signOut.outbox': '{count, plural, one {# unsent message} other {# unsent messages}}',
} as const;
