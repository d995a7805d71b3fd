export const clients = {
  'clients.invitation.title': '{firm} has shared your portfolio with you',
  'clients.invitation.added':
    'The applications and registrations that they handle for you are now under Matters.',
  'clients.invitation.text':
    'You can now follow your applications and registrations in Mohar, and talk to your expert there. Sign up with your mobile number ending in {ending}, in the app or at {url}',
} as const;
