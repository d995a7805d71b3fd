import { invalidFields } from '@mohar/domain/contract/refusal';
import type { Finding } from '@mohar/domain/watch/alerts-contract';
import { distinctClasses } from '@mohar/domain/watch/contract';
import { isSameAdvertisement } from '@mohar/domain/watch/opposition';
import { sourceOfEntry } from '@mohar/domain/watch/wording';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Work } from '../platform/work';
import type { AlertRow } from './find-alerts';
import type { WatchRow } from './find-watches';
import { CONFLICT_COLUMNS } from './raise-alerts';
import { typed } from '@mohar/domain/wording/compose';

type Advertisement = Pick<AlertRow, 'applicationNo' | 'advertisedOn'>;
type JournalFacts = Pick<AlertRow, 'entryId' | 'source' | 'classes' | 'advertisedOn'>;
export type AlertFacts = Advertisement &
  JournalFacts &
  Pick<AlertRow, 'conflictingName' | 'similarity' | 'note'>;

/** What the Journal itself says of an advertisement that an expert typed in, once that issue is imported. */
export async function findJournalFacts(
  { db }: Work,
  { applicationNo, advertisedOn }: Advertisement,
): Promise<JournalFacts | undefined> {
  const entries = await db
    .selectFrom('registerEntries')
    .select(CONFLICT_COLUMNS)
    .where('applicationNo', '=', applicationNo)
    .orderBy('journalNo')
    .execute();
  const entry =
    entries.find(({ publishedOn }) => publishedOn === advertisedOn) ??
    entries.find(({ publishedOn }) => isSameAdvertisement(publishedOn, advertisedOn));
  return (
    entry && {
      entryId: entry.id,
      source: sourceOfEntry(entry),
      classes: entry.classes,
      advertisedOn: entry.publishedOn,
    }
  );
}

/** The watch's other alert about the same advertisement. */
export async function findTwin(
  { db }: Work,
  alert: Advertisement & { id?: string; watchId: string },
): Promise<{ id: string } | undefined> {
  const others = await db
    .selectFrom('alerts')
    .select(['id', 'advertisedOn'])
    .where('watchId', '=', alert.watchId)
    .where('applicationNo', '=', alert.applicationNo)
    .where('withdrawnAt', 'is', null)
    .execute();
  return others.find(
    ({ id, advertisedOn }) => id !== alert.id && isSameAdvertisement(advertisedOn, alert.advertisedOn),
  );
}

/** What to store of an expert's finding on a locked watch. `alertId` names the alert that it corrects. */
export async function checkFinding(
  work: Work,
  watch: WatchRow,
  finding: Finding,
  alertId?: string,
): Promise<AlertFacts> {
  const {
    conflictingName,
    source,
    similarity,
    note = null,
    applicationNo = null,
    advertisedOn = null,
  } = finding;
  if (finding.isAdvertised && watch.kind !== 'trademark')
    throw invalidFields({ isAdvertised: phrase('alerts.onlyMarksAreAdvertised') });
  const classes = distinctClasses(finding.classes ?? []);
  const entered = {
    conflictingName,
    source: typed(source),
    similarity,
    note,
    applicationNo,
    advertisedOn,
    classes,
    entryId: null,
  };
  const facts = { ...entered, ...(await findJournalFacts(work, entered)) };
  if (await findTwin(work, { ...facts, id: alertId, watchId: watch.id }))
    throw invalidFields({ applicationNo: phrase('alerts.repeated') });
  return facts;
}
