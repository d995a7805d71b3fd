import type { FastifyBaseLogger } from 'fastify';
import { parseCronItems, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { keepWorking } from './job-worker';
import type { Job } from './jobs';
import { type Channel, reviveMessages, sendAtMostTwice } from './message-jobs';
import type { Work } from './work';

type Sweep = (work: Work) => Promise<unknown>;

const SCHEDULES = { minute: '* * * * *', hour: '30 * * * *' };
type Period = keyof typeof SCHEDULES;

/** A sweep is never retried, so the queue would keep every run that failed or was killed, for good. */
function forgetFailedRuns({ db }: Work, name: string): Promise<unknown> {
  return sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where task_identifier = ${name} and attempts >= max_attempts and locked_at is null`.execute(db);
}

export class JobRunner {
  private readonly tasks: TaskList = {};
  private readonly messageTasks: Partial<Record<Channel, TaskList>> = {};
  private readonly sweeps = new Map<string, { sweep: Sweep; each: Period }>();
  private stoppers: (() => Promise<void>)[] = [];

  constructor(
    private readonly pool: Pool,
    private readonly beginWork: () => Work,
    private readonly log: FastifyBaseLogger,
  ) {
    this.sweep('platform.revive-messages', (work) => reviveMessages(work, this.messageJobNames(), log));
  }

  /** `stopping` aborts at shutdown; a long job should throw then, and will be run again. */
  handle<Payload extends object>(
    job: Job<Payload>,
    handler: (work: Work, payload: Payload, stopping: AbortSignal) => Promise<unknown>,
  ): void {
    const tasks = job.channel ? (this.messageTasks[job.channel] ??= {}) : this.tasks;
    tasks[job.name] = async (payload, { abortSignal }) => {
      const run = (): Promise<unknown> => handler(this.beginWork(), payload as Payload, abortSignal);
      await (job.channel ? sendAtMostTwice(run, this.log) : run());
    };
  }

  messageJobNames(): string[] {
    return Object.values(this.messageTasks).flatMap(Object.keys);
  }

  /** Runs on one of the servers. It must depend only on the time, and be safe to run twice. */
  sweep(name: string, sweep: Sweep, { each }: { each: Period } = { each: 'minute' }): void {
    this.sweeps.set(name, { sweep, each });
    this.handle({ name }, (work) => forgetFailedRuns(work, name).then(() => sweep(work)));
  }

  async runSweeps(): Promise<void> {
    for (const { sweep } of this.sweeps.values()) await sweep(this.beginWork());
  }

  async start({ scheduleSweeps }: { scheduleSweeps: boolean }): Promise<void> {
    const scheduled = scheduleSweeps ? [...this.sweeps] : [];
    const parsedCronItems = parseCronItems(
      scheduled.map(([task, { each }]) => ({
        task,
        match: SCHEDULES[each],
        options: { backfillPeriod: 0, jobKey: task, maxAttempts: 1 },
      })),
    );
    const workers = [
      { taskList: this.tasks, parsedCronItems },
      ...Object.values(this.messageTasks).map((taskList) => ({ taskList, parsedCronItems: [] })),
    ];
    this.stoppers = await Promise.all(
      workers.map((worker) => keepWorking(this.beginWork().db, this.log, { ...worker, pgPool: this.pool })),
    );
  }

  async stop(): Promise<void> {
    await Promise.all(this.stoppers.map((stop) => stop()));
  }
}
