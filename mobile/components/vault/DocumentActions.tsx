import { documentsApi, type VaultDocument } from '@mohar/domain/documents/contract';
import { withoutExtension } from '@mohar/domain/documents/names';
import { listed } from '@mohar/domain/wording/compose';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, confirm, ListRow, RowGroup, Sheet, toast } from '@/components/common';
import { ChipsField, FormSheet, TextField } from '@/components/form';
import { useDocument, useMoveDocument, useRemoveDocument, useRenameDocument } from '@/hooks/useDocuments';
import { SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import { linkedDocument } from '@/services/documentsApi';
import { folderOptions } from './FolderTiles';

interface SheetProps {
  document: VaultDocument;
  onClose: () => void;
}

function RenameSheet({ document, onClose }: SheetProps): ReactNode {
  const rename = useRenameDocument();
  return (
    <FormSheet
      title={say('vault.rename')}
      submitLabel={say('common.save')}
      schema={documentsApi.rename.body}
      defaultValues={{ name: withoutExtension(document.name) }}
      onSubmit={(body) => rename.mutateAsync({ params: { documentId: document.id }, body })}
      onClose={onClose}
    >
      {(form) => <TextField form={form} name="name" label={say('vault.name')} autoFocus selectTextOnFocus />}
    </FormSheet>
  );
}

function MoveSheet({ document, onClose }: SheetProps): ReactNode {
  const move = useMoveDocument();
  return (
    <FormSheet
      title={say('vault.move')}
      submitLabel={say('vault.move.confirm')}
      schema={documentsApi.move.body}
      defaultValues={{ folder: document.folder }}
      onSubmit={(body) => move.mutateAsync({ params: { documentId: document.id }, body })}
      onClose={onClose}
    >
      {(form) => (
        <ChipsField form={form} name="folder" label={say('vault.folder')} options={folderOptions()} />
      )}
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
    const places = listed(uses.map(({ title }) => `“${title}”`));
    const agreed = await confirm({
      title: say('vault.delete.question'),
      message: say('vault.delete.message', { name: document.name, count: uses.length, places }),
      confirmLabel: say('common.delete'),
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
      title={say('vault.rename')}
      onPress={() => setEditing('name')}
    />,
    <ListRow
      key="move"
      icon="folder-open-outline"
      tone="orange"
      title={say('vault.move')}
      onPress={() => setEditing('folder')}
    />,
    keptBecause ? (
      <ListRow
        key="kept"
        icon="lock-closed-outline"
        tone="grey"
        title={say('vault.delete.notYet')}
        hint={keptBecause}
      />
    ) : (
      <ListRow key="delete" icon="trash-outline" danger title={say('common.delete')} onPress={askToDelete} />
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
              label={shareLabel()}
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
