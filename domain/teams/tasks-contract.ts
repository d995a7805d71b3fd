import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, day, id, optional, paragraph, shape, yesOrNo } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';
import { namedPerson } from './contract';

export const TASK_VIEWS = ['mine', 'given', 'open', 'done'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];
export const MAX_OPEN_TASKS_OF_A_MATTER = 50;

const task = shape({
  id: reply.id,
  title: reply.text,
  dueOn: reply.day.nullable(),
  /** The matter's expert, once the person to whom it was given has left that desk. */
  assignee: namedPerson,
  givenBy: namedPerson,
  doneBy: reply.text.nullable(),
  doneAt: reply.instant.nullable(),
  matter: shape({ id: reply.id, title: reply.text, clientName: reply.text, expertId: reply.id }),
});
export type Task = InferType<typeof task>;

const taskFields = {
  title: paragraph('Say what is to be done', 500),
  assigneeId: id('Choose who will do it'),
  dueOn: optional(day()),
};
const onTask = { roles: WHO_MAY.prepare, params: shape({ taskId: id() }), response: reply.nothing } as const;

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'Tasks on the caller’s matters: open ones by their day, and done ones latest first',
    roles: WHO_MAY.prepare,
    query: shape({ view: choice(TASK_VIEWS), matterId: optional(id()), ...pageQuery }),
    response: reply.page(task, { counts: reply.json<Record<TaskView, number>>(), today: reply.day }),
  }),
  give: endpoint({
    method: 'POST',
    path: '/tasks',
    summary: 'Give someone at a matter’s desk a task on it',
    roles: WHO_MAY.prepare,
    body: shape({ matterId: id(), ...taskFields }),
    response: shape({ id: reply.id }),
  }),
  change: endpoint({
    ...onTask,
    method: 'PUT',
    path: '/tasks/:taskId',
    summary: 'Reword a task, move its day or pass it to someone else',
    body: shape(taskFields),
  }),
  setDone: endpoint({
    ...onTask,
    method: 'PUT',
    path: '/tasks/:taskId/done',
    summary: 'Mark a task as done, or open it again',
    body: shape({ isDone: yesOrNo() }),
  }),
  remove: endpoint({
    ...onTask,
    method: 'DELETE',
    path: '/tasks/:taskId',
    summary: 'Delete a task that one gave',
  }),
};
