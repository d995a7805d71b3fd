import { PAPERS, unrequestedPapers } from '@mohar/domain/paperwork/papers';
import { lockMatterFor } from '../matters/find-matter';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { raiseRequests } from '../requests/raise-requests';
import { intakeOf } from './find-filing';
import { paperRequestsOf } from './matter-part';

export function requestPapers(work: Work, expert: Actor, matterId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const intake = intakeOf(await lockMatterFor(work, expert.id, matterId));
    const { requests } = await work.db
      .selectFrom('matters')
      .select((matter) => paperRequestsOf(matter).as('requests'))
      .where('id', '=', matterId)
      .executeTakeFirstOrThrow();
    const wanted = unrequestedPapers(intake, requests).map((paper) => ({ ...PAPERS[paper], paper }));
    if (wanted.length > 0) await raiseRequests(work, expert, matterId, wanted);
  });
}
