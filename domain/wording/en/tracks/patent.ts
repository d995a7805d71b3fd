export const patent = {
  'patent.name': 'Patent',
  'patent.heading': 'Patents',
  'patent.thing': 'the patent',
  'patent.step.review': 'Drafting',
  'patent.step.filing': 'Filing',
  'patent.step.office': 'Examination',
  'patent.status.objected': 'Objected',
  'patent.status.registered': 'Granted',
  'patent.status.refused': 'Refused',
  'patent.applicationNo': 'Application number',
  'patent.next.in_review': 'Your expert is checking the legal requirements and drafting the specification.',
  'patent.next.filed':
    'The application is published after 18 months and examined on request. A first report can take a year or more.',
  'patent.next.objected':
    'The examiner has sent objections, as for most applications. A reply is due within six months of the report.',
  'patent.next.hearing': 'The Controller will hear the case and then decide. Your expert can appear for you.',
  'patent.next.registered': 'A yearly fee keeps the patent in force. We will remind you before each one.',
  'patent.next.refused': 'The office has refused this. The time to appeal is short, so ask your expert soon.',
  'patent.usual.applicationNo': 'twelve digits, like 202741012345',
  'patent.usual.registrationNo': 'six digits, like 412345',
  'patent.termHint': 'Twenty years from the filing date. Leave it empty and we work it out.',
  'patent.purpose': 'Apply to protect one invention',
  'patent.tile': 'Invention',
  'patent.title': 'Title',
  'patent.files': 'Drawings',
  'patent.registrationNo': 'Patent number',
  'patent.registeredOn': 'Date of grant',
  'patent.registering': 'The twenty-year term runs from the filing date. The client is told at once.',
  'patent.expired': 'The term ended on {expiresOn, date}.',
  'patent.lastTerm': 'Every yearly fee is paid. A patent cannot be renewed beyond {expiresOn, date}.',
  'patent.standing': `{period, select,
    not_open {The fee for year {year} is due by {dueOn, date}. You can pay it here from {opensOn, date}.}
    on_time {Pay the fee for year {year} by {dueOn, date} to keep the patent in force.}
    late {The fee for year {year} was due by {dueOn, date}. It can still be paid until {lastDay, date}, with a charge for each month of delay.}
    restoration {The patent has ceased because the fee for year {year} was not paid. You can ask for it to be restored until {lastDay, date}.}
    other {The fee for year {year} was not paid, and the time to restore the patent ended on {lastDay, date}.}
  }`,
  'patent.term.needsDate': 'Enter the filing date or the expiry date',
  'patent.term.ends': 'A patent lasts 20 years from filing, so this one expires on {termEnd, date}',
  'patent.term.grantOutside': 'The grant must fall within the patent’s 20 years',
  'patent.term.needsPaidUntil': 'Enter the date to which the yearly fees are paid',
  'patent.term.anniversary': 'Fees run to an anniversary of filing, from {first, date} to {termEnd, date}',
} as const;
