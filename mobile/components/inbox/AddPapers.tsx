import { formatSize } from '@mohar/domain/files/sizes';
import { LETTER_KINDS } from '@mohar/domain/inbox/contract';
import { MAX_DROP_BYTES, MAX_PAPERS_AT_ONCE } from '@mohar/domain/inbox/limits';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, Button, IconSquare, Notice, Stack, toast, Touchable } from '@/components/common';
import { FileSourceSheet } from '@/components/files';
import { radius, space } from '@/constants/layout';
import type { PaperSender } from '@/hooks/useInbox';
import { makeStyles } from '@/hooks/useTheme';
import { HAS_CAMERA } from '@/lib/files/deviceFiles';
import { pickOfTypes } from '@/lib/files/pickFiles';

export function AddPapers({ sender, beingRead }: { sender: PaperSender; beingRead: number }): ReactNode {
  const styles = useStyles();
  const [isPhotographing, setIsPhotographing] = useState(false);
  const { send, sending, faults, cutOff } = sender;

  // Pickers disagree on the types of saved e-mails and pages, so the server alone judges a file.
  const pick = (): Promise<void> =>
    pickOfTypes(true, ['*/*']).then((files) => files.forEach(send), toast.error);

  return (
    <>
      <Touchable onPress={pick} style={styles.target}>
        <IconSquare icon="cloud-upload-outline" tone="orange" size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="strong">{say('inbox.add')}</AppText>
          <AppText variant="caption">
            {say('inbox.addHint', { most: MAX_PAPERS_AT_ONCE, size: formatSize(MAX_DROP_BYTES) })}
          </AppText>
        </Stack>
      </Touchable>
      {HAS_CAMERA && (
        <Button
          label={say('inbox.photograph')}
          icon="camera-outline"
          variant="outlined"
          onPress={() => setIsPhotographing(true)}
        />
      )}
      {sending + beingRead > 0 && (
        <Notice
          tone="blue"
          icon="hourglass-outline"
          title={
            sending > 0
              ? say('inbox.sending', { count: sending })
              : say('inbox.reading', { count: beingRead })
          }
          message={sending > 0 ? null : say('inbox.readingHint')}
        />
      )}
      {sending === 0 && cutOff.length > 0 && (
        <Notice
          tone="amber"
          message={say('inbox.cutOff', { count: cutOff.length })}
          action={{ label: say('inbox.sendAgain'), onPress: () => cutOff.forEach(send) }}
        />
      )}
      {faults.length > 0 && (
        <Notice
          tone="amber"
          title={say('inbox.notAdded', { count: faults.length })}
          message={faults.join('\n')}
        />
      )}
      {isPhotographing && (
        <FileSourceSheet
          title={say('inbox.photograph')}
          kinds={LETTER_KINDS}
          onPick={send}
          onClose={() => setIsPhotographing(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
}));
