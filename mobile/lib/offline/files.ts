import { eraseAccountRows, removeRow, withAccount } from './database';

/** Files picked without a connection, kept until they are uploaded. */
export const fileStore = {
  async put(id: string, bytes: Uint8Array): Promise<void> {
    await withAccount((database, accountId) =>
      database.runAsync('INSERT OR REPLACE INTO files (account_id, id, bytes) VALUES (?, ?, ?)', [
        accountId,
        id,
        bytes,
      ]),
    );
  },
  async get(id: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const row = await withAccount((database, accountId) =>
      database.getFirstAsync<{ bytes: Uint8Array<ArrayBuffer> }>(
        'SELECT bytes FROM files WHERE account_id = ? AND id = ?',
        [accountId, id],
      ),
    );
    return row?.bytes ?? null;
  },
  remove: (id: string): Promise<void> => removeRow('files', id),
  eraseAccount: (accountId: string): Promise<void> => eraseAccountRows(accountId, ['files']),
};
