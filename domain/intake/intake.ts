import { type InputContext, parseInput } from '../contract/parse-input';
import type { Right } from '../rights/names';
import { type AnswersByRight, RIGHTS } from '../rights/rights';
import { say } from '../wording/phrase';
import type { NeededPackage } from './needed-package';

/** What the applicant tells us for one application. Its `type` names the right. */
export type Intake = AnswersByRight[Right];

export function parseIntake(right: Right, input: unknown, context: InputContext): Intake {
  return parseInput(RIGHTS[right].application.schema, input, context);
}

export function titleOf(intake: Intake): string {
  return RIGHTS[intake.type].application.titleOf(intake);
}

export function classOf(intake: Intake): number | null {
  return RIGHTS[intake.type].application.classOf(intake);
}

/** The package whose government fee fits what is filed, and by whom. */
export function packageNeededBy(intake: Intake): NeededPackage {
  return RIGHTS[intake.type].application.packageFor(intake);
}

export function provisionalOf(intake: Intake): string | null {
  return ('provisionalMatterId' in intake && intake.provisionalMatterId) || null;
}

/** Each document that the answers name, and the answer that names it. */
export function filesOf(intake: Intake): { field: string; documentId: string }[] {
  const answers: Record<string, unknown> = intake;
  return RIGHTS[intake.type].application.files.fields.flatMap((field) =>
    [answers[field]]
      .flat()
      .flatMap((documentId) => (typeof documentId === 'string' ? { field, documentId } : [])),
  );
}

export function documentIdsOf(intake: Intake): string[] {
  return [...new Set(filesOf(intake).map(({ documentId }) => documentId))];
}

/** What an application's particulars use this document as, if they name it. */
export function roleInParticulars(intake: Intake | undefined, documentId: string): string | null {
  return intake && documentIdsOf(intake).includes(documentId) ? say(`${intake.type}.files`) : null;
}
