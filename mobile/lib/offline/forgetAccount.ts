import { currentSession, endSession } from '../api/session';
import { eraseFileCopies } from '../files/deviceFiles';
import { ACCOUNT_TABLES, eraseAccountRows } from './database';
import { fileStore } from './files';

/** Leaves the account and wipes all that this device holds of it. Name it if its session may have ended. */
export async function forgetAccount(
  accountId: string | undefined = currentSession.get()?.user.id,
): Promise<void> {
  await Promise.all([
    endSession('signed_out'),
    accountId && eraseAccountRows(accountId, ACCOUNT_TABLES),
    accountId && fileStore.eraseAccount(accountId),
  ]);
  eraseFileCopies();
}
