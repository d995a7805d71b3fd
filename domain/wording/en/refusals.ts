export const refusals = {
  'refusals.notFound': 'We could not find that {what}',
  'refusals.signedOut': 'Sign in to continue',
  'refusals.forbidden': 'Your account cannot do this',
  'refusals.ourFault': 'Something went wrong on our side. Try again.',
  'refusals.unknownFault': 'Something went wrong. Try again.',
  'refusals.unknownEvent': 'Unknown event',

  'refusals.tooManyTries.minutes':
    'Too many tries. Try again in {minutes, plural, one {a minute} other {# minutes}}.',
  'refusals.tooManyTries.hours': 'Too many tries. Try again in {hours, number} hours.',
  'refusals.linkExpired': 'This link has expired. Open it again from the app.',
} as const;
