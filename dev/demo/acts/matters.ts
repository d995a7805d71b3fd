import type { StepDetails } from '@mohar/domain/docket/step-details';
import type { Step } from '@mohar/domain/docket/steps';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { type Intake, packageNeededBy } from '@mohar/domain/intake/intake';
import { recordStep } from '@mohar/server/src/docket/record-step';
import { advanceMatter } from '@mohar/server/src/matters/advance-matter';
import { assignMatter } from '@mohar/server/src/matters/assign-matter';
import type { OrderRow } from '@mohar/server/src/orders/grant';
import type { Actor } from '@mohar/server/src/platform/work';
import type { Stage } from '../stage';
import { buy } from './buy';
import type { Conversation } from './talk';

export interface DemoMatter extends Conversation {
  id: string;
  title: string;
}

type Parties = Pick<DemoMatter, 'owner' | 'expert'>;

/** What the dearer trademark package adds. */
export const FULL_COVER = ['examination_reply', 'hearing'];

export async function takeOn(
  stage: Stage,
  { matterId }: OrderRow,
  { owner, expert }: Parties,
): Promise<DemoMatter> {
  if (!matterId) throw new Error('This order opened no matter');
  const { id, threadId, title } = await assignMatter(stage, matterId, expert.id, null);
  return { id, threadId, title, owner, expert };
}

/** A paid application with its expert. The people default to the demo applicant and hers. */
export async function apply(
  stage: Stage,
  intake: Intake,
  options: { owner?: Actor; expert?: Actor; covers?: string[] } = {},
): Promise<DemoMatter> {
  const { covers, ...parties } = { ...stage.people, ...options };
  const order = await buy(
    stage,
    parties.owner,
    { grants: 'filing', ...packageNeededBy(intake), covers },
    intake,
  );
  return takeOn(stage, order, parties);
}

export async function file(stage: Stage, { id, expert }: DemoMatter, applicationNo: string): Promise<void> {
  await advanceMatter(stage, expert.id, id, { to: 'filed', applicationNo });
}

export async function markRegistered(
  stage: Stage,
  { id, expert }: DemoMatter,
  registrationNo?: string,
): Promise<void> {
  await advanceMatter(stage, expert.id, id, {
    to: 'registered',
    registrationNo,
    registeredOn: dayInIndia(stage.now),
  });
}

export function record(
  stage: Stage,
  { id, expert }: DemoMatter,
  step: Step,
  details: { note?: string; documentId?: string; fixedFor?: Day; details?: StepDetails } = {},
): Promise<void> {
  return recordStep(stage, expert.id, id, { step, happenedOn: dayInIndia(stage.now), ...details });
}
