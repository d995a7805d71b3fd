import type { ClassSuggestion } from '../classes/contract';
import { nameClasses } from '../classes/nice-classes';
import type { GroundWarning } from '../grounds/warning';
import { counted } from '../wording/counted';
import type { Closeness, Risk, SimilarMark } from './report';
import { whyNotSearched } from './wording';

export interface Findings {
  niceClass: number;
  /** For the description of the goods. */
  suggestions: readonly ClassSuggestion[];
  warnings: readonly GroundWarning[];
  /** Null when no search could be made. */
  similarMarks: readonly SimilarMark[] | null;
  recordsLoaded: number;
}

interface Concern {
  level: 'high' | 'medium';
  reason: string;
}

const CONFLICTS: readonly (Concern & { closeness: Closeness })[] = [
  { closeness: 'very_close', level: 'high', reason: 'It is very close to' },
  { closeness: 'close', level: 'medium', reason: 'It could be confused with' },
  { closeness: 'ended', level: 'medium', reason: 'A mark that is not in force may still be in use:' },
];

const TITLES: Record<Risk['level'], string> = {
  high: 'High risk',
  medium: 'Some risk',
  lower: 'Lower risk in what was searched',
  unknown: 'Risk unknown',
};

function conflicts(similarMarks: readonly SimilarMark[]): Concern[] {
  return CONFLICTS.flatMap(({ closeness, level, reason }) => {
    const [first, ...others] = similarMarks.filter((mark) => mark.closeness === closeness);
    if (!first) return [];
    const classes = nameClasses(first.classes);
    const where = classes ? ` in ${classes.toLowerCase()}` : '';
    const more = others.length > 0 ? ` and ${counted(others.length, 'other mark')}` : '';
    return { level, reason: `${reason} “${first.mark}”${where}${more}.` };
  });
}

function wrongClass({ niceClass, suggestions }: Findings): Concern[] {
  const [best] = suggestions;
  if (!best || suggestions.some((each) => each.niceClass === niceClass && each.fit !== 'remote')) return [];
  const reason = `The description reads like class ${best.niceClass} (${best.title}) rather than class ${niceClass}.`;
  return [{ level: 'medium', reason }];
}

/** The best that a name can be is of lower risk, and only after a search. */
export function assessRisk(findings: Findings): Risk {
  const { warnings, similarMarks, recordsLoaded } = findings;
  const concerns = [
    ...warnings.map(({ title }): Concern => ({ level: 'high', reason: `${title}.` })),
    ...conflicts(similarMarks ?? []),
    ...wrongClass(findings),
  ];
  const reasons = [...new Set(concerns.map(({ reason }) => reason))];
  const level = concerns[0]?.level ?? (similarMarks ? 'lower' : 'unknown');
  if (!similarMarks) {
    const title = `${TITLES[level]}${level === 'unknown' ? ':' : ', and'} conflicts were not searched`;
    return { level, title, reasons: [...reasons, whyNotSearched(recordsLoaded)] };
  }
  if (level === 'lower') {
    reasons.push(
      `No one else’s close mark was found among ${counted(recordsLoaded, 'record')}.`,
      'A mark outside those records, or a name used without registration, can still stand in the way.',
    );
  }
  return { level, title: TITLES[level], reasons };
}
