import type { Outline } from '@mohar/domain/logos/match';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

interface Props {
  outline: Outline | undefined;
  /** A picture that is fitted whole into its frame. */
  children: ReactNode;
}

const CLEARANCE = 4;

/** A logo on white paper, with a line round one part of it. */
export function Outlined({ outline, children }: Props): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const width = Math.min(frame.width, frame.height * (outline?.aspect ?? 0));
  const height = width / (outline?.aspect ?? 1);
  return (
    <View style={styles.paper}>
      <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {children}
        {outline && width > 0 && (
          <View
            accessible
            role="img"
            aria-label={say('logos.outline')}
            style={[
              styles.outline,
              {
                left: (frame.width - width) / 2 + outline.left * width - CLEARANCE,
                top: (frame.height - height) / 2 + outline.top * height - CLEARANCE,
                width: outline.width * width + 2 * CLEARANCE,
                height: outline.height * height + 2 * CLEARANCE,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

// Logos are drawn for white paper, whatever the theme.
const useStyles = makeStyles(({ colors }) => ({
  paper: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.onHeader },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: space.sm, borderColor: colors.accent },
}));
