import { say } from '@mohar/domain/wording/phrase';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { describeLimits, faultInPickedFile } from '@mohar/domain/documents/limits';
import { type FileKind, isImage } from '@mohar/domain/files/file-kinds';
import { formatSize } from '@mohar/domain/files/sizes';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, SideIcon, Stack, toast, Touchable } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { makeStyles } from '@/hooks/useTheme';
import { useUploads } from '@/hooks/useUploads';
import { type FileChoice, isKept, type PickedFile } from '@/lib/files/pickedFile';
import type { Destination, Uploaded } from '@/lib/files/uploadFile';
import type { UploadQueue } from '@/lib/files/uploadQueue';
import { DocumentImage } from './DocumentImage';
import { DocumentRow } from './DocumentRow';
import { DropZone } from './DropZone';
import { FileSourceSheet } from './FileSourceSheet';
import { KeptUploadRow } from './KeptUploadRow';
import { UploadRow } from './UploadRow';

interface Props extends Destination {
  /** What is asked for, such as "Logo". */
  label: string;
  value: FileChoice | null;
  onChange: (value: FileChoice | null) => unknown;
  kinds?: readonly FileKind[];
  hint?: string;
  /** Reddens the outline. The field around it says why. */
  error?: string | boolean | null;
  /** Hands over a file kept on the device at once, and its document when there has been a connection. */
  keepOffline?: boolean;
  /** One line tall, for a page with several. */
  compact?: boolean;
  /** A drawing of what is wanted, in place of the icon. */
  figure?: ReactNode;
  /** Takes several files, and calls `onChange` with each in turn. */
  multiple?: boolean;
  /** For a parent that must know what is still on its way. */
  queue?: UploadQueue;
}

function Filled({ document, onRemove }: { document: VaultDocument; onRemove: () => unknown }): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, styles.filled]}>
      {isImage(document.mime) && (
        <DocumentImage documentId={document.id} label={document.name} style={styles.preview} />
      )}
      <DocumentRow
        document={document}
        hint={say('uploads.done', { size: formatSize(document.sizeBytes) })}
        trailing={
          <IconButton icon="close" label={say('files.remove', { name: document.name })} onPress={onRemove} />
        }
      />
    </Stack>
  );
}

export function UploadCard({
  label,
  value,
  onChange,
  kinds,
  folder,
  threadId,
  hint,
  error,
  keepOffline,
  compact,
  figure,
  multiple,
  queue,
}: Props): ReactNode {
  const styles = useStyles();
  const canPick = useOnline() || keepOffline;
  const [choosing, setChoosing] = useState(false);
  const { uploads, upload, keep } = useUploads(queue);

  async function onUploaded({ document, existing }: Uploaded): Promise<void> {
    await onChange(document);
    if (existing) toast.info(say('uploads.existing'), say('uploads.existing.used', { name: document.name }));
  }

  function take(file: PickedFile): void {
    setChoosing(false);
    if (keepOffline && !faultInPickedFile(file, kinds)) keep(file, onChange);
    else upload(file, { kinds, folder, threadId, onUploaded });
  }

  if (value && !isKept(value)) return <Filled document={value} onRemove={() => onChange(null)} />;
  if (value || uploads[0]) {
    return (
      <Stack style={styles.card}>
        {value && (
          <KeptUploadRow
            key={value.keptId}
            file={value}
            kinds={kinds}
            folder={folder}
            threadId={threadId}
            onSettled={onChange}
          />
        )}
        {!value && uploads.map((one) => <UploadRow key={one.id} upload={one} />)}
      </Stack>
    );
  }
  return (
    <DropZone prompt={say('uploads.dropHere')} multiple={multiple} onDrop={take}>
      <Touchable
        aria-label={say('uploads.wanted', { label })}
        onPress={() => (canPick ? setChoosing(true) : toast.error(say('offline.connect')))}
        style={[
          styles.card,
          styles.empty,
          compact ? styles.compact : styles.tall,
          Boolean(error) && styles.wrong,
        ]}
      >
        {figure ?? <SideIcon icon="cloud-upload-outline" tone="orange" size={compact ? 44 : 48} />}
        <View style={compact && styles.words}>
          <AppText variant="strong" center={!compact}>
            {hint ?? say('uploads.aFile')}
          </AppText>
          <AppText variant="caption" center={!compact}>
            {describeLimits(kinds)}
          </AppText>
        </View>
      </Touchable>
      {choosing && (
        <FileSourceSheet
          title={label}
          kinds={kinds}
          multiple={multiple}
          onPick={take}
          onPickDocument={(document) => onUploaded({ document, existing: false }).catch(toast.error)}
          onClose={() => setChoosing(false)}
        />
      )}
    </DropZone>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  empty: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
  tall: { minHeight: 140, gap: space.sm },
  compact: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  wrong: { borderColor: colors.danger },
  filled: { borderColor: colors.success },
  preview: { height: 160, borderRadius: radius.control, backgroundColor: colors.onHeader },
}));
