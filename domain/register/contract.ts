import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { id, shape } from '../contract/fields';
import { reply } from '../contract/reply';

const journalIssue = shape({ journalNo: reply.number, publishedOn: reply.day.nullable() });
const runs = reply.list(shape({ from: reply.number, to: reply.number }));

export const coverage = shape({
  /** 0 when nothing has been imported. */
  entries: reply.number,
  journalIssues: reply.number,
  firstJournal: journalIssue.nullable(),
  latestJournal: journalIssue.nullable(),
  /** Runs of issues between the first and the latest that have no finished import. */
  missingJournals: runs,
  /** Issues that lack some of their parts. Name checks saved by 0.1.0 have no such list. */
  partJournals: reply.list(shape({ journalNo: reply.number, missingClasses: runs })).optional(),
  lastImportedAt: reply.instant.nullable(),
});
export type Coverage = InferType<typeof coverage>;

export const registerApi = {
  coverage: endpoint({
    method: 'GET',
    path: '/register/coverage',
    summary: 'What has been imported, how recent it is and which issues of the Journal are missing',
    roles: WHO_MAY.signIn,
    response: coverage,
  }),
  picture: endpoint({
    method: 'GET',
    path: '/register/entries/:entryId/picture',
    summary: 'The picture that was advertised with an application',
    roles: 'signed_link',
    params: shape({ entryId: id() }),
    response: 'image/jpeg',
  }),
};
