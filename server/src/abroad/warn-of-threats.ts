import type { ForeignFiling } from '@mohar/domain/abroad/contract';
import { type IndianMark, nameFiling, threatTo } from '@mohar/domain/abroad/foreign-filing';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { markMatterStale } from '../matters/change-matter';
import { lockMatter, type Matter } from '../matters/find-matter';
import { matterNotice } from '../matters/matter-notice';
import { notifyAll } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';

const firstOpposedOn = sql<Day | null>`(select min(happened_on) from docket_steps where matter_id = matters.id and step = 'opposed')`;

/** The living Madrid filings whose threat is not the one last told, each with its present one. */
async function findChanged({ db, now }: Work, matterId?: string): Promise<ForeignFiling[]> {
  const filings = await db
    .selectFrom('foreignFilings')
    .selectAll()
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('matters')
          .select([
            'matters.status',
            'docketStage',
            'expiresOn',
            'entered',
            firstOpposedOn.as('firstOpposedOn'),
          ])
          .whereRef('matters.id', '=', 'foreignFilings.matterId'),
      )
        .$castTo<IndianMark>()
        .as('mark'),
    )
    .where((where) => where.and({ route: 'madrid', ...(matterId && { matterId }) }))
    .where('status', '<>', 'ended')
    .execute();
  const today = dayInIndia(now);
  return filings.flatMap(({ mark, ...filing }) => {
    const threat = threatTo(filing, mark, today);
    return threat === filing.threat ? [] : { ...filing, threat };
  });
}

/** Tells the owner and the expert of a locked mark when a threat to its Madrid filings begins, changes or ends. */
export async function reviewThreats(work: Work, matter: Matter): Promise<void> {
  for (const { threat, ...changed } of await findChanged(work, matter.id)) {
    await work.db.updateTable('foreignFilings').set({ threat }).where('id', '=', changed.id).execute();
    const filing = nameFiling(changed);
    const title = phrase(threat ? 'abroad.threat.title' : 'abroad.threat.over.title', { filing });
    const body = threat ? phrase('abroad.threat.body', { threat }) : phrase('abroad.threat.over.body');
    await notifyAll(
      work,
      [matter.userId, matter.expertId].flatMap((userId) =>
        userId ? { ...matterNotice(matter, userId, title, body), mail: true } : [],
      ),
    );
    await markMatterStale(work, matter);
  }
}

/** A sweep, since a mark gets into trouble in many ways: a move, a step, an import, or a day going by. */
export async function warnOfThreats(work: Work): Promise<void> {
  for (const matterId of new Set((await findChanged(work)).map((filing) => filing.matterId)))
    await inTransaction(work, async (work) => reviewThreats(work, await lockMatter(work, matterId)));
}
