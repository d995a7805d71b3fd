import type { PicturedMark } from '@mohar/domain/name-check/report';
import { describeApplication, factsOfMark } from '@mohar/domain/name-check/wording';
import { type ReactNode, useState } from 'react';
import { AppText, Button, Facts, Row, Stack, StatusChip } from '@/components/common';
import { EntryPicture } from '@/components/register/EntryPicture';
import { radius, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { CLOSENESS_TONES } from '@/lib/nameCheck/looks';
import { Reasons } from './Reasons';
import { say } from '@mohar/domain/wording/phrase';

const SHOWN_AT_FIRST = 3;

function SimilarMarkCard({ similar }: { similar: PicturedMark }): ReactNode {
  const styles = useStyles();
  const { mark, closeness } = similar;
  return (
    <Stack role="group" aria-label={mark} style={styles.card}>
      <Stack gap="xxs">
        <Row wrap gap="sm" justify="space-between">
          <AppText variant="subheading" selectable style={styles.mark}>
            {mark}
          </AppText>
          <StatusChip label={say(`names.closeness.${closeness}`)} tone={CLOSENESS_TONES[closeness]} />
        </Row>
        <AppText variant="caption" selectable>
          {describeApplication(similar)}
        </AppText>
        {similar.readFromPicture && (
          <AppText variant="caption">{say('names.report.readFromPicture')}</AppText>
        )}
      </Stack>
      <EntryPicture entry={similar} label={say('names.mark.picture', { mark })} style={styles.picture} />
      <Stack gap="xxs">
        <Reasons reasons={similar.reasons} />
      </Stack>
      <Facts facts={factsOfMark(similar)} />
    </Stack>
  );
}

export function SimilarMarks({ marks }: { marks: readonly PicturedMark[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? marks : marks.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((similar) => (
        <SimilarMarkCard key={similar.id} similar={similar} />
      ))}
      {shown.length < marks.length && (
        <Button
          label={say('names.mark.more', { count: marks.length - shown.length })}
          variant="text"
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.md, borderRadius: radius.tile, borderWidth: 1, borderColor: colors.divider },
  mark: { maxWidth: '100%' },
  picture: { width: 176, height: 96, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
