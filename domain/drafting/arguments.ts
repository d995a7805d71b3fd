import type { CitedMark } from '../docket/step-details';
import type { Objection } from '../docket/objections';
import { type Argument, ARGUMENTS } from './argument-names';
import type { CaseFile } from './case-file';
import { compareCitation } from './compare-citation';

const ABSOLUTE: Objection[] = ['not_distinctive', 'descriptive', 'customary'];
const RELATIVE: Objection[] = ['similar_mark'];

function citations({ report }: CaseFile): CitedMark[] {
  return report?.cited ?? [];
}

export function unlikeMarks(file: CaseFile): CitedMark[] {
  return citations(file).filter((cited) => {
    const { looksSame, soundsSame } = compareCitation(file.mark, cited);
    return cited.mark && !looksSame && !soundsSame;
  });
}

export function marksForOtherGoods(file: CaseFile): CitedMark[] {
  return citations(file).filter(
    (cited) => file.mark.goods && cited.goods && !compareCitation(file.mark, cited).sharesGoods,
  );
}

export function marksFiledAfterUse(file: CaseFile): CitedMark[] {
  const { firstUsedOn } = file.mark;
  return citations(file).filter(({ filedOn }) => firstUsedOn && filedOn && firstUsedOn < filedOn);
}

function wasUsedBeforeFiling({ mark: { firstUsedOn, filedOn } }: CaseFile): boolean {
  return Boolean(firstUsedOn && filedOn && firstUsedOn < filedOn);
}

interface Plea {
  answers: Objection[];
  /** Left out where no recorded fact could contradict it. */
  holds?: (file: CaseFile) => boolean;
}

const PLEAS: Record<Argument, Plea> = {
  whole_mark: { answers: ABSOLUTE },
  suggestive: { answers: ['descriptive'] },
  device: { answers: ABSOLUTE, holds: ({ mark }) => mark.isLogo },
  acquired: { answers: ABSOLUTE, holds: wasUsedBeforeFiling },
  disclaimer: { answers: ['descriptive', 'customary'] },
  dissimilar: { answers: RELATIVE, holds: (file) => unlikeMarks(file).length > 0 },
  other_goods: { answers: RELATIVE, holds: (file) => marksForOtherGoods(file).length > 0 },
  common_part: { answers: RELATIVE, holds: ({ report }) => Boolean(report?.coexisting.length) },
  earlier_use: { answers: RELATIVE, holds: (file) => marksFiledAfterUse(file).length > 0 },
  concurrent_use: { answers: RELATIVE, holds: wasUsedBeforeFiling },
  consent: { answers: RELATIVE },
};

/** The first of the report's grounds that it answers. */
export function groundOf(argument: Argument, { report }: CaseFile): Objection | undefined {
  const { answers } = PLEAS[argument];
  return report?.grounds.find((ground) => answers.includes(ground));
}

/** Those that answer a ground which was raised, and that the facts allow. */
export function openArguments(file: CaseFile): Argument[] {
  return ARGUMENTS.filter((argument) => {
    const { holds } = PLEAS[argument];
    return groundOf(argument, file) && (holds?.(file) ?? true);
  });
}
