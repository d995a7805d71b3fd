import type { VaultDocument } from '@mohar/domain/documents/contract';
import { type FileKind, listKinds } from '@mohar/domain/files/file-kinds';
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

export function VaultPicker({ kinds, onPick, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const documents = useDocuments({ search, kinds: kinds?.join(',') });
  const wanted = kinds ? `${listKinds(kinds)} files` : 'documents';

  function pick(document: VaultDocument): void {
    onPick(document);
    onClose();
  }

  return (
    <Sheet title="Choose from your vault" onClose={onClose}>
      <SearchBar label="Search your vault" value={search} onSearch={setSearch} />
      <DocumentRows
        query={documents}
        empty={search ? `No ${wanted} match “${search}”.` : `Your vault has no ${wanted} yet.`}
        renderItem={(document) => <DocumentRow document={document} onPress={() => pick(document)} />}
      />
    </Sheet>
  );
}
