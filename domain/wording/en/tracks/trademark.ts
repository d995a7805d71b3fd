export const trademark = {
  'trademark.name': 'Trademark',
  'trademark.heading': 'Trademarks',
  'trademark.thing': 'the mark',
  'trademark.step.review': 'Review',
  'trademark.step.filing': 'Filing',
  'trademark.step.office': 'Examination',
  'trademark.status.objected': 'Objected',
  'trademark.status.registered': 'Registered',
  'trademark.status.refused': 'Refused',
  'trademark.applicationNo': 'Application number',
  'trademark.next.in_review':
    'Your expert is checking the mark, class and goods, and will then file the application.',
  'trademark.next.filed':
    'The Registry examines the mark next, which can take months. If accepted, it is advertised for four months so that others can oppose it.',
  'trademark.next.objected':
    'The examiner has raised an objection, which is common. A reply is due within one month of the report.',
  'trademark.next.hearing':
    'The Registrar will hear the case and then decide. Your expert can appear for you.',
  'trademark.next.registered':
    'Keep using the mark, and renew it every ten years. We will remind you in good time.',
  'trademark.next.refused':
    'The Registry has refused the mark. An appeal is due within three months, so ask your expert soon.',
  'trademark.usual.applicationNo': 'seven digits, like 5123456',
  'trademark.usual.registrationNo': 'seven digits, like 5123456',
  'trademark.termHint':
    'The ten years run from the application date, not from the certificate. IP India shows the expiry date as “Valid upto”.',
  'trademark.purpose': 'Protect a brand name or logo, in one class',
  'trademark.tile': 'Name or logo',
  'trademark.title': 'Mark',
  'trademark.files': 'Logo',
  'trademark.registrationNo': 'Registration number',
  'trademark.registeredOn': 'Registration date',
  'trademark.registering': 'The ten-year term runs from the filing date. The client is told at once.',
  'trademark.expired':
    'The term ended on {expiresOn, date}. A mark can be renewed late or restored for one year after that.',
  'trademark.lastTerm': 'It cannot be renewed beyond {expiresOn, date}.',
  'trademark.standing': `{period, select,
    not_open {The mark is valid until {dueOn, date}. The Registry accepts its renewal from {opensOn, date}.}
    on_time {Renew by {dueOn, date} to keep the mark for ten more years. After that the government fee rises.}
    late {The mark expired on {dueOn, date}. You can still renew it until {lastDay, date}, with a government surcharge.}
    restoration {The mark expired on {dueOn, date}. You can ask for it to be restored until {lastDay, date}; the Registrar may refuse.}
    other {The time to restore the mark ended on {lastDay, date}. To protect it again, file a new application.}
  }`,
  'trademark.term.likely': 'A mark filed on {filedOn, date} would expire on {likely, date}.',
  'trademark.term.fromRegistration':
    'This is ten years from registration. If the mark was filed earlier, it expires earlier too.',
  'trademark.term.tooFar': 'A mark cannot be renewed this far ahead.',
} as const;
