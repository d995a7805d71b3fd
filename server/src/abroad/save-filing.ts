import { isDeepStrictEqual } from 'node:util';
import type { abroadApi, FilingDetails, ForeignFiling } from '@mohar/domain/abroad/contract';
import { listCountries } from '@mohar/domain/abroad/countries';
import {
  dependsUntil,
  MAX_FOREIGN_FILINGS,
  nameFiling,
  routesFor,
  usualRenewal,
} from '@mohar/domain/abroad/foreign-filing';
import { takesForeignFilings } from '@mohar/domain/abroad/standing';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { lines } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterNotice, otherSideOf } from '../matters/matter-notice';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { docketRenewal } from './docket-renewals';
import { findForeignFilings } from './find-filings';
import { reviewThreats } from './warn-of-threats';

function completeDetails({ now }: Work, { right }: Matter, details: FilingDetails): FilingDetails {
  if (!routesFor(right).includes(details.route)) throw invalidFields({ route: phrase('abroad.route.wrong') });
  return { ...details, renewsOn: details.renewsOn ?? usualRenewal(details, dayInIndia(now)) };
}

function holds(filing: ForeignFiling, details: FilingDetails): boolean {
  return isDeepStrictEqual(filing, { ...filing, ...details });
}

function identityOf({ route, countries, number }: FilingDetails): string {
  return `${route === 'national' ? countries[0] : route} ${number.replace(/[\s,./-]/g, '')}`.toLowerCase();
}

function requireOwnNumber(details: FilingDetails, others: ForeignFiling[]): void {
  if (others.some((other) => identityOf(other) === identityOf(details)))
    throw invalidFields({ number: phrase('abroad.filing.repeated') });
}

/** The timeline keeps every detail, so that a wrong change or removal can be typed back. */
async function report(
  work: Work,
  matter: Matter,
  actorId: string,
  change: 'added' | 'corrected' | 'removed',
  filing: ForeignFiling,
): Promise<void> {
  const { route, countries, status, filedOn, renewsOn } = filing;
  const title = phrase('abroad.filing.event', { change });
  const note = lines(
    nameFiling(filing),
    route !== 'national' && listCountries(countries),
    phrase('abroad.filing.facts', { status: phrase(`abroad.status.${status}`), filedOn }),
    renewsOn && phrase(route === 'pct' ? 'abroad.filing.enters' : 'abroad.filing.renews', { renewsOn }),
  );
  await addTimelineEntry(work, matter, { title, note, actorId });
  const otherId = await otherSideOf(work, matter, actorId);
  if (otherId) await notify(work, matterNotice(matter, otherId, title, note));
}

export function addForeignFiling(
  work: Work,
  actorId: string,
  { params: { matterId }, body }: InputOf<typeof abroadApi.addFiling>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    if (!takesForeignFilings(matter)) throw conflict('not_filed', phrase('abroad.filing.notHere'));
    const details = completeDetails(work, matter, body);
    const others = await findForeignFilings(work, [matterId]);
    if (others.some((other) => holds(other, details))) return;
    requireOwnNumber(details, others);
    if (others.length >= MAX_FOREIGN_FILINGS)
      throw conflict('too_many', phrase('abroad.filing.tooMany', { most: MAX_FOREIGN_FILINGS }));
    const filing = await work.db
      .insertInto('foreignFilings')
      .values({ ...details, matterId })
      .returningAll()
      .executeTakeFirstOrThrow();
    await report(work, matter, actorId, 'added', filing);
    await docketRenewal(work, matter, filing);
    await reviewThreats(work, matter);
  });
}

export function correctForeignFiling(
  work: Work,
  actorId: string,
  { params, body: { revision, ...body } }: InputOf<typeof abroadApi.correctFiling>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, params.matterId);
    const all = await findForeignFilings(work, [matter.id]);
    const before = all.find(({ id }) => id === params.foreignFilingId);
    if (!before) throw notFound('filing');
    const details = completeDetails(work, matter, body);
    if (holds(before, details)) return;
    if (revision !== before.revision) throw conflict('stale', phrase('abroad.filing.stale'));
    requireOwnNumber(
      details,
      all.filter((other) => other !== before),
    );
    const threat = dependsUntil(details) === dependsUntil(before) ? before.threat : null;
    const filing = await work.db
      .updateTable('foreignFilings')
      .set({ ...details, threat, revision: revision + 1 })
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await report(work, matter, actorId, 'corrected', filing);
    await docketRenewal(work, matter, filing);
    await reviewThreats(work, matter);
  });
}

export function removeForeignFiling(
  work: Work,
  actorId: string,
  { matterId, foreignFilingId }: InputOf<typeof abroadApi.removeFiling>['params'],
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, actorId, matterId);
    const filing = await work.db
      .deleteFrom('foreignFilings')
      .where((where) => where.and({ id: foreignFilingId, matterId }))
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('filing'));
    await report(work, matter, actorId, 'removed', filing);
  });
}
