import { TASK_VIEWS, type TaskView } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CountedTabs, Divider, ListRow, ListScreen } from '@/components/common';
import { TaskRow } from '@/components/team/TaskRow';
import { space } from '@/constants/layout';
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
      tabs={<CountedTabs label={say('teams.tasks.title')} options={views} value={view} onChange={setView} />}
      query={tasks}
      empty={{
        icon: 'checkbox-outline',
        title: say('teams.tasks.empty', { view }),
        message: say('teams.tasks.howToGive'),
      }}
      renderItem={(task) => (
        <Card style={styles.card}>
          <View style={styles.task}>
            <TaskRow task={task} today={today} />
          </View>
          <Divider />
          <ListRow
            title={task.matter.title}
            hint={task.matter.clientName}
            onPress={() => navigate('Matter', { matterId: task.matter.id })}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  task: { flexGrow: 1, paddingBottom: space.md },
});
