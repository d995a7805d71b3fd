import { setImmediate as giveWay } from 'node:timers/promises';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { notFound } from '@mohar/domain/contract/refusal';
import { calendarApi, type DocketEntry } from '@mohar/domain/docket/contract';
import { describeBasis, explainDeadline, readerOf } from '@mohar/domain/docket/wording';
import { addDays } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { registrationName } from '@mohar/domain/renewals/wording';
import ICAL from 'ical.js';
import { hashToken, newToken } from '../accounts/tokens';
import type { Work } from '../platform/work';
import { listDocket } from './list-docket';

const MAX_EVENTS = 10_000;
const EVENTS_AT_A_TIME = 100;
const NAME = 'Mohar deadlines';
const HOURLY = 'PT1H';

// In jCal (RFC 7265), a property is its name, parameters, type and value.
const CALENDAR = [
  ['version', {}, 'text', '2.0'],
  ['prodid', {}, 'text', '-//Mohar//Docket//EN'],
  ['name', {}, 'unknown', NAME],
  ['x-wr-calname', {}, 'unknown', NAME],
  ['refresh-interval', {}, 'duration', HOURLY],
  ['x-published-ttl', {}, 'unknown', HOURLY],
];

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

function eventOf(
  entry: DocketEntry,
  reader: ReturnType<typeof readerOf>,
  webUrl: string,
  now: Date,
): unknown[] {
  const { matter, renewBy } = entry;
  const day = renewBy ?? entry.dueOn;
  const facts = [
    !renewBy && explainDeadline(entry, reader),
    describeBasis(entry),
    matter.number && `No. ${matter.number}`,
    reader === 'expert' && `Client: ${matter.clientName}`,
  ];
  const properties = [
    ['uid', {}, 'text', entry.id],
    ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
    ['dtstart', {}, 'date', day],
    ['dtend', {}, 'date', addDays(day, 1)],
    ['x-microsoft-cdo-alldayevent', {}, 'unknown', 'TRUE'],
    ['summary', {}, 'text', `${entry.title}: ${registrationName(matter)}`],
    ['transp', {}, 'text', 'TRANSPARENT'],
    ['description', {}, 'text', facts.filter(Boolean).join('\n')],
    ['url', {}, 'uri', webUrl + matterLink(matter.id)],
  ];
  return ['vevent', properties, []];
}

export async function writeFeed(work: Work, webUrl: string, token: string): Promise<string> {
  const user = await work.db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'role'])
    .where('tokenHash', '=', hashToken(token))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('calendar'));
  const { items } = await listDocket(work, user, { limit: MAX_EVENTS });
  const events = [];
  for (const entry of items) {
    events.push(eventOf(entry, readerOf(user), webUrl, work.now));
    // A long docket worded in one go would hold up every other request.
    if (events.length % EVENTS_AT_A_TIME === 0) await giveWay();
  }
  return ICAL.stringify(['vcalendar', CALENDAR, events]);
}
