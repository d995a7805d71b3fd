/** Registered with carriers word for word. Changing one needs a new setting for its id, and stored messages rely on the order of its slots. */
export const sms = {
  'sms.code': '{code} is your Mohar code. It lasts 5 minutes. Do not share it with anyone.',
  'sms.reminder': 'Mohar reminder: {task} for {title} is due by {day}. Open the app to act in time.',
  'sms.deadlines':
    'Mohar reminder: you have {count} deadlines. The first is for {title} and falls on {day}. Open the app to act in time.',
  'sms.missed':
    'Mohar: {task} for {title} was due by {day} and was missed. Open the app now to see what can be done.',
  'sms.request': 'Mohar: your expert needs a document from you for {title}. Open the app to send it.',
  'sms.objection':
    'Mohar: an official notice has come for {title}. The time to answer is short, so open the app today.',
  'sms.attention': 'Mohar: {title} needs your attention. Open the app to see the {waiting} waiting for you.',
  'sms.call': 'Your Mohar call with {name} starts at {time}. Join it from the app.',
  'sms.portfolio':
    '{firm} has shared your IP portfolio with you on Mohar. Sign up in the Mohar app with this number to see it.',
  'sms.moved':
    'Your Mohar account has moved to the number ending {ending}. If this was not you, contact Mohar at once.',
} as const;
