export const copyright = {
  'copyright.name': 'Copyright',
  'copyright.heading': 'Copyright',
  'copyright.thing': 'the work',
  'copyright.step.review': 'Review',
  'copyright.step.filing': 'Filing',
  'copyright.step.office': 'Scrutiny',
  'copyright.status.objected': 'Objected',
  'copyright.status.registered': 'Registered',
  'copyright.status.refused': 'Refused',
  'copyright.applicationNo': 'Diary number',
  'copyright.next.in_review':
    'Your expert is checking the work and its ownership, and will then file the application.',
  'copyright.next.filed': 'The Copyright Office waits 30 days for objections, then examines the application.',
  'copyright.next.objected':
    'There is an objection or a query on the application. Your expert will explain the reply it needs.',
  'copyright.next.hearing':
    'The office will hear the case and then decide. Your expert will tell you the date.',
  'copyright.next.registered': 'Your work is on the Register of Copyrights. It needs no renewal.',
  'copyright.next.refused':
    'The office has refused this. The time to appeal is short, so ask your expert soon.',
  'copyright.usual.applicationNo': 'written like 12345/2023-CO/L',
  'copyright.usual.registrationNo': 'written like L-123456/2023',
  'copyright.termHint': 'Leave it empty while the author is living. Copyright needs no renewal.',
  'copyright.purpose': 'Register one creative work',
  'copyright.tile': 'Creative work',
  'copyright.title': 'Title',
  'copyright.files': 'Copy of the work',
  'copyright.registrationNo': 'Registration number',
  'copyright.registeredOn': 'Registration date',
  'copyright.registering': 'The client is told at once.',
  'copyright.expired': 'The term ended on {expiresOn, date}.',
  'copyright.lastTerm': 'It cannot be renewed beyond {expiresOn, date}.',
} as const;
