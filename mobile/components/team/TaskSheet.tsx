import { peopleAt } from '@mohar/domain/teams/people-at';
import { type Task, tasksApi } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, confirm, QueryState } from '@/components/common';
import { ChipsField, DateField, FormSheet, TextField } from '@/components/form';
import { useUser } from '@/hooks/useSession';
import { useChangeTask, useGiveTask, useRemoveTask, useTeam } from '@/hooks/useTeam';
import { editedOf } from '@/lib/editedOf';

interface Props {
  matter: Pick<Task['matter'], 'id' | 'expertId'>;
  /** Absent for a new one. */
  task?: Task;
  onClose: () => void;
}

export function TaskSheet({ matter, task, onClose }: Props): ReactNode {
  const team = useTeam();
  const give = useGiveTask();
  const change = useChangeTask();
  const remove = useRemoveTask();
  const user = useUser();
  const latest = task && { title: task.title, assigneeId: task.assignee.id, dueOn: task.dueOn };
  const [opened] = useState(latest);

  async function askToRemove({ id: taskId, title }: Task): Promise<void> {
    const question = {
      title: say('teams.task.delete.title'),
      message: title,
      confirmLabel: say('teams.task.delete'),
    };
    if (await confirm({ ...question, destructive: true }))
      await remove.mutateAsync({ params: { taskId } }).then(onClose);
  }

  return (
    <FormSheet
      title={say(task ? 'teams.task.change' : 'teams.task.give')}
      submitLabel={say('teams.task.save')}
      schema={tasksApi.change.body}
      defaultValues={opened}
      onSubmit={(body) =>
        task
          ? change.mutateAsync({
              params: { taskId: task.id },
              body: { ...body, ...latest, ...editedOf(body, opened) },
            })
          : give.mutateAsync({ body: { ...body, matterId: matter.id } })
      }
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField form={form} name="title" label={say('teams.task.what')} multiline autoFocus />
          <QueryState query={team}>
            {({ desks }) => (
              <ChipsField
                form={form}
                name="assigneeId"
                label={say('teams.task.who')}
                options={peopleAt(desks.filter(({ expert }) => expert.id === matter.expertId)).map(
                  ({ id, name }) => ({ value: id, label: name }),
                )}
              />
            )}
          </QueryState>
          <DateField form={form} name="dueOn" label={say('teams.task.when')} optional />
          {task?.givenBy.id === user.id && (
            <Button
              label={say('teams.task.delete')}
              variant="dangerOutlined"
              compact
              onPress={() => askToRemove(task)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
