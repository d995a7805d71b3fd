import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, shape } from '../contract/fields';
import { reply } from '../contract/reply';

export const NAME_LISTS = ['well-known-marks', 'drug-names', 'geographical-indications'] as const;
export type NameList = (typeof NAME_LISTS)[number];

export const MAX_NAME_LIST_BYTES = 5 * 2 ** 20;

const listParams = shape({ list: choice(NAME_LISTS) });

const importedLists = shape({
  items: reply.list(shape({ list: reply.oneOf(NAME_LISTS), names: reply.number, importedAt: reply.instant })),
});
export type ImportedLists = InferType<typeof importedLists>;

export const nameListsApi = {
  status: endpoint({
    method: 'GET',
    path: '/admin/name-lists',
    summary: 'Which official lists the name check uses beside its built-in ones',
    roles: WHO_MAY.operate,
    response: importedLists,
  }),
  import: endpoint({
    method: 'POST',
    path: '/admin/name-lists/:list',
    summary:
      'Import an official list, one name a line or as a table with a name column, in place of any earlier import',
    roles: WHO_MAY.operate,
    params: listParams,
    upload: true,
    response: importedLists,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/name-lists/:list',
    summary: 'Go back to the built-in list alone',
    roles: WHO_MAY.operate,
    params: listParams,
    response: importedLists,
  }),
};
