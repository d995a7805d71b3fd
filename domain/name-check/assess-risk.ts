import type { PhrasedAdvice } from '../classes/contract';
import type { Ground } from '../grounds/warning';
import { isTooFewToJudge } from '../register/describe-coverage';
import { phrase, type Phrase } from '../wording/phrase';
import type { Risk, SimilarMark } from './report';
import { whyNotSearched } from './wording';
import type { Phrased } from '../wording/worded';

export interface Findings {
  niceClass: number;
  /** For the description of the goods. */
  advice: Pick<PhrasedAdvice, 'suggestions' | 'split'>;
  warnings: readonly Ground[];
  /** Null when no search could be made. */
  similarMarks: readonly SimilarMark[] | null;
  recordsLoaded: number;
}

interface Concern {
  level: 'high' | 'medium';
  reason: Phrase;
}

/** Evidence of use can cure these, but without it the objection is all but certain. */
const SURE_OBJECTIONS: readonly Ground['ground'][] = ['descriptive', 'laudatory', 'place_name'];

function concernOf({ ground, severity, title }: Ground): Concern {
  return {
    level: SURE_OBJECTIONS.includes(ground) ? 'high' : severity,
    reason: phrase('names.sentence', { clause: title }),
  };
}

function conflicts(similarMarks: readonly SimilarMark[]): Concern[] {
  return (['very_close', 'close', 'ended'] as const).flatMap((closeness) => {
    const [first, ...others] = similarMarks.filter((mark) => mark.closeness === closeness);
    if (!first) return [];
    const { mark, classes } = first;
    const values = {
      closeness,
      mark,
      count: classes.length,
      classes: classes.join(', '),
      others: others.length,
    };
    return {
      level: closeness === 'very_close' ? 'high' : 'medium',
      reason: phrase('names.risk.conflict', values),
    };
  });
}

function wrongClass({ niceClass, advice: { suggestions, split } }: Findings): Concern[] {
  const fits = (wanted: number): boolean =>
    suggestions.some((each) => each.niceClass === wanted && each.fit !== 'remote');
  if (split.filter((part) => fits(part.niceClass)).length > 1) {
    const classes = split.map((part) => part.niceClass).join(', ');
    return [{ level: 'medium', reason: phrase('names.risk.severalClasses', { classes }) }];
  }
  const [best] = suggestions;
  if (!best || fits(niceClass)) return [];
  return [
    {
      level: 'medium',
      reason: phrase('names.risk.wrongClass', { likely: best.niceClass, title: best.title, niceClass }),
    },
  ];
}

/** The best that a name can be is of lower risk, and only after a search of a fair part of the register. */
export function assessRisk(findings: Findings): Phrased<Risk> {
  const { warnings, similarMarks, recordsLoaded: records } = findings;
  const concerns = [
    ...new Map(warnings.map((warning) => [warning.ground, concernOf(warning)])).values(),
    ...conflicts(similarMarks ?? []),
    ...wrongClass(findings),
  ].sort((a, b) => Number(b.level === 'high') - Number(a.level === 'high'));
  const reasons = concerns.map(({ reason }) => reason);
  const level = concerns[0]?.level ?? 'unknown';
  if (!similarMarks)
    return {
      level,
      title: phrase('names.risk.unsearched', { level }),
      reasons: [...reasons, whyNotSearched(records)],
    };
  if (isTooFewToJudge(records) && level !== 'high')
    return {
      level,
      title: phrase('names.risk.barelySearched', { level }),
      reasons: [...reasons, phrase('names.risk.tooFew', { records })],
    };
  if (level !== 'unknown') return { level, title: phrase(`names.risk.${level}`), reasons };
  return {
    level: 'lower',
    title: phrase('names.risk.lowerInSearched'),
    reasons: [phrase('names.risk.noneFound', { records }), phrase('names.risk.stillPossible')],
  };
}
