export const menu = {
  'menu.general': 'General',
  'menu.portfolio': 'Portfolio',
  'menu.practice': 'Practice',
  'menu.explore': 'Explore',
  'menu.account': 'Account',

  'menu.hint.Renewals': 'Keep your rights in force',
  'menu.hint.News': 'Trademarks, copyright and patents',
  'menu.hint.More': 'Account, settings and help',
  'menu.hint.Profile': 'Name and contact details',
  'menu.hint.Password': 'For signing in by e-mail',
  'menu.hint.Devices': 'Where you are signed in',
  'menu.hint.Help': 'Answers, and how to reach us',
} as const;
