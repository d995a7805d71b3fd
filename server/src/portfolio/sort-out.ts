import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { numberWarning } from '@mohar/domain/matters/numbers';
import {
  type ImportChoices,
  type ImportReport,
  isSampled,
  MAX_UPDATES,
  type ReportedRow,
  ROW_OUTCOMES,
  type RowOutcome,
  SAMPLE_ROWS,
} from '@mohar/domain/portfolio/contract';
import { missingDateOf } from '@mohar/domain/portfolio/progress';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { describePlace } from '@mohar/domain/portfolio/wording';
import type { Registration } from '@mohar/domain/renewals/registration';
import { registrationPhrase } from '@mohar/domain/renewals/wording';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { lines } from '@mohar/domain/wording/compose';
import { phrase, type Phrase, type Words } from '@mohar/domain/wording/phrase';
import type { Phrased } from '@mohar/domain/wording/worded';
import type { Holders } from '../matters/add-registrations';
import type { Matter } from '../matters/find-matter';
import { inTurns } from '../platform/in-turns';
import type { Work } from '../platform/work';
import { KnownNumbers } from '../renewals/known-numbers';
import { compareEntry } from './compare-entry';
import { findHeld } from './find-held';
import type { NewClient } from './firm-clients';
import type { MatchedClient } from './match-clients';
import { type Importer, placerFor } from './place-entries';
import type { Entry, Portfolio } from './read-portfolio.task';

export interface Sorted {
  report: Phrased<ImportReport>;
  fresh: (Registration & Holders)[];
  /** With an `expertId`, the firm takes on a matter that its client was tracking. */
  updates: { matter: Matter; updated?: Registration; expertId: string | null }[];
  clients: (MatchedClient & NewClient)[];
}

type Verdict = [RowOutcome, ...remarks: Words[]];
type Row = Omit<ReportedRow, 'title' | 'message'> & { title: Words; message: Phrase };

function summarise({ registration, client }: Entry, outcome: RowOutcome, isFirm: boolean): Words {
  const { right, registrationNo, expiresOn, progress } = registration;
  const standing = [
    progress.status !== 'registered' && phrase(`tracking.status.${progress.status}`),
    expiresOn && phrase('portfolio.expiry', { expiresOn }),
  ];
  return [
    isFirm && client?.name,
    phrase('portfolio.numbered', { right: phrase(`${right}.name`), number: registrationNo ?? '' }),
    ...(outcome === 'differs' ? [] : standing),
  ]
    .flatMap((fact): Words[] => (fact ? [fact] : []))
    .reduce((first, second) => phrase('portfolio.facts', { first, second }));
}

function byOutcomeAndPlace(a: Row, b: Row): number {
  const bySheet = a.sheet && b.sheet && a.sheet !== b.sheet ? a.sheet.localeCompare(b.sheet) : 0;
  return ROW_OUTCOMES.indexOf(a.outcome) - ROW_OUTCOMES.indexOf(b.outcome) || bySheet || a.line - b.line;
}

function judgeNew(registration: Registration, clientDoubt: Phrase | null | undefined, today: Day): Verdict {
  const { right, registrationNo, progress } = registration;
  const paper = missingDateOf(registration);
  const field = meaningOf(progress.status).status === 'registered' ? 'registrationNo' : 'applicationNo';
  const doubts = [
    RIGHTS[right].term?.expiryDoubt(registration, today)?.message ??
      numberWarning({ right, kind: 'application' }, field, registrationNo ?? ''),
    progress.status === 'rectification_filed' &&
      !progress.dueOn &&
      phrase('tracking.meaning', { status: progress.status }),
    clientDoubt,
  ].flatMap((doubt) => doubt || []);
  if (paper) return ['undated', phrase('tracking.missing', { paper }), ...doubts];
  return [doubts.length > 0 ? 'doubtful' : 'ready', ...doubts];
}

/** Holds each row against what Mohar has and the rows above it. */
export async function sortOut(
  work: Work,
  importer: Importer,
  portfolio: Portfolio,
  choices: ImportChoices,
): Promise<Sorted> {
  const { entries, faults, queried, columns, statuses } = portfolio;
  const today = dayInIndia(work.now);
  const side = importer.deskIds ? 'firm' : 'client';
  const placer = await placerFor(work, importer, entries, choices);
  const placings = new Map(entries.map((entry) => [entry, placer.place(entry)]));
  const held = await findHeld(work, importer, placings);
  const above = new KnownNumbers<Registration & { entry: Entry; userId: string }>();
  const counts = {
    queried: queried.length,
    faulty: faults.length,
    differs: 0,
    undated: 0,
    doubtful: 0,
    ready: 0,
    known: 0,
  };
  const rows = [
    ...faults.map((row): Row => ({ ...row, outcome: 'faulty' })),
    ...queried.map((row): Row => ({ ...row, outcome: 'queried' })),
  ];
  const { fresh, updates }: Pick<Sorted, 'fresh' | 'updates'> = { fresh: [], updates: [] };
  const deskOf = new Map<MatchedClient, string>();

  function judgeHeld(matter: Matter, registration: Registration, expertId: string | null): Verdict {
    // Calling it known would leave the mark's other classes without reminders.
    if (!matter.niceClass && registration.niceClass) return ['faulty', phrase('portfolio.heldWithoutClass')];
    if (!held.isWithinReach(matter)) return ['known', phrase('portfolio.atAnotherDesk')];
    const difference = compareEntry(matter, registration, held.ordered, side);
    const takerId = matter.isTracked ? expertId : null;
    if (!difference && !takerId) return ['known', phrase('portfolio.known', { side })];
    const remarks = [difference?.description, takerId && phrase('portfolio.takenOn')].flatMap(
      (remark) => remark ?? [],
    );
    if (difference?.obstacle) return ['faulty', difference.description, difference.obstacle];
    if (updates.length === MAX_UPDATES)
      return ['faulty', ...remarks, phrase('portfolio.tooManyUpdates', { most: MAX_UPDATES })];
    updates.push({ matter, updated: difference?.updated, expertId: takerId });
    return ['differs', ...remarks];
  }

  function judge(entry: Entry): Verdict {
    const { registration } = entry;
    const placing = placings.get(entry) ?? placer.place(entry);
    if ('outcome' in placing) return [placing.outcome, placing.message];
    const { userId, expertId, client } = placing;
    const twin = above.find(registration);
    if (twin) {
      const place = describePlace(twin.entry);
      const agrees = (['expiresOn', 'paidUntil', 'title'] as const).every(
        (field) => twin[field] === registration[field],
      );
      return agrees && twin.userId === userId && twin.progress.status === registration.progress.status
        ? ['known', phrase('portfolio.repeated', { place })]
        : ['faulty', phrase('portfolio.clashes', { place })];
    }
    const matter = held.find(entry, userId);
    if (matter && !held.isSameClient(matter, userId, entry))
      return ['faulty', phrase('portfolio.anothersNumber')];
    const verdict = matter
      ? judgeHeld(matter, registration, expertId)
      : judgeNew(registration, client && !client.phone ? entry.client?.doubt : null, today);
    if (verdict[0] !== 'faulty') above.add({ ...registration, entry, userId });
    if (!matter) fresh.push({ ...registration, userId, expertId });
    if (client?.change && expertId && (matter?.userId ?? userId) === userId && !deskOf.has(client))
      deskOf.set(client, expertId);
    return verdict;
  }

  for await (const some of inTurns(entries)) {
    for (const entry of some) {
      const [outcome, ...remarks] = judge(entry);
      if (++counts[outcome] > SAMPLE_ROWS && isSampled(outcome)) continue;
      const message = lines(summarise(entry, outcome, side === 'firm'), ...remarks);
      rows.push({
        line: entry.line,
        sheet: entry.sheet,
        outcome,
        title: registrationPhrase(entry.registration),
        message,
      });
    }
  }
  const clients = [...deskOf].map(([client, deskId]) => ({ ...client, deskId }));
  const newClients = clients.filter(({ change }) => change === 'new').length;
  return {
    report: { counts, rows: rows.sort(byOutcomeAndPlace), columns, statuses, ...placer.asked, newClients },
    fresh,
    updates,
    clients,
  };
}
