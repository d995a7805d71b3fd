import { isDeepStrictEqual } from 'node:util';
import { toJson } from './database';
import type { Work } from './work';

/** The work of an admin's request for a change. Transactions carry the request along with the rest. */
export interface AdminWork extends Work {
  adminRequest?: { adminId: string; action: string; path: string; isLogged?: boolean };
}

function fieldsUnlike(record: object | null, other: object | null): ReturnType<typeof toJson> | null {
  if (!record) return null;
  const theirs: Record<string, unknown> = { ...other };
  const unlike = Object.entries(record).filter(([field, value]) => !isDeepStrictEqual(value, theirs[field]));
  return toJson(Object.fromEntries(unlike));
}

/**
 * When an admin asked for this work, logs the fields that differ. Call it in the change's transaction, with views
 * that hold no secret. `about` names the user whose purge must empty the entry.
 */
export async function logChange(
  { db, now, adminRequest }: AdminWork,
  before: object | null,
  after: object | null,
  { about }: { about?: string | null } = {},
): Promise<void> {
  if (!adminRequest) return;
  const { adminId, action, path } = adminRequest;
  const change = { before: fieldsUnlike(before, after), after: fieldsUnlike(after, before) };
  await db
    .insertInto('adminActions')
    .values({ adminId, action, path, ...change, aboutId: about, at: now })
    .execute();
  adminRequest.isLogged = true;
}
