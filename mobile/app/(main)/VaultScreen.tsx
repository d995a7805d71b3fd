import type { VaultDocument } from '@mohar/domain/documents/contract';
import { type Folder, FOLDER_HINTS, FOLDER_LABELS, FOLDERS } from '@mohar/domain/documents/folders';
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
import { FOLDER_LOOKS, FOLDER_OPTIONS, FolderTiles } from '@/components/vault/FolderTiles';
import { StorageSummary } from '@/components/vault/StorageSummary';
import { space } from '@/constants/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useVaultDocuments, useVaultUsage } from '@/hooks/useDocuments';
import { useOnline } from '@/hooks/useOnline';
import { useUploads } from '@/hooks/useUploads';
import { OFFLINE_MESSAGE } from '@/lib/api/errors';
import type { Uploaded } from '@/lib/files/uploadFile';
import type { ScreenProps } from '@/lib/navigation/screens';

function whenEmpty(folder: Folder | undefined, search: string, onUpload: () => void): EmptyStateProps {
  if (search) {
    const place = folder ? FOLDER_LABELS[folder] : 'your vault';
    return {
      icon: 'search-outline',
      title: 'No documents found',
      message: `Nothing in ${place} has “${search}” in its name.`,
    };
  }
  const action = { label: 'Add a document', onPress: onUpload };
  if (folder)
    return {
      icon: FOLDER_LOOKS[folder].icon,
      title: `Nothing in ${FOLDER_LABELS[folder]} yet`,
      message: FOLDER_HINTS[folder],
      action,
    };
  return {
    icon: 'folder-open-outline',
    title: 'Your vault is empty',
    message:
      'Keep certificates, agreements and proof of use here. An expert sees only what you attach to a matter or a chat.',
    action,
  };
}

export default function VaultScreen({ route, navigation }: ScreenProps<'Vault'>): ReactNode {
  const folder = FOLDERS.find((known) => known === route.params?.folder);
  const isOnline = useOnline();
  const [search, setSearch] = useState('');
  const [uploadingTo, setUploadingTo] = useState<Folder | null>(null);
  const [managed, setManaged] = useState<VaultDocument | null>(null);
  const [copies, setCopies] = useState<VaultDocument[]>([]);
  const documents = useVaultDocuments(folder, search);
  const usage = useVaultUsage();
  const { uploads, upload } = useUploads();
  useBackButton(folder !== undefined, () => navigation.setParams({ folder: undefined }));

  const chooseFiles = (): void =>
    isOnline ? setUploadingTo(folder ?? 'other') : toast.error(OFFLINE_MESSAGE);
  const dismissCopy = (copy: VaultDocument): void =>
    setCopies((shown) => shown.filter(({ id }) => id !== copy.id));

  function onUploaded({ document, existing }: Uploaded): void {
    if (!existing) return toast.success(`Saved in ${FOLDER_LABELS[document.folder]}`);
    dismissCopy(document);
    setCopies((shown) => [...shown, document]);
  }

  return (
    <DropZone
      multiple
      prompt={`Drop to save in ${FOLDER_LABELS[folder ?? 'other']}`}
      onDrop={(file) => upload(file, { folder, onUploaded })}
      style={styles.fill}
    >
      <ListScreen
        title="Vault"
        subtitle="Your documents, stored encrypted"
        overlap={<StorageSummary usedBytes={usage.data?.usedBytes} onUpload={chooseFiles} />}
        query={documents}
        onRefresh={() => Promise.all([documents.refetch(), usage.refetch()])}
        header={
          <>
            {uploads.length > 0 && (
              <Card aria-label="Uploads" style={styles.row}>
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
                label={`Search ${folder ? FOLDER_LABELS[folder] : 'your vault'}`}
                value={search}
                onSearch={setSearch}
              />
            ) : null}
          </>
        }
        empty={whenEmpty(folder, search, chooseFiles)}
        renderItem={(document) => (
          <Card style={styles.row}>
            <DocumentRow
              document={document}
              trailing={
                <IconButton
                  icon="ellipsis-vertical"
                  label={`Options for ${document.name}`}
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
          title={`Upload to ${FOLDER_LABELS[uploadingTo]}`}
          onPick={(file) => upload(file, { folder: uploadingTo, onUploaded })}
          onClose={() => setUploadingTo(null)}
        >
          <Pills wrap label="Folder" options={FOLDER_OPTIONS} value={uploadingTo} onChange={setUploadingTo} />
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
