import { TASK_VIEWS, type TaskView } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Card, CountedTabs, Divider, ListRow, ListScreen } from '@/components/common';
import { TaskRow } from '@/components/team/TaskRow';
import { useDocketDay } from '@/hooks/useDocketDay';
import { useTasks } from '@/hooks/useTeam';
import { navigate } from '@/lib/navigation/navigate';

export default function TasksScreen(): ReactNode {
  const [view, setView] = useState<TaskView>('mine');
  const tasks = useTasks(view);
  const today = useDocketDay(tasks.data?.today);
  const views = TASK_VIEWS.map((value) => ({
    value,
    label: say(`teams.tasks.${value}`),
    count: tasks.data?.counts[value],
  }));
  return (
    <ListScreen
      title={say('teams.tasks.title')}
      subtitle={say('teams.tasks.subtitle')}
      header={
        <CountedTabs label={say('teams.tasks.title')} options={views} value={view} onChange={setView} />
      }
      query={tasks}
      empty={{
        icon: 'checkbox-outline',
        title: say('teams.tasks.empty', { view }),
        message: say('teams.tasks.howToGive'),
      }}
      renderItem={(task) => (
        <Card>
          <ListRow
            icon="briefcase-outline"
            tone="violet"
            title={task.matter.title}
            hint={task.matter.clientName}
            onPress={() => navigate('Matter', { matterId: task.matter.id })}
          />
          <Divider />
          <TaskRow task={task} today={today} />
        </Card>
      )}
    />
  );
}
