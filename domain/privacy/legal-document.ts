import type { Operator } from './contract';

export interface LegalSection {
  heading: string;
  text?: string;
  points?: string[];
}

export interface LegalDocument {
  title: string;
  inBrief: string;
  sections: (operator: Operator) => LegalSection[];
}

export function howToComplain({ grievance: { name, email, phone } }: Operator): string {
  return `Our grievance contact is ${name}. Write to ${email}${phone ? ` or call ${phone}` : ''}.`;
}
