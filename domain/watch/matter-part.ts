import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import type { MatterSummary } from '../matters/contract';
import { distinctClasses, WATCH_KINDS, type WatchKind } from './contract';

/** What this feature adds to the reply for Matter detail. */
export const watchOnMatter = shape({
  /** Those on this mark or work. An expert also gets the client's others that are assigned to them. */
  watches: reply.list(
    shape({ id: reply.id, subject: reply.text, endsOn: reply.day, newAlerts: reply.number }),
  ),
});
export type WatchOnMatter = InferType<typeof watchOnMatter>;

/** Undefined for a matter that holds nothing to watch. */
export function watchKindOf({ type, kind }: Pick<MatterSummary, 'type' | 'kind'>): WatchKind | undefined {
  return kind === 'application' ? WATCH_KINDS.find((watchable) => watchable === type) : undefined;
}

/** A watch shows on every matter with the same mark, so it starts with the class of each that is alive. */
export function classesToWatch(matter: MatterSummary, others: readonly MatterSummary[]): number[] {
  const sameMark = others.filter(
    (other) =>
      watchKindOf(other) === watchKindOf(matter) &&
      other.title.toLowerCase() === matter.title.toLowerCase() &&
      other.status !== 'abandoned' &&
      other.status !== 'refused',
  );
  return distinctClasses([matter, ...sameMark].flatMap(({ niceClass }) => niceClass ?? []));
}
