/** What the expert should know before moving a date. Only staff read these. */
export const EXTENSIONS = {
  fixedByAct: { words: 'The Registrar cannot extend this period (Trade Marks Act s.131).', mostMonths: 0 },
  formTmM: {
    words: 'The Registrar may allow one more month on Form TM-M (Trade Marks Rules r.109).',
    mostMonths: 1,
  },
  byController: {
    words: 'The Controller may allow up to six more months on Form 4 (Patents Rules r.138).',
    mostMonths: 6,
  },
  form4: { words: 'Form 4 buys up to three more months.', mostMonths: 3 },
  form4ForReply: { words: 'Form 4 buys up to three more months (Patents Rules r.24B(6)).', mostMonths: 3 },
  form18: {
    words: 'Form 18 buys up to three more months, if it is filed before the six end.',
    mostMonths: 3,
  },
};
