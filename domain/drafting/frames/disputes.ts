import { daysBetween } from '../../india/dates';
import { type CaseFile, isDisputed } from '../case-file';
import { fillIn } from '../facts';
import { gap } from '../gaps';
import {
  accountOfUse,
  agentSignature,
  type Brief,
  caseHeading,
  clause,
  heading,
  letterOpening,
  numbered,
  paragraphs,
  type Passage,
  plain,
  signature,
  verification,
} from './parts';

const DAYS_OF_NOTICE = 3;

function copyToAdversary(file: CaseFile): Passage {
  return plain(`${fillIn('Copy to: {adversary}', file)}, ${gap('The other side’s address for service')}`);
}

export function noticeOfOpposition(brief: Brief): Passage[] {
  const { file } = brief;
  const reasons = file.rival?.grounds;
  return [
    ...caseHeading(
      file,
      'Notice of opposition\nForm TM-O, section 21(1) and rules 42 and 43',
      'an opposition',
    ),
    ...paragraphs(brief, 'opposition.opening'),
    heading('The Opponent’s earlier mark'),
    ...paragraphs(brief, 'opposition.earlier_mark'),
    ...(file.mark.isLogo
      ? [numbered(`The earlier mark is represented thus: ${gap('A picture of the logo')}`)]
      : []),
    ...accountOfUse(brief),
    heading('Grounds'),
    ...paragraphs(brief, 'opposition.confusion'),
    ...(file.mark.firstUsedOn ? paragraphs(brief, 'opposition.passing_off') : []),
    ...paragraphs(brief, 'opposition.proprietorship'),
    ...(reasons
      ? [numbered(`${gap('Plead or remove the client’s own reasons, which follow')} ${reasons}`)]
      : []),
    heading('Prayer'),
    ...paragraphs(brief, 'opposition.prayer'),
    agentSignature(file),
    ...verification(brief),
  ];
}

export function counterStatement(brief: Brief): Passage[] {
  return [
    ...caseHeading(brief.file, 'Counter-statement\nForm TM-O, section 21(2) and rule 44'),
    ...paragraphs(brief, 'counter.opening'),
    heading('Adoption and use'),
    numbered(gap('How the mark was chosen')),
    ...accountOfUse(brief),
    heading('Reply to the notice of opposition'),
    ...paragraphs(brief, 'counter.admissions'),
    numbered(gap('The reply to each paragraph of the notice')),
    ...paragraphs(brief, 'counter.denial'),
    heading('Prayer'),
    ...paragraphs(brief, 'counter.prayer'),
    agentSignature(brief.file),
    ...verification(brief),
  ];
}

function ownEvidence(brief: Brief): Passage[] {
  const { mark, exhibits } = brief.file;
  const isUnused = mark.isProposed && exhibits.length === 0;
  return [
    numbered(gap('How the mark was chosen')),
    ...accountOfUse(brief),
    ...(isUnused ? [] : [numbered(gap('Sales and advertising under the mark, year by year'))]),
  ];
}

export function evidenceAffidavit(brief: Brief): Passage[] {
  const { file } = brief;
  const isReply = file.rival?.hasFiledEvidence;
  const purpose = isReply ? 'reply' : `support of the ${file.rival ? 'opposition' : 'application'}`;
  const title = `Affidavit in ${purpose}\nRules {evidenceRule} and 120`;
  return [
    ...caseHeading(file, fillIn(title, file)),
    plain(clause(brief, 'affidavit.opening')),
    ...paragraphs(brief, 'affidavit.authority'),
    ...(isReply
      ? [numbered(gap('The answer to each part of the Applicant’s evidence'))]
      : ownEvidence(brief)),
    ...verification(brief),
    signature('Affirmed before me', 'Notary or other officer empowered to administer oaths'),
    plain(clause(brief, 'affidavit.filer')),
  ];
}

export function relianceLetter(brief: Brief): Passage[] {
  return [
    ...letterOpening(brief.file, 'Opposition No. {oppositionNo}: reliance on the {pleading}'),
    ...paragraphs(brief, 'reliance.statement', 'reliance.service'),
    agentSignature(brief.file),
    copyToAdversary(brief.file),
  ];
}

export function adjournmentRequest(brief: Brief): Passage[] {
  const { file } = brief;
  const isDispute = isDisputed(file);
  const fixedFor = file.hearing?.fixedFor;
  const isLate = isDispute && fixedFor && daysBetween(file.today, fixedFor) < DAYS_OF_NOTICE;
  const mayBeBarred = isDispute && (file.hearing?.adjournments ?? 0) >= 2;
  return [
    ...letterOpening(
      file,
      isDispute
        ? 'Opposition No. {oppositionNo}: request for an adjournment under rule 50(2)'
        : 'Request for an adjournment',
    ),
    ...paragraphs(brief, 'adjournment.request'),
    ...(mayBeBarred
      ? [numbered(gap('Who asked for the earlier adjournments, since rule 50(2) allows a party only two'))]
      : []),
    ...(isLate ? [numbered(gap('Why the request is late, since rule 50(2) wants it three days ahead'))] : []),
    ...paragraphs(brief, 'adjournment.prayer'),
    agentSignature(file),
    ...(isDispute ? [copyToAdversary(file)] : []),
  ];
}
