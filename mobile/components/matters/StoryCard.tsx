import { readerOf } from '@mohar/domain/docket/wording';
import { formatDay } from '@mohar/domain/india/dates';
import { stageName } from '@mohar/domain/matters/stage';
import { isUnderWay } from '@mohar/domain/matters/status';
import type { Story } from '@mohar/domain/overview/story';
import type { StoryAction, Waiting } from '@mohar/domain/overview/waiting';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExplainWords } from '@/components/account/ExplainWords';
import { AppText, Button, Card, ListRow, Row, SideIcon, Stack } from '@/components/common';
import { DeadlineDetail } from '@/components/docket/DeadlineDetail';
import { Objection } from '@/components/docket/Objection';
import type { DocketPartProps } from '@/components/docket/tasks';
import { awaitsRenewal } from '@/components/renewals/MatterRenewal';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { useStartFiling } from '@/hooks/useStartFiling';
import { makeStyles } from '@/hooks/useTheme';
import { STAGE_LOOKS } from '@/lib/matters/looks';
import { openPath } from '@/lib/navigation/navigate';
import { useMay } from '@/hooks/useAccess';

/** What happened, what it means, who must do what by when, and the one action. */
export function StoryCard({ matter, story, onStart }: DocketPartProps & { story: Story }): ReactNode {
  const styles = useStyles();
  const reader = readerOf(useUser());
  const mayFile = useMay('file');
  const { isWide } = useResponsive();
  const { completeSpecification } = useStartFiling(matter);
  const { happened, happenedOn, meaning, next, later, action } = story;
  const look = STAGE_LOOKS[story.stage];
  const take = (chosen: StoryAction): void =>
    chosen.to === 'open' ? openPath(chosen.link) : onStart(chosen);
  const isTold = ({ deadline, hasCard }: Waiting): boolean => !deadline && !hasCard;

  const main =
    reader === 'owner' && completeSpecification && !next?.action
      ? { label: say('story.fileCompletion'), onPress: completeSpecification }
      : action && (mayFile || action.to !== 'move') && { label: action.label, onPress: () => take(action) };
  // The certificate gives way to whatever is due.
  const isDue = next?.party === 'owner' || awaitsRenewal(matter);
  const isAside = reader === 'owner' && matter.status === 'registered' && action !== next?.action && isDue;
  const mainButton = main && (
    <Button {...main} variant={isAside ? 'outlined' : 'primary'} style={isWide && styles.wideButton} />
  );
  const showsNext = next && !next.hasCard;
  const belongsToNext =
    showsNext &&
    (reader === 'owner' ? action?.to !== 'open' || action === next.action : action === next.action);

  return (
    <Card aria-label={say('story.title')} stripe={look.tone} style={styles.card}>
      <Row>
        <SideIcon {...look} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="heading" weight="bold" heading>
            {happened}
          </AppText>
          {happenedOn ? <AppText variant="caption">{formatDay(happenedOn, 'D MMMM YYYY')}</AppText> : null}
        </Stack>
      </Row>
      <AppText color="body">{meaning}</AppText>
      {showsNext && (
        <View style={styles.next}>
          <AppText variant="overline" heading>
            {say('story.next')}
          </AppText>
          {next.deadline ? (
            <DeadlineDetail
              matter={matter}
              deadline={next.deadline}
              onStart={onStart}
              mainAction={belongsToNext && mainButton}
            />
          ) : (
            <>
              <AppText variant="strong">{next.task}</AppText>
              {belongsToNext && mainButton}
            </>
          )}
        </View>
      )}
      {!belongsToNext && mainButton}
      {later.filter(isTold).map(({ task, action: own }, place) => (
        <ListRow
          key={place}
          icon="time-outline"
          tone="amber"
          title={task}
          onPress={own && (() => take(own))}
        />
      ))}
      {reader === 'owner' && !next && matter.expert && isUnderWay(matter) && (
        <AppText variant="small" tone="green">
          {say('story.nothingToDo')}
        </AppText>
      )}
      <Objection matter={matter} stage={story.stage} />
      {reader === 'owner' && (
        <View style={styles.glossary}>
          <ExplainWords
            texts={[
              stageName(matter),
              happened,
              meaning,
              ...matter.docket.running.map(({ title }) => title),
              ...matter.requests.open.flatMap(({ label, note }) => [label, note ?? '']),
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: space.lg + space.xs },
  next: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  wideButton: { alignSelf: 'flex-start' },
  glossary: { margin: -space.sm },
}));
