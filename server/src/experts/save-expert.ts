import type { InputOf } from '@mohar/domain/contract/endpoint';
import { invalidFields } from '@mohar/domain/contract/refusal';
import type { Expert, expertsApi } from '@mohar/domain/experts/contract';
import { say } from '@mohar/domain/wording/phrase';
import { addUser } from '../accounts/users';
import { logChange } from '../platform/admin-log';
import { inTransaction, type Work } from '../platform/work';
import { findExpert, lockExpert } from './find-experts';
import { barsAtDesk } from './may-act';

export function addExpert(work: Work, body: InputOf<typeof expertsApi.add>['body']): Promise<Expert> {
  const { credential, credentialNo, services, takesNewWork, ...person } = body;
  return inTransaction(work, async (work) => {
    const { id } = await addUser(work, { ...person, role: 'expert' });
    await work.db
      .insertInto('experts')
      .values({ userId: id, credential, credentialNo, services, takesNewWork })
      .execute();
    const expert = await findExpert(work, id);
    await logChange(work, null, expert);
    return expert;
  });
}

async function requireQualified({ db }: Work, { id, name }: Expert): Promise<void> {
  const unfit = barsAtDesk(id)
    .select('threadId')
    .where((where) => where.and({ expertId: id, reason: 'credential' }));
  const { threadId } = await db.selectNoFrom(unfit.limit(1).as('threadId')).executeTakeFirstOrThrow();
  if (threadId) throw invalidFields({ credential: say('assignment.holdsOtherRights', { name }) });
}

export function changeExpert(
  work: Work,
  expertId: string,
  practice: InputOf<typeof expertsApi.change>['body'],
): Promise<Expert> {
  return inTransaction(work, async (work) => {
    const before = await lockExpert(work, expertId);
    const after = { ...before, ...practice };
    if (Object.keys(practice).length > 0)
      await work.db.updateTable('experts').set(practice).where('userId', '=', expertId).execute();
    if (after.credential !== before.credential) await requireQualified(work, after);
    await logChange(work, before, after);
    return after;
  });
}
