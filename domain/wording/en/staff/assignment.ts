export const assignment = {
  'assignment.barred.conflict':
    '{name} cannot take this, because it would set them against a person for whom they have acted. Choose another expert.',
  'assignment.barred.credential':
    '{name} is not qualified to act before the office for this kind of right. Choose another expert.',
  'assignment.holdsOtherRights':
    '{name} holds matters that this credential does not cover. Reassign those first.',
  'assignment.taken': 'This has meanwhile gone to {name}. To move it, close this and use Reassign.',
  'assignment.ended': 'This has meanwhile been withdrawn or refunded, so it needs no expert.',
  'assignment.nobodyMayAct.title': 'A paid matter has no expert who may take it',
  'assignment.nobodyMayAct.body':
    'Every expert who takes new work of this kind has a conflict of interest or lacks the credential for “{title}”. Assign it by hand, or add an expert.',
  'assignment.movedAway.title': 'Moved to another expert: {title}',
  'assignment.movedAway.body': '{name} has taken this over, so you no longer need to act on it.',
  'assignment.handOver.successor.title': 'You have taken over from {former}',
  'assignment.handOver.successor.body':
    'Their matters, watches and chats are now yours. Check what is due first.',
  'assignment.handOver.former.title': '{successor} has taken over your work',
  'assignment.handOver.former.body': 'Anything that is still yours remains in your console.',
  'assignment.authorisation.outdated':
    'The authorisation that the client signed names the former expert. Request a new one before you file anything.',
  'assignment.authorisation.title': 'A new authorisation is needed: {title}',
  'assignment.authorisation.many.title': '{count, number} of your new matters need a new authorisation',
  'assignment.authorisation.many.body':
    'Those that the clients signed name the former expert. Each matter’s Paperwork card lets you request a new one.',
  'assignment.review.admin.title': 'An opposition is waiting for your decision',
  'assignment.review.admin.body':
    'A client wants to oppose application {applicationNo}, which seems to belong to another client. The last day to oppose is {opposeBy, date}. Decide it under Conflicts on the operations desk.',
  'assignment.review.reassignFirst':
    '{name} handles the opposed application and has acted for the opponent. Reassign that application first.',
  'assignment.review.nobodyFree':
    'Every expert who takes new trademark work has acted for the other side. Add an expert, or decline.',
  'assignment.review.notNamesake':
    'This application is in a client’s own account, so the other side is not a namesake.',
  'assignment.review.decided':
    'A colleague has meanwhile {decision, select, declined {declined} other {accepted}} this. You can change that under All conflicts.',
} as const;
