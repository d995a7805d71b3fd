import { setImmediate as letOthersRun } from 'node:timers/promises';
import { ALERT_LIKENESS, NEAR_LIKENESS } from '@mohar/domain/logos/match';
import { type MarkMatch, matchMarks } from '@mohar/domain/similarity/match-marks';
import type { Mark } from '@mohar/domain/similarity/prepare-mark';
import { GOODS_LETTERS_READ } from '@mohar/domain/similarity/read-goods';
import { classRelation } from '@mohar/domain/similarity/related-classes';
import { phrase } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import { compareShapes, emblemsOf, READER_EDITION, unpackShape } from '../pictures/shape';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { registerUsage } from '../register/register-usage';
import type { WatchRow } from './find-watches';
import { watchedGoods } from './watched-goods';
import { watchedShape } from './watched-logo';

type Pictured = Pick<Mark, 'classes'> & { shape: Buffer | null };
export type Watched = Mark & Pictured & Pick<WatchRow, 'id' | 'userId' | 'ownerName'>;
export type Entry = Mark & Pictured & { id: string; lines: string[] | null };
export type Match = MarkMatch<Watched, Entry>;
export type Lookalike<Watch = Watched, Logo = Entry> = Omit<MarkMatch<Watch, Logo>, 'reasons'>;

const reading = sql`from logo_readings where entry_id = register_entries.id and edition = ${READER_EDITION}`;

export function selectWatched({ db }: Work): SelectQueryBuilder<DB, 'watches', Watched> {
  return db
    .selectFrom('watches')
    .select(['id', 'userId', 'ownerName', 'ownerName as owner', 'subject as text', 'classes'])
    .select([watchedGoods.as('goods'), watchedShape.as('shape')]);
}

export function selectEntries({ db }: Work): SelectQueryBuilder<DB, 'registerEntries', Entry> {
  return db
    .selectFrom('registerEntries')
    .select(['id', 'mark as text', 'classes', 'proprietor as owner'])
    .select([
      sql<string>`left(goods, ${GOODS_LETTERS_READ})`.as('goods'),
      sql<Buffer | null>`case when picture_id is not null then (select shape ${reading}) end`.as('shape'),
      sql<string[] | null>`case when read_from_picture then (select lines ${reading}) end`.as('lines'),
    ]);
}

/** For each logo in turn, the watches in its own and related classes whose emblem it comes near. */
export function* matchPictures<Watch extends Pictured, Logo extends Pictured>(
  watches: readonly Watch[],
  entries: readonly Logo[],
): Generator<Lookalike<Watch, Logo>[]> {
  const sought = watches
    .filter(({ shape }) => shape)
    .map((watch) => ({ watch, emblems: emblemsOf(watch.shape) }));
  if (sought.length === 0) return;
  for (const entry of entries.filter(({ shape }) => shape)) {
    const parts = unpackShape(entry.shape);
    const near: Lookalike<Watch, Logo>[] = [];
    for (const { watch, emblems } of sought) {
      if (classRelation(watch.classes, entry.classes) === 'unrelated') continue;
      const match = compareShapes(emblems, parts, NEAR_LIKENESS);
      if (match) near.push({ watch, entry, score: Number(match.likeness.toFixed(2)) });
    }
    yield near;
  }
}

/** One match for each pair that is alike in words or in picture, and every pair whose pictures come near. */
export async function findConflicts(
  work: Work,
  watches: readonly Watched[],
  entries: readonly Entry[],
  signal?: AbortSignal,
): Promise<{ matches: Match[]; lookalikes: Lookalike[] }> {
  const best = new Map<string, Match>();
  const pairOf = ({ watch, entry }: Lookalike): string => watch.id + entry.id;
  // Each line of a logo is also a mark of its own, so that the others cannot hide it.
  const wordings = entries.flatMap((entry) =>
    [...new Set([entry.text, ...(entry.lines ?? [])])].filter(Boolean).map((text) => ({ ...entry, text })),
  );
  for (const matches of matchMarks(watches, wordings, await registerUsage(work.db))) {
    for (const match of matches)
      if (match.score > (best.get(pairOf(match))?.score ?? 0)) best.set(pairOf(match), match);
    await letOthersRun(undefined, { signal });
  }
  const lookalikes: Lookalike[] = [];
  for (const near of matchPictures(watches, entries)) {
    lookalikes.push(...near);
    await letOthersRun(undefined, { signal });
  }
  for (const pair of lookalikes.filter(({ score }) => score >= ALERT_LIKENESS)) {
    const { score = 0, reasons = [] } = best.get(pairOf(pair)) ?? {};
    best.set(pairOf(pair), {
      ...pair,
      score: Math.max(score, pair.score),
      reasons: [phrase('logos.reason'), ...reasons],
    });
  }
  return { matches: [...best.values()], lookalikes };
}
