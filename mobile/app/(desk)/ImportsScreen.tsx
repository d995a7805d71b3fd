import { MAX_NAME_LIST_BYTES, NAME_LISTS, type NameList, nameListsApi } from '@mohar/domain/grounds/contract';
import { formatInstant } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { ImportPanel } from '@/components/desk/ImportPanel';
import { JournalImports } from '@/components/desk/JournalImports';
import { type Action, call, classesApi, counted, MAX_TERMS_BYTES, QueryState } from '@/components/desk/kit';
import { changeIfSure, useReply } from '@/components/desk/requests';

const TABLES = ['.csv', '.tsv', '.xlsx'];

const LIST_TITLES: Record<NameList, string> = {
  'well-known-marks': 'Well-known marks',
  'drug-names': 'Drug names',
  'geographical-indications': 'Geographical indications',
};

function standingOf(
  title: string,
  imported: { size: string; at: string } | false | undefined,
  remove: () => Promise<unknown>,
): { title: string; status: string; action?: Action } {
  if (!imported) return { title, status: 'Only the built-in list is in use, and it is incomplete.' };
  const question = {
    title: `Remove your ${imported.size}?`,
    message: 'The built-in list stays.',
    confirmLabel: 'Remove',
  };
  return {
    title,
    status: `${imported.size} imported on ${formatInstant(imported.at, 'D MMM YYYY')}. Another file replaces them.`,
    action: {
      label: 'Remove',
      'aria-label': `Remove: ${title}`,
      onPress: () => changeIfSure(question, remove, 'The list is removed'),
    },
  };
}

function NameLists(): ReactNode {
  const lists = useReply(nameListsApi.status);
  return (
    <QueryState query={lists}>
      {({ items }) =>
        NAME_LISTS.map((list) => {
          const found = items.find((item) => item.list === list);
          const imported = found && { size: counted(found.names, 'name'), at: found.importedAt };
          return (
            <ImportPanel
              key={list}
              {...standingOf(LIST_TITLES[list], imported, () =>
                call(nameListsApi.remove, { params: { list } }),
              )}
              needs="The official list: one name to a line, or a table with a Name column. Up to 30,000 names"
              endings={['.txt', ...TABLES]}
              maxBytes={MAX_NAME_LIST_BYTES}
              send={(upload) => call(nameListsApi.import, { params: { list } }, upload)}
            />
          );
        })
      }
    </QueryState>
  );
}

function ClassList(): ReactNode {
  const vocabulary = useReply(classesApi.vocabulary);
  return (
    <QueryState query={vocabulary}>
      {({ importedTerms, importedAt: at }) => (
        <ImportPanel
          {...standingOf(
            'Goods and services',
            at !== null && { size: counted(importedTerms, 'term'), at },
            () => call(classesApi.removeImportedTerms),
          )}
          needs="WIPO’s list, 13th edition or later, with the columns class and term. Up to 30,000 rows"
          endings={TABLES}
          maxBytes={MAX_TERMS_BYTES}
          send={(upload) => call(classesApi.importTerms, undefined, upload)}
        />
      )}
    </QueryState>
  );
}

export function ImportsScreen(): ReactNode {
  return (
    <DeskPage subtitle="What watches, name checks and the class finder know">
      <Tab name="journal" label="Journal and register">
        <JournalImports />
      </Tab>
      <Tab name="names" label="Protected names">
        <NameLists />
      </Tab>
      <Tab name="classes" label="Class list">
        <ClassList />
      </Tab>
    </DeskPage>
  );
}
