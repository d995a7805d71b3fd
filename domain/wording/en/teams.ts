export const teams = {
  'teams.cover.backwards': 'The last day cannot be before the first.',
  'teams.docket.noMatch': 'No deadline fits these filters',
  'teams.docket.clear': 'Show all deadlines',
} as const;
