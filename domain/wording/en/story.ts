export const story = {
  'story.stage.replied': 'Replied',
  'story.stage.heard': 'Heard',
  'story.stage.accepted': 'Accepted',
  'story.stage.advertised': 'Advertised',
  'story.stage.opposed': 'Opposed',
  'story.stage.cleared': 'Opposition over',
  'story.stage.contested': 'Under challenge',
  'story.status': 'Status: {status}',
  'story.step.paid': 'Payment',
  'story.step.journal': 'Journal',
  'story.step.opposition': 'Opposition',
  'story.step.outcome': 'Decision',
  'story.step.provisional.filing': 'Provisional',
  'story.step.provisional.office': 'Complete',
  'story.title': 'Where it stands',
  'story.next': 'What happens next',
  'story.happened': `{status, select,
    submitted {The order is in}
    in_review {Being prepared for filing}
    info_needed {Filing is on hold}
    filed {Filed with the office}
    registered {{name} by the office}
    refused {{name} by the office}
    abandoned {No longer going ahead}
    other {{name}}
  }`,
  'story.hearingPassed':
    'The hearing was set for {day, date}. {reader, select, owner {Your expert will tell you how it went.} other {Record whether it was held or adjourned.}}',
  'story.unopposed':
    'The four months for opposing are over, and no opposition has reached us. {reader, select, owner {The Registry can now register the mark.} other {Check the register for the certificate.}}',
  'story.stillOpposed':
    'This opposition is over, but {count, plural, one {another still stands} other {# others still stand}}. The mark cannot be registered until every one has ended.',
  'story.renewalPaid':
    'You have paid for its renewal. Your expert files it, and the new dates will show here.',
  'story.waits.requests':
    '{reader, select, owner {Your expert can go on once you have sent {count, plural, one {the document} other {the # documents}} below.} other {You can go on once every request is answered or cancelled.}}',
  'story.waits.amendment.pending':
    '{reader, select, owner {Your expert has changed some details. Please check them below.} other {The client has yet to approve your changes.}}',
  'story.waits.amendment.change_asked':
    '{reader, select, owner {You have asked for a change, and your expert is looking at it.} other {The client has asked for a change. Settle it before you file.}}',
  'story.waits.offer':
    '{reader, select, owner {Your expert has suggested an add-on. You can pay for it or decline it below.} other {The client has yet to answer your offer.}}',
  'story.openCompletion': 'Open the complete specification',
  'story.fileCompletion': 'File the complete specification',
  'story.openCertificate': 'Open the certificate',
  'story.nothingToDo': 'There is nothing for you to do. We will tell you as soon as that changes.',
  'story.pastHearing.title': 'Hearing',
  'story.pastHearing.when': 'Awaiting the outcome',
  'story.otherDeadlines': 'Other deadlines',
  'story.mayBeEarlier': 'May be earlier',
  'story.deadlines': 'Deadlines',
  'story.objection.title': 'Why the examiner objects',
  'story.objection.ground': '{ground} ({provision})',
  'story.objection.cited':
    '{count, plural, one {The earlier mark that is cited} other {The # earlier marks that are cited}}',
  'story.cited.number': 'No. {number}',
  'story.cited.class': '{niceClass, select, 99 {Several classes} other {Class {niceClass}}}',
  'story.oppositions.title': '{count, plural, one {Who opposes it} other {# oppositions}}',
  'story.oppositions.unnamed': 'Opposition of {day, date}',
  'story.oppositions.latest': '{step}, {day, date}',
  'story.oppositions.stands': 'Ongoing',
  'story.oppositions.ended': 'Ended',
  'story.hearing.join': 'Open the hearing link',
  'story.folded.title': 'Application and payments',
  'story.folded.entered': 'Details on record',
  'story.folded.actions': 'More you can do',
  'story.field.hearingTime': 'Time',
  'story.field.hearingPlace': 'Place',
  'story.needs.title': 'Needs you',
  'story.needs.more': '{count, plural, one {One more matter needs you} other {# more matters need you}}',
  'story.needs.date': 'Enter the missing date for no. {what}, so that we can warn you of its deadline',
  'story.needs.request': 'Send your expert a document: {what}',
  'story.needs.amendment': '{what, select, other {Check and approve your expert’s changes}}',
  'story.needs.version': '{what, select, other {Read and approve your expert’s draft}}',
  'story.needs.description': '{what, select, other {Describe your invention for your expert}}',
  'story.needs.offer': 'Pay for or decline an add-on: {what}',
  'story.needs.payment': 'Pay for the step “{what}”, so that your expert can do it',
  'story.needs.deadline': '{what}',
  'story.needs.by': 'By {day, date} · {left}',
  'story.upload.unsent': 'Not sent yet',
  'story.upload.send': 'Send this document',
  'story.upload.pageOf': '{label}, page {page} of {pages}',
  'story.upload.numbered': '{role}, {position} of {count}',
} as const;
