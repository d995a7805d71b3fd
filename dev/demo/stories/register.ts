import { addDays, dayInIndia, daysBetween, weekdayOf } from '@mohar/domain/india/dates';
import { addRegisterEntries, type NewRegisterEntry } from '@mohar/server/src/register/add-register-entries';
import {
  finishRegisterImport,
  type NewRegisterImport,
  startRegisterImport,
} from '@mohar/server/src/register/register-imports';
import { matchNextEntries } from '@mohar/server/src/watch/match-entries';
import { saveFile } from '../acts/documents';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';
import { type Listing, OLDER_MARKS, WEEKLY_ISSUES } from './register-entries';

const KNOWN_ISSUE = { journalNo: 2237, publishedOn: '2025-12-01' };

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
  await matchNextEntries(
    stage,
    { runId: crypto.randomUUID(), scope: { importId } },
    new AbortController().signal,
  );
}

/** A few registered marks, then an issue of the Journal on each of the last Mondays. */
export async function* register(stage: Stage): Story {
  await load(stage, { source: 'csv' }, OLDER_MARKS);

  const sinceLastMonday = ((weekdayOf(stage.today) + 5) % 7) + 1;
  for (const [week, listings] of WEEKLY_ISSUES.entries()) {
    yield daysAgo(stage, sinceLastMonday + 7 * (WEEKLY_ISSUES.length - 1 - week), '18:00');
    const publishedOn = dayInIndia(stage.now);
    const journalNo = KNOWN_ISSUE.journalNo + daysBetween(KNOWN_ISSUE.publishedOn, publishedOn) / 7;
    await load(stage, { source: 'journal', journalNo, publishedOn }, listings);
  }
}
