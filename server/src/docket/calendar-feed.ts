import { setImmediate as giveWay } from 'node:timers/promises';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import { calendarApi } from '@mohar/domain/docket/contract';
import { describeBasis, explainDeadline, readerOf } from '@mohar/domain/docket/wording';
import { addDays } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { registrationName } from '@mohar/domain/renewals/wording';
import ical, { type ICalEventData, ICalEventTransparency } from 'ical-generator';
import { hashToken, newToken } from '../accounts/tokens';
import type { Work } from '../platform/work';
import { listDocket } from './list-docket';

const MAX_EVENTS = 10_000;
const EVENTS_PER_PART = 25;
const REFRESH_SECONDS = 60 * 60;

export async function findFeed({ db }: Work, userId: string): Promise<{ createdAt: Date | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed ?? { createdAt: null };
}

export async function createFeed(
  { db, now }: Work,
  publicUrl: string,
  userId: string,
): Promise<{ url: string }> {
  const token = newToken();
  const feed = { tokenHash: hashToken(token), createdAt: now };
  await db
    .insertInto('calendarFeeds')
    .values({ userId, ...feed })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
  return { url: publicUrl + pathOf(calendarApi.feed, { params: { token } }) };
}

export async function revokeFeed({ db }: Work, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

function writeCalendar(events: ICalEventData[]): string {
  const prodId = { company: 'Mohar', product: 'Docket' };
  return ical({ name: 'Mohar deadlines', prodId, ttl: REFRESH_SECONDS, events }).toString();
}

/** The library folds lines slowly, so a long docket written in one go would hold up every other request. */
async function writeInParts(events: ICalEventData[]): Promise<string> {
  const [head = '', foot = ''] = writeCalendar([]).split(/(?=END:VCALENDAR)/);
  let body = '';
  for (let start = 0; start < events.length; start += EVENTS_PER_PART) {
    body += writeCalendar(events.slice(start, start + EVENTS_PER_PART)).slice(head.length, -foot.length);
    await giveWay();
  }
  return head + body + foot;
}

export async function writeFeed(work: Work, webUrl: string, token: string): Promise<string> {
  const user = await work.db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'role'])
    .where('tokenHash', '=', hashToken(token))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('calendar'));
  const reader = readerOf(user);
  const { items } = await listDocket(work, user, { limit: MAX_EVENTS });
  const events = items.map((entry) => {
    const { matter, renewBy } = entry;
    const day = renewBy ?? entry.dueOn;
    const facts = [
      !renewBy && explainDeadline(entry, reader),
      describeBasis(entry),
      matter.number && `No. ${matter.number}`,
      reader === 'expert' && `Client: ${matter.clientName}`,
    ];
    return {
      id: entry.id,
      stamp: work.now,
      // With no zone named, a day is read and written in UTC, so the server's own zone cannot shift it.
      start: day,
      end: addDays(day, 1),
      allDay: true,
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: `${entry.title}: ${registrationName(matter)}`,
      description: facts.filter(Boolean).join('\n'),
      url: webUrl + matterLink(matter.id),
    };
  });
  return writeInParts(events);
}
