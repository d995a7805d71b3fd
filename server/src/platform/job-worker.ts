import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Database } from './database';
import { freeJobsOf, keepWorkerAlive } from './worker-heartbeat';

const RETRY_MS = 1000;

interface Worker {
  id: string;
  ended: Promise<void>;
  stop(): void;
}

/** A worker ends when it fails to claim a job or to record how one went, because the job may then stay locked. */
async function startWorker(db: Database, log: FastifyBaseLogger, options: RunnerOptions): Promise<Worker> {
  let id = '';
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (id = workerPool.id));
  events.on('job:error', ({ job, error }) =>
    log.warn({ job: job.task_identifier, err: error }, 'job failed'),
  );
  const lanes: Promise<void>[] = [];
  events.on('worker:create', ({ worker }) => {
    // When a claim fails as its lane is stopping, the queue would print the error whole, outside the log.
    worker.promise = worker.promise.catch(() => undefined);
    lanes.push(worker.promise);
  });
  const runner = await run({
    ...options,
    concurrency: 4,
    noHandleSignals: true,
    events,
    // Unless results are batched, the queue leaves a failure to record one unhandled, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // The queue's own lines quote errors whole, and those can hold addresses.
    logger: new Logger(() => () => undefined),
  });
  const heartbeat = keepWorkerAlive(db, id, log);
  // It rejects when the runner is stopping already.
  const stop = (): void => void runner.stop().catch(() => undefined);
  events.once('worker:getJob:error', ({ error }) => {
    log.warn({ err: error }, 'job could not be claimed');
    setImmediate(stop);
  });
  // After a failed batch the runner's own promise may never settle, so this waits only for the running jobs.
  const failed = once(events, 'pool:fatalError').then(async ([{ error }]) => {
    log.warn({ err: error }, 'job result could not be recorded');
    stop();
    await Promise.allSettled(lanes);
  });
  return { id, stop, ended: Promise.race([runner.promise, failed]).finally(() => clearInterval(heartbeat)) };
}

/** Keeps one worker running, and frees the jobs of any that ends. Resolves to the function that stops it. */
export async function keepWorking(
  db: Database,
  log: FastifyBaseLogger,
  options: RunnerOptions,
): Promise<() => Promise<void>> {
  let worker = await startWorker(db, log, options);
  let stopped = false;

  async function replaceEnded(): Promise<void> {
    for (await worker.ended; !stopped; await worker.ended) {
      try {
        await freeJobsOf(db, worker.id);
        worker = await startWorker(db, log, options);
        if (stopped) worker.stop();
      } catch (err) {
        log.warn({ err }, 'worker could not be replaced');
        await pause(RETRY_MS);
      }
    }
  }

  const replacing = replaceEnded();
  return () => {
    stopped = true;
    worker.stop();
    return replacing;
  };
}
