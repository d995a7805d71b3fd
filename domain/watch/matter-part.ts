import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import type { MatterSummary } from '../matters/contract';
import { isLost, type MatterNature } from '../matters/status';
import { standInTitle } from '../renewals/registration';
import { RIGHTS } from '../rights/rights';
import { distinctClasses, type WatchKind } from './contract';

/** What this feature adds to the reply for Matter detail. */
export const watchOnMatter = shape({
  /** Those on this mark or work. An expert also gets the client's others that are assigned to them. */
  watches: reply.list(
    shape({
      id: reply.id,
      subject: reply.text,
      endsOn: reply.day,
      newAlerts: reply.number,
      /** False for the client's other watches, on which the expert can also log an alert. */
      isOfMatter: reply.flag,
    }),
  ),
});
export type WatchOnMatter = InferType<typeof watchOnMatter>;

/** Undefined for a matter that holds nothing to watch. */
export function watchKindOf({ right, kind }: MatterNature): WatchKind | undefined {
  return (kind === 'application' && RIGHTS[right].watchedAs) || undefined;
}

/** Empty when the matter does not say what its mark or work is called. */
export function subjectToWatch(matter: MatterSummary | undefined): string {
  return matter && matter.title !== standInTitle(matter) ? matter.title : '';
}

/** A watch shows on every matter with the same mark, so it starts with the class of each that is alive. */
export function classesToWatch(matter: MatterSummary, others: readonly MatterSummary[]): number[] {
  const sameMark = others.filter(
    (other) =>
      watchKindOf(other) === watchKindOf(matter) &&
      other.title.toLowerCase() === matter.title.toLowerCase() &&
      !isLost(other.status),
  );
  return distinctClasses([matter, ...sameMark].flatMap(({ niceClass }) => niceClass ?? []));
}
