import { calendarApi } from '@mohar/domain/docket/calendar-contract';
import { inLanguage } from '@mohar/domain/wording/current-language';
import { say, word } from '@mohar/domain/wording/phrase';
import { pathOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { DocketEntry } from '@mohar/domain/docket/contract';
import { describeBasis, explainDeadline, readerOf } from '@mohar/domain/docket/wording';
import { addDays } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { registrationName } from '@mohar/domain/renewals/wording';
import { type Phrased, worded } from '@mohar/domain/wording/worded';
import ICAL from 'ical.js';
import { hashToken, newToken } from '../accounts/tokens';
import { coverDue } from '../platform/access/members';
import { announce } from '../platform/hooks';
import type { Actor, Work } from '../platform/work';
import { listDocket } from './list-docket';

const MAX_EVENTS = 10_000;
const EVENTS_PER_READ = 200;
const HOURLY = 'PT1H';

// In jCal (RFC 7265), a property is its name, parameters, type and value.
const calendarNamed = (name: string): unknown[] => [
  ['version', {}, 'text', '2.0'],
  ['prodid', {}, 'text', '-//Mohar//Docket//EN'],
  ['name', {}, 'unknown', name],
  ['x-wr-calname', {}, 'unknown', name],
  ['refresh-interval', {}, 'duration', HOURLY],
  ['x-published-ttl', {}, 'unknown', HOURLY],
];

export async function findFeed(
  { db }: Work,
  { id: userId, accountId }: Actor,
): Promise<{ createdAt: Date | null }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where((where) => where.and({ userId, accountId }))
    .executeTakeFirst();
  return feed ?? { createdAt: null };
}

export async function createFeed(
  { db, now }: Work,
  publicUrl: string,
  { id: userId, accountId, sessionId }: Actor,
): Promise<{ url: string }> {
  const token = newToken();
  const feed = { tokenHash: hashToken(token), sessionId, createdAt: now };
  await db
    .insertInto('calendarFeeds')
    .values({ userId, accountId, ...feed })
    .onConflict((conflict) => conflict.columns(['userId', 'accountId']).doUpdateSet(feed))
    .execute();
  return { url: publicUrl + pathOf(calendarApi.feed, { params: { token } }) };
}

export async function revokeFeed({ db }: Work, userId: string, accountId: string): Promise<void> {
  await db
    .deleteFrom('calendarFeeds')
    .where((where) => where.and({ userId, accountId }))
    .execute();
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
    !renewBy && word(explainDeadline(entry, reader)),
    describeBasis(entry),
    matter.number && say('common.number', { number: matter.number }),
    reader === 'expert' && say('docket.feed.client', { name: matter.clientName }),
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
    .select(['id', 'role', 'accountId', 'language'])
    .where('tokenHash', '=', hashToken(token))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('calendar'));
  await announce(work, coverDue, null);
  const reader = readerOf(user);
  const language = reader === 'owner' ? user.language : null;
  const events: string[] = [];
  let cursor: string | null = null;
  // A long docket read or worded in one go would hold up every other request.
  do {
    const { items, next }: Page<Phrased<DocketEntry>> = await listDocket(work, user, {
      cursor,
      limit: EVENTS_PER_READ,
    });
    inLanguage(language, () => {
      for (const entry of worded(items))
        events.push(ICAL.stringify(eventOf(entry, reader, webUrl, work.now)));
    });
    cursor = next;
  } while (cursor && events.length < MAX_EVENTS);
  const calendar = calendarNamed(inLanguage(language, () => say('docket.feed.name')));
  return ICAL.stringify(['vcalendar', calendar, []]).replace('END:VCALENDAR', (end) => events.join('') + end);
}
