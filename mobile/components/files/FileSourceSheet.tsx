import type { VaultDocument } from '@mohar/domain/documents/contract';
import { describeLimits, faultInPickedFile } from '@mohar/domain/documents/limits';
import type { FileKind } from '@mohar/domain/files/file-kinds';
import { formatSize } from '@mohar/domain/files/sizes';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';
import { confirm, ListRow, Notice, Sheet, toast } from '@/components/common';
import { useMay } from '@/hooks/useAccess';
import { recoveredPhotos, visitCamera } from '@/lib/files/cameraVisit';
import { HAS_CAMERA } from '@/lib/files/deviceFiles';
import type { PickedFile } from '@/lib/files/pickedFile';
import { pickFromFiles, pickFromPhotos, takePhoto } from '@/lib/files/pickFiles';
import { useStore } from '@/lib/store';
import { VaultPicker } from './VaultPicker';

interface Props {
  title: string;
  kinds?: readonly FileKind[];
  multiple?: boolean;
  /** Called for each file that passes the checks. The sheet stays open to explain any that does not. */
  onPick: (file: PickedFile) => unknown;
  /** Offers the vault too, to someone who has one. */
  onPickDocument?: (document: VaultDocument) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

async function photographPages(earlier: PickedFile[] = []): Promise<PickedFile[] | 'denied'> {
  const taken = await takePhoto();
  if (taken === 'denied') return taken;
  if (taken.length === 0) return earlier;
  const pages = [...earlier, ...taken];
  const hasMore = await confirm({
    title: say('uploads.page.taken', { page: pages.length }),
    message: say('uploads.page.another'),
    confirmLabel: say('uploads.page.next'),
    cancelLabel: say('uploads.page.last'),
    icon: 'camera-outline',
  });
  return hasMore ? photographPages(pages) : pages;
}

export function FileSourceSheet({
  title,
  kinds,
  multiple = false,
  onPick,
  onPickDocument,
  onClose,
  children,
}: Props): ReactNode {
  const hasVault = useMay('instruct');
  const [inVault, setInVault] = useState(false);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [refused, setRefused] = useState<PickedFile[]>([]);
  const recovered = useStore(recoveredPhotos);
  const takesPhotos = kinds?.includes('jpg') ?? true;

  function receive(files: PickedFile[] | 'denied'): void {
    setCameraDenied(files === 'denied');
    if (files === 'denied' || files.length === 0) return;
    const faulty = files.filter((file) => faultInPickedFile(file, kinds));
    setRefused(faulty);
    for (const file of files) if (!faulty.includes(file)) onPick(file);
    if (faulty.length === 0) onClose();
  }

  const from = (picking: Promise<PickedFile[] | 'denied'>): Promise<void> =>
    picking.then(receive, toast.error);

  function takeRecovered(): void {
    recoveredPhotos.set([]);
    receive(recovered);
  }

  if (inVault && onPickDocument)
    return <VaultPicker kinds={kinds} onPick={onPickDocument} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {refused.map((file) => (
        <Notice
          key={file.uri}
          tone="red"
          title={faultInPickedFile(file, kinds)?.message}
          message={say('uploads.refused', { name: file.name, size: formatSize(file.sizeBytes) })}
        />
      ))}
      {cameraDenied && (
        <Notice
          tone="amber"
          title={say('uploads.cameraDenied')}
          message={say('uploads.cameraDenied.message')}
          action={{ label: say('uploads.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <View>
        {takesPhotos && (recovered.length === 1 || (multiple && recovered.length > 1)) && (
          <ListRow
            icon="time-outline"
            tone="green"
            title={say('uploads.from.recovered', { count: recovered.length })}
            hint={say('uploads.from.recovered.hint')}
            onPress={takeRecovered}
          />
        )}
        <ListRow
          icon="document-outline"
          tone="blue"
          title={say('uploads.from.files')}
          hint={describeLimits(kinds)}
          onPress={() => from(pickFromFiles(multiple, kinds))}
        />
        {takesPhotos && (
          <ListRow
            icon="images-outline"
            tone="teal"
            title={say('uploads.from.photos')}
            hint={say('uploads.from.photos.hint')}
            onPress={() => from(pickFromPhotos(multiple))}
          />
        )}
        {takesPhotos && HAS_CAMERA && (
          <ListRow
            icon="camera-outline"
            tone="violet"
            title={say('uploads.from.camera')}
            hint={say('uploads.from.camera.hint')}
            onPress={() => from(visitCamera(multiple ? photographPages : takePhoto))}
          />
        )}
        {hasVault && onPickDocument && (
          <ListRow
            icon="folder-outline"
            tone="orange"
            title={say('uploads.from.vault')}
            hint={say('uploads.from.vault.hint')}
            onPress={() => setInVault(true)}
          />
        )}
      </View>
    </Sheet>
  );
}
