import { toLatinDigits } from '@mohar/domain/india/digits';
import type { RegisterStatus } from '@mohar/domain/portfolio/register-status';

export type StatusMeaning = RegisterStatus | 'lapsed' | 'unclear';

// Proceedings that a right has come through, or that leave it standing while they run.
const HARMLESS =
  /\b(opposition|objection|rectification|cancellation|revocation)s?( was| were)? (withdrawn|dismissed|abandoned|rejected|refused|waived)\b|\bafter (opposition|objection|hearing|appeal)\b/g;
const UPKEEP = /\b((renewal|rectification) (is )?(due|pending|filed|applied( for)?)|due for renewal)\b/g;
const REGISTERED =
  /^((trade ?mark|patent|copyright|protection) )?(registered|regd|reg|registred|renewed|granted|in ?force|restored|protected|पंजीकृत|®)( |$)/;
// What may stand beside such a word. Anything else, such as "struck off", could undo it.
const DETAIL =
  /^(\d+(st|nd|rd|th)?|(jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)(r?uary|ch|il|e|y|ust|ember|ober)?|may|trade(mark)?|mark|patent|copyright|protection|in|force|active|live|valid|and|on|from|since|till|until|up|to|upto|for|years?|class|with|disclaimer|certificate|issued|received)$/;
// Agents' lists give these to pending applications too.
const ALIVE = /^(active|live|valid)$/;
const LAPSED = /\b(expired|lapsed|ceased|not renewed)\b/;
// What may happen, has not happened, or happened to something other than the application.
const NOT_PLAIN =
  /\?|\b(to be|likely|may|might|will|if|risk|not|no|never)( \w+){0,3} (abandon|refus|reject|withdr|remov|cancel|oppos|object|accept|hearing)|\b(renewal|review|appeal|restoration|request|amendment|extension|hearing|reply)( \w+)? (refus|reject|withdr|abandon|cancel|allow)|set aside|\brevived\b|\b(by us|we opposed)\b/;
const DONE = '(has been |was |is )?(filed|submitted|sent|done)';

/** The first that fits. Endings come first and then the latest stage, since people write a history in one cell. */
const STAGES: [RegisterStatus, RegExp][] = [
  ['withdrawn', /withdr[ae]w/],
  ['abandoned', /abandon|\babnd\b/],
  ['refused', /refus|reject/],
  ['invalid', /invalid/],
  ['removed', /remov|expunge|struck off|\bdead\b|inactive/],
  ['cancelled', /cancel|revok|surrender/],
  [
    'counter_statement_filed',
    RegExp(
      `\\b(counter( ?statement)?|cs) ${DONE}|evidence stage|oppos.*(evidence|hearing)|(evidence|hearing).*oppos`,
    ),
  ],
  ['advertised', /opposition (period|window)|open (for|to) opposition/],
  ['opposed', /\boppos|counter ?statement/],
  ['advertised_before_acceptance', /\badv\w* bef\w* acc|^aba$/],
  [
    'accepted',
    /accepted.*(await|pending|to be|not yet)|(await\w*|pending|ready)( for)? (advert|journal)|to be advertised/,
  ],
  ['pending', /await\w* (publication|request|rfe)|not (yet )?published/],
  ['advertised', /adverti[sz]ed|\badvt?d\b|published|journal/],
  ['accepted', /accepted/],
  ['reply_filed', RegExp(`(reply|response).* ${DONE}.*await|await.*(reply|response) ${DONE}`)],
  ['show_cause_hearing', /hearing|show ?cause/],
  [
    'reply_filed',
    RegExp(
      `(reply|response|mis ?r)( to (the )?(exam\\w*( report)?|objection|f?er))? ${DONE}|(?<!not |not yet |be )\\breplied\\b`,
    ),
  ],
  ['formalities_failed', /formalit\w* (chk |check )?(fail|object)/],
  ['formalities_passed', /formalit\w* (chk |check )?(pass|ok|clear)/],
  [
    'marked_for_exam',
    /marked for exam|(await\w*|under|pending|in|ready)( for)? exam|exam\w*( report)? (awaited|pending|requested)|(rfe|rq) filed/,
  ],
  ['exam_report_issued', /exam\w* report|\bf?er (issued|received)|^(fer|examined)$/],
  ['objected', /object|(reply|response) (due|pending|to be filed|not filed)/],
  ['vienna_codification', /vienna/],
  ['sent_back_to_edp', /\bedp\b/],
  ['sent_to_pras', /\bpras\b/],
  ['new_application', /^(new|fresh)( appl\w*| filing)?$/],
  [
    'pending',
    /^((tm|trade ?mark|patent|application|registration) )?(pending|filed|applied( for)?|awaited|(under|in) (process|progress))( registration)?$|^(unregistered|not (yet )?(registered|granted))$/,
  ],
];

/** Only words known to mean registered count as that, and whatever could be read two ways is unclear. */
export function meaningOfStatus(status: string, hasRegistrationDate: boolean): StatusMeaning {
  const written = toLatinDigits(status)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}®?]+/gu, ' ');
  const words = written.replace(UPKEEP, 'registered').replace(HARMLESS, '').trim();
  if (NOT_PLAIN.test(words)) return 'unclear';
  const isRegistered = REGISTERED.test(words) || (hasRegistrationDate && ALIVE.test(words));
  const [stage] = STAGES.find(([, pattern]) => pattern.test(words)) ?? [];
  if (stage) return isRegistered || (stage === 'opposed' && words !== written.trim()) ? 'unclear' : stage;
  if (LAPSED.test(words)) return 'lapsed';
  const isUnderstood = words.split(/ +/).every((word) => REGISTERED.test(word) || DETAIL.test(word));
  if (!isRegistered || !isUnderstood) return 'unclear';
  return /rectification (is )?(filed|pending|applied)/.test(written) ? 'rectification_filed' : 'registered';
}
