import { documentsApi, type VaultDocument } from '@mohar/domain/documents/contract';
import { withoutExtension } from '@mohar/domain/documents/names';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, confirm, ListRow, RowGroup, Sheet, toast } from '@/components/common';
import { ChipsField, FormSheet, TextField } from '@/components/form';
import { useDocument, useMoveDocument, useRemoveDocument, useRenameDocument } from '@/hooks/useDocuments';
import { SHARE_ICON, SHARE_LABEL, shareFile } from '@/lib/files/linkedFiles';
import { linkedDocument } from '@/services/documentsApi';
import { FOLDER_OPTIONS } from './FolderTiles';

interface SheetProps {
  document: VaultDocument;
  onClose: () => void;
}

function RenameSheet({ document, onClose }: SheetProps): ReactNode {
  const rename = useRenameDocument();
  return (
    <FormSheet
      title="Rename"
      submitLabel="Save"
      schema={documentsApi.rename.body}
      defaultValues={{ name: withoutExtension(document.name) }}
      onSubmit={(body) => rename.mutateAsync({ params: { documentId: document.id }, body })}
      onClose={onClose}
    >
      {(form) => <TextField form={form} name="name" label="Name" autoFocus selectTextOnFocus />}
    </FormSheet>
  );
}

function MoveSheet({ document, onClose }: SheetProps): ReactNode {
  const move = useMoveDocument();
  return (
    <FormSheet
      title="Move to another folder"
      submitLabel="Move"
      schema={documentsApi.move.body}
      defaultValues={{ folder: document.folder }}
      onSubmit={(body) => move.mutateAsync({ params: { documentId: document.id }, body })}
      onClose={onClose}
    >
      {(form) => <ChipsField form={form} name="folder" label="Folder" options={FOLDER_OPTIONS} />}
    </FormSheet>
  );
}

interface Props {
  document: VaultDocument;
  /** Shows the actions as a sheet rather than as rows on the page. */
  onClose?: () => void;
  onDeleted?: () => void;
}

export function DocumentActions({ document, onClose, onDeleted = onClose }: Props): ReactNode {
  const [editing, setEditing] = useState<'name' | 'folder' | null>(null);
  const { keptBecause, uses = [] } = useDocument(document.id).data ?? {};
  const remove = useRemoveDocument();
  const stopEditing = onClose ?? (() => setEditing(null));

  async function askToDelete(): Promise<void> {
    const elsewhere = uses.map(({ title }) => ` and from “${title}”`).join('');
    const agreed = await confirm({
      title: 'Delete this document?',
      message: `${document.name} will be removed from your vault${elsewhere}. This cannot be undone.`,
      confirmLabel: 'Delete',
      icon: 'trash-outline',
      destructive: true,
    });
    if (agreed)
      await remove.mutateAsync({ params: { documentId: document.id } }).then(onDeleted, toast.error);
  }

  const rows = [
    <ListRow
      key="rename"
      icon="pencil-outline"
      tone="blue"
      title="Rename"
      onPress={() => setEditing('name')}
    />,
    <ListRow
      key="move"
      icon="folder-open-outline"
      tone="orange"
      title="Move to another folder"
      onPress={() => setEditing('folder')}
    />,
    keptBecause ? (
      <ListRow
        key="kept"
        icon="lock-closed-outline"
        tone="grey"
        title="Cannot be deleted yet"
        hint={keptBecause}
      />
    ) : (
      <ListRow key="delete" icon="trash-outline" danger title="Delete" onPress={askToDelete} />
    ),
  ];

  return (
    <>
      {!onClose && <RowGroup>{rows}</RowGroup>}
      {onClose && !editing && (
        <Sheet
          title={document.name}
          onClose={onClose}
          footer={
            <Button
              label={SHARE_LABEL}
              icon={SHARE_ICON}
              onPress={() => shareFile(linkedDocument(document)).then(onClose)}
            />
          }
        >
          <View>{rows}</View>
        </Sheet>
      )}
      {editing === 'name' && <RenameSheet document={document} onClose={stopEditing} />}
      {editing === 'folder' && <MoveSheet document={document} onClose={stopEditing} />}
    </>
  );
}
