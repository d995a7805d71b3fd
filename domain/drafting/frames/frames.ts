import { type CaseFile, isDisputed } from '../case-file';
import { FRAMED, type Framed } from '../manuscripts';
import { assignmentDeed } from './assignment-deed';
import {
  adjournmentRequest,
  counterStatement,
  evidenceAffidavit,
  noticeOfOpposition,
  relianceLetter,
} from './disputes';
import { examinationReply } from './examination-reply';
import type { Brief, Passage } from './parts';
import { specification } from './specification';
import { isNotice } from '../../matters/status';
import { legalNotice, takedownNotice } from './copy-notices';

/** What tops the first page in place of the letterhead: room for a stamp paper's printed head, or nothing. */
export type Head = 'stamp' | 'plain';

interface Frame {
  write: (brief: Brief) => Passage[];
  suits: (file: CaseFile) => unknown;
  head?: Head;
}

const isOpposed = ({ oppositions }: CaseFile): boolean => oppositions.length > 0;

export const FRAMES: Record<Framed, Frame> = {
  examination_reply: { write: examinationReply, suits: (file) => file.report && !isOpposed(file) },
  notice_of_opposition: { write: noticeOfOpposition, suits: ({ rival }) => rival },
  counter_statement: { write: counterStatement, suits: isOpposed },
  evidence_affidavit: { write: evidenceAffidavit, suits: isDisputed, head: 'stamp' },
  reliance_letter: {
    write: relianceLetter,
    suits: (file) => isDisputed(file) && !file.rival?.hasFiledEvidence,
  },
  adjournment_request: { write: adjournmentRequest, suits: ({ hearing }) => hearing },
  assignment_deed: {
    write: assignmentDeed,
    suits: ({ change }) => change?.change === 'owner',
    head: 'stamp',
  },
  specification: { write: specification, suits: ({ invention }) => invention, head: 'plain' },
  takedown: { write: takedownNotice, suits: ({ kind, copy }) => kind === 'takedown' && copy?.claim },
  legal_notice: { write: legalNotice, suits: ({ kind, copy }) => kind === 'legal_notice' && copy?.claim },
};

export function framesFor(file: CaseFile): Framed[] {
  return FRAMED.filter(
    (name) =>
      (file.right === 'trademark' || name === 'specification' || isNotice(name)) && FRAMES[name].suits(file),
  );
}
