export const notices = {
  'takedown.name': 'Takedown notice',
  'takedown.addressee': 'To the platform',
  'takedown.step.review': 'Drafting',
  'takedown.step.filing': 'Sent',
  'takedown.step.office': 'Platform',
  'takedown.status.objected': 'Unresolved',
  'takedown.status.registered': 'Taken down',
  'takedown.status.refused': 'Not taken down',
  'takedown.applicationNo': 'Complaint number',
  'takedown.next.in_review':
    'Your expert is checking your evidence, and will send you the notice to approve.',
  'takedown.next.filed': 'The platform has been asked to remove the copy.',
  'takedown.next.objected': 'The copy is still online. Open this matter to choose what to do next.',
  'takedown.next.registered': 'The copy is gone. If it comes back, add new screenshots to your report.',
  'legal_notice.name': 'Legal notice',
  'legal_notice.addressee': 'To the seller',
  'legal_notice.step.review': 'Drafting',
  'legal_notice.step.filing': 'Sent',
  'legal_notice.step.office': 'Reply',
  'legal_notice.status.objected': 'Unresolved',
  'legal_notice.status.registered': 'Stopped',
  'legal_notice.status.refused': 'Not stopped',
  'legal_notice.applicationNo': 'Postal receipt number',
  'legal_notice.next.in_review':
    'Your expert is checking your evidence, and will send you the notice to approve.',
  'legal_notice.next.filed': 'The seller has been told to stop, and given a day by which to answer.',
  'legal_notice.next.objected': 'The seller has not stopped. Open this matter to choose what to do next.',
  'legal_notice.next.registered':
    'The copying has stopped. If it starts again, add new screenshots to your report.',

  'notice.status.filed': 'Sent',
  'notice.status.abandoned': 'Closed',
  'notice.step.outcome': 'Outcome',
  'notice.happened': `{status, select,
    submitted {The order is in}
    in_review {The notice is being prepared}
    info_needed {The notice is on hold}
    other {{name}}
  }`,
  'notice.expertNext.in_review':
    'Check the right and the evidence. Once the client has approved the draft, send it and record the day.',
  'notice.expertNext.filed': 'Record any answer, and check whether the copy is still there.',
  'notice.expertNext.objected': 'Advise the client on what is left. Close the matter if they go no further.',
  'notice.expertNext.registered': 'Make sure that any undertaking or confirmation is in the client’s vault.',
  'notice.waits.draft': 'Draft the notice, and send it to the client for approval.',
  'notice.draft': 'Draft the notice',
  'notice.waits.unanswered':
    '{reader, select, owner {Their time is up. If the copy is still there, you can take this further.} other {Their time is up. Check whether the copy is still there, and record what you find.}}',
  'notice.waits.recorded':
    '{reader, select, owner {You can take this further, or withdraw it and keep your evidence.} other {The client is choosing whether to take this further.}}',
  'notice.chooseNext': 'Choose the next step',
  'notice.withdraw.title': 'Nobody will follow this copy up',
  'notice.withdraw.message':
    'A notice that has gone out cannot be called back, and Mohar will not handle any answer to it. Your evidence stays in your report.',
  'story.needs.copy': '{what, select, other {The copy has not stopped. Choose the next step}}',

  'steps.dated.seen': 'Date it was checked',
  'steps.takedown_sent': 'Takedown notice sent',
  'steps.takedown_sent.meaning': 'The platform has been asked to remove the copy.',
  'steps.notice_sent': 'Legal notice sent',
  'steps.notice_sent.meaning':
    'The seller has been told to stop. If they contact you, agree to nothing and tell your expert.',
  'steps.notice_answered': 'Answer received',
  'steps.notice_answered.meaning': 'They have answered. Your expert will tell you what the answer means.',
  'steps.listing_removed': 'Copy taken offline',
  'steps.listing_removed.meaning':
    'The platform has blocked the copy. Your expert will check that it stays down.',
  'steps.notice_ignored': 'Notice ignored',
  'steps.notice_ignored.meaning':
    'Nothing was done in time, and the copy is still there. The notice now shows that they were warned.',
  'steps.notice_rejected': 'Demand refused',
  'steps.notice_rejected.meaning':
    'They have refused to act. Your expert can tell you how strong their reasons are.',
  'steps.listing_restored': 'Copy back online',
  'steps.listing_restored.meaning':
    'The platform has put the copy back. It may now take a court order to remove it.',
  'steps.suit_filed': 'Suit filed',
  'steps.suit_filed.meaning': 'The case is before a court, which can order the copying to stop.',
  'steps.court_order_served': 'Court order delivered',
  'steps.court_order_served.meaning': 'They now have the court’s order, and must obey it.',
  'steps.copy_stopped': 'Copying stopped',
  'steps.copy_stopped.meaning': 'The copy is gone. If it comes back, add new screenshots to your report.',

  'deadlines.setBy.notice': 'Set by the notice',
  'deadlines.copier_reply': 'Seller’s answer is due',
  'deadlines.copier_reply.ifMissed':
    'If the seller has neither answered nor stopped, the next step can be a court case.',
  'deadlines.platform_reply': 'Platform’s decision is due',
  'deadlines.platform_reply.ifMissed':
    'If the copy is still there, the next step can be a legal notice to the seller or a court case.',
  'deadlines.platform_blocking': 'Platform is due to block the copy',
  'deadlines.platform_blocking.ifMissed':
    'It has 36 hours from getting the notice. If the copy is still there, the next step can be a legal notice or a court case.',
  'deadlines.court_order': 'Get a court order to the platform',
  'deadlines.court_order.ifMissed': 'The platform may put the copy back.',
  'deadlines.platform_appeal': 'Appeal against the platform’s refusal',
  'deadlines.platform_appeal.ifMissed':
    'The Grievance Appellate Committee may no longer hear it. A court case is still possible.',
} as const;
