import { type Evidence, MAX_EVIDENCE } from '@mohar/domain/copies/contract';
import { isImage } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Accordion, AppText, Icon, SectionCard, Stack, Touchable } from '@/components/common';
import { DocumentImage, FileIcon, UploadCard } from '@/components/files';
import { radius, space } from '@/constants/layout';
import { useAddEvidence } from '@/hooks/useCopies';
import { isKept } from '@/lib/files/pickedFile';
import { navigate } from '@/lib/navigation/navigate';

function EvidenceRow({ documentId, name, mime, receivedAt }: Evidence): ReactNode {
  return (
    <Touchable onPress={() => navigate('Document', { documentId })} style={styles.file}>
      {isImage(mime) ? (
        <DocumentImage documentId={documentId} label={say('copies.evidence')} style={styles.picture} />
      ) : (
        <FileIcon mime={mime} />
      )}
      <Stack gap="xxs" grow>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption">{say('copies.evidence.received', { at: receivedAt })}</AppText>
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

/** With `copyId`, more can be added. */
export function EvidenceCard({ evidence, copyId }: { evidence: Evidence[]; copyId?: string }): ReactNode {
  const add = useAddEvidence();
  return (
    <SectionCard icon="images-outline" tone="blue" title={say('copies.evidence')}>
      {evidence.map((file) => (
        <EvidenceRow key={file.documentId} {...file} />
      ))}
      {copyId && evidence.length < MAX_EVIDENCE ? (
        <UploadCard
          compact
          multiple
          label={say('copies.evidence')}
          hint={say('copies.evidence.addMore')}
          folder="evidence"
          value={null}
          onChange={(file) =>
            file && !isKept(file) && add.mutateAsync({ params: { copyId }, body: { documentIds: [file.id] } })
          }
        />
      ) : null}
      <Accordion title={say('copies.evidence.unchanged')}>
        <AppText variant="small" color="body">
          {say('copies.evidence.hint')}
        </AppText>
        {evidence.map(({ documentId, name, sha256 }) => (
          <Stack key={documentId} gap="xxs">
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption" selectable>
              {say('copies.evidence.sha256', { sha256 })}
            </AppText>
          </Stack>
        ))}
      </Accordion>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 56, height: 56, borderRadius: radius.control },
});
