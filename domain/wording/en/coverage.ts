export const coverage = {
  'coverage.noIssue': 'No whole issue of the Trade Marks Journal is among them.',
  'coverage.empty.title': 'No register data has been loaded yet',
  'coverage.empty': 'Nothing has been searched, so finding no match says nothing about other marks.',
  'coverage.behind': 'Later issues have not been loaded.',
  'coverage.notLive': 'This is not the Registry’s live register.',
  'coverage.issue': 'They include Trade Marks Journal issue {latest}.',
  'coverage.issues': 'They include Trade Marks Journal issues {first} to {latest}.',
  'coverage.gaps': 'Missing issues: {issues}.',
  'coverage.manyGaps': 'Missing issues: {issues} and earlier ones.',
  'coverage.inPart': 'Issues loaded only in part: {issues}.',
  'coverage.updated': 'Last updated on {at, date}.',
  'coverage.title': 'We search {entries, plural, one {# trademark record} other {# trademark records}}',
} as const;
