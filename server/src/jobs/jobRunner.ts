import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../core/context';
import { unwrapQueryError } from '../core/databaseErrors';
import { enqueueJob, type JobName } from '../core/jobQueue';
import { deleteExpiredData } from './deleteExpiredData';
import { promoteDueOrders } from './promoteDueOrders';
import { sendPendingMail } from './sendPendingMail';
import { sendPendingPushes } from './sendPendingPushes';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1_000;
const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

export interface JobRunner {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

interface Job {
  name: JobName;
  schedule: string;
  runJob: (context: ServerContext) => Promise<void>;
}

const JOBS: Job[] = [
  { name: 'promoteDueOrders', schedule: EVERY_MINUTE, runJob: promoteDueOrders },
  { name: 'sendPendingPushes', schedule: EVERY_MINUTE, runJob: sendPendingPushes },
  { name: 'sendPendingMail', schedule: EVERY_MINUTE, runJob: sendPendingMail },
  { name: 'deleteExpiredData', schedule: EVERY_HOUR, runJob: deleteExpiredData },
];

// A failure is logged instead of thrown: the next run retries, and the queue keeps no failed rows.
async function runLoggingFailure(context: ServerContext, job: Job): Promise<void> {
  try {
    await job.runJob(context);
  } catch (error) {
    context.logger.error({ err: unwrapQueryError(error) }, `Job ${job.name} failed`);
  }
}

async function startRunner(context: ServerContext): Promise<Runner> {
  // Handle what came due while no runner was active.
  for (const job of JOBS) await enqueueJob(context.database, job.name);

  return run({
    pgPool: context.database.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a connection lost while a job completes is an unhandled rejection, which
    // ends the process. With it, only the runner stops.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, () => runLoggingFailure(context, job)]),
    ),
    parsedCronItems: parseCronItems(JOBS.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}

/** Replaces the runner whenever it stops by itself, until `signal` aborts. */
async function superviseRunner(
  context: ServerContext,
  firstRunner: Runner,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  let runner = firstRunner;

  while (!signal.aborted) {
    try {
      await Promise.race([Promise.allSettled([runner.promise]), stopRequest]);
      await sleep(RESTART_DELAY_MS, undefined, { signal });
      runner = await startRunner(context);
    } catch (error) {
      if (!signal.aborted)
        context.logger.error({ err: unwrapQueryError(error) }, 'Restarting jobs failed');
    }
  }

  // `stop` rejects when the runner has already stopped.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

export async function startJobRunner(context: ServerContext): Promise<JobRunner> {
  const controller = new AbortController();
  const supervision = superviseRunner(context, await startRunner(context), controller.signal);

  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
