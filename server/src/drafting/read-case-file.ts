import { notFound } from '@mohar/domain/contract/refusal';
import { nameOpposition } from '@mohar/domain/docket/step-details';
import { OBJECTION_NAMES, OBJECTIONS } from '@mohar/domain/docket/objections';
import { areApart, standingOppositions } from '@mohar/domain/docket/oppositions';
import type { Step } from '@mohar/domain/docket/steps';
import type { CaseFile, Hearing } from '@mohar/domain/drafting/case-file';
import { patentAppliedFor } from '@mohar/domain/drafting/disclosure';
import { describeCredential } from '@mohar/domain/experts/contract';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { isSameName } from '@mohar/domain/india/names';
import { intakeOf, markAppliedFor, noticeOrdered, ownerOnRecord } from '@mohar/domain/matters/intake-of';
import { isWithOffice } from '@mohar/domain/matters/status';
import { type Selectable, sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { Settings } from '../platform/settings';
import type { DocketSteps } from '../platform/tables';
import type { Work } from '../platform/work';
import { findDisclosure } from './disclosures';
import { findExhibits } from './find-exhibits';
import { completeCitations, findCoexisting, findEntries } from './read-report';
import { findCopied } from '../matters/find-copied';
import { readCopy } from './read-copy';

export type Firm = Pick<Settings['seller'], 'name' | 'address' | 'state'>;
type StepRow = Selectable<DocketSteps> & { step: Step };

/** The matter that holds the client's own mark: this one, the one that it renews or changes, or the one that an opposition or a notice relies on. */
async function findMarkMatter(work: Work, matter: Matter): Promise<Matter | undefined> {
  if (matter.kind === 'application') return matter;
  const notice = noticeOrdered(matter);
  if (notice) return findCopied(work, matter.userId, notice);
  const own = work.db.selectFrom('matters').selectAll('matters').where('matters.userId', '=', matter.userId);
  if (matter.parentId) return own.where('id', '=', matter.parentId).executeTakeFirst();
  const { alertId, earlierMark = '' } = intakeOf(matter, 'opposition') ?? {};
  if (!alertId) {
    const named = await own
      .where((where) => where.and({ right: 'trademark', kind: 'application', niceClass: matter.niceClass }))
      .where(sql<boolean>`lower(title) = lower(${earlierMark})`)
      .execute();
    return named.length === 1 ? named[0] : undefined;
  }
  return own
    .innerJoin('watches', 'watches.matterId', 'matters.id')
    .innerJoin('alerts', 'alerts.watchId', 'watches.id')
    .where('alerts.id', '=', alertId)
    .executeTakeFirst();
}

function standingOf({ status, expiresOn }: Matter, today: Day): CaseFile['mark']['standing'] {
  if (isWithOffice(status)) return 'pending';
  return status === 'registered' && expiresOn && expiresOn >= today ? 'registered' : undefined;
}

function markOf(source: Matter, today: Day): CaseFile['mark'] {
  const applied = markAppliedFor(source);
  const intake = intakeOf(source, 'application');
  return {
    text: applied?.markText ?? source.title,
    transliteration: applied?.transliteration,
    translation: applied?.translation,
    isLogo: source.isLogo,
    number: source.registrationNo ?? source.applicationNo,
    niceClass: source.niceClass,
    locarno: intake?.type === 'design' ? intake.locarno : source.locarno,
    goods: applied?.description,
    filedOn: source.filedAt && dayInIndia(source.filedAt),
    expiresOn: source.expiresOn,
    standing: standingOf(source, today),
    isProposed: applied?.use === 'proposed',
    firstUsedOn: applied?.firstUsedOn,
  };
}

/** An opposition's order does not say who signs, but the earlier mark's does. */
function clientOf(matter: Matter, source: Matter = matter): CaseFile['owner'] {
  const [named, holder] = [ownerOnRecord(matter), ownerOnRecord(source)];
  if (!named || !holder || named.applicantType || !isSameName(named.ownerName, holder.ownerName))
    return named ?? holder;
  return {
    ...named,
    applicantType: holder.applicantType,
    legalForm: holder.legalForm,
    signatory: holder.signatory,
  };
}

async function findAgent(
  { db }: Work,
  { expertId }: Matter,
  { address, state }: Firm,
): Promise<CaseFile['agent']> {
  const expert = await db
    .selectFrom('experts')
    .innerJoin('users', 'users.id', 'experts.userId')
    .select(['id', 'name', 'phone', 'email', 'credential', 'credentialNo'])
    .where('users.id', '=', expertId)
    .executeTakeFirstOrThrow(() => notFound('matter'));
  return { ...expert, credential: describeCredential(expert), address, state };
}

async function readReport(
  work: Work,
  known: Pick<CaseFile, 'mark' | 'owner'>,
  step: StepRow,
): Promise<CaseFile['report']> {
  const cited = await completeCitations(work, step.details, step.happenedOn);
  const raised = [...(step.details.grounds ?? []), ...(cited.length > 0 ? ['similar_mark'] : [])];
  return {
    sentOn: step.isAssumed ? null : step.happenedOn,
    grounds: OBJECTION_NAMES.filter(
      (name) => raised.includes(name) && OBJECTIONS[name].track === 'trademark',
    ),
    cited,
    coexisting: await findCoexisting(work, known, cited),
  };
}

function hearingAhead(steps: StepRow[]): Hearing | undefined {
  const latest = steps.findLast(({ step }) => step.startsWith('hearing_'));
  if (!latest || latest.step === 'hearing_held') return undefined;
  const adjournments = steps.filter(({ step }) => step === 'hearing_adjourned').length;
  return { fixedFor: latest.fixedFor, adjournments };
}

function oppositionsIn(steps: StepRow[]): CaseFile['oppositions'] {
  return standingOppositions(steps).map((opening) => ({
    id: opening.id,
    name: nameOpposition(opening),
    opponent: opening.details.opponent,
    number: opening.details.oppositionNo,
    hearing: hearingAhead(steps.slice(steps.indexOf(opening)).filter((step) => !areApart(opening, step))),
  }));
}

/** With no access check. */
export async function readCaseFile(work: Work, matter: Matter, firm: Firm): Promise<CaseFile> {
  const steps = await work.db
    .selectFrom('docketSteps')
    .selectAll()
    .where('matterId', '=', matter.id)
    .orderBy('happenedOn')
    .orderBy('position')
    .$narrowType<{ step: Step }>()
    .execute();
  const today = dayInIndia(work.now);
  const source = await findMarkMatter(work, matter);
  const opposed = intakeOf(matter, 'opposition');
  const notice = noticeOrdered(matter);
  const own: CaseFile['mark'] = source
    ? markOf(source, today)
    : { text: opposed?.earlierMark ?? notice?.subject ?? matter.title, isLogo: false, isProposed: false };
  const entries = await findEntries(
    work,
    [own.number, opposed?.applicationNo].flatMap((number) => number ?? []),
  );
  const printed = (field: 'goods' | 'office', number?: string | null): string | undefined =>
    entries.find((entry) => entry.applicationNo === number && entry[field])?.[field] ?? undefined;
  const known = {
    mark: { ...own, goods: own.goods ?? printed('goods', own.number) },
    owner: clientOf(matter, source),
  };
  const report = steps.findLast(({ step }) => step === 'examination_report');
  const oppositions = matter.right === 'trademark' ? oppositionsIn(steps) : [];
  const patent = patentAppliedFor(matter);
  return {
    ...known,
    right: matter.right,
    kind: matter.kind,
    today,
    firmName: firm.name,
    office: printed('office', opposed?.applicationNo ?? own.number),
    agent: await findAgent(work, matter, firm),
    report: report && (await readReport(work, known, report)),
    oppositions,
    rival: opposed && {
      ...opposed,
      goods: printed('goods', opposed.applicationNo),
      oppositionNo: matter.applicationNo,
      hasFiledEvidence: steps.some(({ step }) => step === 'applicant_evidence'),
    },
    hearing:
      oppositions.length > 0 ? oppositions.find(({ hearing }) => hearing)?.hearing : hearingAhead(steps),
    invention: patent && { intake: patent, answers: await findDisclosure(work, matter.id) },
    change: intakeOf(matter, 'maintenance'),
    copy: notice && (await readCopy(work, matter, notice, source)),
    exhibits: (await findExhibits(work, matter.id)).map(({ title }) => title),
  };
}
