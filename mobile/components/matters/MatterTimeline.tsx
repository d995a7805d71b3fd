import { awaitsApproval } from '@mohar/domain/drafting/matter-part';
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
  SplitRow,
  Stack,
} from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useIsStaff } from '@/hooks/useAccess';
import { useWholeTimeline } from '@/hooks/useMatters';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

const EVENT_ICONS: Record<TimelineEvent['kind'], IconName> = {
  move: 'checkmark',
  take_back: 'arrow-undo',
  correction: 'pencil',
  entry: 'document-text',
};

const LATEST_SHOWN = 3;

export function MatterTimeline({ matter }: { matter: MatterDetail }): ReactNode {
  const isStaff = useIsStaff();
  const [isOpen, setOpen] = useState(false);
  const mayHaveMore = matter.timeline.length === RECENT_EVENTS;
  const whole = useWholeTimeline(matter.id, isOpen && mayHaveMore);
  const all = mayHaveMore && whole.data ? whole.items : matter.timeline;
  const latest = matter.timeline.filter(({ document }) => isStaff || !awaitsApproval(matter, document?.id));
  const events = isOpen ? all : latest.slice(0, LATEST_SHOWN);
  const isBrief = !isOpen && !isStaff;
  const standing = events.find(({ toStatus }) => toStatus !== null);
  const toggle = isOpen
    ? { label: say('requests.documents.fewer') }
    : { label: say('matters.timeline.all'), 'aria-label': say('matters.timeline.whole') };
  return (
    <SectionCard
      title={say('matters.timeline')}
      icon="time-outline"
      tone="violet"
      action={{ ...toggle, onPress: () => setOpen(!isOpen) }}
    >
      <View role="list" aria-label={say('matters.timeline')}>
        {events.map((event, index) => (
          <EventRow
            key={event.id}
            event={isBrief && index > 0 ? { ...event, note: null } : event}
            isBrief={isBrief}
            isCurrent={event === standing}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {isOpen && whole.error && <ErrorState error={whole.error} onRetry={whole.refetch} />}
      {isOpen && mayHaveMore && !whole.error && (whole.isPending || whole.hasMore) && (
        <Button
          label={say('matters.timeline.earlier')}
          variant="text"
          loading={whole.isPending || whole.isLoadingMore}
          onPress={whole.loadMore}
        />
      )}
    </SectionCard>
  );
}

function EventRow({
  event,
  isBrief,
  isCurrent,
  isLast,
}: {
  event: TimelineEvent;
  /** Leaves out who did it, and the paper, which Documents lists too. */
  isBrief: boolean;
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
    !isBrief && actorName && say('matters.timeline.by', { name: actorName }),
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
        <SplitRow
          align="flex-start"
          gap="xs"
          end={
            <AppText variant="caption">
              {happenedOn ? formatDay(happenedOn) : formatInstant(at, isBrief ? 'D MMM YYYY' : undefined)}
            </AppText>
          }
        >
          <AppText variant="strong" color={isTakenBack ? 'muted' : 'text'} grow style={struck}>
            {title}
          </AppText>
        </SplitRow>
        {note ? (
          <AppText
            variant="small"
            color={isTakenBack ? 'muted' : 'body'}
            selectable
            numberOfLines={isBrief ? 3 : undefined}
            style={struck}
          >
            {note}
          </AppText>
        ) : null}
        {byline ? <AppText variant="caption">{byline}</AppText> : null}
        {document && !isBrief && (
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
  spaced: { paddingBottom: space.lg },
  struck: { textDecorationLine: 'line-through' },
}));
