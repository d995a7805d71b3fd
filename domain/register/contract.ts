import type { InferType } from 'yup';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { id, shape } from '../contract/fields';
import { reply } from '../contract/reply';

const journalIssue = shape({ journalNo: reply.number, publishedOn: reply.day.nullable() });

export const coverage = shape({
  /** 0 when nothing has been imported. */
  entries: reply.number,
  journalIssues: reply.number,
  firstJournal: journalIssue.nullable(),
  latestJournal: journalIssue.nullable(),
  /** Runs of issues between the first and the latest that have no finished import. */
  missingJournals: reply.list(shape({ from: reply.number, to: reply.number })),
  lastImportedAt: reply.instant.nullable(),
});
export type Coverage = InferType<typeof coverage>;

export const registerApi = {
  coverage: endpoint({
    method: 'GET',
    path: '/register/coverage',
    summary: 'What has been imported, how recent it is and which issues of the Journal are missing',
    roles: ROLES,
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
