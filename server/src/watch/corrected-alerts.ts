import { dayInIndia } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Work } from '../platform/work';
import { correctedBy } from '../register/corrigenda';
import { isOpposed } from './alert-columns';
import { selectAlerts } from './find-alerts';
import { markWatchStale } from './find-watches';
import { type CorrectedAlert, NOTICE_COLUMNS } from './notices';

/** Earlier alerts, still open to opposition or opposed, whose application an import has a corrigendum to. */
export function findCorrectedAlerts(work: Work, importId: string): Promise<CorrectedAlert[]> {
  return selectAlerts(work)
    .select([...NOTICE_COLUMNS, 'expertId'])
    .where(sql<boolean>`alerts.application_no = any (${correctedBy(importId)})`)
    .where('runId', 'is distinct from', importId)
    .where((where) => where('opposeBy', '>=', dayInIndia(work.now)).or(isOpposed))
    .orderBy('similarity', 'desc')
    .execute();
}

export async function markCorrectedAlertsUnread(work: Work, importId: string): Promise<void> {
  for (const alert of await findCorrectedAlerts(work, importId)) {
    await work.db
      .updateTable('alerts')
      .set({ isUnread: true, readBy: [] })
      .where('id', '=', alert.id)
      .where('status', '<>', 'dismissed')
      .execute();
    await markWatchStale(work, alert);
  }
}
