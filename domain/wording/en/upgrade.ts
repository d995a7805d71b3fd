export const upgrade = {
  'upgrade.datesChanged': 'Dates have changed: {about}',
  'upgrade.rulesChanged': 'We have updated the rules by which these dates are counted.',
  'upgrade.deadlineMoved': '“{title}” has moved from {before, date} to {after, date}.',
  'upgrade.deadlineStarted': '“{title}” is a new deadline, on {after, date}.',
  'upgrade.deadlineEnded': '“{title}”, which was set for {before, date}, no longer applies.',
  'upgrade.overrideStands':
    '“{title}” stays on {kept, date}, the day that the expert set. The rules now give {after, date} in place of {before, date}.',
  'upgrade.renewalMoved': 'The renewal date of {name} has moved from {before, date} to {after, date}.',
  'upgrade.restorationMoved':
    'The last day to restore {name} has moved from {before, date} to {after, date}.',
  'upgrade.oppositionMoved':
    'The last day to oppose “{name}” has moved from {before, date} to {after, date}.',
  'upgrade.othersMoved': '{count, plural, one {One more date has} other {# more dates have}} moved too.',

  'upgrade.appTooOld': 'Update Mohar to carry on. Your drafts and unsent messages are safe on this device.',
  'upgrade.updateTitle': 'Time to update Mohar',
  'upgrade.updateWhy':
    'This version is too old to reach your account. Your drafts and unsent messages are safe on this device, and will be there after you update.',
  'upgrade.openStore': '{platform, select, ios {Open the App Store} other {Open Google Play}}',
  'upgrade.reloadTitle': 'Mohar has been updated',
  'upgrade.reloadWhy': 'Reload this page to carry on. Your drafts and unsent messages are safe.',
  'upgrade.reload': 'Reload',
} as const;
