import { STEPS } from '@mohar/domain/docket/steps';
import type { PaperKind } from '@mohar/domain/inbox/finding';
import { type Right, RIGHT_NAMES } from '@mohar/domain/rights/names';
import { findNumbers } from './find-numbers';
import { cue, type Found, gist, type PaperText } from './paper-text';

/** Papers mention one another, so a name counts for much only as a title. What a paper does counts anywhere. */
interface Signs {
  name: RegExp;
  does: RegExp;
  hints: RegExp[];
}

const DONE = '(?:is|has been|have been|was|stands) (?:hereby|accordingly|therefore|now|duly)?';
const hints = (...wordings: string[]): RegExp[] => wordings.map((wording) => cue(wording));

const SIGNS = {
  status_page: {
    name: cue('e register', 'application status', 'status of (?:the)? (?:trade mark|application)'),
    does: cue('as on (?:date)? [a-z\\d]{0,60} status', 'status [a-z]{0,40} as on'),
    hints: hints(
      'tm applied for',
      'user detail',
      'valid upto',
      'certificate detail',
      'trade mark type',
      'not for legal use',
      'filing mode',
      'proprietor name',
    ),
  },
  certificate: {
    name: cue(
      'certificate of (?:registration|grant)',
      '(?:registration|patent|trade mark) certificate',
      'extracts? from the register',
    ),
    does: cue(
      'sealed at my',
      'certif(?:ied|y) that',
      `(?:mark|hereto) [a-z\\d]{0,30} has been (?:registered|entered) in the`,
      `patent ${DONE} granted`,
      `(?:registration certificate|certificate of registration) [a-z\\d]{0,40} ${DONE} (?:issued|enclosed|attached)`,
    ),
    hints: hints(
      'section 232',
      'sealed|sealing',
      'registration is for',
      'annexed hereto',
      'date of grant',
      'as of the date',
      'jno',
    ),
  },
  hearing_notice: {
    name: cue(
      'show cause (?:notice|hearing)',
      'hearing (?:notice|intimation|letter)',
      '(?:notice|intimation|adjournment) (?:of|for) (?:the)? (?:hearing|adjournment)',
      '^hearing',
    ),
    does: cue(
      `hearing [a-z\\d]{0,120} (?:${DONE}|will be) (?:re)? (?:fixed|scheduled|held|adjourned|appointed|posted|listed|postponed) [a-z]{0,60} \\d`,
      '(?:fixed|scheduled|listed|posted|set down|comes? up|taken up) for (?:a|show cause|final|virtual)* hearing',
      '(?:will be heard|will hear|hearing will take place|to appear|to attend|fixed a hearing) [a-z]{0,100} \\d',
      '(?:to a hearing|hearing (?:is|will be)) on (?:the)? [a-z]{0,9} \\d',
      '(?:hearing date|date (?:and time|time)? of hearing) (?:and time|time)? \\d',
    ),
    hints: hints(
      'take notice',
      'hearing officer',
      'video conferenc|virtual|webex',
      'show cause',
      'adjourn',
      'fail to (?:appear|attend)|non appearance',
    ),
  },
  examination_report: {
    name: cue(
      'exam(?:ination|iners?)? report',
      'report (?:of|on) (?:the)? examin',
      'provisional refusal',
      'office action',
      'statement of objections',
      '^fer$',
    ),
    does: cue(
      `${DONE} examined`,
      '(?:on|upon|after) examin(?:ation|ing)',
      '(?:have|has|having) examined',
      'open to objection',
      'examination report under sections? 12',
      '(?:mark|application|registration) is objected',
      'raises? (?:an|the)? objection',
      'following objections',
      'objections? (?:is|are) (?:hereby)? (?:raised|taken)',
      `examination report [a-z\\d]{0,60} ${DONE} (?:issued|enclosed|attached|generated|d[ei]spatched|sent)`,
    ),
    hints: hints(
      'tmr [a-z]{3,12} exm',
      'search report',
      'conflicting mark|cited mark',
      '(?:relative|absolute) grounds',
      'section (?:9|11)',
      'distinctive',
      'liable to be refused',
      'last date for filing',
      'inventive step',
    ),
  },
  counter_statement: {
    name: cue('counter statement'),
    does: cue('copy of (?:the|a) counter statement', 'applicant has filed (?:a|the|its) counter statement'),
    hints: hints('evidence in support of (?:the|your)? opposition', 'rule 45', 'section 213'),
  },
  opposition: {
    name: cue('notice of opposition', 'opposition notice', '^opposition'),
    does: cue(
      'copy of (?:the|a) notice of opposition',
      `${DONE} opposed`,
      'has opposed',
      'intention to oppose',
      'hereby opposes?',
      `opposition [a-z\\d]{0,80} ${DONE} (?:filed|received|lodged|entered)`,
      'has (?:filed|lodged|given) (?:an?)? (?:notice of)? opposition',
    ),
    hints: hints('opponent', 'counter statement', 'section 21', 'opposition (?:no|number)', 'form tm o'),
  },
  acceptance: {
    name: cue('acceptance'),
    does: cue(
      `(?:application|mark) [a-z\\d]{0,80} ${DONE} accepted`,
      'has accepted (?:the|your)',
      'accepted (?:for|and will be) (?:advertise|publi)',
      'ordered to be advertised',
    ),
    hints: hints('(?:will|shall) (?:now)? be (?:advertised|published)', 'section 20'),
  },
  advertisement: {
    name: cue('(?:notice|intimation) of (?:advertisement|publication)'),
    does: cue(`${DONE} (?:advertised|published) in (?:the)? (?:trade marks?)? journal`),
    hints: [],
  },
  formalities_notice: {
    name: cue(
      'formalit(?:y|ies) (?:check|chk)',
      '(?:deficiency|discrepancy) (?:letter|notice)',
      'notice of deficienc',
    ),
    does: cue('following (?:deficienc|discrepanc)', 'remedy the deficienc'),
    hints: hints('rule 31', 'formalit'),
  },
  refusal: {
    name: cue('refusal order', 'order of refusal'),
    does: cue(`(?:application|registration) [a-z\\d]{0,60} ${DONE} (?:refused|rejected)`),
    hints: hints(`${DONE} refused`, 'appeared|heard the', 'section 184'),
  },
  abandonment: {
    name: cue('abandonment'),
    does: cue(`${DONE} (?:treated as|deemed (?:to (?:be|have been))?)? abandoned`),
    hints: hints('no (?:reply|response) (?:has been|was)'),
  },
  renewal: {
    name: cue('renewal (?:certificate|intimation)', '(?:certificate|intimation) of renewal'),
    does: cue('(?:has been|stands|is hereby) renewed'),
    hints: hints('renewed for a (?:further)? period'),
  },
  receipt: {
    name: cue('^(?:e|filing|fee|payment|cash|official|cbr)* (?:receipt|acknowledge?ment)'),
    does: cue(
      'received (?:with thanks|a sum|the sum|an amount|a fee|rs)',
      'receipt (?:no|number)',
      'acknowledges? (?:the)? receipt',
    ),
    hints: hints('amount|fees? paid', 'rupees', 'transaction|payment mode', 'form tm a'),
  },
} satisfies Partial<Record<PaperKind, Signs>>;

const WEIGHTS = { title: 4, does: 4, hint: 1, mention: 1 };
const LEAST_SCORE = 4;
const TITLE_ROWS = 30;
const HEAD_LENGTH = 400;
const LONGEST_TITLE = 70;
const SUBJECT = /^.{0,12}?\b(sub(ject)?|re)\b ?[:.-]+/i;
const REFERS = /\b(ref|reference|your|this|within|receipt of|further to|if)\b/i;
/** The firm's own answer repeats the words of the paper that it answers. */
const OWN_ANSWER = cue(
  '^(?:reply|response|written submissions?) (?:to|in) (?:the)? (?:first)? (?:exam|show cause|hearing|fer|office)',
  '^request for adjournment',
);
/** What might happen is not what has happened. */
const CONDITION =
  /\b([il]f|unless|failing which|in case|otherwise|in default|should you|once|until)\b[^.]{0,300}/gi;

function isHeading(text: string): boolean {
  // Before a slash stands the Hindi, which a scan gives as stray letters.
  const isProse =
    (text.replace(/.*[^\d]\//, '').match(/\b[a-z]{4,}/g) ?? []).length > 2 || /[a-z]\.$/.test(text);
  return gist(text).length <= LONGEST_TITLE && /[A-Z]/.test(text) && !REFERS.test(text) && !isProse;
}

function titlesOf(paper: PaperText): Found<string>[] {
  return paper.rows
    .slice(0, TITLE_ROWS)
    .flat()
    .filter(({ text }) => SUBJECT.test(text) || isHeading(text))
    .flatMap(({ text, start }) =>
      text
        .replace(SUBJECT, '')
        .split('/')
        .map((part) => ({ value: gist(part), start, end: start + text.length })),
    );
}

export function judgeRight(paper: PaperText): Right {
  const words = gist(paper.text);
  const isOfMarks = cue('trade marks? (?:act|registry)').test(words);
  if (findNumbers(paper, 'copyright').length > 0 && !isOfMarks) return 'copyright';
  // Every letterhead names the Controller General of Patents, Designs and Trade Marks.
  const isPatent = cue(
    'patents? (?:act|office|rules|certificate|application|no)',
    'first examination report',
    'application (?:no|number) 20\\d{10}',
  ).test(words);
  if (isPatent && findNumbers(paper, 'patent').length > 0) return 'patent';
  const isUnderItsAct = (right: Right): boolean =>
    cue(`${right}s? (?:act|rules)`).test(words) && findNumbers(paper, right).length > 0;
  return (!isOfMarks && RIGHT_NAMES.find(isUnderItsAct)) || 'trademark';
}

export function judgeKind(paper: PaperText, right: Right): { kind: PaperKind; title?: Found<string> } {
  const words = gist(paper.text);
  const facts = gist(paper.text.replace(CONDITION, ''));
  const titles = titlesOf(paper);
  const [best, second] = (Object.entries(SIGNS) as [PaperKind, Signs][])
    .map(([kind, { name, does, hints }]) => {
      const title = titles.find(({ value }) => name.test(value));
      const score =
        (title ? WEIGHTS.title : Number(name.test(words)) * WEIGHTS.mention) +
        Number(does.test(facts)) * WEIGHTS.does +
        hints.filter((hint) => hint.test(words)).length * WEIGHTS.hint;
      return { kind, title, score };
    })
    .sort((a, b) => b.score - a.score);
  const answer = titles.find(
    ({ value, start }) => start < Math.max(HEAD_LENGTH, paper.text.length / 3) && OWN_ANSWER.test(value),
  );
  if (!best || best.score < LEAST_SCORE || best.score === second?.score) return { kind: 'unknown' };
  if (answer && !/\b(as|subject|caption|heading)\W*$/.test(paper.before(answer)))
    return { kind: 'unknown', title: answer };
  const isFirstReport =
    best.kind === 'examination_report' && STEPS.first_examination_report.tracks.includes(right);
  return { kind: isFirstReport ? 'first_examination_report' : best.kind, title: best.title };
}
