import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { findUserBy } from '@mohar/server/src/accounts/users';
import type { Server } from '@mohar/server/src/build-server';
import { inTransaction, takeLock, type Work } from '@mohar/server/src/platform/work';
import { catchUpQuietly } from './catch-up';
import { DEMO_PEOPLE } from './logins';
import { addPeople, findPeople } from './people';
import { daysAgo, play } from './stage';
import { busyPractice } from './stories/busy-practice';
import { consultations } from './stories/consultations';
import { copyright, halfDescribedInvention, patent } from './stories/copyright-and-patent';
import { design } from './stories/design';
import { movingIn } from './stories/moving-in';
import { news } from './stories/news';
import { post } from './stories/post';
import { clientNumber } from './stories/practice-clients';
import { register } from './stories/register';
import { fortyMarks, outsideRegistrations } from './stories/registrations';
import { teams } from './stories/teams';
import { TRADEMARKS } from './stories/trademarks';
import { transfers } from './stories/transfers';

const DAYS_OF_HISTORY = 600;

function rewind(work: Work): Work & { today: Day } {
  const today = dayInIndia(work.now);
  return { ...work, today, now: daysAgo({ today }, DAYS_OF_HISTORY) };
}

/** Adds the logins and replays their made-up past through the real use cases, in one transaction. */
export function addDemoDataOnce(server: Server): Promise<void> {
  return inTransaction(server.beginWork(), async (work) => {
    await takeLock(work, 'demo-data');
    if (await findUserBy(work, 'email', DEMO_PEOPLE.admin.email)) return;
    const stories = [
      register,
      news,
      ...TRADEMARKS,
      copyright,
      patent,
      design,
      halfDescribedInvention,
      consultations,
      outsideRegistrations,
      fortyMarks,
      movingIn,
      teams,
      transfers,
      post,
    ];
    const stage = { ...rewind(work), server, people: await addPeople(rewind(work)) };
    await play(
      stage,
      stories.map((story) => story(stage)),
    );
    await catchUpQuietly(work);
  });
}

/** Follows `addDemoDataOnce`, and takes far longer. A test can keep just one matter in `oneIn`. */
export function addBusyPracticeOnce(
  server: Server,
  { oneIn = 1, signal }: { oneIn?: number; signal?: AbortSignal } = {},
): Promise<void> {
  return inTransaction(server.beginWork(), async (work) => {
    await takeLock(work, 'demo-data');
    const people = await findPeople(work);
    if (!people || (await findUserBy(work, 'phone', clientNumber(0)))) return;
    const stage = { ...rewind(work), server, people };
    await play(stage, await busyPractice(stage, oneIn), signal);
    await catchUpQuietly(work);
  });
}
