import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { type Authority, LISTED_AUTHORITIES, MAX_FIRM_AUTHORITIES } from '@mohar/domain/drafting/authorities';
import { type Clause, CLAUSE_NAMES, CLAUSES } from '@mohar/domain/drafting/clauses';
import type { draftingApi, FirmWording } from '@mohar/domain/drafting/contract';
import { FACT_NAMES, unknownFactsIn } from '@mohar/domain/drafting/facts';
import { say } from '@mohar/domain/wording/phrase';
import { logChange } from '../platform/admin-log';
import { inTransaction, type Work } from '../platform/work';

export async function findClauses({ db }: Work): Promise<Record<Clause, string>> {
  const own = await db.selectFrom('firmClauses').selectAll().execute();
  return { ...CLAUSES, ...Object.fromEntries(own.map(({ name, text }) => [name, text])) };
}

export async function findAuthorities({ db }: Work): Promise<Authority[]> {
  const own = await db
    .selectFrom('firmAuthorities')
    .selectAll()
    .orderBy('citation')
    .$castTo<Authority>()
    .execute();
  return [...LISTED_AUTHORITIES, ...own];
}

export async function readWording(work: Work): Promise<FirmWording> {
  const current = await findClauses(work);
  return {
    clauses: CLAUSE_NAMES.map((name) => ({
      name,
      standard: CLAUSES[name],
      own: current[name] === CLAUSES[name] ? null : current[name],
    })),
    facts: FACT_NAMES,
    authorities: await findAuthorities(work),
  };
}

export function setClause(
  work: Work,
  { name: given, text }: InputOf<typeof draftingApi.setClause>['body'],
): Promise<FirmWording> {
  const name = CLAUSE_NAMES.find((known) => known === given);
  if (!name) throw invalidFields({ name: say('drafting.unknownClause') });
  const [fact] = unknownFactsIn(text ?? '');
  if (fact) throw invalidFields({ text: say('drafting.unknownFact', { fact }) });
  return inTransaction(work, async (work) => {
    await logChange(work, { [name]: (await findClauses(work))[name] }, { [name]: text || CLAUSES[name] });
    if (text)
      await work.db
        .insertInto('firmClauses')
        .values({ name, text })
        .onConflict((known) => known.column('name').doUpdateSet({ text }))
        .execute();
    else await work.db.deleteFrom('firmClauses').where('name', '=', name).execute();
    return readWording(work);
  });
}

export function setAuthority(
  work: Work,
  { argument, citation, proposition }: InputOf<typeof draftingApi.setAuthority>['body'],
): Promise<FirmWording> {
  return inTransaction(work, async (work) => {
    const former = await work.db
      .deleteFrom('firmAuthorities')
      .where((where) => where.and({ argument, citation }))
      .returningAll()
      .executeTakeFirst();
    const next = proposition ? { ...former, argument, citation, proposition } : null;
    if (next) await work.db.insertInto('firmAuthorities').values(next).execute();
    await logChange(work, former ?? null, next);
    const wording = await readWording(work);
    if (wording.authorities.length > LISTED_AUTHORITIES.length + MAX_FIRM_AUTHORITIES)
      throw conflict(
        'too_many_authorities',
        say('drafting.tooManyAuthorities', { most: MAX_FIRM_AUTHORITIES }),
      );
    return wording;
  });
}
