import type { Message, MessageCard } from '@mohar/domain/chat/contract';
import { isImage } from '@mohar/domain/files/file-kinds';
import { formatSize } from '@mohar/domain/files/sizes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/components/common';
import { DocumentImage, FileIcon } from '@/components/files';
import { radius, space } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { navigate, openPath } from '@/lib/navigation/navigate';

export function AttachedFile({ attachment }: { attachment: NonNullable<Message['attachment']> }): ReactNode {
  const styles = useStyles();
  const { documentId, name, mime, sizeBytes } = attachment;
  const summary = (
    <Row gap="sm">
      <FileIcon mime={mime} size={36} />
      <View style={styles.grow}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {documentId ? formatSize(sizeBytes) : say('chat.fileDeleted')}
        </AppText>
      </View>
    </Row>
  );
  if (!documentId) return <View style={styles.enclosure}>{summary}</View>;
  return (
    <Touchable
      aria-label={say('files.open', { name })}
      onPress={() => navigate('Document', { documentId })}
      style={styles.enclosure}
    >
      {isImage(mime) && (
        <DocumentImage documentId={documentId} label={name} contentFit="contain" style={styles.picture} />
      )}
      {summary}
    </Touchable>
  );
}

export function AttachedCard({ card }: { card: MessageCard }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable role="link" onPress={() => openPath(card.link)} style={[styles.enclosure, styles.card]}>
      <Row gap="sm">
        <AppText variant="strong" grow>
          {card.title}
        </AppText>
        <Icon name="chevron-forward" size={16} color={colors.muted} />
      </Row>
      {card.lines.map(({ label, value }) => (
        <Row key={label} gap="sm" align="flex-start">
          <AppText variant="small" color="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" grow>
            {value}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  enclosure: {
    width: 280,
    minWidth: '100%',
    maxWidth: '100%',
    gap: space.sm,
    marginVertical: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  card: { gap: space.xs, padding: space.md, borderLeftWidth: 3, borderLeftColor: colors.accentBright },
  picture: { height: 170, borderRadius: space.sm },
  label: { width: '36%' },
  grow: { flex: 1 },
}));
