import { peopleAt } from '@mohar/domain/teams/people-at';
import { type Task, tasksApi } from '@mohar/domain/teams/tasks-contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/common';
import { ChipsField, DateField, FormSheet, TextField } from '@/components/form';
import { useChangeTask, useGiveTask, useTeam } from '@/hooks/useTeam';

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
  return (
    <FormSheet
      title={say(task ? 'teams.task.change' : 'teams.task.give')}
      submitLabel={say('teams.task.save')}
      schema={tasksApi.change.body}
      defaultValues={{ title: task?.title, assigneeId: task?.assignee.id, dueOn: task?.dueOn }}
      onSubmit={(body) =>
        task
          ? change.mutateAsync({ params: { taskId: task.id }, body })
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
        </>
      )}
    </FormSheet>
  );
}
