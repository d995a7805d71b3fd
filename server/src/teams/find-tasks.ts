import type { InputOf, ReplyOf } from '@mohar/domain/contract/endpoint';
import { dayInIndia } from '@mohar/domain/india/dates';
import { type Task, TASK_VIEWS, type tasksApi, type TaskView } from '@mohar/domain/teams/tasks-contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { findMatterFor } from '../matters/find-matter';
import { actsFor } from '../platform/access/members';
import { nameOf, visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import type { Actor, Work } from '../platform/work';
import { personNamed } from './seats';

export type TaskRow = Omit<Task, 'doneAt'> & { doneAt: Date | null };

/** Worked out on reading, so that no handover, removal or end of cover leaves a task with someone who cannot see it. */
export const assigneeId = sql<string>`case when ${actsFor(sql.ref<string>('tasks.assigneeId'), 'firm', 'matters.expertId')}
  then tasks.assignee_id else matters.expert_id end`;

export function selectTasks({ db }: Work): SelectQueryBuilder<DB, 'tasks' | 'matters', TaskRow> {
  return db
    .selectFrom('tasks')
    .innerJoin('matters', 'matters.id', 'tasks.matterId')
    .select(['tasks.id', 'tasks.title', 'tasks.dueOn', 'doneAt', nameOf('doneBy').as('doneBy')])
    .select([personNamed(assigneeId).as('assignee'), personNamed('givenBy').as('givenBy')])
    .select(
      sql<Task['matter']>`json_build_object('id', matters.id, 'title', matters.title,
        'clientName', ${nameOf('matters.userId')}, 'expertId', matters.expert_id)`.as('matter'),
    );
}

export async function listTasks(
  work: Work,
  actor: Actor,
  { view, matterId, ...page }: InputOf<typeof tasksApi.list>['query'],
): Promise<Omit<ReplyOf<typeof tasksApi.list>, 'items'> & { items: TaskRow[] }> {
  const isIn: Record<TaskView, RawBuilder<boolean>> = {
    mine: sql`done_at is null and ${assigneeId} = ${actor.id}`,
    given: sql`done_at is null and given_by = ${actor.id} and ${assigneeId} <> ${actor.id}`,
    open: sql`done_at is null`,
    done: sql`done_at is not null`,
  };
  let tasks = selectTasks(work).where(visibleTo(actor, 'matters', { side: 'firm' }));
  if (matterId) tasks = tasks.where('tasks.matterId', '=', (await findMatterFor(work, actor, matterId)).id);
  const totals = TASK_VIEWS.map((each) => sql`${sql.lit(each)}, count(*) filter (where ${isIn[each]})`);
  const [{ counts }, found] = await Promise.all([
    tasks
      .clearSelect()
      .select(sql<Record<TaskView, number>>`json_build_object(${sql.join(totals)})`.as('counts'))
      .executeTakeFirstOrThrow(),
    readPage(
      tasks.where(isIn[view]),
      page,
      view === 'done'
        ? { by: ['doneAt', 'tasks.id'], direction: 'desc' }
        : { by: [sql`coalesce(tasks.due_on, 'infinity')`, 'givenAt', 'tasks.id'], direction: 'asc' },
    ),
  ]);
  return { ...found, counts, today: dayInIndia(work.now) };
}
