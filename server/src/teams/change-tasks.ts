import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { lastMorning } from '@mohar/domain/notifications/reminder-days';
import { MAX_OPEN_TASKS_OF_A_MATTER, type tasksApi } from '@mohar/domain/teams/tasks-contract';
import { typed } from '@mohar/domain/wording/compose';
import { phrase, say } from '@mohar/domain/wording/phrase';
import { describeUser } from '../accounts/users';
import { lockMatterFor } from '../matters/find-matter';
import { notify } from '../notifications/notify';
import { visibleTo } from '../platform/access/visible-to';
import { holdersWith } from '../platform/access/who-is-told';
import { markStale } from '../platform/realtime';
import { type Actor, inTransaction, type Work } from '../platform/work';
import { selectTasks, type TaskRow } from './find-tasks';

type Details = InputOf<typeof tasksApi.change>['body'];

function lockTaskFor(work: Work, actor: Actor, taskId: string): Promise<TaskRow> {
  return selectTasks(work)
    .where('tasks.id', '=', taskId)
    .where(visibleTo(actor, 'matters', { side: 'firm' }))
    .forUpdate('tasks')
    .executeTakeFirstOrThrow(() => notFound('task'));
}

async function tell(
  work: Work,
  task: TaskRow,
  news: 'given' | 'changed' | 'done' | 'due',
  actorId?: string,
): Promise<void> {
  const { id: userId } = news === 'done' ? task.givenBy : task.assignee;
  const [holderId] = await holdersWith(work, userId, [task.matter.expertId]);
  if (!holderId || userId === actorId) return;
  const { name } = actorId ? await describeUser(work, actorId) : task.givenBy;
  await notify(work, {
    userId,
    isPersonal: true,
    holderId,
    topic: news === 'due' ? 'reminders' : 'matters',
    title: phrase(`teams.task.${news}`, { name, matter: task.matter.title }),
    body: typed(task.title),
    link: matterLink(task.matter.id),
    mail: news !== 'done',
  });
}

async function columnsOf(
  work: Work,
  deskId: string | null,
  { title, assigneeId, dueOn = null }: Details,
): Promise<Details & { remindOn: string | null }> {
  if ((await holdersWith(work, assigneeId, [deskId])).length === 0)
    throw invalidFields({ assigneeId: say('teams.task.notAtDesk') });
  return { title, assigneeId, dueOn, remindOn: dueOn && dueOn > dayInIndia(work.now) ? dueOn : null };
}

/** Giving someone the same open task again changes nothing. */
export function giveTask(
  work: Work,
  actor: Actor,
  { matterId, ...details }: InputOf<typeof tasksApi.give>['body'],
): Promise<{ id: string }> {
  return inTransaction(work, async (work) => {
    const { expertId } = await lockMatterFor(work, actor, matterId);
    const task = await columnsOf(work, expertId, details);
    const open = await selectTasks(work)
      .where('tasks.matterId', '=', matterId)
      .where('doneAt', 'is', null)
      .execute();
    const same = open.find(
      ({ title, assignee, dueOn }) =>
        title === task.title && assignee.id === task.assigneeId && dueOn === task.dueOn,
    );
    if (same) return { id: same.id };
    if (open.length >= MAX_OPEN_TASKS_OF_A_MATTER)
      throw conflict('too_many_tasks', say('teams.task.tooMany', { count: MAX_OPEN_TASKS_OF_A_MATTER }));
    const { id } = await work.db
      .insertInto('tasks')
      .values({ ...task, matterId, givenBy: actor.id, givenAt: work.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await tell(work, await lockTaskFor(work, actor, id), 'given', actor.id);
    await markStale(work, [expertId], 'tasks');
    return { id };
  });
}

function onTask(
  work: Work,
  actor: Actor,
  taskId: string,
  change: (work: Work, task: TaskRow) => Promise<void>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const task = await lockTaskFor(work, actor, taskId);
    await change(work, task);
    await markStale(work, [task.matter.expertId], 'tasks');
  });
}

export function changeTask(work: Work, actor: Actor, taskId: string, details: Details): Promise<void> {
  return onTask(work, actor, taskId, async (work, before) => {
    const task = await columnsOf(work, before.matter.expertId, details);
    const isPassedOn = task.assigneeId !== before.assignee.id;
    if (!isPassedOn && task.title === before.title && task.dueOn === before.dueOn) return;
    await work.db
      .updateTable('tasks')
      .set({ ...task, ...(isPassedOn && { givenBy: actor.id }) })
      .where('id', '=', taskId)
      .execute();
    await tell(work, await lockTaskFor(work, actor, taskId), isPassedOn ? 'given' : 'changed', actor.id);
  });
}

export function setTaskDone(work: Work, actor: Actor, taskId: string, isDone: boolean): Promise<void> {
  return onTask(work, actor, taskId, async (work, task) => {
    if (isDone === Boolean(task.doneAt)) return;
    await work.db
      .updateTable('tasks')
      .set(isDone ? { doneAt: work.now, doneBy: actor.id } : { doneAt: null, doneBy: null })
      .where('id', '=', taskId)
      .execute();
    if (isDone) await tell(work, task, 'done', actor.id);
  });
}

export function removeTask(work: Work, actor: Actor, taskId: string): Promise<void> {
  return onTask(work, actor, taskId, async ({ db }, { givenBy }) => {
    if (givenBy.id !== actor.id)
      throw conflict('not_your_task', say('teams.task.notYours', { name: givenBy.name }));
    await db.deleteFrom('tasks').where('id', '=', taskId).execute();
  });
}

/** Once, on the morning that a task is due. */
export function remindOfTasks(work: Work): Promise<void> {
  return inTransaction(work, async (work) => {
    const due = await selectTasks(work)
      .where('tasks.remindOn', '<=', lastMorning(work.now))
      .where('doneAt', 'is', null)
      .forUpdate('tasks')
      .skipLocked()
      .execute();
    for (const task of due) {
      await work.db.updateTable('tasks').set({ remindOn: null }).where('id', '=', task.id).execute();
      await tell(work, task, 'due');
    }
  });
}
