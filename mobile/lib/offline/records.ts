import { createStore } from '../store';
import { removeRow, saveRow, withAccount } from './database';

/** The signed-in account's JSON records in one table on this device. */
export interface RecordStore<Body> {
  /** In the order in which they were first put. */
  list: () => Promise<Body[]>;
  get: (id: string) => Promise<Body | null>;
  put: (id: string, body: Body) => Promise<void>;
  remove: (id: string) => Promise<void>;
  subscribe: (onChange: () => void) => () => void;
}

const revisions = {
  cache: createStore(0),
  drafts: createStore(0),
  outbox: createStore(0),
  composer: createStore(0),
  cancellations: createStore(0),
  forms: createStore(0),
};

export function recordStore<Body>(table: keyof typeof revisions): RecordStore<Body> {
  const revision = revisions[table];
  const select = `SELECT body FROM ${table} WHERE account_id = ?`;
  return {
    list: async () => {
      const rows = await withAccount((database, accountId) =>
        database.getAllAsync<{ body: string }>(`${select} ORDER BY position`, [accountId]),
      );
      return (rows ?? []).map(({ body }) => JSON.parse(body));
    },
    get: async (id) => {
      const row = await withAccount((database, accountId) =>
        database.getFirstAsync<{ body: string }>(`${select} AND id = ?`, [accountId, id]),
      );
      return row && JSON.parse(row.body);
    },
    put: async (id, body) => {
      await saveRow(table, id, JSON.stringify(body));
      revision.set(revision.get() + 1);
    },
    remove: async (id) => {
      await removeRow(table, id);
      revision.set(revision.get() + 1);
    },
    subscribe: revision.subscribe,
  };
}
