import type { Day } from '@mohar/domain/india/dates';
import type { Task } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, toast } from '@/components/common';
import { Checkbox } from '@/components/form';
import { space } from '@/constants/layout';
import { useSetTaskDone } from '@/hooks/useTeam';
import { TaskSheet } from './TaskSheet';

export function TaskRow({ task, today }: { task: Task; today: Day }): ReactNode {
  const { id: taskId, title, assignee, givenBy, dueOn, doneAt, doneBy } = task;
  const [isChanging, setIsChanging] = useState(false);
  const setDone = useSetTaskDone();

  // A ticked task leaves its list, so the way back is offered at once.
  function tick(isDone: boolean): void {
    setDone.mutateAsync({ params: { taskId }, body: { isDone } }).then(() => {
      if (isDone) toast.success(say('teams.task.ticked'), say('teams.task.untick'), () => tick(false));
    }, toast.error);
  }

  return (
    <Row gap="xxs" align="flex-start">
      <View style={styles.words}>
        <Checkbox label={title} checked={doneAt !== null} disabled={setDone.isPending} onChange={tick} />
        <View style={styles.underLabel}>
          <AppText variant="caption">
            {doneAt && doneBy
              ? say('teams.task.doneBy', { doneBy, doneAt })
              : say('teams.task.people', { assignee: assignee.name, giver: givenBy.name })}
          </AppText>
          {dueOn && !doneAt && (
            <AppText variant="caption" weight="semibold" tone={dueOn <= today ? 'red' : 'blue'}>
              {say(dueOn < today ? 'teams.task.wasDue' : 'teams.task.dueOn', { dueOn })}
            </AppText>
          )}
        </View>
      </View>
      {!doneAt && (
        <IconButton
          icon="create-outline"
          label={say('teams.task.change')}
          onPress={() => setIsChanging(true)}
        />
      )}
      {isChanging && <TaskSheet matter={task.matter} task={task} onClose={() => setIsChanging(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  underLabel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingLeft: 26 + space.sm },
});
