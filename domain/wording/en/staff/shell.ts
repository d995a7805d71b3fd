export const shell = {
  'shell.desk.title': 'Operations desk',
  'shell.desk.where': 'The desk works in a browser, at {address}. It is best on a computer.',
  'shell.desk.open': 'Open the desk',
} as const;
