import { say } from '@mohar/domain/wording/phrase';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { type Folder, FOLDERS } from '@mohar/domain/documents/folders';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  type EmptyStateProps,
  IconButton,
  ListScreen,
  Pills,
  SearchBar,
  toast,
} from '@/components/common';
import { DocumentRow, DropZone, FileSourceSheet, UploadRow } from '@/components/files';
import { DocumentActions } from '@/components/vault/DocumentActions';
import { ExistingCopy } from '@/components/vault/ExistingCopy';
import { FOLDER_LOOKS, folderOptions, FolderTiles } from '@/components/vault/FolderTiles';
import { StorageSummary } from '@/components/vault/StorageSummary';
import { space } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useDocuments, useVaultUsage } from '@/hooks/useDocuments';
import { useOnline } from '@/hooks/useOnline';
import { useUploads } from '@/hooks/useUploads';
import type { Uploaded } from '@/lib/files/uploadFile';
import type { ScreenProps } from '@/lib/navigation/screens';
import { useLastingState } from '@/hooks/useLastingState';
import { createUploadQueue } from '@/lib/files/uploadQueue';

function whenEmpty(folder: Folder | undefined, search: string): EmptyStateProps {
  if (search) {
    return {
      icon: 'search-outline',
      title: say('vault.noMatch'),
      message: folder
        ? say('vault.noMatch.inFolder', { folder: say(`vault.folder.${folder}`), search })
        : say('vault.noMatch.anywhere', { search }),
    };
  }
  if (folder)
    return {
      icon: FOLDER_LOOKS[folder].icon,
      title: say('vault.emptyFolder', { folder: say(`vault.folder.${folder}`) }),
      message: say(`vault.folder.${folder}.hint`),
    };
  return {
    icon: 'folder-open-outline',
    title: say('vault.empty'),
    message: say('vault.empty.message'),
  };
}

export default function VaultScreen({ route, navigation }: ScreenProps<'Vault'>): ReactNode {
  const folder = FOLDERS.find((known) => known === route.params?.folder);
  const isOnline = useOnline();
  const [search, setSearch] = useLastingState('vault.search', '');
  const [uploadingTo, setUploadingTo] = useState<Folder | null>(null);
  const [managed, setManaged] = useState<VaultDocument | null>(null);
  const [copies, setCopies] = useState<VaultDocument[]>([]);
  const documents = useDocuments({ folder, search });
  const usage = useVaultUsage();
  const [queue] = useLastingState('vault.uploads', createUploadQueue());
  const { uploads, upload } = useUploads(queue);
  useBackButton(folder !== undefined, () => navigation.setParams({ folder: undefined }));

  const chooseFiles = (): void =>
    isOnline ? setUploadingTo(folder ?? 'other') : toast.error(say('offline.connect'));
  const dismissCopy = (copy: VaultDocument): void =>
    setCopies((shown) => shown.filter(({ id }) => id !== copy.id));

  function onUploaded({ document, existing }: Uploaded): void {
    if (!existing)
      return toast.success(say('vault.savedIn', { folder: say(`vault.folder.${document.folder}`) }));
    dismissCopy(document);
    setCopies((shown) => [...shown, document]);
  }

  return (
    <DropZone
      multiple
      prompt={say('vault.dropToSave', { folder: say(`vault.folder.${folder ?? 'other'}`) })}
      onDrop={(file) => upload(file, { folder, onUploaded })}
      style={styles.fill}
    >
      <ListScreen
        title={say('screens.Vault')}
        subtitle={say('vault.subtitle')}
        overlap={<StorageSummary usedBytes={usage.data?.usedBytes} onUpload={chooseFiles} />}
        query={documents}
        onRefresh={() => Promise.all([documents.refetch(), usage.refetch()])}
        header={
          <>
            {uploads.length > 0 && (
              <Card aria-label={say('vault.uploads')} style={styles.row}>
                {uploads.map((one) => (
                  <UploadRow key={one.id} upload={one} />
                ))}
              </Card>
            )}
            {copies.map((copy) => (
              <ExistingCopy key={copy.id} document={copy} onDismiss={() => dismissCopy(copy)} />
            ))}
            <FolderTiles
              counts={usage.data?.folders}
              selected={folder}
              onSelect={(chosen) => navigation.setParams({ folder: chosen })}
            />
            {usage.data?.usedBytes !== 0 || search ? (
              <SearchBar
                label={
                  folder
                    ? say('vault.search.folder', { folder: say(`vault.folder.${folder}`) })
                    : say('vault.search')
                }
                value={search}
                onSearch={setSearch}
              />
            ) : null}
          </>
        }
        empty={whenEmpty(folder, search)}
        renderItem={(document) => (
          <Card style={styles.row}>
            <DocumentRow
              document={document}
              trailing={
                <IconButton
                  icon="ellipsis-vertical"
                  label={say('vault.options', { name: document.name })}
                  onPress={() => setManaged(document)}
                />
              }
            />
          </Card>
        )}
      />
      {uploadingTo && (
        <FileSourceSheet
          multiple
          title={say('vault.uploadTo', { folder: say(`vault.folder.${uploadingTo}`) })}
          onPick={(file) => upload(file, { folder: uploadingTo, onUploaded })}
          onClose={() => setUploadingTo(null)}
        >
          <Pills
            wrap
            label={say('vault.folder')}
            options={folderOptions()}
            value={uploadingTo}
            onChange={setUploadingTo}
          />
        </FileSourceSheet>
      )}
      {managed && <DocumentActions document={managed} onClose={() => setManaged(null)} />}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexGrow: 1, justifyContent: 'center', padding: space.md, paddingRight: space.xs },
});
