export const account = {
  'account.passwordTooPlain':
    'Use at least 8 characters that are not all the same. Spaces at the ends do not count.',
  'account.passwordChanged.subject': 'Your Mohar password was changed',
  'account.passwordChanged.text': 'Your account has a new password, and your other devices were signed out.',
  'account.numberReplaced.title': 'Your mobile number was replaced',
  'account.numberReplaced.body':
    'Your account now uses {phone}. If you did not ask for this, contact us at once.',

  'account.proof.title': 'First, confirm that it is you',
  'account.proof.why': 'This stops anyone who picks up your device from taking over your account.',
  'account.proof.sendTo': 'Send a code to {address}',
  'account.proof.sentTo': 'Enter the code that we sent to {address}.',
  'account.proof.usePassword': 'Use my password',
  'account.proof.password': 'Current password',
  'account.proof.code': '6-digit code',
  'account.proof.anotherWay': 'Confirm another way',
  'account.proof.lost':
    'If you can no longer receive these, contact us from Help and we will replace your number.',
  'account.proof.continue': 'Continue',
  'account.proof.needed':
    'Confirm that it is you, with your password or a code sent to your present number or address.',

  'account.signOutOthers':
    'Only this device will stay signed in. A calendar link made on another device will stop working.',
  'account.calendarEnded.title': 'Your calendar link has stopped working',
  'account.calendarEnded.body':
    'It was made on a device that has been signed out. Make a new link to keep your deadlines in your calendar.',

  'account.terms.title': 'Our terms have changed',
  'account.terms.message':
    'New terms of use and a new privacy notice apply from {version, date}. Please read them and tell us that you accept.',
  'account.terms.read': 'Read them',
  'account.terms.accept': 'I accept',
  'account.terms.accepted': 'Thank you. We have recorded that you accept.',
  'account.terms.outdated': 'These are not the latest terms. Update the app to read and accept the new ones.',
} as const;
