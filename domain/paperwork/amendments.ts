import { conflict, invalidFields } from '../contract/refusal';
import { documentIdsOf, type Intake, packageNeededBy } from '../intake/intake';
import { type Particular, particularsOf } from '../intake/particulars';
import { RIGHTS } from '../rights/rights';
import { phrase, type Phrase, say, type Words } from '../wording/phrase';

export const AMENDMENT_STATUSES = ['pending', 'approved', 'change_asked'] as const;

/** `from` is null for a particular that was added, and `to` for one that was removed. */
export interface Change {
  label: Phrase;
  from: Words | null;
  to: Words | null;
}

const keyOf = (words: Words | null): string => JSON.stringify(words);

function valueOf(label: Phrase, particulars: Particular[]): Words | null {
  return particulars.find((each) => keyOf(each.label) === keyOf(label))?.value ?? null;
}

export function changesBetween(former: Intake, amended: Intake): Change[] {
  const [before, after] = [particularsOf(former), particularsOf(amended)];
  const files = phrase(`${amended.type}.files`);
  const filesDiffer = documentIdsOf(former).join() !== documentIdsOf(amended).join();
  const labels = [...after, { label: files }, ...before].map(({ label }) => [keyOf(label), label] as const);
  return [...new Map(labels)].flatMap(([key, label]): Change[] => {
    const [from, to] = [valueOf(label, before), valueOf(label, after)];
    if (keyOf(from) !== keyOf(to)) return [{ label, from, to }];
    return filesDiffer && key === keyOf(files)
      ? [{ label, from: from ?? phrase('intake.attached'), to: phrase('paperwork.change.replaced') }]
      : [];
  });
}

/** One line of the timeline's record. */
export function describeChange({ label, from, to }: Change): Phrase {
  if (to === null) return phrase('paperwork.removed', { label, from: from ?? '' });
  return from === null
    ? phrase('paperwork.added', { label, to })
    : phrase('matters.changed', { label, to, from });
}

/** A warning for the expert when the amended particulars carry another government fee. */
export function feeChangeBetween(former: Intake, amended: Intake): string | null {
  const [before, after] = [packageNeededBy(former), packageNeededBy(amended)];
  return before.variant === after.variant && before.feeTier === after.feeTier
    ? null
    : say('paperwork.amend.fee', { reason: after.reason });
}

export function checkAmendment(former: Intake, amended: Intake): void {
  const { fixedAnswers } = RIGHTS[former.type].application;
  const fixedIn = (answers: Record<string, unknown>): string =>
    fixedAnswers.map((name) => answers[name]).join();
  if (fixedIn(former) !== fixedIn(amended))
    throw invalidFields({ [String(fixedAnswers[0])]: phrase('paperwork.amend.fixed') });
  if (changesBetween(former, amended).length === 0) {
    throw conflict('nothing_changed', phrase('paperwork.amend.unchanged'));
  }
}
