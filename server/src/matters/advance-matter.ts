import type { InputOf } from '@mohar/domain/contract/endpoint';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { termStartOf } from '@mohar/domain/intake/priority';
import { certificate, type mattersApi } from '@mohar/domain/matters/contract';
import { requireMove } from '@mohar/domain/matters/moves';
import { firstExpiry } from '@mohar/domain/matters/term';
import { recordPhrases } from '@mohar/domain/matters/wording';
import { linesIfAny } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { asAccount } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { findMatterFor, lockMatterFor, type Matter } from './find-matter';
import { moveMatter } from './move-matter';

type Move = InputOf<typeof mattersApi.move>['body'];
type OfficeColumns = Partial<
  Pick<Matter, 'applicationNo' | 'filedAt' | 'registrationNo' | 'registeredOn' | 'expiresOn'>
>;

/** The expert's move, with the numbers and dates that the office gave. */
export function advanceMatter(work: Work, expertId: string, matterId: string, move: Move): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, matterId);
    requireMove(matter, move.to, 'expert');
    if (move.to === 'filed' && !move.isObjectionSettled) await requireNoObjection(work, matterId);
    const changes = await officeColumns(work, matter, move);
    const numbers = (['applicationNo', 'registrationNo'] as const).map(
      (field) =>
        changes[field] &&
        phrase('matters.number', { label: recordPhrases(matter)[field], number: changes[field] }),
    );
    const note = linesIfAny(...numbers, move.note);
    return moveMatter(work, matter, { to: move.to, by: 'expert', actorId: expertId, note, changes });
  });
}

async function requireNoObjection({ db }: Work, matterId: string): Promise<void> {
  const { askedChange } =
    (await db
      .selectFrom('amendments')
      .select('askedChange')
      .where('matterId', '=', matterId)
      .executeTakeFirst()) ?? {};
  if (askedChange)
    throw invalidFields({ isObjectionSettled: phrase('matters.objection.unconfirmed', { askedChange }) });
}

async function officeColumns(work: Work, matter: Matter, move: Move): Promise<OfficeColumns> {
  if (move.to === 'filed') return { applicationNo: move.applicationNo, filedAt: work.now };
  if (move.to !== 'registered' || matter.kind !== 'application') return {};

  const given = { registrationNo: move.registrationNo, registeredOn: move.registeredOn };
  const { registrationNo, registeredOn } = parseInput(certificate, given, work);
  const filedOn = await termStart(work, matter);
  if (registeredOn < filedOn) {
    throw invalidFields({ registeredOn: `This cannot be before the filing date, ${formatDay(filedOn)}` });
  }
  const counted = firstExpiry(matter, termStartOf(matter.intake, filedOn));
  if (move.expiresOn && counted && move.expiresOn !== counted) {
    throw invalidFields({
      expiresOn: `The term runs from the filing date, so it ends on ${formatDay(counted)}`,
    });
  }
  if (move.expiresOn && !counted && move.expiresOn <= registeredOn) {
    throw invalidFields({ expiresOn: 'This must be after the registration date' });
  }
  return { registrationNo, registeredOn, expiresOn: counted ?? move.expiresOn ?? null };
}

/** A complete specification keeps the filing date of its provisional. */
async function termStart(work: Work, matter: Matter): Promise<Day> {
  const provisional = matter.parentId
    ? await findMatterFor(work, asAccount(matter.userId), matter.parentId)
    : undefined;
  return dayInIndia(provisional?.filedAt ?? matter.filedAt ?? work.now);
}
