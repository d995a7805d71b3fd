import type { Day } from '@mohar/domain/india/dates';
import { lastDayToOppose } from '@mohar/domain/watch/opposition';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { readSteps } from '../docket/read-facts';
import { redateStep } from '../docket/write-step';
import { lockMatterFor } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { opposesAlert } from './alert-columns';
import { type AlertRow, selectAlerts } from './find-alerts';

function datesFrom(advertisedOn: Day): { advertisedOn: Day; opposeBy: Day } {
  return { advertisedOn, opposeBy: lastDayToOppose(advertisedOn) };
}

export function explainNewDate(advertisedOn: Day): Phrase {
  return phrase('alerts.redated.body', datesFrom(advertisedOn));
}

/** An opposition that was counted from the alert's former date moves to the new one. */
export async function redateOppositions(work: Work, before: AlertRow, advertisedOn: Day): Promise<void> {
  const ordered = selectAlerts(work)
    .select('alerts.id')
    .where('alerts.id', '=', before.id)
    .where(opposesAlert);
  const oppositions = await work.db
    .updateTable('matters')
    .set({ intake: sql`intake || ${toJson(datesFrom(advertisedOn))}` })
    .where(({ exists }) => exists(ordered))
    .where(sql`intake ->> 'advertisedOn'`, '=', before.advertisedOn)
    .returning('id')
    .execute();
  for (const { id } of oppositions) {
    const counted = (await readSteps(work, id)).find(
      ({ step, happenedOn }) => step === 'rival_advertised' && happenedOn === before.advertisedOn,
    );
    if (!counted) continue;
    const matter = await lockMatterFor(work, asAccount(before.userId), id);
    await redateStep(work, matter, null, counted, { step: counted.step, happenedOn: advertisedOn });
  }
}
