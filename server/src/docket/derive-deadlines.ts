import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { isOwed } from '@mohar/domain/notifications/reminder-days';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { markMatterStale } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { announceMovedDates } from '../notifications/moved-dates';
import type { Derivation } from '../platform/derivations';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import type { DeadlineRow } from './find-deadlines';
import { lockDocket, recountQuietly } from './recount-docket';

const MATTERS_PER_BATCH = 20;

function readOpenDeadlines({ db }: Work, matterId: string): Promise<DeadlineRow[]> {
  return db
    .selectFrom('deadlines')
    .selectAll()
    .where('matterId', '=', matterId)
    .where('closedAt', 'is', null)
    .orderBy('dueOn')
    .forNoKeyUpdate()
    .$castTo<DeadlineRow>()
    .execute();
}

function describeChange(
  was: DeadlineRow | undefined,
  { title, dueOn, countedOn: after }: DeadlineRow,
): Phrase[] {
  if (!was) return [phrase('upgrade.deadlineStarted', { title, after: dueOn })];
  const before = was.countedOn;
  if (before === after) return [];
  return dueOn === was.dueOn
    ? [phrase('upgrade.overrideStands', { title, kept: dueOn, before, after })]
    : [phrase('upgrade.deadlineMoved', { title, before, after })];
}

function describeChanges(before: DeadlineRow[], after: DeadlineRow[], today: Day): Phrase[] {
  const runs = (deadline?: DeadlineRow): boolean =>
    Boolean(deadline && !deadline.isOption && !(deadline.lapses && deadline.dueOn < today));
  const ended = before.filter((was) => runs(was) && !after.some(({ id }) => id === was.id));
  return [
    ...after.flatMap((deadline) => {
      const was = before.find(({ id }) => id === deadline.id);
      return runs(was) || runs(deadline) ? describeChange(was, deadline) : [];
    }),
    ...ended.map(({ title, dueOn }) => phrase('upgrade.deadlineEnded', { title, before: dueOn })),
  ];
}

async function deriveFor(work: Work, matter: Matter): Promise<void> {
  const today = dayInIndia(work.now);
  await lockDocket(work, matter);
  const before = await readOpenDeadlines(work, matter.id);
  await recountQuietly(work, matter);
  const after = await readOpenDeadlines(work, matter.id);

  for (const deadline of after) {
    const remindOn = nextReminderDay(deadline, today);
    if (remindOn !== deadline.remindOn && !isOwed(deadline, today))
      await work.db.updateTable('deadlines').set({ remindOn }).where('id', '=', deadline.id).execute();
  }

  const changes = describeChanges(before, after, today);
  if (changes.length === 0) return;
  await announceMovedDates(work, { ...matter, about: matter.title, link: matterLink(matter.id) }, changes);
  await markMatterStale(work, matter);
}

export const deriveDeadlines: Derivation = async (work, cursor) => {
  const { items, next } = await readPage(
    work.db.selectFrom('matters').selectAll().forNoKeyUpdate(),
    { cursor, limit: MATTERS_PER_BATCH },
    { by: ['id'], direction: 'asc' },
  );
  for (const matter of items) await deriveFor(work, matter);
  return next;
};
