export const reminders = {
  'reminders.deadline.title':
    '{days, plural, =0 {Due today} =1 {Due tomorrow} other {# days left}}: {matter}',
  'reminders.deadline.missed': '{days, plural, one {# day} other {# days}} overdue: {matter}',
  'reminders.deadline.waitOver': 'Waiting period over: {matter}',

  'reminders.renewal.inClass': '{title} (class {niceClass})',
  'reminders.renewal.ofTerm':
    '{period, select, restoration {Restoration} late {Late renewal} other {Renewal}}',
  'reminders.renewal.ofYear':
    '{period, select, restoration {Restoration} late {Late fee for year {year}} other {Fee for year {year}}}',
  'reminders.renewal.title':
    '{renewal} due {days, plural, =0 {today} one {in # day} other {in # days}}: {name}',
  'reminders.renewal.several': '{count, number} registrations need renewing',
  'reminders.renewal.line': '{name}: {renewal} due by {day, date}',
  'reminders.renewal.unnamed': 'And {count, number} more',

  'reminders.opposition.task': 'Opposition',
  'reminders.opposition.title':
    '{days, plural, =0 {Oppose today} one {# day to oppose} other {# days to oppose}}: {name}',
  'reminders.opposition.body':
    'The last day is {day, date}, and it cannot be extended. {others, plural, =0 {} one {Time is also running out on # other alert. } other {Time is also running out on # other alerts. }}Dismiss an alert to stop its reminders.',

  'reminders.watch.task': 'Watch renewal',
  'reminders.watch.ending.title': 'Your watch on “{subject}” ends on {day, date}',
  'reminders.watch.ending.body':
    'Renew it, and the new term starts when this one ends.{others, plural, =0 {} other { You have # more to renew.}}',
  'reminders.watch.ended.title': 'Your watch on “{subject}” ended on {day, date}',
  'reminders.watch.ended.body':
    'Its alerts stay, but no new ones come until you renew it.{others, plural, =0 {} other { You have # more to renew.}}',

  'reminders.request.title': 'Your expert is waiting for you: {matter}',
  'reminders.request.body': 'Upload the documents that they asked for, or tell them in chat if you cannot.',
  'reminders.approval.title': 'Changes still need your approval: {matter}',
  'reminders.approval.body':
    'Your expert amended the particulars on {day, date}. Approve them, or ask for a change.',
  'reminders.message.title': 'Your expert wrote to you: {thread}',
  'reminders.message.body': 'Their message of {day, date} is still unread.',
} as const;
