import { dayInIndia } from '@mohar/domain/india/dates';
import { isDated, isTooLate, type NeedKind } from '@mohar/domain/notifications/needs';
import { announce, type Hook, type Hooks } from '../platform/hooks';
import type { Work } from '../platform/work';
import type { Outgoing } from './outgoing';

const aboutToSend = (kind: NeedKind): Hook<{ keys: Set<string> }> => ({ name: `need.${kind}` });

/** Lets a feature say which needs are still open, so that a message that waited speaks only of those. */
export function followNeeds(
  hooks: Hooks,
  kind: NeedKind,
  findOpen: (work: Work, keys: string[]) => Promise<string[]>,
): void {
  hooks.on(aboutToSend(kind), async (work, { keys }) => {
    const open = new Set(await findOpen(work, [...keys]));
    for (const key of keys) if (!open.has(key)) keys.delete(key);
  });
}

/** The notices with only their open needs. Of two reminders of one date, the later stands. */
export async function keepOpenNeeds(work: Work, kind: NeedKind, notices: Outgoing[]): Promise<Outgoing[]> {
  const keys = new Set(notices.flatMap(({ needs }) => needs ?? []).map(({ key }) => key));
  if (keys.size > 0) await announce(work, aboutToSend(kind), { keys });
  const today = dayInIndia(work.now);
  const kept: Outgoing[] = [];
  for (const notice of notices.toReversed()) {
    const needs = notice.needs?.filter((need) => keys.has(need.key) && !isTooLate(need, today)) ?? [];
    for (const { key } of needs.filter(isDated)) keys.delete(key);
    if (needs.length > 0) kept.unshift({ ...notice, needs });
  }
  return kept;
}
