import { type InputContext, parseInput } from '../contract/parse-input';
import { copyrightIntake, type CopyrightIntake } from './copyright';
import { patentIntake, type PatentIntake } from './patent';
import { trademarkIntake, type TrademarkIntake } from './trademark';

/** What the applicant tells us for one application. */
export type Intake = TrademarkIntake | CopyrightIntake | PatentIntake;
export type IntakeType = Intake['type'];

export const INTAKE_SCHEMAS = {
  trademark: trademarkIntake,
  copyright: copyrightIntake,
  patent: patentIntake,
} as const;

export function isIntakeType(service: unknown): service is IntakeType {
  return service === 'trademark' || service === 'copyright' || service === 'patent';
}

/** Tells an application's stored intake from what renewals, changes, oppositions and outside registrations store. */
export function isIntake(stored: unknown): stored is Intake {
  const { type, ownerName, pin, change } = (stored ?? {}) as Partial<Intake> & { change?: string };
  return isIntakeType(type) && ownerName !== undefined && pin !== undefined && change === undefined;
}

export function parseIntake(type: IntakeType, input: unknown, context: InputContext): Intake {
  return parseInput(INTAKE_SCHEMAS[type], input, context);
}

export function titleOf(intake: Intake): string {
  return intake.type === 'trademark' ? intake.markText : intake.title;
}

export function classOf(intake: Intake): number | null {
  return intake.type === 'trademark' ? intake.niceClass : null;
}

export function provisionalOf(intake: Intake): string | null {
  return (intake.type === 'patent' && intake.provisionalMatterId) || null;
}

export function documentIdsOf(intake: Intake): string[] {
  switch (intake.type) {
    case 'trademark':
      return intake.logoDocumentId ? [intake.logoDocumentId] : [];
    case 'copyright':
      return [intake.workDocumentId];
    case 'patent':
      return [...new Set(intake.drawingDocumentIds)];
  }
}

export const FILE_LABELS = { trademark: 'Logo', copyright: 'Copy of the work', patent: 'Drawings' } as const;

/** What a matter's particulars use this document as, if they name it. */
export function roleInParticulars(stored: unknown, documentId: string): string | null {
  return isIntake(stored) && documentIdsOf(stored).includes(documentId) ? FILE_LABELS[stored.type] : null;
}
