import type { CitedMark } from '../docket/step-details';
import { type Day, formatDay } from '../india/dates';
import { isOrganisation, type KnownOwner, nameOwners, ownersOf, postalAddressOf } from '../intake/owner';
import { marksFiledAfterUse, marksForOtherGoods, unlikeMarks } from './arguments';
import type { CaseFile } from './case-file';
import { gap } from './gaps';
import { siteOf } from '../copies/link';
import { kindOfWork, publicationOf } from './describe-work';

type Known = string | number | null | undefined;
const PLACEHOLDER = /\{([^{}]*)\}/g;

export const longDay = (day?: Day | null): string | undefined =>
  day ? formatDay(day, 'D MMMM YYYY') : undefined;
const quoted = (text?: string | null): Known => text && `“${text}”`;
const unstopped = (text?: string | null): Known => text?.trim().replace(/\.$/, '');
const names = (owner?: KnownOwner | null): Known => owner && nameOwners(ownersOf(owner));
const addresses = (owner?: KnownOwner | null): Known =>
  owner && [...new Set(ownersOf(owner).map(postalAddressOf))].join(' and ');
const numbers = (cited: CitedMark[]): Known =>
  cited.map(({ number }) => `cited mark No. ${number}`).join(' or ');

/** Each has the name of its gap, and where it is found. */
const FACTS = {
  client: ['The client’s legal name', ({ owner }) => names(owner)],
  clientAddress: ['The client’s address', ({ owner }) => addresses(owner)],
  signer: [
    'The name of the person who signs',
    ({ owner }) => (isOrganisation(owner?.applicantType ?? 'other') ? owner?.signatory : owner?.ownerName),
  ],
  agent: ['The agent', ({ agent }) => `${agent.name}, ${agent.credential}`],
  agentAddress: ['The address for service', ({ agent }) => agent.address],
  mark: ['The mark', ({ mark }) => quoted(mark.text)],
  number: ['The number of the client’s mark', ({ mark }) => mark.number],
  class: ['The class of the client’s mark or design', ({ mark }) => mark.niceClass ?? mark.locarno],
  goods: ['The client’s goods or services', ({ mark }) => unstopped(mark.goods)],
  filedOn: ['The date of the client’s application', ({ mark }) => longDay(mark.filedOn)],
  standing: ['“registered” or “pending”', ({ mark }) => mark.standing],
  firstUsedOn: ['The date of first use', ({ mark }) => longDay(mark.firstUsedOn)],
  reportOn: ['The date of the report', ({ report }) => longDay(report?.sentOn)],
  unlikeMarks: ['The cited marks that differ', (file) => numbers(unlikeMarks(file))],
  marksForOtherGoods: ['The cited marks for other goods', (file) => numbers(marksForOtherGoods(file))],
  marksFiledAfterUse: ['The cited marks that came later', (file) => numbers(marksFiledAfterUse(file))],
  side: ['Applicant or Opponent', ({ rival }) => (rival ? 'Opponent' : 'Applicant')],
  pleading: ['The pleading', ({ rival }) => (rival ? 'notice of opposition' : 'counter-statement')],
  evidenceRule: ['The rule', ({ rival }) => (rival ? (rival.hasFiledEvidence ? 47 : 45) : 46)],
  applicant: ['The applicant’s name', ({ rival, owner }) => (rival ? rival.proprietor : names(owner))],
  opponent: [
    'The opponent’s name',
    ({ rival, owner, oppositions }) => (rival ? names(owner) : oppositions[0]?.opponent),
  ],
  adversary: [
    'The other side’s name',
    ({ rival, oppositions }) => (rival ? rival.proprietor : oppositions[0]?.opponent),
  ],
  oppositionNo: [
    'The opposition’s number',
    ({ rival, oppositions }) => (rival ? rival.oppositionNo : oppositions[0]?.number),
  ],
  rivalMark: ['The mark opposed', ({ rival }) => quoted(rival?.opposedMark)],
  rivalNumber: ['The application opposed', ({ rival }) => rival?.applicationNo],
  rivalOwner: ['The applicant’s name', ({ rival }) => rival?.proprietor],
  rivalClass: ['The class opposed', ({ rival }) => rival?.niceClass],
  rivalGoods: ['The goods or services opposed', ({ rival }) => unstopped(rival?.goods)],
  advertisedOn: ['The date of the advertisement', ({ rival }) => longDay(rival?.advertisedOn)],
  hearingOn: ['The date of the hearing', ({ hearing }) => longDay(hearing?.fixedFor)],
  assignor: ['The assignor’s name', ({ change }) => names(change?.formerOwner)],
  assignorAddress: ['The assignor’s address', ({ change }) => addresses(change?.formerOwner)],
  markKind: ['The kind of mark', ({ mark }) => (mark.isLogo ? 'device mark' : 'trade mark')],
  expiresOn: ['The day to which the registration is in force', ({ mark }) => longDay(mark.expiresOn)],
  seller: ['The seller’s name', ({ copy }) => copy?.seller],
  sellerAddress: ['The seller’s address', ({ copy }) => copy?.sellerAddress],
  site: ['The platform', ({ copy }) => siteOf(copy?.link)],
  seenOn: ['The day on which the copy was first seen', ({ copy }) => longDay(copy?.seenOn)],
  copyAccount: ['What the copier is doing', ({ copy }) => quoted(copy?.account.replace(/\s+/g, ' '))],
  workKind: [
    'The kind of work, with enough to identify it',
    ({ copy }) => copy?.work && kindOfWork(copy.work),
  ],
  publication: [
    'Whether, where and when the work was first published',
    ({ copy }) => copy?.work && publicationOf(copy.work),
  ],
  author: ['The author’s name', ({ copy }) => copy?.work?.author],
  ownership: [
    'How the client owns it: as author, as employer, by commission or by written assignment',
    ({ copy }) =>
      copy?.work?.authorIsApplicant && !copy.otherOwner ? 'as its author and first owner' : null,
  ],
} satisfies Record<string, [wanted: string, find: (file: CaseFile) => Known]>;

type Fact = keyof typeof FACTS;
export const FACT_NAMES = Object.keys(FACTS);

export function unknownFactsIn(text: string): string[] {
  return (text.match(PLACEHOLDER) ?? []).filter((braced) => !FACT_NAMES.includes(braced.slice(1, -1)));
}

/** In one pass, so that braces in what a user typed stay as they are. */
export function fillIn(text: string, file: CaseFile): string {
  return text.replace(PLACEHOLDER, (_, name: Fact) => {
    const [wanted, find] = FACTS[name];
    return String(find(file) || gap(wanted));
  });
}
