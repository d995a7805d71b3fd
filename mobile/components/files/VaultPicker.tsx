import type { VaultDocument } from '@mohar/domain/documents/contract';
import { type FileKind, listKinds } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { SearchBar, Sheet } from '@/components/common';
import { useDocuments } from '@/hooks/useDocuments';
import { DocumentRow } from './DocumentRow';
import { DocumentRows } from './DocumentRows';

interface Props {
  kinds?: readonly FileKind[];
  onPick: (document: VaultDocument) => unknown;
  onClose: () => void;
}

function whenEmpty(search: string, wanted: Props['kinds']): string {
  if (!wanted) return search ? say('vault.pick.noMatch', { search }) : say('vault.pick.none');
  const kinds = listKinds(wanted);
  return search
    ? say('vault.pick.noMatchOfKind', { kinds, search })
    : say('vault.pick.noneOfKind', { kinds });
}

export function VaultPicker({ kinds, onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const documents = useDocuments({ search, kinds: kinds?.join(',') });

  function pick(document: VaultDocument): void {
    onPick(document);
    onClose();
  }

  return (
    <Sheet title={say('vault.pick')} onClose={onClose}>
      <SearchBar label={say('vault.search')} value={search} onSearch={setSearch} />
      <DocumentRows
        query={documents}
        empty={whenEmpty(search, kinds)}
        renderItem={(document) => <DocumentRow document={document} onPress={() => pick(document)} />}
      />
    </Sheet>
  );
}
