import { conflict } from '@mohar/domain/contract/refusal';
import { endSessions } from '../src/accounts/sessions';
import { changeUser } from '../src/accounts/users';
import { inTransaction, type Work } from '../src/platform/work';

/** A password is set with a mailed code, and no mail reaches `.example` (RFC 2606), so no person set these. */
function findMadeUpLogins({ db }: Work): Promise<{ id: string; email: string | null }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'like', '%.example')
    .where('passwordHash', 'is not', null)
    .orderBy('email')
    .execute();
}

export async function refuseMadeUpLogins(work: Work): Promise<void> {
  const logins = await findMadeUpLogins(work);
  if (logins.length === 0) return;
  throw conflict(
    'test_logins',
    `This database has been used by npm run dev, so it holds test logins whose password is public: ${logins.map(({ email }) => email).join(', ')}.
Set DATABASE_URL to a new database. If this one holds real clients, run: npm run ops -- close-test-logins`,
  );
}

/** Their numbers may be somebody's, so the accounts are closed as well as their passwords. Returns how many. */
export function closeMadeUpLogins(work: Work): Promise<number> {
  return inTransaction(work, async (work) => {
    const logins = await findMadeUpLogins(work);
    for (const { id } of logins) {
      await work.db.updateTable('experts').set({ takesNewWork: false }).where('userId', '=', id).execute();
      await changeUser(work, id, { removedAt: work.now, passwordHash: null });
      await endSessions(work, id);
    }
    return logins.length;
  });
}
