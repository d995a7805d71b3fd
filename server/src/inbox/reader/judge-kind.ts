import { STEPS } from '@mohar/domain/docket/steps';
import type { PaperKind } from '@mohar/domain/inbox/finding';
import type { Right } from '@mohar/domain/rights/names';
import { type Signs, SIGNS } from './kind-signs';
import { cue, type Found, gist, type PaperText } from './paper-text';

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
