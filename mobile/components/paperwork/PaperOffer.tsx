import { isPaperToSign } from '@mohar/domain/paperwork/papers';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Row, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { openFile, SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import { printoutFile } from '@/lib/paperwork/printouts';

/** The filled-in PDF that a document request asks to have signed. */
export function PaperOffer({ matterId, paper }: { matterId: string; paper: string }): ReactNode {
  const styles = useStyles();
  if (!isPaperToSign(paper)) return null;
  const file = printoutFile(matterId, paper);
  const name = say(`paperwork.printout.${paper}`);
  return (
    <Row wrap gap="sm" style={styles.offer}>
      <Stack gap="xxs" style={styles.words}>
        <AppText variant="strong">{name}</AppText>
        <AppText color="body">{say(`paperwork.meaning.${paper}`)}</AppText>
        <AppText variant="caption" color="body">
          {say('paperwork.ready')}
        </AppText>
      </Stack>
      <Row wrap gap="sm" style={styles.buttons}>
        <Button
          label={say('paperwork.view')}
          aria-label={say('paperwork.view.named', { name })}
          icon="eye-outline"
          variant="outlined"
          compact
          onPress={() => openFile(file)}
        />
        <Button
          label={shareLabel()}
          aria-label={shareLabel(name)}
          icon={SHARE_ICON}
          compact
          onPress={() => shareFile(file)}
        />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  offer: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.sunken },
  buttons: { flexShrink: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));
