import { nameClasses } from '@mohar/domain/classes/nice-classes';
import type { AlertDetail } from '@mohar/domain/watch/alerts-contract';
import { describeScope, formatSimilarity, nameFound } from '@mohar/domain/watch/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Grid, ProgressBar, Row, Stack } from '@/components/common';
import { DocumentImage } from '@/components/files';
import { Outlined } from '@/components/logos/Outlined';
import { EntryPicture } from '@/components/register/EntryPicture';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { AlertChips } from './AlertRow';
import { similarityTone } from './looks';

const LONGEST_LARGE_WORD = 10;

function Side({
  label,
  words,
  scope,
  children,
}: {
  label: string;
  words: string;
  scope: string | null;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const fitsLarge = words.split(' ').every((word) => word.length <= LONGEST_LARGE_WORD);
  return (
    <Stack gap="sm" role="group" aria-label={label} style={styles.side}>
      <AppText variant="overline" color="body" center>
        {label}
      </AppText>
      {children}
      <Stack style={styles.mark}>
        <AppText variant={fitsLarge ? 'heading' : 'small'} weight="bold" center selectable>
          {words}
        </AppText>
      </Stack>
      <AppText variant="caption" color="body" center>
        {scope ?? '\u00a0'}
      </AppText>
    </Stack>
  );
}

export function MarksSideBySide({ alert }: { alert: AlertDetail }): ReactNode {
  const styles = useStyles();
  const { watch, entry, similarity, logoMatch } = alert;
  const tone = similarityTone(similarity);
  return (
    <>
      <Grid gap="sm" minWidth={110}>
        <Side label={say('alerts.side.ours')} words={watch.subject} scope={describeScope(watch)}>
          {watch.logoDocumentId ? (
            <Outlined outline={logoMatch?.ours}>
              <DocumentImage
                documentId={watch.logoDocumentId}
                label={say('logos.check.picture', { proprietor: watch.subject })}
                style={styles.logo}
              />
            </Outlined>
          ) : null}
        </Side>
        <Side
          label={say('alerts.side.theirs')}
          words={word(nameFound(alert.conflictingName))}
          scope={nameClasses(alert.classes)}
        >
          {entry?.pictureUrl ? (
            <Outlined outline={logoMatch?.theirs}>
              <EntryPicture entry={entry} label={say('alerts.theirLogo')} style={styles.logo} />
            </Outlined>
          ) : null}
        </Side>
      </Grid>
      {logoMatch && (
        <AppText variant="caption" center>
          {say('logos.outlined')}
        </AppText>
      )}
      <Row wrap justify="space-between" gap="sm">
        <AppText variant="subheading" tone={tone}>
          {say('alerts.similar', { percent: formatSimilarity(similarity) })}
        </AppText>
        <AlertChips alert={alert} today={alert.today} />
      </Row>
      <ProgressBar label={say('alerts.similarity')} value={similarity} tone={tone} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  side: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.sunken,
  },
  mark: { flexGrow: 1, minHeight: 48, justifyContent: 'center' },
  logo: { height: 104 },
}));
