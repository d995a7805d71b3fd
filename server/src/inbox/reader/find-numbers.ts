import type { Right } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { asDigits } from './find-dates';
import { agreed, cue, type Found, gist, label, type PaperText } from './paper-text';

/** These allow for a scanner's slips. */
const SHAPES: Partial<Record<Right, RegExp>> = {
  trademark: /(?<!\d)(?:\d|(?<![A-Za-z])[Il])[\dOIl]{4,5}(?:\d|[Ol](?![A-Za-z]))(?!\d)/g,
  patent: /(?<![\dR])20\d{10}(?!\d)|\b\d{1,5} ?\/ ?(?:DEL|MUM|CHE|KOL)(?:NP)? ?\/ ?\d{4}/g,
  copyright: /\b\d{1,6} ?\/ ?\d{4} ?- ?C[O0] ?\/ ?[A-Z]{1,2}\b/g,
};

const NO = '(?:nos?|number|num|id)';
const THEIRS = label(
  `(?:earlier|cited|conflicting|prior|opponents?|associated with|similar to|identical (?:to|with)|conflicts with|(?:proprietor|owner|holder)s? of) (?:the|registered|trade|mark|tm|application|registration|under|bearing)* ${NO}?`,
  `(?:opposition|opp|rectification|receipt|certificate|international registration|serial|sl|temp ref|transaction|request|cbr|code|phone|tel|fax|(?<!ap)pin|(?<!be)rs|inr) ${NO}? (?:mum|del|kol|che|ahm|amd|bom|mas|cal)?`,
);
const APPLICATION = label(
  `(?:appl[a-z]{2,4}ion|appl?n?|diary) (?:ref)? (?:bearing|numbered)? ${NO}? (?:is)?`,
  'irdi (?:no)?',
);
const MARK = label(`(?:trade mark|tm|mark|registration|regn|under|bearing) ${NO}`, 'trade mark', 'tm');
const OPPOSED = label(
  `(?:opposes?|opposed|impugned|opposition (?:${NO} [a-z]{0,3} \\d+)? (?:to|against)) (?:the|your|registration|of|trade|mark|tm)* application ${NO}?`,
);
const HINDI_APPLICATION = /आवेदन (संख्या|सं|क्रमांक)[\s.:/-]*$/;
// Under the title "Certificate of Registration", this is the certificate's own number.
const BARE_NO = /^\W*no\W*\d+$/i;
const THEN_A_CLASS = cue('^(?:in)? class');

function usualShape(right: Right): RegExp {
  return new RegExp(RIGHTS[right].numbers.applicationNo.source.replace(/^\^|\$$/g, '\\b'), 'g');
}

export function findNumbers(paper: PaperText, right: Right): Found<string>[] {
  return paper.findAll(SHAPES[right] ?? usualShape(right)).map(({ value: [written], ...place }) => ({
    ...place,
    value: right === 'trademark' ? asDigits(written) : written.replaceAll(' ', '').replace('C0', 'CO'),
  }));
}

/** The number that the paper is about. Those from `citationsFrom` onwards count only if there is no other. */
export function chooseNumber(
  paper: PaperText,
  right: Right,
  citationsFrom: number = Infinity,
): Found<string> | undefined {
  const numbers = findNumbers(paper, right)
    .map((found) => ({
      ...found,
      lead: gist(paper.before(found)),
      heading: gist(paper.above(found).join('')),
    }))
    .filter(({ lead }) => !THEIRS.test(lead));
  const labelled = numbers.filter(
    (found) =>
      APPLICATION.test(found.lead) ||
      (MARK.test(found.lead) && !BARE_NO.test(paper.cellOf(found).text)) ||
      HINDI_APPLICATION.test(paper.before(found)),
  );
  // Six digits with no label are a postal code.
  const unlabelled = numbers.filter(({ value, start }) => value.length > 6 && start < citationsFrom);
  const [first] = labelled
    .filter(({ start }) => start < citationsFrom)
    .sort((a, b) => Number(APPLICATION.test(b.lead)) - Number(APPLICATION.test(a.lead)));
  return agreed(
    paper,
    // A notice of opposition can begin with the opponent's own applications.
    labelled.filter(({ lead, start }) => start < citationsFrom && OPPOSED.test(lead)),
    numbers.filter(({ value }) => value === first?.value),
    unlabelled.filter(({ heading }) => APPLICATION.test(heading) || MARK.test(heading)),
    unlabelled.filter((found) => THEN_A_CLASS.test(gist(paper.after(found)))),
    labelled.filter(({ lead }) => APPLICATION.test(lead)),
    // A bare "No." heads a certificate's or a letter's own number.
    unlabelled.filter((found) => right !== 'trademark' || !/(no\W*|[\d/-] ?)$/i.test(paper.before(found))),
  );
}

/** An application that the paper speaks of as it does of its own, so not one that it cites. */
export function findOtherApplication(
  paper: PaperText,
  right: Right,
  ownNumber: string,
  citationsFrom: number = Infinity,
): Found<string> | undefined {
  return findNumbers(paper, right).find((found) => {
    const lead = gist(paper.before(found));
    const isAnother = found.value !== ownNumber && found.start < citationsFrom && paper.isLegible(found);
    return isAnother && APPLICATION.test(lead) && !THEIRS.test(lead);
  });
}

export function findRegistrationNo(paper: PaperText, right: Right): Found<string> | undefined {
  const found = paper.capture(
    right === 'patent' ? /patent ?(?:no|number)\W{0,6}(\d{6,7})(?!\d)/i : /\b([A-Z]{1,2}-\d{3,7}\/\d{4})\b/,
  );
  return agreed(paper, found ? [found] : []);
}
