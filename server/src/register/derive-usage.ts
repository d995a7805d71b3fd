import { setImmediate as giveWay } from 'node:timers/promises';
import { type CountedPart, countUsage, type WordInUse } from '@mohar/domain/similarity/count-usage';
import { spellingsIn } from '@mohar/domain/similarity/read-words';
import { ownerKey } from '@mohar/domain/similarity/usage';
import { sql } from 'kysely';
import type { Database } from '../platform/database';
import type { Derivation } from '../platform/derivations';
import { registerCoverage } from './register-coverage';
import { NO_CLASS } from './search-keys';

/** The newest marks stand for the rest, which bounds the work and keeps counts comparable as the register grows. */
const MOST_MARKS_COUNTED = 200_000;
const MARKS_PER_READ = 2000;
const GROWTH_BEFORE_RECOUNT = 1.02;
const STEPS_PER_TURN = 200;

async function readWordsByClass(db: Database): Promise<Map<number, WordInUse[]>> {
  const byClass = new Map<number, WordInUse[]>();
  const newest = db
    .selectFrom('registerEntries')
    .select(['applicationNo', 'mark', 'classes', 'proprietor'])
    .orderBy('applicationNo', 'desc')
    .limit(MARKS_PER_READ);
  for (let read = 0, page = newest; read < MOST_MARKS_COUNTED; read += MARKS_PER_READ) {
    const entries = await page.execute();
    for (const { applicationNo, mark, classes, proprietor } of entries) {
      const [owner, spellings] = [ownerKey(proprietor) || applicationNo, spellingsIn(mark)];
      for (const niceClass of classes.length > 0 ? classes : [NO_CLASS]) {
        const uses = byClass.get(niceClass) ?? [];
        for (const spelling of spellings) uses.push({ spelling, owner });
        byClass.set(niceClass, uses);
      }
    }
    const last = entries[MARKS_PER_READ - 1];
    if (!last) break;
    page = newest.where('applicationNo', '<', last.applicationNo);
  }
  return byClass;
}

async function recount(db: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('register-usage'))`.execute(db);
  const registerSize = (await registerCoverage(db)).entries;
  await db.deleteFrom('registerUsage').execute();
  for (const [niceClass, uses] of await readWordsByClass(db)) {
    const steps: CountedPart[][] = [];
    for (const step of countUsage(uses)) if (steps.push(step) % STEPS_PER_TURN === 0) await giveWay();
    await db
      .insertInto('registerUsage')
      .values({ registerSize, class: niceClass, parts: JSON.stringify(steps.flat()) })
      .execute();
  }
}

/** Call after an import, outside its transaction. */
export async function recountUsageIfGrown(db: Database): Promise<void> {
  const counted = await db.selectFrom('registerUsage').select('registerSize').limit(1).executeTakeFirst();
  const { entries } = await registerCoverage(db);
  if (entries > (counted?.registerSize ?? 0) * GROWTH_BEFORE_RECOUNT) await db.transaction().execute(recount);
}

export const deriveUsage: Derivation = ({ db }) => recount(db).then(() => null);
