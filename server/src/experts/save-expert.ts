import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Expert, expertsApi } from '@mohar/domain/experts/contract';
import { addUser } from '../accounts/users';
import { inTransaction, type Work } from '../platform/work';
import { findExpert } from './find-experts';

export function addExpert(work: Work, body: InputOf<typeof expertsApi.add>['body']): Promise<Expert> {
  const { credential, credentialNo, services, takesNewWork, ...person } = body;
  return inTransaction(work, async (work) => {
    const { id } = await addUser(work, { ...person, role: 'expert' });
    await work.db
      .insertInto('experts')
      .values({ userId: id, credential, credentialNo, services, takesNewWork })
      .execute();
    return findExpert(work, id);
  });
}

export async function changeExpert(
  work: Work,
  expertId: string,
  practice: InputOf<typeof expertsApi.change>['body'],
): Promise<Expert> {
  const expert = await findExpert(work, expertId);
  await work.db.updateTable('experts').set(practice).where('userId', '=', expertId).execute();
  return { ...expert, ...practice };
}
