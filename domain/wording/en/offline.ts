export const offline = {
  'offline.connect': 'Connect to continue',
  'offline.backOnline': 'You are back online. Please try again.',

  'offline.needsConnection': 'This needs a connection. Check your signal or Wi-Fi.',
  'offline.bar': 'Offline',
  'offline.bar.showing': 'Showing what is on this device',
  'offline.otherTab.title': 'Open in another tab',
  'offline.otherTab.why': 'Mohar works in one tab at a time, so that your drafts stay whole.',
  'offline.otherTab.useHere': 'Use here',
  'offline.noStorage.title': 'Storage is not available',
  'offline.noStorage.why':
    'Mohar keeps your drafts on this device. Free some space or leave private browsing, then try again.',
} as const;
