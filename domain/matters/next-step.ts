import { type Day, formatDay } from '../india/dates';
import type { MatterState, MatterStatus } from './status';
import { hasExpired } from './term';
import { type Track, trackOf } from './wording';

export interface Standing extends MatterState {
  expiresOn: Day | null;
  /** A patent application with a provisional specification. */
  isProvisional: boolean;
  related?: { status: MatterStatus }[];
}

/** A filed provisional whose complete specification has not been ordered. */
export function awaitsCompletion({ isProvisional, isContinued, status, related = [] }: Standing): boolean {
  return (
    isProvisional &&
    !isContinued &&
    status === 'filed' &&
    related.every((other) => other.status === 'abandoned')
  );
}

const FOR_ANY_TRACK: Record<MatterStatus, string> = {
  draft: 'Pay to send this to an expert.',
  submitted: 'Your payment is received, and we are choosing your expert. There is nothing for you to do yet.',
  in_review: 'Your expert is checking the details and preparing the papers to file.',
  info_needed: 'Your expert needs a document from you before they can file.',
  filed: 'The office is processing the request. We will tell you when it answers.',
  objected: 'The office has raised a query. Your expert will answer it.',
  hearing: 'The office will hear the case and then decide. Your expert will tell you the date.',
  registered: 'This is complete. There is nothing more to do.',
  refused: 'The office has refused this. The time to appeal is short, so ask your expert soon.',
  abandoned: 'This matter is closed, and nobody is working on it. Its papers stay in your vault.',
};

const BY_TRACK: Record<Track, Partial<Record<MatterStatus, string>>> = {
  trademark: {
    in_review: 'Your expert is checking the mark, class and goods, and will then file the application.',
    filed:
      'The Registry examines the mark next, which can take months. If accepted, it is advertised for four months so that others can oppose it.',
    objected:
      'The examiner has raised an objection, which is common. A reply is due within one month of the report.',
    hearing: 'The Registrar will hear the case and then decide. Your expert can appear for you.',
    registered: 'Keep using the mark, and renew it every ten years. We will remind you in good time.',
    refused:
      'The Registry has refused the mark. An appeal is due within three months, so ask your expert soon.',
  },
  copyright: {
    in_review: 'Your expert is checking the work and its ownership, and will then file the application.',
    filed: 'The Copyright Office waits 30 days for objections, then examines the application.',
    objected:
      'There is an objection or a query on the application. Your expert will explain the reply it needs.',
    registered: 'Your work is on the Register of Copyrights. It needs no renewal.',
  },
  patent: {
    in_review: 'Your expert is checking the legal requirements and drafting the specification.',
    filed:
      'The application is published after 18 months and examined on request. A first report can take a year or more.',
    objected: 'The examiner has sent objections, as for most applications. A reply is due within six months.',
    hearing: 'The Controller will hear the case and then decide. Your expert can appear for you.',
    registered: 'A yearly fee keeps the patent in force. We will remind you before each one.',
  },
  opposition: {
    in_review: 'Your expert is drafting the notice of opposition.',
    filed:
      'Once the Registry serves your notice, the other side has two months to answer or lose its application.',
    objected: 'The other side has answered. Each side now files evidence, starting with yours.',
    hearing: 'The Registrar will hear both sides and then decide.',
    registered: 'Your opposition succeeded. The other side may still appeal.',
    refused: 'Your opposition was dismissed. An appeal is due within three months, so ask your expert soon.',
  },
  renewal: {
    in_review: 'Your expert is checking the register, and will then pay the renewal fee.',
    filed: 'The fee is paid. The office enters the renewal on the register next.',
    registered: 'The renewal is on the register. We will remind you before the next one.',
  },
  maintenance: {
    in_review: 'Your expert is checking the proof of the change, and will then file the request.',
    filed: 'The office checks the proof next, then updates the register.',
    registered: 'The change is on the register, and your registration shows it.',
  },
};

/** What happens next, in words for the owner. */
export function nextStep(matter: Standing, today: Day): string {
  if (matter.expiresOn && hasExpired(matter, today)) {
    const ended = `The term ended on ${formatDay(matter.expiresOn)}.`;
    return matter.type === 'trademark'
      ? `${ended} A mark can be renewed late or restored for one year after that.`
      : ended;
  }
  if (matter.isProvisional && matter.status === 'filed') {
    return awaitsCompletion(matter)
      ? 'Your filing date is secured. It lapses unless a complete specification is filed within 12 months.'
      : 'This application continues in its complete specification.';
  }
  return BY_TRACK[trackOf(matter)][matter.status] ?? FOR_ANY_TRACK[matter.status];
}

/** What happens next, in words for the expert. */
export const EXPERT_NEXT_STEPS: Record<MatterStatus, string> = {
  draft: 'Waiting for payment.',
  submitted: 'Waiting to be assigned.',
  in_review: 'Check the particulars, request any missing papers, then file and record the number.',
  info_needed: 'Waiting for the client to answer your requests.',
  filed: 'Follow the register, and record the next action of the office.',
  objected: 'Reply in time, then record the outcome.',
  hearing: 'Attend the hearing, then record the decision.',
  registered: 'Make sure that the certificate or order is in the client’s vault.',
  refused: 'Advise the client on review or appeal.',
  abandoned: 'Closed. There is nothing to do.',
};
