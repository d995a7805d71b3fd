import { say } from '@mohar/domain/wording/phrase';
import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common';
import { useDocumentUrl } from '@/hooks/useDocuments';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  documentId: string;
  label: string;
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
}

function RenewingImage({ documentId, label, style, contentFit = 'contain' }: Props): ReactNode {
  const { colors } = useTheme();
  const url = useDocumentUrl(documentId);
  const [stage, setStage] = useState<'loading' | 'shown' | 'renewing' | 'broken'>('loading');
  const failed = url.isError || stage === 'broken';

  // The usual cause is a lapsed link, so a new one is tried once.
  function onError(): void {
    setStage(stage === 'renewing' ? 'broken' : 'renewing');
    if (stage !== 'renewing') void url.refetch();
  }

  return (
    <View style={[styles.frame, style]}>
      {failed && (
        <View accessible role="img" aria-label={say('files.notShown', { name: label })}>
          <Icon name="image-outline" size={28} />
        </View>
      )}
      {!failed && stage !== 'shown' && <ActivityIndicator aria-hidden color={colors.muted} />}
      {!failed && url.data ? (
        <Image
          source={{ uri: url.data, cacheKey: documentId }}
          // A drawing of an unpublished invention must not be left in a disk cache.
          cachePolicy="memory"
          accessible
          accessibilityLabel={label}
          contentFit={contentFit}
          onLoad={() => setStage('shown')}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function DocumentImage(props: Props): ReactNode {
  return <RenewingImage key={props.documentId} {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
