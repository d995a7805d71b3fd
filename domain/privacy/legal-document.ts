import type { Operator } from './contract';
import { phrase, type Phrase } from '../wording/phrase';

export interface LegalSection {
  heading: Phrase;
  text?: Phrase;
  points?: Phrase[];
}

export interface LegalDocument {
  title: Phrase;
  inBrief: Phrase;
  sections: (operator: Operator) => LegalSection[];
}

export function howToComplain({ grievance: { name, email, phone } }: Operator): Phrase {
  return phone
    ? phrase('terms.grievance.withPhone', { name, email, phone })
    : phrase('terms.grievance', { name, email });
}
