import { isStaff } from '@mohar/domain/access/permissions';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { stageName } from '@mohar/domain/matters/stage';
import { isActive } from '@mohar/domain/matters/status';
import { hasExpired } from '@mohar/domain/matters/term';
import { trackName } from '@mohar/domain/matters/wording';
import { MAX_PDF_ROWS, type ReportFormat } from '@mohar/domain/portfolio/contract';
import { renewalStanding } from '@mohar/domain/renewals/standing';
import { renewalName } from '@mohar/domain/renewals/wording';
import { inLanguage } from '@mohar/domain/wording/current-language';
import type { Language } from '@mohar/domain/wording/languages';
import { phrase, say, word } from '@mohar/domain/wording/phrase';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { isRunning } from '../docket/find-deadlines';
import type { Block } from '../pdf/blocks';
import { renderPdf } from '../pdf/render-pdf';
import { visibleTo } from '../platform/access/visible-to';
import { inTurns } from '../platform/in-turns';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { writeWorkbook } from '../tables/write-workbook';
import { missingDate } from './matter-part';

interface Wanted {
  clientId: string;
  readerId: string;
  format: ReportFormat;
}

const WIDTHS = {
  title: 34,
  right: 12,
  number: 18,
  niceClass: 7,
  stage: 22,
  filedOn: 13,
  registeredOn: 17,
  expiresOn: 13,
  next: 38,
  dueOn: 14,
  handledBy: 24,
  reference: 16,
};
type Line = Record<Exclude<keyof typeof WIDTHS, 'niceClass'>, string | null> & {
  niceClass: number | null;
  group: 'registered' | 'pending' | 'ended';
};

function selectRights(
  { db }: Work,
  { clientId, readerId }: Wanted,
): SelectQueryBuilder<DB, 'matters', object> {
  return db
    .selectFrom('matters')
    .where((where) => where.and({ userId: clientId, kind: 'application' }))
    .where(visibleTo(readerId, 'matters'));
}

export async function requireReport(work: Work, wanted: Wanted): Promise<void> {
  const rights = await selectRights(work, wanted)
    .select('id')
    .limit(MAX_PDF_ROWS + 1)
    .execute();
  if (rights.length === 0) throw notFound('portfolio');
  if (wanted.format === 'pdf' && rights.length > MAX_PDF_ROWS)
    throw conflict('too_many', phrase('portfolio.report.tooLong', { most: MAX_PDF_ROWS }));
}

async function readLines(work: Work, wanted: Wanted, today: Day, language: Language | null): Promise<Line[]> {
  const matters = await selectRights(work, wanted)
    .selectAll()
    .select(({ selectFrom }) => [
      missingDate.as('missingDate'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'matters.expertId').as('expert'),
      jsonObjectFrom(
        selectFrom('deadlines')
          .select(['deadlines.title', 'dueOn'])
          .whereRef('matterId', '=', 'matters.id')
          .where(isRunning(today))
          .where((where) => where.and({ isMinor: false, isOption: false }))
          .orderBy('dueOn')
          .limit(1),
      ).as('deadline'),
    ])
    .orderBy('title')
    .orderBy('niceClass')
    .execute();
  const lines: Line[] = [];
  for await (const some of inTurns(matters)) {
    inLanguage(language, () => {
      for (const matter of some) {
        const { status, deadline, title, niceClass, registeredOn, expiresOn, reference } = matter;
        const renewal = status === 'registered' ? renewalStanding(matter, today) : null;
        const [nearest] = [
          ...(deadline ? [{ next: word(deadline.title), dueOn: deadline.dueOn }] : []),
          ...(renewal && renewal.period !== 'lapsed'
            ? [{ next: renewalName(renewal), dueOn: renewal.lastDay }]
            : []),
        ].sort((a, b) => a.dueOn.localeCompare(b.dueOn));
        const isExpired = hasExpired(matter, today);
        lines.push({
          ...{ title, niceClass, registeredOn, expiresOn, reference },
          right: trackName(matter.right),
          number: matter.registrationNo ?? matter.applicationNo,
          stage: isExpired ? say('portfolio.report.expired') : stageName(matter),
          filedOn: matter.filedAt && dayInIndia(matter.filedAt),
          next: matter.missingDate
            ? say('tracking.missing.title', { paper: matter.missingDate })
            : (nearest?.next ?? null),
          dueOn: (!matter.missingDate && nearest?.dueOn) || null,
          handledBy: matter.isTracked ? say('portfolio.report.tracked') : matter.expert,
          group: isActive(status)
            ? 'pending'
            : status === 'registered' && !isExpired
              ? 'registered'
              : 'ended',
        });
      }
    });
  }
  return lines;
}

function blocksOf(lines: Line[]): Block[] {
  const stacked = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join('\n');
  const shares = { title: 3, number: 2.1, stage: 2, next: 3.2, handledBy: 2 };
  const columns = Object.entries(shares).map(([field, share]) => ({
    title: say('portfolio.report.column', { field }),
    share,
  }));
  return (['pending', 'registered', 'ended'] as const).flatMap((group): Block[] => {
    const rows = lines
      .filter((line) => line.group === group)
      .map(({ title, right, niceClass, number, reference, stage, handledBy, next, dueOn }) => [
        stacked(title, niceClass ? say('portfolio.report.class', { niceClass }) : right),
        stacked(number, reference),
        stacked(stage),
        stacked(next, dueOn && formatDay(dueOn)),
        stacked(handledBy),
      ]);
    if (rows.length === 0) return [];
    return [
      { kind: 'heading', text: say('portfolio.report.group', { group, count: rows.length }) },
      { kind: 'table', columns, rows },
    ];
  });
}

function workbookOf(lines: Line[]): Parameters<typeof writeWorkbook> {
  const fields = Object.keys(WIDTHS) as (keyof typeof WIDTHS)[];
  const columns = fields.map((field) => ({
    title: say('portfolio.report.column', { field }),
    width: WIDTHS[field],
    isDay: /On$/.test(field),
  }));
  return [say('portfolio.report'), columns, lines.map((line) => fields.map((field) => line[field]))];
}

export async function writeReport(work: Work, wanted: Wanted): Promise<Buffer> {
  await requireReport(work, wanted);
  const today = dayInIndia(work.now);
  const users = work.db.selectFrom('users').select(['name', 'businessName', 'role', 'language']);
  const client = await users.where('id', '=', wanted.clientId).executeTakeFirstOrThrow();
  const reader = await users.where('id', '=', wanted.readerId).executeTakeFirstOrThrow();
  const language = isStaff(reader) ? null : reader.language;
  const lines = await readLines(work, wanted, today, language);
  if (wanted.format === 'xlsx') return writeWorkbook(...inLanguage(language, () => workbookOf(lines)));
  const paper = inLanguage(language, () => {
    const subtitle = say('portfolio.report.subtitle', { client: client.businessName ?? client.name, today });
    const note: Block = { kind: 'paragraph', style: 'note', text: say('portfolio.report.note') };
    return { title: say('portfolio.report'), subtitle, footer: subtitle, blocks: [...blocksOf(lines), note] };
  });
  return renderPdf({ ...paper, createdAt: work.now });
}
