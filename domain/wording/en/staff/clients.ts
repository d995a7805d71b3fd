export const clients = {
  'clients.title': 'Clients',
  'clients.subtitle': 'Everyone your team acts for',
  'clients.one': 'Client',
  'clients.search': 'Name, mark or number',
  'clients.standing':
    '{standing, select, all {All} uninvited {Not invited} invited {Invited} joined {On Mohar} other {Dates missing}}',
  'clients.matters': '{count, plural, =0 {No matters yet} one {# matter} other {# matters}}',
  'clients.undated': '{count, plural, one {# date missing} other {# dates missing}}',
  'clients.empty': 'No clients yet',
  'clients.empty.message': 'Import the sheet that your firm already keeps, or add one client by hand.',
  'clients.noMatch': 'No client matches',
  'clients.noMatch.message': 'Try part of a name, a mark or a number, or look under All.',
  'clients.import': 'Import a sheet',
  'clients.add': 'Add a client',
  'clients.add.message': 'They are sent nothing until you invite them.',
  'clients.change': 'Edit details',
  'clients.save': 'Save',
  'clients.name': 'Client’s name',
  'clients.phone': 'Mobile number',
  'clients.phone.hint': 'Once invited, whoever proves this number sees the client’s matters.',
  'clients.call': 'Call {phone}',
  'clients.email': 'E-mail address',
  'clients.addMatter': 'Add a matter',
  'clients.addMatter.message': 'An application or registration that the firm already handles.',
  'clients.noMatters': 'No matters yet',
  'clients.noMatters.message': 'Add an application or a registration that you handle for this client.',
  'clients.reference': 'No. {number} · {reference}',
  'clients.number': 'No. {number}',
  'clients.explain':
    '{standing, select, uninvited {They are sent nothing, not even reminders, until they are invited and join.} other {They find their portfolio when they sign up with this number. Reminders start then.}}',
  'clients.invite': '{standing, select, invited {Invite again} other {Invite to Mohar}}',
  'clients.invite.confirm': 'Invite',
  'clients.invite.title': 'Invite {name}?',
  'clients.invite.message': 'Whoever proves the number {phone} will see all of this client’s matters.',
  'clients.invited': 'The invitation is on its way',
  'clients.inviteAll.notice':
    'These clients get nothing from Mohar, not even reminders, until they are invited and join.',
  'clients.inviteAll': 'Invite {count, plural, one {# client} other {# clients}}',
  'clients.inviteAll.message':
    'Each gets a text message, and whoever proves that number will see that client’s matters.',
  'clients.inviteAll.done':
    'Invited {invited, plural, one {# client} other {# clients}}.{heldBack, plural, =0 {} one { # number is in another name, so open that client to check it.} other { # numbers are in other names, so open those clients to check them.}}',
  'clients.otherName.title': 'This number is in another name',
  'clients.otherName':
    'It belongs to the account of {other}. Go on only if you are sure that this is {name}, since they will see every matter at once.',
  'clients.cannotHold':
    'This number belongs to an account that cannot be given a portfolio. Please check it.',
  'clients.needsNumber': 'This client needs a mobile number before they can be invited.',
  'clients.justInvited': 'This client was invited within the last day. You can invite them again tomorrow.',
  'clients.noDesk': 'You are not on an expert’s team yet. Please ask your admin.',
  'clients.numberListed': 'Another client of the firm is listed under this number',
  'clients.nameListed':
    'The firm already has a client of this name. If this is someone else, give their own mobile number',
  'clients.numberHandled': 'The firm already handles this number in this class',
  'clients.keptElsewhere':
    'You share this client with {keeper}, whose team keeps their details until they join. Ask that team to make the change.',
  'clients.keepsOwnDetails': 'This client has joined Mohar, and keeps their own details now.',
} as const;
