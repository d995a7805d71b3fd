import { phrase } from '@mohar/domain/wording/phrase';
import { inTransaction, type Work } from '../platform/work';
import { mailAccountNotice } from './account-notices';
import { forgetWrongPasswords, hashPassword } from './passwords';
import { endSessions } from './sessions';
import { changeProfile } from './users';

/** Signs out every device but `sessionId`, and tells the account's address. */
export async function replacePassword(
  work: Work,
  { id, email, sessionId }: { id: string; email: string; sessionId?: string },
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(work, async (work) => {
    await changeProfile(work, id, { passwordHash });
    await forgetWrongPasswords(work, email);
    await endSessions(work, id, { except: sessionId });
    await mailAccountNotice(
      work,
      { id, email },
      phrase('account.passwordChanged.subject'),
      phrase('account.passwordChanged.text'),
    );
  });
}
