import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { shadows } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { useStore } from '@/lib/store';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { openQuestion } from '@/lib/confirm';
import { IconSquare } from '../common/IconSquare';
import { Row } from '../common/Stack';
import { Overlay, OverlayHost } from '../common/overlay/Overlay';
import { Scrim } from '../common/overlay/Scrim';
import { ScrollArea } from '../common/frame/ScrollArea';
import { say } from '@mohar/domain/wording/phrase';

/** Gives sheets and `confirm` somewhere to appear. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  // A question left open by one account must not greet the next.
  useEffect(() => () => openQuestion.get()?.answer(false), []);
  return (
    <OverlayHost>
      {children}
      <ConfirmDialog />
    </OverlayHost>
  );
}

function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const question = useStore(openQuestion);
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = say('common.cancel'),
    destructive,
    icon,
    answer,
  } = question;
  const decline = (): void => answer(false);
  return (
    <Overlay label={title} onClose={decline}>
      <Scrim onPress={decline} />
      <View style={styles.stage}>
        <View style={styles.dialog}>
          <ScrollArea contentStyle={styles.words}>
            <IconSquare
              icon={icon ?? (destructive ? 'warning-outline' : 'help')}
              tone={destructive ? 'red' : 'navy'}
              size={56}
              round
            />
            <AppText variant="heading" heading center style={styles.line}>
              {title}
            </AppText>
            {message ? (
              <AppText color="body" center style={styles.line}>
                {message}
              </AppText>
            ) : null}
          </ScrollArea>
          <Row wrap>
            <Button label={cancelLabel} variant="outlined" onPress={decline} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Row>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  words: { alignItems: 'center', gap: space.sm },
  line: { alignSelf: 'stretch' },
  button: { flexGrow: 1, minWidth: '45%' },
}));
