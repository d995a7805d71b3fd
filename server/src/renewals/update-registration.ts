import { conflict } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { ownerOf } from '@mohar/domain/intake/owner';
import { ownerOnRecord, requireIntake } from '@mohar/domain/matters/intake-of';
import { describeOwner } from '@mohar/domain/renewals/particulars';
import { endOfPatentYear, PATENT_YEARS } from '@mohar/domain/renewals/patent-years';
import {
  extensionBy,
  renewalStanding,
  restoresPatent,
  retractionTo,
  termsBetween,
} from '@mohar/domain/renewals/standing';
import { phrase } from '@mohar/domain/wording/phrase';
import { addTimelineEntry, type TimelineEntry } from '../matters/add-timeline-entry';
import { changeMatter } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { toJson } from '../platform/database';
import type { Work } from '../platform/work';
import { lockClassesOf } from './find-registrations';

type Update = { expiresOn?: Day; paidUntil?: Day; intake?: object };

interface Completion {
  /** The renewal or change of record. */
  matter: Matter;
  registration: Matter;
  actorId: string | null;
}

function write(work: Work, registrationId: string, { intake, ...dates }: Update): Promise<Matter> {
  return changeMatter(work, registrationId, { ...dates, intake: intake && toJson(intake) });
}

async function applyUpdate(
  work: Work,
  { matter, registration, actorId }: Completion,
  update: Update,
  entry: Pick<TimelineEntry, 'title' | 'note'>,
): Promise<void> {
  const former = Object.fromEntries(
    Object.keys(update).map((key) => [key, registration[key as keyof Update]]),
  );
  await write(work, registration.id, update);
  const eventId = await addTimelineEntry(work, registration, { ...entry, actorId });
  await work.db
    .insertInto('registrationUpdates')
    .values({ matterId: matter.id, registrationId: registration.id, former: toJson(former), eventId })
    .execute();
}

export async function extendTerm(work: Work, completion: Completion): Promise<void> {
  const { matter, registration } = completion;
  const bought = requireIntake(matter, 'renewal');
  const term = renewalStanding(registration, dayInIndia(work.now));
  const termsAhead = term ? termsBetween(registration.right, term.runsFrom, bought.runsFrom) : -1;
  // The expert has already moved the date by hand, and it must not move twice.
  if (!term || termsAhead < 0) return;
  if (termsAhead > 0) {
    throw conflict(
      'earlier_term_open',
      `Complete the renewal that runs from ${formatDay(term.runsFrom)} first.`,
    );
  }
  if (term.year && restoresPatent(bought)) return restorePatent(work, completion, term.year);
  await applyUpdate(work, completion, extensionBy(term), {
    title: term.year ? phrase('matters.yearPaid', { year: term.year }) : phrase('matters.renewed'),
    note: phrase('matters.renewedTerm', { runsFrom: term.runsFrom, runsTo: term.runsTo }),
  });
}

/** The request itself pays for no year, so the date moves only by the unpaid years that were bought on it. */
async function restorePatent(work: Work, completion: Completion, firstUnpaidYear: number): Promise<void> {
  const years = await work.db
    .selectFrom('orders')
    .select('id')
    .where((where) => where.and({ matterId: completion.matter.id, variant: 'unpaid_year', status: 'paid' }))
    .execute();
  if (years.length === 0) {
    throw conflict(
      'years_unpaid',
      'Offer each unpaid yearly fee as an add-on first. If they were paid another way, set the patent’s dates instead.',
    );
  }
  const lastYear = Math.min(firstUnpaidYear + years.length - 1, PATENT_YEARS);
  const paidUntil = endOfPatentYear(completion.registration.expiresOn as Day, lastYear);
  await applyUpdate(
    work,
    completion,
    { paidUntil },
    { title: phrase('matters.restored'), note: phrase('matters.paidUntil', { paidUntil }) },
  );
}

export async function recordOwner(work: Work, completion: Completion): Promise<void> {
  const change = requireIntake(completion.matter, 'maintenance');
  const entry = { title: phrase(`matters.recorded.${change.change}`), note: describeOwner(change) };
  for (const registration of await lockClassesOf(work, completion.registration)) {
    // A new name or address is the first owner's alone. Only a sale replaces them all.
    const jointOwners = change.change === 'owner' ? undefined : ownerOnRecord(registration)?.jointOwners;
    const intake = { ...registration.intake, ...ownerOf(change), jointOwners };
    await applyUpdate(work, { ...completion, registration }, { intake }, entry);
  }
}

export async function undoUpdates(work: Work, { matter, registration, actorId }: Completion): Promise<void> {
  const updates = await work.db
    .deleteFrom('registrationUpdates')
    .where('matterId', '=', matter.id)
    .returningAll()
    .execute();
  const what = matter.kind === 'renewal' ? 'renewal' : 'change';
  for (const { registrationId, position, former, eventId } of updates) {
    const later = await work.db
      .selectFrom('registrationUpdates')
      .innerJoin('matters', 'matters.id', 'matterId')
      .select('matterId')
      .where((where) => where.and({ registrationId, kind: matter.kind }))
      .where('position', '>', position)
      .executeTakeFirst();
    if (later) throw conflict('has_dependant', `A later ${what} builds on this. Take that back first.`);
    const { expiresOn, paidUntil, intake } = former as Update;
    const runsFrom = expiresOn ?? paidUntil;
    const restored = await write(
      work,
      registrationId,
      runsFrom ? retractionTo(runsFrom, registration) : { intake },
    );
    await addTimelineEntry(work, restored, {
      title: phrase('matters.workTakenBack', { kind: matter.kind }),
      undoesId: eventId,
      actorId,
    });
  }
}
