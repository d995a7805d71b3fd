import { designForm } from './design-form';
import { locarno } from './locarno';

export const design = {
  ...designForm,
  ...locarno,
  'design.name': 'Design',
  'design.heading': 'Designs',
  'design.thing': 'the design',
  'design.step.review': 'Review',
  'design.step.filing': 'Filing',
  'design.step.office': 'Examination',
  'design.status.objected': 'Objected',
  'design.status.registered': 'Registered',
  'design.status.refused': 'Refused',
  'design.applicationNo': 'Application number',
  'design.next.in_review':
    'Your expert is checking the pictures and the class. Keep the design private until it is filed.',
  'design.next.filed':
    'Your date is secured, so you may now show and sell the product. The office examines the design next.',
  'design.next.objected':
    'The examiner has raised objections, which is common. They must be answered within three months of the report, and within six months of filing.',
  'design.next.hearing': 'The Controller will hear the case and then decide. Your expert can appear for you.',
  'design.next.registered':
    'Mark each product “Registered” with the design number, or you may be unable to claim damages from a copier.',
  'design.next.refused':
    'The Controller has refused the design. An appeal is due within three months, so ask your expert soon.',
  'design.usual.applicationNo': 'six digits and then three, like 412345-001',
  'design.usual.registrationNo': 'six digits, often with three more, like 412345-001',
  'design.termHint': 'Ten years from the filing or priority date, or fifteen if it has been extended.',
  'design.purpose': 'Protect the shape or pattern of one product',
  'design.tile': 'Shape or pattern',
  'design.title': 'Article',
  'design.files': 'Views',
  'design.registrationNo': 'Design number',
  'design.registeredOn': 'Registration date',
  'design.registering':
    'The ten-year term runs from the filing or priority date. The client is told at once.',
  'design.expired': 'The term ended on {expiresOn, date}.',
  'design.lastTerm': 'The design has had its one extension. It cannot be renewed beyond {expiresOn, date}.',
  'design.standing': `{period, select,
    not_open {The design is protected until {dueOn, date}. You can extend it here by five years from {opensOn, date}.}
    on_time {Renew by {dueOn, date} to keep the design for five more years. There is no grace period.}
    restoration {The design lapsed on {dueOn, date}. You can ask for it to be restored until {lastDay, date}; the Controller may refuse.}
    other {The time to restore the design ended on {lastDay, date}. It cannot be registered again.}
  }`,
  'design.term.needsStart': 'Enter the filing date, which shows whether the design can still be extended',
  'design.term.tooLong': 'A design lasts 15 years at most, so this one ends by {latest, date}',
  'design.term.likely':
    'A design dated {start, date} runs until {first, date}, or until {extended, date} once it is extended. With a priority date, both dates are earlier.',

  'deadlines.design_priority_filing': 'File in India to keep the priority date',
  'deadlines.design_priority_filing.ifMissed':
    'The foreign date is lost, and anything published since then can bar the design.',
  'deadlines.design_priority_copy': 'File the certified copy of the foreign application',
  'deadlines.design_priority_copy.ifMissed': 'The application goes ahead without its priority date.',
  'deadlines.design_reply': 'Reply to examination report',
  'deadlines.design_reply.ifMissed': 'The application is treated as withdrawn.',
  'deadlines.design_in_order': 'Clear every objection',
  'deadlines.design_in_order.ifMissed':
    'The application is treated as abandoned, even if the time to reply has not run out.',
  'deadlines.design_appeal': 'Appeal to the High Court',
  'deadlines.design_appeal.ifMissed': 'The decision stands, unless the court excuses the delay.',

  'details.objection.design_not_new': 'The design may not be new',
  'details.objection.design_not_new.meaning':
    'The examiner finds it too close to known designs. The reply shows what the eye sees as different.',
  'details.objection.design_disclosed': 'The design may have been shown before filing',
  'details.objection.design_disclosed.meaning':
    'The examiner has found it in public before your date. The reply must show that it was another design, or that an exception applies.',
  'details.objection.not_a_design': 'The features may not count as a design',
  'details.objection.not_a_design.meaning':
    'Mechanisms, trademarks and works of art are left out. The reply shows that the look was chosen for the eye.',
  'details.objection.design_sheets': 'The pictures or statements need correcting',
  'details.objection.design_sheets.meaning':
    'A view is missing or unclear, or a statement needs rewording. Fresh sheets usually settle this.',
  'details.objection.design_class': 'The class or the article’s name needs correcting',
  'details.objection.design_class.meaning':
    'The examiner would name or class the product differently. An amendment usually settles this.',
} as const;
