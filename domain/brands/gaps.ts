import { forgottenClasses } from '../classes/forgotten-classes';
import type { Day } from '../india/dates';
import type { TrademarkIntake } from '../intake/trademark';
import type { MatterSummary } from '../matters/contract';
import { isLost } from '../matters/status';
import { phrase } from '../wording/phrase';
import type { Phrased } from '../wording/worded';
import { MARK_FORMS, type MarkForm } from './brand-form';
import type { Gap } from './contract';
import { goodsFor } from './fill-classes';

type Mark = Pick<MatterSummary, 'niceClass' | 'isLogo' | 'status'> & { restorableUntil: Day | null };

export function formOf({ isLogo }: Pick<Mark, 'isLogo'>): MarkForm {
  return isLogo ? 'logo' : 'name';
}

/** What a new application would add. `marks` starts with the oldest, whose class is taken for the main one. */
export function gapsOf(marks: Mark[], applications: TrademarkIntake[], today: Day): Phrased<Gap>[] {
  // A mark that can still be renewed or restored needs that, and no new application.
  const standing = marks.filter(
    ({ status, restorableUntil }) => !isLost(status) && (restorableUntil ?? today) >= today,
  );
  const classes = [...new Set(marks.flatMap(({ niceClass }) => niceClass ?? []))];
  const forms = MARK_FORMS.filter((form) => form === 'name' || marks.some(({ isLogo }) => isLogo));
  const uncovered = forms.flatMap((form) =>
    classes.flatMap((niceClass) => {
      const fits = (mark: Mark): boolean => mark.niceClass === niceClass && formOf(mark) === form;
      const reason = phrase(marks.some(fits) ? 'brands.gap.lost' : `brands.gap.${form}`);
      return standing.some(fits) ? [] : { niceClass, form, reason };
    }),
  );
  const goods = applications.map(({ description }) => description).join('\n');
  const forgotten = forgottenClasses(classes, goods).map(({ niceClass, reason }) => ({
    niceClass,
    form: 'name' as const,
    reason,
  }));
  return [...uncovered, ...forgotten].map((gap) => ({
    ...gap,
    goods: goodsFor(gap.niceClass, applications),
  }));
}
