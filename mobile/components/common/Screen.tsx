import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { PageColumn } from './frame/PageColumn';
import { ScreenBanner } from './frame/ScreenBanner';
import { ScreenFrame, type ScreenFrameProps } from './frame/ScreenFrame';
import { ScrollArea } from './frame/ScrollArea';
import { useRefreshControl } from './frame/useRefreshControl';
import { ButtonsAtEnd } from './Button';

interface Props extends ScreenFrameProps {
  onRefresh?: () => unknown;
  /** False gives the children all the space under the header, to scroll as they like. */
  scroll?: boolean;
}

export function Screen({ onRefresh, scroll = true, children, ...frame }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const { isWide } = useResponsive();
  return (
    <ScreenFrame {...frame}>
      {scroll ? (
        <ScrollArea refreshControl={refreshControl}>
          <ScreenBanner {...frame} />
          <PageColumn narrow={frame.narrow} style={styles.content}>
            <ButtonsAtEnd value={isWide && Boolean(frame.narrow)}>{children}</ButtonsAtEnd>
          </PageColumn>
        </ScrollArea>
      ) : (
        <>
          <ScreenBanner {...frame} />
          <View style={styles.fill}>{children}</View>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xl },
  fill: { flex: 1 },
});
