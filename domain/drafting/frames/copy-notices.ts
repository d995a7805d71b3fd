import type { Claim } from '../../copies/claims';
import { formatInstant } from '../../india/dates';
import type { CopyFile } from '../case-file';
import { fillIn, longDay } from '../facts';
import { gap } from '../gaps';
import { type Brief, clause, heading, numbered, paragraphs, type Passage, plain, signature } from './parts';

type Claimable = CopyFile & { claim: Claim };

const WRONGS: Record<Claim, string> = {
  infringement: 'Infringement of the registered trade mark {mark}, No. {number}',
  passing_off: 'Passing off by imitation of the trade mark {mark}',
  copyright: 'Infringement of copyright in {mark}',
  piracy: 'Piracy of registered design No. {number}',
};
const DEMANDS = ['stop', 'destroy', 'account', 'undertake'] as const;

function opening({ file }: Brief, addressee: string, subject: string): Passage[] {
  return [
    plain(`${longDay(file.today)}`),
    plain(fillIn(addressee, file)),
    { kind: 'subject', text: fillIn(subject, file) },
    plain('Dear Sir or Madam,'),
  ];
}

function title(brief: Brief, { claim, registration, matterId, otherOwner }: Claimable): Passage[] {
  const doubts = [
    registration &&
      !matterId &&
      gap('The registration was found by its title. Check that it is the one copied'),
    registration === 'entered' &&
      gap('The client entered this registration. Check its owner and status on the register'),
    otherOwner &&
      gap(`How the right passed to the client from ${otherOwner}, in whose name it was applied for`),
  ];
  return [
    numbered([clause(brief, `right.${claim}`), ...doubts].filter(Boolean).join(' ')),
    ...(claim === 'copyright' && registration ? paragraphs(brief, 'right.copyright_registered') : []),
  ];
}

function whereFound({ link, evidence: { length } }: CopyFile): Passage[] {
  const annexures = length > 1 ? `Annexures 1 ${length > 2 ? 'to' : 'and'} ${length}` : 'Annexure 1';
  const shown = `What our client complains of is shown in ${annexures}`;
  return link
    ? [numbered(`${shown}, and was found at:`), { kind: 'centred', text: link }]
    : [numbered(`${shown}.`)];
}

function closing({ file }: Brief, { evidence }: CopyFile): Passage[] {
  return [
    plain('Yours faithfully,'),
    signature(fillIn('{agent}\nFor {client}', file)),
    heading('Annexures'),
    {
      kind: 'table',
      shares: [1, 4, 3, 6],
      rows: [
        ['No.', 'File', 'Received by us (IST)', 'SHA-256 of the file'],
        ...evidence.map(({ name, receivedAt, sha256 }, at) => [
          String(at + 1),
          name,
          formatInstant(receivedAt, 'D MMM YYYY, HH:mm'),
          sha256,
        ]),
      ],
    },
  ];
}

export function legalNotice(brief: Brief): Passage[] {
  const copy = brief.file.copy as Claimable;
  const { claim } = copy;
  const demands = DEMANDS.map((name, at) => `(${'abcd'[at]}) ${clause(brief, `demand.${name}`)}`);
  return [
    ...opening(brief, '{seller}\n{sellerAddress}', `Legal notice\n${WRONGS[claim]}`),
    ...paragraphs(brief, 'notice.opening'),
    ...(claim === 'copyright' ? paragraphs(brief, 'right.work') : []),
    ...title(brief, copy),
    ...paragraphs(brief, 'notice.conduct'),
    ...whereFound(copy),
    ...paragraphs(brief, `wrong.${claim}`),
    numbered([clause(brief, 'notice.demand'), ...demands].join(' ')),
    numbered(`${clause(brief, 'notice.warning')} ${clause(brief, `remedy.${claim}`)}.`),
    ...paragraphs(brief, 'notice.reservation'),
    ...closing(brief, copy),
  ];
}

/** In the order of Copyright Rules r.75(2). */
function copyrightParticulars(brief: Brief, copy: Claimable): Passage[] {
  const address = copy.sellerAddress ? ` The address known for that person is: ${copy.sellerAddress}` : '';
  return [
    heading('The work'),
    ...paragraphs(brief, 'right.work'),
    heading('Ownership'),
    ...title(brief, copy),
    heading('Why the material infringes'),
    ...paragraphs(brief, 'takedown.conduct', 'wrong.copyright'),
    heading('Where it is, and who uploaded it'),
    ...whereFound(copy),
    numbered(clause(brief, 'takedown.uploader') + address),
    heading('Undertaking'),
    ...paragraphs(brief, 'takedown.undertaking'),
    heading('Request'),
    ...paragraphs(brief, 'takedown.blocking'),
  ];
}

function grievance(brief: Brief, copy: Claimable): Passage[] {
  return [
    ...title(brief, copy),
    ...paragraphs(brief, 'takedown.conduct', 'takedown.uploader'),
    ...whereFound(copy),
    ...paragraphs(brief, `wrong.${copy.claim}`, 'takedown.request'),
  ];
}

export function takedownNotice(brief: Brief): Passage[] {
  const copy = brief.file.copy as Claimable;
  const isWork = copy.claim === 'copyright';
  const law = isWork
    ? 'Complaint under rule 75 of the Copyright Rules, 2013'
    : 'Complaint under rule 3(2) of the Intermediary Guidelines Rules, 2021';
  return [
    ...opening(
      brief,
      `The Grievance Officer, {site}\n${gap('The platform’s legal name, and its Grievance Officer’s address or e-mail')}`,
      `${law}\n${WRONGS[copy.claim]}`,
    ),
    ...paragraphs(brief, 'takedown.opening'),
    ...(isWork ? copyrightParticulars : grievance)(brief, copy),
    ...paragraphs(brief, 'takedown.closing'),
    ...closing(brief, copy),
  ];
}
