import type { Story } from '@mohar/domain/overview/story';
import { say } from '@mohar/domain/wording/phrase';
import { Fragment, type ReactNode } from 'react';
import { Divider, SectionCard } from '@/components/common';
import { DeadlineDetail } from './DeadlineDetail';
import type { DocketPartProps } from './tasks';

/** Those that the story does not lead with. */
export function MatterDeadlines({ matter, story, onStart }: DocketPartProps & { story: Story }): ReactNode {
  const leading = story.next?.deadline;
  const others = matter.docket.running.filter(({ id }) => id !== leading?.id);
  if (others.length === 0) return null;
  return (
    <SectionCard
      title={say(leading ? 'story.otherDeadlines' : 'story.deadlines')}
      icon="calendar-outline"
      tone="red"
    >
      {others.map((deadline, index) => (
        <Fragment key={deadline.id}>
          {index > 0 && <Divider />}
          <DeadlineDetail matter={matter} deadline={deadline} onStart={onStart} />
        </Fragment>
      ))}
    </SectionCard>
  );
}
