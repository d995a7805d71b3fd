import { findDates, type FoundDate } from './find-dates';
import { cue, gist, label, type PaperText, textOfRow } from './paper-text';

export const OFFICES = 'mumbai|new delhi|delhi|kolkata|chennai|ahmedabad';

const IS = '(?:on|is|was|of|as|for|to|at)* (?:the|this)?';
const DATE = '(?:dated?|dt) (?:and time|time)?';
const SENDING = 'd[ei]spatch|issue|issuance|e?mail(?:ing)?|service|sending|communication';
const PAPER = '(?:examination)? (?:report|notice|letter|order|communication)';

/** What a date is, by the words just before it. The first that fits decides. */
const LABELS = {
  printing: label(
    `(?:print(?:ed|ing|out)?|download(?:ed)?|retrieved|accessed|viewed|saved|scanned|forwarded|copy issued) (?:${DATE})? ${IS}`,
  ),
  due: label(
    `(?:last|due|final) (?:date|day) [a-z]{0,70}`,
    `(?:on or before|not? later than|latest by|deadline|due|by|before|(?<!(?:adjourned|postponed|deferred))(?:till|until)) ${IS}`,
  ),
  asOn: label(`as (?:on|at) (?:${DATE})?`, 'status as of'),
  sealing: label(
    `(?:sealed|sealing|under (?:my|the) (?:hand and)? seal|seal (?:was)? affixed) [a-z]{0,60}`,
    `(?:date of grant|granted|grant date) ${IS}`,
  ),
  certificate: label(`certificate (?:no \\d+)? ${DATE} ${IS}`, 'date of certificate'),
  journal: label(
    `(?:journal|publication) (?:no|number)? \\d* ${DATE} ${IS}`,
    `(?:published|advertised) on`,
    'date of (?:publication|advertisement|journal)',
    'advertisement date',
  ),
  newHearing: label(
    `(?:adjourned|postponed|rescheduled|deferred|moved|shifted|refixed|preponed|advanced) (?:to|for|till|until) (?:the)?`,
    `(?:refixed|rescheduled|now [a-z]{0,40}) on (?:the)?`,
    `now (?:be|stands)? (?:fixed|listed|posted|scheduled) for (?:the)?`,
    `(?:new|next|revised|fresh|adjourned) (?:hearing date|date of (?:the)? hearing|date|hearing) ${IS}`,
  ),
  other: label(
    `(?:earlier|previous(?:ly)?|original(?:ly)?) (?:hearing|date|of|fixed|scheduled|listed)+ ${IS}`,
    `(?:application|appl?n?|filing|filling|priority|user?|registration|regn?|renewal|expiry|request|birth|inward|received) ${DATE} ${IS}`,
    '(?:amendment|reply|response|codification|affidavit|assignment|opposition|oppn) date',
    `date of (?:the)? (?:application|filing|filling|priority|(?:first)? user?|registration|renewal|expiry|request|opposition|pct) [a-z]{0,30}`,
    `(?:filed|applied|lodged|submitted|made|received|since|from|instead of|in (?:place|lieu) of|upto|expir(?:es?|ing)|user detail|as of (?:the)? (?:date)?|wef) ${IS}`,
  ),
  hearing: label(
    `hearing (?:${DATE}|day) ${IS}`,
    `(?:date|day) (?:and time|time)? (?:of|for|fixed for) (?:the)? hearing ${IS}`,
  ),
  sending: label(
    `date of (?:${SENDING}|or)+ ${IS}`,
    `(?:${SENDING}) ${DATE}`,
    `this ${PAPER} (?:is|was)? (?:issued|d[ei]spatched|sent|dated) ${IS}`,
  ),
  titled: label(
    `date of (?:the|this)? (?:${PAPER}|acceptance|examination)`,
    `(?:${PAPER}|receipt|acceptance) date`,
  ),
  sent: label(
    `(?:issued|d[ei]spatched|sent|e?mailed|served|signed|report generated) (?:(?:at|from) (?:${OFFICES})|by e?mail)? ${IS}`,
  ),
} satisfies Record<string, RegExp>;

/** `headed` follows a plain "Date:", `loose` unknown words and "Date:", and `alone` has a cell to itself. */
export type Sense = keyof typeof LABELS | 'headed' | 'loose' | 'quoted' | 'alone' | 'unlabelled';
export type SensedDate = FoundDate & { sense: Sense; lead: string };

const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\W*(the\s*)?$/i;
// Hindi after an English label, as a scan gives it.
const STRAY_LETTERS = /\/[^\t\n/:]{0,12}:\s*$/;
const FORMAT_HINT = /\(dd.mm.y+\)/i;
const DATE_WORD =
  /(?:da[tl]ed?|\bdt|दिनांक|दिनाँक|तारीख|तिथि)(?: ?(?:&|and) ?time)?[^a-z\d]*(?:(?:on|the|this)\s*)*$/i;
const OPENS_LABEL = new RegExp(String.raw`(^|[^a-z\s\u0900-\u097f]|दिनांक|[\t\n]|${OFFICES}) *$`, 'i');
const QUOTES_ANOTHER = label(
  '(?:your|reply|response|letter|report|notice|order|application|request|e?mail|affidavit|opposition|statement|form tm [a-z\\d]{1,2}) (?:(?:no|number)? \\d+)? (?:in class \\d+)? (?:dated|dt) (?:the)?',
  '(?:mark|tm|registration|patent) (?:no|number) \\d+ (?:in class \\d+)? (?:dated|dt) (?:the)?',
);
// A whole label such as "Evidence Date", unless its words are the sender's, which a scan can run into the label.
const NAMES_AN_EVENT =
  /(^|[\t\n])(?![a-z ]*(regist|marks?\b|office|india|controller|examiner))([a-z-]+ ){1,2}$/i;
const ENDS_IN_PROSE = /(\b[a-z]{3,} [^\t\n]*){2}$/;
const BROWSER_MARGIN =
  /https?:|\.aspx?\b|file:\/|about:blank|\bpage ?\d+ ?(of|\/) ?\d|(^| )\d\d?\/\d\d?( |$)/i;
// As American browsers and servers write it, with no leading zero.
const UNPADDED = /^(\d\/\d\d?|\d\d\/\d)\//;
const TWELVE_HOUR_STAMP = /^(, ?\d\d?:\d\d| ?\d\d?:\d\d:\d\d) ?[AP]M/;

function senseOfLabel(lead: string): Sense | undefined {
  const words = gist(lead);
  const labelled = (Object.keys(LABELS) as (keyof typeof LABELS)[]).find((sense) =>
    LABELS[sense].test(words),
  );
  const dateWord = DATE_WORD.exec(lead);
  if (!dateWord) return labelled;
  const opening = lead.slice(0, dateWord.index);
  const isInSentence =
    /^(dated|dt)/.test(dateWord[0]) || /\p{Script=Devanagari} (दिनांक|तारीख) *$/u.test(lead);
  // A label that opens its own cell owes nothing to the words of the cell before.
  if (!isInSentence && /(^|[\t\n])[^a-z\d]*$/i.test(opening)) return 'headed';
  if (labelled) return labelled;
  const quotes = QUOTES_ANOTHER.test(words) || (isInSentence && ENDS_IN_PROSE.test(opening));
  if (quotes && !/:\s*$/.test(lead)) return 'quoted';
  if (OPENS_LABEL.test(opening) && !(isInSentence && /\b(your|vide|refer\w* to)\b[^\n]*$/i.test(opening)))
    return 'headed';
  if (isInSentence) return 'quoted';
  return NAMES_AN_EVENT.test(opening) ? 'other' : 'loose';
}

function senseOf(paper: PaperText, date: FoundDate, lead: string): Sense {
  const cell = paper.cellOf(date);
  const written = paper.text.slice(date.start, date.end);
  const rowCount = paper.pages.find(({ number }) => number === cell.page)?.rows.length ?? 0;
  const fromEdge = Math.min(cell.row, rowCount - 1 - cell.row);
  const row = textOfRow(cell.neighbours);
  const opensRow = date.start === cell.neighbours[0]?.start;
  const isAlone = cue(`^(?:${OFFICES})? (?:the)? \\d* (?:am|pm)?$`).test(
    gist(cell.text.replace(written, '')),
  );
  const endsSentence = /\b(on|to|for)\s*$/.test(lead);
  if (fromEdge <= 1 && BROWSER_MARGIN.test(row)) return 'printing';
  if (UNPADDED.test(written) && (fromEdge === 0 || TWELVE_HOUR_STAMP.test(paper.after(date))))
    return 'printing';
  if (fromEdge === 0 && opensRow && isAlone && !endsSentence && !/:\s*$/.test(lead)) return 'printing';

  const over = paper.above(date).at(-1);
  const fromAbove = over && !/\d/.test(over) ? senseOfLabel(over) : undefined;
  const fromBefore = senseOfLabel(lead) ?? senseOfLabel(lead.replace(STRAY_LETTERS, ':'));
  const sense = opensRow ? (fromAbove ?? fromBefore) : (fromBefore ?? fromAbove);
  if (sense || !isAlone || endsSentence) return sense ?? 'unlabelled';
  return fromEdge === 0 || UNPADDED.test(written) ? 'printing' : 'alone';
}

/** Every date, with what it is the date of. `lead` is its sentence so far. */
export function senseDates(paper: PaperText): SensedDate[] {
  return findDates(paper).map((date) => {
    const sentence =
      paper
        .before(date)
        .split(/(?<=[a-z]{5}|\d{4})\.\s+(?=[A-Z])/)
        .at(-1) ?? '';
    const lead = sentence.replace(WEEKDAY, '').replace(FORMAT_HINT, '');
    return { ...date, lead, sense: senseOf(paper, date, lead) };
  });
}
