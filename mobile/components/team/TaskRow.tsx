import type { Day } from '@mohar/domain/india/dates';
import type { Task } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { AppText, confirm, IconButton, Row, Stack, StatusChip } from '@/components/common';
import { Checkbox } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useRemoveTask, useSetTaskDone } from '@/hooks/useTeam';
import { TaskSheet } from './TaskSheet';

export function TaskRow({ task, today }: { task: Task; today: Day }): ReactNode {
  const { title, assignee, givenBy, dueOn, doneAt, doneBy } = task;
  const isGiver = useUser().id === givenBy.id;
  const [isChanging, setIsChanging] = useState(false);
  const setDone = useSetTaskDone();
  const remove = useRemoveTask();
  const params = { taskId: task.id };

  async function askToRemove(): Promise<void> {
    const question = {
      title: say('teams.task.delete.title'),
      message: title,
      confirmLabel: say('teams.task.delete'),
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate({ params });
  }

  return (
    <Stack gap="xxs">
      <Checkbox
        label={title}
        checked={doneAt !== null}
        disabled={setDone.isPending}
        onChange={(isDone) => setDone.mutate({ params, body: { isDone } })}
      />
      <Row gap="xxs">
        <Stack gap="xs" grow align="flex-start">
          <AppText variant="caption">
            {doneAt && doneBy
              ? say('teams.task.doneBy', { doneBy, doneAt })
              : say('teams.task.people', { assignee: assignee.name, giver: givenBy.name })}
          </AppText>
          {dueOn && !doneAt && (
            <StatusChip
              label={say(dueOn < today ? 'teams.task.wasDue' : 'teams.task.dueOn', { dueOn })}
              tone={dueOn <= today ? 'red' : 'blue'}
            />
          )}
        </Stack>
        {!doneAt && (
          <IconButton
            icon="create-outline"
            label={say('teams.task.change')}
            onPress={() => setIsChanging(true)}
          />
        )}
        {isGiver && (
          <IconButton icon="trash-outline" label={say('teams.task.delete')} onPress={askToRemove} />
        )}
      </Row>
      {isChanging && <TaskSheet matter={task.matter} task={task} onClose={() => setIsChanging(false)} />}
    </Stack>
  );
}
