import { conflict, invalidFields } from '../contract/refusal';
import { addMonths, type Day, dayInIndia } from '../india/dates';
import { isSamePerson, isSameTitle } from '../india/names';
import { matterLink } from '../matters/status';
import type { Overlap } from '../rights/definition';
import { RIGHTS } from '../rights/rights';
import { phrase, type Phrase } from '../wording/phrase';
import { type Intake, provisionalOf, titleOf } from './intake';
import { ownersOf } from './owner';

/** One of the buyer's applications for the same kind of right. */
export interface EarlierFiling {
  id: string;
  intake: Intake;
  filedAt: Date | null;
  isProvisional: boolean;
}

function overlapsOf(intake: Intake, earlier: EarlierFiling[]): (EarlierFiling & Overlap)[] {
  return earlier.flatMap((filing) => {
    const overlap = RIGHTS[intake.type].application.overlap(intake, filing.intake);
    return overlap ? { ...filing, ...overlap } : [];
  });
}

/** Each of two founders names themselves first. */
function shareAnOwner(one: Intake, other: Intake): boolean {
  return ownersOf(one).some((a) => ownersOf(other).some((b) => isSamePerson(a.ownerName, b.ownerName)));
}

export function isRepeatOf(intake: Intake, earlier: Intake): boolean {
  return (
    Boolean(RIGHTS[intake.type].application.overlap(intake, earlier)?.isRepeat) &&
    shareAnOwner(earlier, intake)
  );
}

export function refuseRepeat(intake: Intake, earlier: EarlierFiling[]): void {
  const first = overlapsOf(intake, earlier).find((filing) => isRepeatOf(intake, filing.intake));
  if (first) throw conflict('already_paid', first.message, { link: matterLink(first.id) });
}

/** For what is nearly a repeat, and may be meant. */
export function queryOverlap(intake: Intake, earlier: EarlierFiling[]): Phrase | undefined {
  const [near] = overlapsOf(intake, earlier);
  if (!near?.isRepeat) return near?.message;
  return phrase('checkout.otherOwner', { title: titleOf(near.intake), owner: near.intake.ownerName });
}

/** A complete specification keeps a provisional's date only if linked to it. One with the same title must be. */
export function queryProvisional(intake: Intake, earlier: EarlierFiling[], today: Day): Phrase | undefined {
  if (!('specification' in intake) || intake.specification !== 'complete') return undefined;
  const completed = new Set(earlier.map((filing) => provisionalOf(filing.intake)));
  const provisionals = earlier
    .filter(({ id, isProvisional }) => isProvisional && !completed.has(id))
    .map((filing) => ({
      ...filing,
      title: titleOf(filing.intake),
      // Patents Act s.9(1).
      dueOn: addMonths(filing.filedAt ? dayInIndia(filing.filedAt) : today, 12),
    }));
  const linked = provisionals.find(({ id }) => id === intake.provisionalMatterId);
  if (linked)
    return linked.dueOn < today ? phrase('checkout.provisional.lapsed', { dueOn: linked.dueOn }) : undefined;

  const open = provisionals.filter(({ dueOn }) => dueOn >= today);
  const same = open.find(({ title }) => isSameTitle(title, intake.title));
  if (!same) return open[0] && phrase('checkout.provisional.unlinked', { title: open[0].title });
  const { id, title, filedAt } = same;
  throw filedAt
    ? invalidFields({ provisionalMatterId: phrase('checkout.provisional.choose', { title }) })
    : conflict('provisional_unfiled', phrase('checkout.provisional.unfiled', { title }), {
        link: matterLink(id),
      });
}
