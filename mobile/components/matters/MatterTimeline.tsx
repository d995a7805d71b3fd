import { formatDay, formatInstant } from '@mohar/domain/india/dates';
import type { TimelineEvent } from '@mohar/domain/matters/contract';
import { type MatterDetail, RECENT_EVENTS } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ErrorState,
  Icon,
  type IconName,
  Row,
  SectionCard,
  Stack,
} from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useWholeTimeline } from '@/hooks/useMatters';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

const EVENT_ICONS: Record<TimelineEvent['kind'], IconName> = {
  move: 'checkmark',
  take_back: 'arrow-undo',
  correction: 'pencil',
  entry: 'document-text',
};

export function MatterTimeline({ matter }: { matter: MatterDetail }): ReactNode {
  const [wantsAll, setWantsAll] = useState(false);
  const whole = useWholeTimeline(matter.id, wantsAll);
  const hasWhole = wantsAll && whole.data !== undefined;
  const events = hasWhole ? whole.items : matter.timeline;
  const standing = events.find(({ toStatus }) => toStatus !== null);
  return (
    <SectionCard title={say('matters.timeline')} icon="time-outline" tone="violet">
      <View role="list" aria-label={say('matters.timeline')}>
        {events.map((event, index) => (
          <EventRow
            key={event.id}
            event={event}
            isCurrent={event === standing}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {wantsAll && whole.error ? (
        <ErrorState error={whole.error} onRetry={whole.refetch} />
      ) : (
        (hasWhole ? whole.hasMore : events.length === RECENT_EVENTS) && (
          <Button
            label={say('matters.timeline.earlier')}
            variant="text"
            loading={wantsAll && (whole.isPending || whole.isLoadingMore)}
            onPress={() => (wantsAll ? whole.loadMore() : setWantsAll(true))}
          />
        )
      )}
    </SectionCard>
  );
}

function EventRow({
  event,
  isCurrent,
  isLast,
}: {
  event: TimelineEvent;
  isCurrent: boolean;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, title, note, happenedOn, at, document, actorName, isTakenBack } = event;
  const isMilestone = kind === 'move' && !isTakenBack;
  const struck = isTakenBack && styles.struck;
  const byline = [
    isTakenBack && say('matters.timeline.takenBack'),
    actorName && say('matters.timeline.by', { name: actorName }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row role="listitem" align="stretch">
      <Stack gap="xxs" align="center">
        <View style={[styles.dot, isMilestone && styles.milestone, isCurrent && styles.current]}>
          {isCurrent ? (
            <View style={styles.core} />
          ) : (
            <Icon
              name={isTakenBack ? 'close' : EVENT_ICONS[kind]}
              size={12}
              color={isMilestone ? colors.onPrimary : colors.muted}
            />
          )}
        </View>
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack gap="xxs" grow style={!isLast && styles.spaced}>
        <Row justify="space-between" wrap style={styles.heading}>
          <AppText variant="strong" color={isTakenBack ? 'muted' : 'text'} style={struck}>
            {title}
          </AppText>
          <AppText variant="caption">{happenedOn ? formatDay(happenedOn) : formatInstant(at)}</AppText>
        </Row>
        {note ? (
          <AppText variant="small" color={isTakenBack ? 'muted' : 'body'} selectable style={struck}>
            {note}
          </AppText>
        ) : null}
        {byline ? <AppText variant="caption">{byline}</AppText> : null}
        {document && (
          <Button
            label={document.name}
            icon="document-attach-outline"
            variant="outlined"
            compact
            style={styles.attachment}
            onPress={() => navigate('Document', { documentId: document.id })}
          />
        )}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  milestone: { backgroundColor: colors.primary },
  current: { borderWidth: 2.5, borderColor: colors.accentBright, backgroundColor: tones.orange.tint },
  core: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accentBright },
  line: { flex: 1, width: 2, marginBottom: space.xxs, backgroundColor: colors.divider },
  attachment: { marginTop: space.xs },
  heading: { rowGap: 0 },
  spaced: { paddingBottom: space.lg },
  struck: { textDecorationLine: 'line-through' },
}));
