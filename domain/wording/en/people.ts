export const people = {
  'people.departed': 'Someone who has left',
  'people.accountChanged': 'You are now working in another account. Check which one, then try again.',
  'people.seatTaken':
    '{name} is already in this call, which has room for one person from each side. You can join once they leave.',
  'people.alreadyIn':
    '{name} is already in this account. To change what they may do, remove them and invite them again.',
  'people.tooMany':
    'An account can have {count, number} people besides its owner. Remove someone, or withdraw an invitation.',
  'people.tooManyAccounts': 'You can be in {count, number} accounts at most. Leave one first.',
  'people.wrongCode': 'That is not the code of this invitation. Ask {name} for it.',
  'people.ownerStays': 'The owner cannot be removed. They can hand the account on to a partner.',
  'people.handOn.notPartner': 'Only a partner can become the owner.',
  'people.handOn.hasOwn':
    '{name} keeps records or people in an account of their own, and two accounts cannot be merged. Choose another partner, or invite {name} on another number.',
  'people.invited.title': 'You have been invited to share an account',
  'people.invited.body': 'Open the invitation to see who sent it, and enter the code that they gave you.',
  'people.joined.title': '{name} has joined your account',
  'people.joined.body':
    '{inviter} invited them as {role, select, partner {a partner} other {an accountant}}. You can remove them under People.',
  'people.left.title': '{name} is no longer in your account',
  'people.left.body':
    '{isByThemselves, select, true {They chose to leave.} other {{remover} removed them.}} Everything that they added stays.',
  'people.removed.title': 'You are no longer in a shared account',
  'people.removed.body': 'Someone who manages it has removed you. Your own account is as you left it.',
  'people.handedOn.title': '{name} now owns the account',
  'people.handedOn.body':
    '{former} handed it on, and stays as a partner. This does not change who owns any right on the register.',

  'people.role.applicant': 'Owner',
  'people.role.partner': 'Partner',
  'people.role.accountant': 'Accountant',
  'people.role.expert': 'Expert',
  'people.role.paralegal': 'Paralegal',
  'people.role.accounts': 'Accounts',
  'people.role.admin': 'Admin',
  'people.roles':
    'A partner can do all that the owner can, except delete the account or remove the owner. An accountant sees only Spending and its invoices.',
  'people.title': 'People',
  'people.subtitle': 'Who shares this account',
  'people.alone': 'You are the only person in this account',
  'people.invite': 'Invite someone',
  'people.invite.name': 'Their name',
  'people.invite.phone': 'Their mobile number',
  'people.invite.role': 'Their role',
  'people.invite.submit': 'Create invitation',
  'people.sent.status': 'Invited',
  'people.sent.code': 'Their code is {code}',
  'people.sent.next':
    '{invitedBy} invited them as {role, select, partner {a partner} other {an accountant}}. Send them the code yourself. They sign in with this number and enter it by {expiresAt, date}.',
  'people.sent.copy': 'Copy invitation',
  'people.sent.copied': 'The invitation is copied. Paste it into a message to {name}.',
  'people.sent.text':
    '{invitedBy} has invited you to their account in the Mohar app. Sign in with {phone}, open the invitation and enter the code {code} by {expiresAt, date}.',
  'people.sent.withdraw': 'Withdraw',
  'people.remove': 'Remove',
  'people.remove.named': 'Remove {name}',
  'people.remove.title': 'Remove {name}?',
  'people.remove.message': 'They lose sight of this account at once. Everything that they added stays.',
  'people.handOn': 'Make owner',
  'people.handOn.title': 'Hand this account to {name}?',
  'people.handOn.message':
    'You become a partner, and only they can hand it back. Unpaid drafts do not move with it, so finish those first. Who owns each right on the register does not change.',
  'people.handOn.proof': 'We check that it is you before the account changes hands.',
  'people.onDeleting': 'The people with whom you share this account are removed from it.',
  'people.onDeleting.joined':
    'You leave {count, plural, one {the account that is} other {the # accounts that are}} shared with you.',

  'people.accounts.title': 'Switch account',
  'people.accounts.subtitle': 'Your own, and those shared with you',
  'people.accounts.standing':
    '{role, select, partner {You are a partner here} accountant {You are an accountant here} other {This is your own account}}',
  'people.accounts.current': 'Open now',
  'people.accounts.open': 'Open',
  'people.accounts.open.named': 'Open {name}',
  'people.accounts.oneAtATime':
    'You work in one account at a time, on all your devices. Nobody in one can see another.',
  'people.accounts.none': 'When someone invites your number into their account, the invitation appears here.',
  'people.leave': 'Leave',
  'people.leave.named': 'Leave {name}',
  'people.leave.title': 'Leave {name}?',
  'people.leave.message':
    'Everything that you added stays there, and you will need a new invitation to return.',
  'people.invitation.title': '{name} has invited you to their account',
  'people.invitation.partner':
    'As a partner you can follow its matters, chat with its experts and pay for work. Your own account stays private.',
  'people.invitation.accountant':
    'As its accountant you can see its spending and download its invoices. Your own account stays private.',
  'people.invitation.accept': 'Accept invitation',
  'people.invitation.decline': 'Decline',
  'people.invitation.askCode': 'Enter the six digits that {name} gave you.',
  'people.invitation.code': 'Invitation code',
  'people.invitation.join': 'Join the account',
  'people.bar.workingIn': 'You are in the account of {name}',
  'people.bar.switch': 'Switch',
  'people.bar.answer': 'Answer',
  'people.previewFrom': '{senderName}: {preview}',
  'people.callChangedBy': '{status, select, cancelled {Last changed by} other {Arranged by}}',
  'people.alertAnsweredBy':
    '{status, select, dismissed {Dismissed by} escalated {Taken up by} other {Restored by}}',

  'people.ask.name': 'Enter their name',
  'people.ask.role': 'Choose what they may do',
} as const;
