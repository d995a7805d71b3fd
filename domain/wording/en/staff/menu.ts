export const menu = {
  'menu.hint.Console': 'Your queue of matters',
  'menu.hint.Clients': 'Portfolios, imports and invitations',
  'menu.hint.Inbox': 'The Registry’s papers, read for you',
  'menu.hint.Tasks': 'What your team has asked of each other',
  'menu.hint.Hearings': 'Day by day, with times and links',
  'menu.hint.AssignedWatches': 'Marks and works that you watch',
  'menu.hint.LogoReview': 'New logos in the Journal',
  'menu.hint.Availability': 'When clients can book you',
  'menu.hint.Team': 'Paralegals, and cover for leave',
} as const;
