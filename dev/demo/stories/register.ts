import { addDays, dayInIndia, daysBetween, weekdayOf } from '@mohar/domain/india/dates';
import { FileStore } from '@mohar/server/src/files/file-store';
import { unreadLogos } from '@mohar/server/src/journal/read-logos';
import { describeLogo } from '@mohar/server/src/pictures/describe-logo';
import { READER_EDITION } from '@mohar/server/src/pictures/shape';
import { addRegisterEntries, type NewRegisterEntry } from '@mohar/server/src/register/add-register-entries';
import { deriveUsage } from '@mohar/server/src/register/derive-usage';
import {
  finishRegisterImport,
  type NewRegisterImport,
  startRegisterImport,
} from '@mohar/server/src/register/register-imports';
import { matchNextEntries } from '@mohar/server/src/watch/match-entries';
import { shapeWatchedLogos } from '@mohar/server/src/watch/watched-logo';
import { saveFile } from '../acts/documents';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';
import { CROWD } from './crowded-register';
import { type Listing, OLDER_MARKS, WEEKLY_ISSUES } from './register-entries';

const KNOWN_ISSUE = { journalNo: 2237, publishedOn: '2025-12-01' };

/** The listings give their words, so only their shapes are worked out. */
async function shapeLogos(stage: Stage, stopping: AbortSignal): Promise<void> {
  const files = new FileStore(stage.server);
  for (const { id, pictureId } of await unreadLogos(stage).execute()) {
    const shape = await describeLogo(await files.read(stage, pictureId));
    await stage.db
      .insertInto('logoReadings')
      .values({ entryId: id, edition: READER_EDITION, lines: [], isUnsure: false, shape })
      .execute();
  }
  await shapeWatchedLogos(stage, files, stopping);
}

async function load(stage: Stage, source: NewRegisterImport, listings: Listing[]): Promise<void> {
  const { db, now } = stage;
  const entries: NewRegisterEntry[] = [];
  for (const [applicationNo, mark, niceClass, proprietor, goods, logo] of listings) {
    entries.push({
      applicationNo,
      mark,
      proprietor,
      goods,
      classes: [niceClass],
      filedOn: addDays(dayInIndia(now), -300 - 17 * entries.length),
      status: source.journalNo ? null : 'Registered',
      readFromPicture: Boolean(logo && mark),
      pictureId: logo && (await saveFile(stage, await draw({ ...logo, words: mark }, 'jpeg'))),
    });
  }
  const importId = await startRegisterImport(db, source, now);
  await addRegisterEntries(db, importId, entries);
  await finishRegisterImport(db, importId, 'done', now);
  const { signal } = new AbortController();
  await shapeLogos(stage, signal);
  await matchNextEntries(stage, { runId: crypto.randomUUID(), scope: { importId } }, signal);
}

/** Registered marks, then an issue of the Journal on each of the last Mondays. */
export async function* register(stage: Stage): Story {
  await load(stage, { source: 'csv' }, [...OLDER_MARKS, ...CROWD]);
  await deriveUsage(stage, null);

  const sinceLastMonday = ((weekdayOf(stage.today) + 5) % 7) + 1;
  for (const [week, listings] of WEEKLY_ISSUES.entries()) {
    yield daysAgo(stage, sinceLastMonday + 7 * (WEEKLY_ISSUES.length - 1 - week), '18:00');
    const publishedOn = dayInIndia(stage.now);
    const journalNo = KNOWN_ISSUE.journalNo + daysBetween(KNOWN_ISSUE.publishedOn, publishedOn) / 7;
    await load(stage, { source: 'journal', journalNo, publishedOn }, listings);
  }
}
