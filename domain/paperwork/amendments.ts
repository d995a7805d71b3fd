import { conflict, invalidFields } from '../contract/refusal';
import { documentIdsOf, FILE_LABELS, type Intake, provisionalOf } from '../intake/intake';
import { packageNeededBy } from '../intake/needed-package';
import { particularsOf } from '../intake/particulars';

export const AMENDMENT_STATUSES = ['pending', 'approved', 'change_asked'] as const;
export type AmendmentStatus = (typeof AMENDMENT_STATUSES)[number];

export const AMENDMENT_LABELS: Record<AmendmentStatus, string> = {
  pending: 'Awaiting approval',
  approved: 'Approved',
  change_asked: 'Change asked for',
};

/** `from` is null for a particular that was added, and `to` for one that was removed. */
export interface Change {
  label: string;
  from: string | null;
  to: string | null;
}

function valuesByLabel(intake: Intake): Map<string, string> {
  return new Map(particularsOf(intake).map(({ label, value }) => [label, value]));
}

export function changesBetween(former: Intake, amended: Intake): Change[] {
  const [before, after] = [valuesByLabel(former), valuesByLabel(amended)];
  const files = FILE_LABELS[amended.type];
  const filesDiffer = documentIdsOf(former).join() !== documentIdsOf(amended).join();
  if (filesDiffer && before.get(files) === after.get(files)) {
    before.set(files, before.get(files) ?? 'Attached');
    after.set(files, 'Replaced. See Documents');
  }
  return [...new Set([...after.keys(), ...before.keys()])]
    .map((label) => ({ label, from: before.get(label) ?? null, to: after.get(label) ?? null }))
    .filter(({ from, to }) => from !== to);
}

/** One line of the timeline's record. */
export function describeChange({ label, from, to }: Change): string {
  return `${label}: ${to ?? 'removed'}${from === null ? '' : ` (was ${from})`}`;
}

/** A warning for the expert when the amended particulars carry another government fee. */
export function feeChangeBetween(former: Intake, amended: Intake): string | null {
  const [before, after] = [packageNeededBy(former), packageNeededBy(amended)];
  return before.variant === after.variant && before.feeTier === after.feeTier
    ? null
    : `${after.reason} Settle the difference with your client before you file.`;
}

export function checkAmendment(former: Intake, amended: Intake): void {
  if (
    former.type === 'patent' &&
    amended.type === 'patent' &&
    (former.specification !== amended.specification || provisionalOf(former) !== provisionalOf(amended))
  ) {
    throw invalidFields({ specification: 'The package that was paid for decides this' });
  }
  if (changesBetween(former, amended).length === 0) {
    throw conflict('nothing_changed', 'Change at least one particular first');
  }
}
