import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, QueryState, SectionCard } from '@/components/common';
import { useDocketDay } from '@/hooks/useDocketDay';
import { useTasks } from '@/hooks/useTeam';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function MatterTasks(matter: { id: string; expertId: string }): ReactNode {
  const tasks = useTasks('open', matter.id);
  const today = useDocketDay(tasks.data?.today);
  const [isGiving, setIsGiving] = useState(false);
  return (
    <>
      <SectionCard
        title={say('teams.tasks.title')}
        hint={say('teams.tasks.private')}
        icon="checkbox-outline"
        tone="teal"
        action={{ label: say('teams.task.give'), onPress: () => setIsGiving(true) }}
      >
        <QueryState query={tasks}>
          {() => tasks.items.map((task) => <TaskRow key={task.id} task={task} today={today} />)}
        </QueryState>
        {tasks.hasMore && (
          <Button
            label={say('teams.tasks.more')}
            variant="text"
            loading={tasks.isLoadingMore}
            onPress={tasks.loadMore}
          />
        )}
      </SectionCard>
      {isGiving && <TaskSheet matter={matter} onClose={() => setIsGiving(false)} />}
    </>
  );
}
