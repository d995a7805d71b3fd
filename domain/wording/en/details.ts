export const details = {
  'details.opponentAndNumber': '{opponent}, opposition no. {oppositionNo}',
  'details.oppositionNo': 'Opposition no. {oppositionNo}',
  'details.withOpponent': '{title} ({opponent})',
  'details.journalNo': 'Journal no. {journalNo}',
  'details.hearingTime': 'Time: {hearingTime}',
  'details.hearingPlace': 'Place: {hearingPlace}',
  'details.cited': '{count, plural, one {# earlier mark is cited} other {# earlier marks are cited}}',
  'details.objection.not_distinctive': 'The mark does not stand out',
  'details.objection.not_distinctive.meaning':
    'The examiner doubts that buyers would see it as one business’s brand. Showing that it is distinctive as a whole, or well known through use, can answer this.',
  'details.objection.descriptive': 'The mark describes what you sell',
  'details.objection.descriptive.meaning':
    'The examiner reads it as the kind, quality or origin of the goods. The usual answer is that it only hints at them.',
  'details.objection.customary': 'The mark is a common term in the trade',
  'details.objection.customary.meaning':
    'The examiner thinks that everyone in your trade uses these words. Proof that buyers link them with you can answer this.',
  'details.objection.prohibited': 'The mark may mislead or offend',
  'details.objection.prohibited.meaning':
    'The examiner thinks that it could deceive buyers, hurt feelings or use a protected name. Long use does not cure this, so the reply must meet the point itself.',
  'details.objection.shape': 'The mark is the shape of the goods',
  'details.objection.shape.meaning':
    'A shape that the goods need, or that gives them their value, cannot belong to one business.',
  'details.objection.similar_mark': 'The mark is too close to an earlier one',
  'details.objection.similar_mark.meaning':
    'The examiner thinks that buyers could confuse them. The reply shows how the marks or the goods differ, or that you used yours first.',
  'details.objection.well_known_mark': 'The mark is too close to a well-known one',
  'details.objection.well_known_mark.meaning':
    'A well-known mark is protected even for other goods. The reply must show that yours does not call it to mind.',
  'details.objection.specification': 'The goods or services need rewording',
  'details.objection.specification.meaning':
    'The list is too vague, or part of it belongs in another class. An amendment usually settles this.',
  'details.objection.not_new': 'The invention may not be new',
  'details.objection.not_new.meaning':
    'The examiner has found it in an earlier publication. The reply shows what differs, or narrows the claims.',
  'details.objection.obvious': 'The invention may be obvious',
  'details.objection.obvious.meaning':
    'The examiner thinks that a skilled person would have reached it from what was known. The reply shows the advance that it makes.',
  'details.objection.not_patentable': 'The subject may not be patentable',
  'details.objection.not_patentable.meaning':
    'The law leaves out some things, such as business methods and software by itself. The reply shows why yours is not one of them.',
  'details.objection.unclear': 'The description or claims are unclear',
  'details.objection.unclear.meaning':
    'The examiner wants the invention described or claimed more exactly. An amendment usually settles this.',
} as const;
