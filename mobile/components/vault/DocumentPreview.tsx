import type { VaultDocument } from '@mohar/domain/documents/contract';
import { isImage, kindOfMime } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppText, Button, Card, Notice, Stack } from '@/components/common';
import { DocumentImage, FileIcon } from '@/components/files';
import { radius, space } from '@/constants/layout';
import { useDocumentUrl } from '@/hooks/useDocuments';
import { useOnline } from '@/hooks/useOnline';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { isRefusal } from '@/lib/api/errors';
import { openFile } from '@/lib/files/linkedFiles';
import { linkedDocument } from '@/services/documentsApi';
import { AudioPreview } from './AudioPreview';
import { PdfFrame, SHOWS_PDF_IN_PAGE } from './PdfFrame';

export function DocumentPreview({ document }: { document: VaultDocument }): ReactNode {
  const styles = useStyles();
  const isOnline = useOnline();
  const { isWide } = useResponsive();
  const { error } = useDocumentUrl(document.id);
  const kind = kindOfMime(document.mime);
  const open = (): Promise<void> => openFile(linkedDocument(document));
  const inPage = isImage(document.mime) || (kind === 'pdf' && isWide && SHOWS_PDF_IN_PAGE);
  const opensElsewhere = kind === 'pdf' || (kind === 'docx' && Platform.OS !== 'web');

  if (isRefusal(error, 'file_lost')) return <Notice tone="red" message={error.message} />;
  if (inPage && isOnline) {
    return (
      <Card style={styles.viewer}>
        {kind === 'pdf' ? (
          <PdfFrame document={document} />
        ) : (
          <DocumentImage
            documentId={document.id}
            label={document.name}
            style={[styles.image, isWide && styles.wideImage]}
          />
        )}
        <Button label={say('vault.preview.fullSize')} icon="expand-outline" variant="text" onPress={open} />
      </Card>
    );
  }

  function wayIn(): ReactNode {
    if (!isOnline)
      return (
        <AppText color="muted" center>
          {say('vault.preview.offline')}
        </AppText>
      );
    if (kind === 'mp3') return <AudioPreview documentId={document.id} />;
    if (opensElsewhere)
      return (
        <Button
          label={say('files.open', { name: kind.toUpperCase() })}
          icon="open-outline"
          variant="accent"
          onPress={open}
        />
      );
    return (
      <AppText color="muted" center>
        {say('vault.preview.none')}
      </AppText>
    );
  }

  return (
    <Card>
      <Stack gap="lg" align="center" style={styles.cover}>
        <FileIcon mime={document.mime} size={88} />
        {wayIn()}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { padding: space.sm, gap: space.xs },
  // White in both themes, or a black logo with no background would vanish in the dark.
  image: { height: 320, borderRadius: radius.control, backgroundColor: colors.onHeader },
  wideImage: { height: 520 },
  cover: { paddingVertical: space.lg },
}));
