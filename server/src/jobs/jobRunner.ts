import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import type { ServerContext } from '../core/context';
import { unwrapQueryError } from '../core/databaseErrors';
import { enqueueJob, type JobName } from '../core/jobQueue';
import { deleteExpiredData } from './deleteExpiredData';
import { promoteDueOrders } from './promoteDueOrders';
import { sendPendingMail } from './sendPendingMail';
import { sendPendingPushes } from './sendPendingPushes';

const JOB_CONCURRENCY = 4;
const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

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

export async function startJobRunner(context: ServerContext): Promise<Runner> {
  const runner = await run({
    pgPool: context.database.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, () => runLoggingFailure(context, job)]),
    ),
    parsedCronItems: parseCronItems(JOBS.map((job) => ({ task: job.name, match: job.schedule }))),
  });

  // Handle what came due while no server was running.
  for (const job of JOBS) await enqueueJob(context.database, job.name);
  return runner;
}
