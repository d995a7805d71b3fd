export const inbox = {
  'inbox.action.registered': 'Registered or granted',
  'inbox.action.renewed': 'Renewed',
  'inbox.action.receipt': 'Filing receipt',
  'inbox.action.file_only': 'Another paper, only to be filed',
  'inbox.fromCauseList': 'From the Registry’s cause list.',
  'inbox.tooManyPages': 'This PDF has more than {most} pages. Add only the pages that matter.',
  'inbox.tooManyScans': 'This PDF has more than {most} scanned pages. Add it in parts.',
  'inbox.letter.ask': 'Got a letter from the office?',
  'inbox.letter.hint': 'Photograph its first page, and Mohar tells you what it means and by when to act.',
  'inbox.letter.read': 'Letter',
  'inbox.letter.reading': 'Reading your letter…',
  'inbox.letter.kept': 'The letter is kept in your vault. Check the dates against it.',
  'inbox.letter.dated': 'The letter is dated {day, date}.',
  'inbox.letter.unknown': 'We could not tell what this letter is',
  'inbox.letter.unknown.meaning':
    'Photograph its first page again, lying flat in good light, or ask an expert. Many letters allow only one month to act.',
  'inbox.letter.otherNumber': 'This letter is about application {number}, which is not this one.',
  'inbox.letter.noDate':
    'We could not read its dates for certain, so we cannot say by when to act. Photograph it again, or ask an expert today.',
  'inbox.letter.registered':
    'Your right is registered. Keep this certificate safe. There is nothing to answer.',
  'inbox.letter.renewed': 'The office has renewed your registration. There is nothing to answer.',
  'inbox.letter.receipt': 'The office has received your form and its fee. There is nothing to answer.',
} as const;
