import type { ShownPage } from '@mohar/domain/inbox/contract';
import { say } from '@mohar/domain/wording/phrase';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type DimensionValue, ScrollView, StyleSheet, Text, View } from 'react-native';
import { AppText, Button, Notice, QueryState, Row, Stack, Touchable } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useProposalPages } from '@/hooks/useInbox';
import { makeStyles } from '@/hooks/useTheme';
import { absoluteUrl } from '@/lib/api/address';
import { openLink } from '@/lib/openLink';

const A4 = 210 / 297;
const ZOOM = 2.2;
/** A word's place within its line is only estimated, so its mark reaches this much of the page further each way. */
const REACH = 0.012;

const percent = (share: number): DimensionValue => `${share * 100}%`;

function PagePicture({ number, url, highlights }: ShownPage & { url: string }): ReactNode {
  const styles = useStyles();
  // Every refetch signs a new link, which must not load the picture again.
  const [loaded, setLoaded] = useState<{ url: string; aspectRatio: number }>();
  const [failed, setFailed] = useState<string>();
  if (failed === url) return <Notice tone="amber" message={say('inbox.pageNotDrawn')} />;
  return (
    <Touchable
      role="link"
      aria-label={say('inbox.openPage', { number, words: highlights.map(({ words }) => words).join(', ') })}
      onPress={() => openLink(url)}
      style={[styles.page, { aspectRatio: loaded?.aspectRatio ?? A4 }]}
    >
      <Image
        source={{ uri: absoluteUrl(loaded?.url ?? url) }}
        accessibilityLabel={say('inbox.page', { number })}
        cachePolicy="memory"
        contentFit="fill"
        onLoad={({ source }) => setLoaded(loaded ?? { url, aspectRatio: source.width / source.height })}
        onError={() => setFailed(url)}
        style={StyleSheet.absoluteFill}
      />
      {loaded &&
        highlights.map(({ area: { left, top, width, height } }, at) => (
          <View
            key={at}
            testID="highlight"
            style={[
              styles.highlight,
              {
                left: percent(left - REACH),
                top: percent(top),
                width: percent(width + 2 * REACH),
                height: percent(height),
              },
            ]}
          />
        ))}
    </Touchable>
  );
}

function PageWords({ lines, highlights }: ShownPage): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={[styles.page, styles.words]}>
      <AppText variant="caption">{say('inbox.paperHint')}</AppText>
      {lines.map(({ row, text }) => (
        <AppText key={row} variant="small" selectable>
          {highlights
            .filter((marked) => marked.row === row)
            .reduce((parted, { words }) => parted.replace(words, '\n$&\n'), text)
            .split('\n')
            .map((part, at) =>
              at % 2 ? (
                <Text key={at} style={styles.marked}>
                  {part}
                </Text>
              ) : (
                part
              ),
            )}
        </AppText>
      ))}
    </Stack>
  );
}

function ZoomablePictures({ pages }: { pages: ShownPage[] }): ReactNode {
  const [isZoomed, setIsZoomed] = useState(false);
  const [width, setWidth] = useState(0);
  return (
    <>
      <Row>
        <AppText variant="caption" grow>
          {say('inbox.paperHint')}
        </AppText>
        <Button
          label={say(isZoomed ? 'inbox.zoomOut' : 'inbox.zoomIn')}
          variant="text"
          compact
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
      <ScrollView horizontal onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Stack gap="sm" style={{ width: isZoomed ? ZOOM * width : width }}>
          {pages.map((page) => page.url && <PagePicture key={page.number} {...page} url={page.url} />)}
        </Stack>
      </ScrollView>
    </>
  );
}

export function PaperPages({ proposalId }: { proposalId: string }): ReactNode {
  return (
    <QueryState query={useProposalPages(proposalId)}>
      {({ pages, pages: [first] }) =>
        first && (first.url ? <ZoomablePictures pages={pages} /> : <PageWords {...first} />)
      }
    </QueryState>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  page: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.divider,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  words: { padding: space.md },
  highlight: { position: 'absolute', borderRadius: 3, opacity: 0.3, backgroundColor: colors.accentBright },
  marked: { color: tones.orange.ink, backgroundColor: tones.orange.tint, textDecorationLine: 'underline' },
}));
