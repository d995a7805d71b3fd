import type { Step } from '@mohar/domain/docket/steps';
import { addDays, dayInIndia } from '@mohar/domain/india/dates';
import { requestPapers } from '@mohar/server/src/paperwork/request-papers';
import { apply, type DemoMatter, file, FULL_COVER, markRegistered, record } from '../acts/matters';
import { talk } from '../acts/talk';
import { daysAgo, type Stage, type Story } from '../stage';
import { addClient, type Client, nth } from './practice-clients';

type Event = Step | 'papers_requested' | 'filed' | 'registered';

interface Cohort {
  count: number;
  /** How many days ago its first and last matters were paid for. */
  paid: [oldest: number, newest: number];
  /** By days after payment, in order. */
  events: Partial<Record<Event, number>>;
}

const CLIENTS = 120;

// 400 live matters, and a few closed. The oldest unanswered examination reports are overdue.
const COHORTS: Cohort[] = [
  { count: 6, paid: [590, 500], events: { filed: 1, advertised: 250, registered: 400 } },
  {
    count: 12,
    paid: [450, 410],
    events: { filed: 1, examination_report: 200, reply_filed: 220, hearing_fixed: 405 },
  },
  { count: 40, paid: [365, 255], events: { filed: 1, advertised: 250 } },
  { count: 36, paid: [235, 201], events: { filed: 1, examination_report: 200 } },
  { count: 282, paid: [200, 5], events: { filed: 1 } },
  { count: 18, paid: [12, 2], events: { papers_requested: 1 } },
  { count: 12, paid: [3, 1], events: {} },
];

const HEARING_NOTICE_DAYS = 48;

const QUESTIONS = [
  'Is there any news from the Registry?',
  'We are printing new boxes. Can we put ™ on them?',
  'Our office has moved. Do you need the new address?',
  'क्या हम इस नाम से बिक्री शुरू कर सकते हैं?',
];

function happen(stage: Stage, matter: DemoMatter, event: Event, number: string): Promise<void> {
  switch (event) {
    case 'papers_requested':
      return requestPapers(stage, matter.expert, matter.id, stage.server.settings.seller);
    case 'filed':
      return file(stage, matter, number);
    case 'registered':
      return markRegistered(stage, matter, number);
    case 'hearing_fixed':
      return record(stage, matter, event, { fixedFor: addDays(dayInIndia(stage.now), HEARING_NOTICE_DAYS) });
    default:
      return record(stage, matter, event);
  }
}

async function* life(
  stage: Stage,
  client: Client,
  serial: number,
  age: number,
  events: Cohort['events'],
): Story {
  const time = `${10 + (serial % 8)}:${10 + (serial % 49)}`;
  yield daysAgo(stage, age, time);
  const matter = await apply(stage, client.markNumbered(serial), {
    owner: client.owner,
    expert: stage.people.busyExpert,
    covers: serial % 4 === 0 ? [] : FULL_COVER,
  });
  for (const [event, day] of Object.entries(events)) {
    yield daysAgo(stage, age - day, time);
    await happen(stage, matter, event as Event, String(9_300_000 + serial * 613));
  }
  if (serial % 29 !== 10) return;
  yield daysAgo(stage, 1, time);
  yield* talk(stage, matter, [['owner', nth(QUESTIONS, serial)]], 'unread');
}

export async function busyPractice(stage: Stage, oneIn: number): Promise<Story[]> {
  const clients: Client[] = [];
  while (clients.length < CLIENTS) clients.push(await addClient(stage, clients.length));
  return COHORTS.flatMap(({ count, paid: [oldest, newest], events }) =>
    Array.from({ length: count }, (_, index) => ({
      events,
      age: Math.round(oldest - ((oldest - newest) * index) / (count - 1)),
    })),
  )
    .map(({ age, events }, serial) => life(stage, nth(clients, serial), serial, age, events))
    .filter((_, serial) => serial % oneIn === 0);
}
