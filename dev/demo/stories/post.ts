import { hash } from 'node:crypto';
import { addDays } from '@mohar/domain/india/dates';
import { makeProposals, matchFindings } from '@mohar/server/src/inbox/make-proposals';
import { readPaper } from '@mohar/server/src/inbox/reader/read-paper';
import { typedPaper } from '../../papers/draw-paper';
import { LETTERS } from '../../papers/letters';
import { saveFile } from '../acts/documents';
import { daysAgo, type Stage, type Story } from '../stage';

/** Yesterday's papers, waiting in the expert's inbox. */
export async function* post(stage: Stage): Story {
  yield daysAgo(stage, 1, '17:00');
  const datedOn = addDays(stage.today, -2);
  const letters = {
    'Show cause notice.pdf': LETTERS.hearing_notice({
      applicationNo: '9131208',
      datedOn,
      hearingOn: addDays(stage.today, 54),
    }),
    'Opposition.pdf': LETTERS.opposition({ applicationNo: '9172954', datedOn }),
    'Report.pdf': LETTERS.examination_report({
      applicationNo: '9218760',
      datedOn: addDays(stage.today, -24),
    }),
    'Acceptance.pdf': LETTERS.acceptance({ applicationNo: '9300417', datedOn }),
  };
  for (const [name, sheets] of Object.entries(letters)) {
    const bytes = await typedPaper(sheets);
    const { findings, slants } = await readPaper({ name, format: 'pdf', bytes });
    const stored = {
      fileId: await saveFile(stage, bytes),
      sha256: hash('sha256', bytes),
      addedAt: stage.now,
    };
    const paper = await stage.db
      .insertInto('inboxPapers')
      .values({ ...stored, name, slants, format: 'pdf', deskId: stage.people.expert.id })
      .returningAll()
      .executeTakeFirstOrThrow();
    await makeProposals(stage, await matchFindings(stage, findings), paper);
  }
}
