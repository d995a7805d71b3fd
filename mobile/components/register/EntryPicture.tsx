import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/common';
import { absoluteUrl } from '@/lib/api/address';
import { say } from '@mohar/domain/wording/phrase';

interface Props {
  entry: { id: string; pictureUrl: string | null };
  label: string;
  style: StyleProp<ViewStyle>;
}

function SignedPicture({ entry, url, label, style }: Props & { url: string }): ReactNode {
  // Every refetch signs a new link. One that has loaded is kept, and one that has lapsed gives way to the next.
  const [loaded, setLoaded] = useState<string | null>(null);
  const [failed, setFailed] = useState<string | null>(null);
  const shown = loaded ?? url;
  return (
    <View style={[styles.frame, style]}>
      {failed === shown ? (
        <AppText variant="caption" center>
          {say('names.mark.pictureFailed')}
        </AppText>
      ) : (
        <Image
          source={{ uri: absoluteUrl(shown), cacheKey: entry.id }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          onLoad={() => setLoaded(shown)}
          onError={() => setFailed(shown)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Draws nothing for an entry that has no picture. */
export function EntryPicture(props: Props): ReactNode {
  const { id, pictureUrl } = props.entry;
  return pictureUrl ? <SignedPicture key={id} {...props} url={pictureUrl} /> : null;
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center', overflow: 'hidden' } });
