import type { ForeignFiling } from '@mohar/domain/abroad/contract';
import { nameFiling } from '@mohar/domain/abroad/foreign-filing';
import { nextReminderDay } from '@mohar/domain/docket/reminders';
import { addMonths, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { markMatterStale } from '../matters/change-matter';
import { lockMatter, type Matter } from '../matters/find-matter';
import { keepSummaries } from '../matters/keep-summaries';
import { inTransaction, type Work } from '../platform/work';
import { findForeignFilings } from './find-filings';

const LEAD_MONTHS = 6;

function horizon({ now }: Work): Day {
  return addMonths(dayInIndia(now), LEAD_MONTHS);
}

/** For its last months, a foreign renewal or a PCT's national phase is a deadline of the locked Indian matter. */
export async function docketRenewal(work: Work, matter: Matter, filing: ForeignFiling): Promise<void> {
  const { db, now } = work;
  const { id: foreignFilingId, renewsOn, status } = filing;
  const dueOn = status !== 'ended' && renewsOn && renewsOn <= horizon(work) ? renewsOn : null;
  await db
    .deleteFrom('deadlines')
    .where('foreignFilingId', '=', foreignFilingId)
    .where('countedOn', 'is distinct from', dueOn)
    .execute();
  if (dueOn) {
    const due = filing.route === 'pct' ? 'nationalPhase' : 'renewal';
    const title = phrase(`abroad.${due}`, { filing: nameFiling(filing) });
    await db
      .insertInto('deadlines')
      .values({
        foreignFilingId,
        matterId: matter.id,
        ownerId: matter.userId,
        title,
        basis: phrase(`abroad.${due}.basis`),
        ifMissed: phrase(`abroad.${due}.ifMissed`),
        party: 'owner',
        countedOn: dueOn,
        remindOn: nextReminderDay({ dueOn, party: 'owner', rule: null }, dayInIndia(now)),
      })
      .onConflict((listed) =>
        listed.column('foreignFilingId').where('foreignFilingId', 'is not', null).doUpdateSet({ title }),
      )
      .execute();
  }
  await keepSummaries(work, [matter.id]);
  await markMatterStale(work, matter);
}

export async function docketNearRenewals(work: Work): Promise<void> {
  const near = await work.db
    .selectFrom('foreignFilings')
    .select('matterId')
    .distinct()
    .where('status', '<>', 'ended')
    .where('renewsOn', '<=', horizon(work))
    .where(sql<boolean>`not exists (select from deadlines where foreign_filing_id = foreign_filings.id)`)
    .execute();
  for (const { matterId } of near) {
    await inTransaction(work, async (work) => {
      const matter = await lockMatter(work, matterId);
      for (const filing of await findForeignFilings(work, [matterId]))
        await docketRenewal(work, matter, filing);
    });
  }
}
