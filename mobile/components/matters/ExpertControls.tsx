import { takesAddOns } from '@mohar/domain/docket/add-ons';
import { likelyNext } from '@mohar/domain/docket/likely-next';
import { stepsOpenTo } from '@mohar/domain/docket/steps';
import { moveLabel } from '@mohar/domain/matters/move-wording';
import { expertMoves } from '@mohar/domain/matters/moves';
import { statusName } from '@mohar/domain/matters/wording';
import type { Story } from '@mohar/domain/overview/story';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Accordion, Button, Divider, SectionCard, Stack } from '@/components/common';
import { DocketHistory } from '@/components/docket/DocketHistory';
import { OfferButton } from '@/components/docket/OfferSheet';
import type { DocketPartProps, DocketTask } from '@/components/docket/tasks';
import { useMay } from '@/hooks/useAccess';
import { navigate } from '@/lib/navigation/navigate';

const MOST_SUGGESTED = 2;

type Choice = DocketTask & { label: string };

/** What else fits the stage comes first. The rest is folded away. */
export function ExpertControls({ matter, story, onStart }: DocketPartProps & { story: Story }): ReactNode {
  const mayFile = useMay('file');
  // While the firm's own paper is due, that is what comes next.
  const isWorkDue = story.action?.to === 'record' && story.next?.deadline?.party === 'expert';
  const suggested = likelyNext(matter)
    .filter(({ label, to }) => label !== story.action?.label && (mayFile || to !== 'move'))
    .slice(0, isWorkDue ? 0 : MOST_SUGGESTED);
  const offered = [story.action, ...suggested].map((choice) => choice?.label);
  const filersOwn: (Choice | false)[] = [
    ...expertMoves(matter).map((status): Choice => ({
      to: 'move',
      status,
      label: moveLabel(matter, status),
    })),
    Boolean(matter.applicationNo ?? matter.registrationNo) && {
      to: 'correct_record',
      label: say('story.update.correct'),
    },
    matter.takeBackTo !== null && {
      to: 'take_back_move',
      label: say('story.update.takeBack', { status: statusName(matter) }),
    },
  ];
  const rest: (Choice | false)[] = [
    !matter.isClosed && { to: 'add', label: say('story.update.deadline') },
    ...(mayFile ? filersOwn : []),
  ];
  const folded = rest.filter((choice) => choice !== false).filter(({ label }) => !offered.includes(label));
  const buttonFor = (choice: Choice): ReactNode => (
    <Button
      key={choice.label}
      label={choice.label}
      variant={choice.to === 'move' && choice.status === 'abandoned' ? 'dangerOutlined' : 'outlined'}
      onPress={() => onStart(choice)}
    />
  );
  if (folded.length + matter.docket.steps.length === 0) return null;
  return (
    <SectionCard title={say('story.update.title')} icon="flag-outline">
      <Stack gap="sm">
        {suggested.map(buttonFor)}
        {stepsOpenTo(matter, matter.docket.steps).length > 0 && (
          <Button
            label={say('story.update.step')}
            icon="add"
            variant="text"
            onPress={() => onStart({ to: 'record' })}
          />
        )}
        <View>
          <Divider />
          {folded.length > 0 && (
            <Accordion title={say('story.update.more')}>
              {takesAddOns(matter) && <OfferButton matter={matter} onStart={onStart} />}
              {matter.watch.watches.some(({ endsOn }) => endsOn >= matter.today) && (
                <Button
                  label={say('story.update.alert')}
                  variant="outlined"
                  onPress={() => navigate('LogAlert', { matterId: matter.id })}
                />
              )}
              {folded.map(buttonFor)}
            </Accordion>
          )}
          <DocketHistory matter={matter} onStart={onStart} />
        </View>
      </Stack>
    </SectionCard>
  );
}
