export const provisions = {
  'provisions.law.trademark': 'Trade Marks',
  'provisions.law.patent': 'Patents',
  'provisions.law.copyright': 'Copyright',
  'provisions.law.design': 'Designs',
  'provisions.law.intermediaries': 'IT (Intermediary Guidelines)',
  'provisions.law.paris': 'Paris Convention',
  'provisions.law.pct': 'PCT',
  'provisions.part': '{unit, select, s {s.{number}} r {r.{number}} other {art.{number}}}',
  'provisions.act': '{law} Act {sections}',
  'provisions.rules': '{law} Rules {rules}',
  'provisions.actAndRules': '{law} Act {sections}, Rules {rules}',
  'provisions.treaty': '{law} {articles}',
} as const;
