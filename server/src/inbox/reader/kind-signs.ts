import type { PaperKind } from '@mohar/domain/inbox/finding';
import { cue } from './paper-text';

/** Papers mention one another, so a name counts for much only as a title. What a paper does counts anywhere. */
export interface Signs {
  name: RegExp;
  does: RegExp;
  hints: RegExp[];
}

const DONE = '(?:is|has been|have been|was|stands) (?:hereby|accordingly|therefore|now|duly)?';
const hints = (...wordings: string[]): RegExp[] => wordings.map((wording) => cue(wording));

export const SIGNS = {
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
