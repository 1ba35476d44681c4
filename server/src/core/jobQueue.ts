import { sql } from 'drizzle-orm';

import type { Database } from './database';

export type JobName =
  'promoteDueOrders' | 'sendPendingPushes' | 'sendPendingMail' | 'deleteExpiredData';

/**
 * Runs a job once `transaction` commits, or at `runAt`. Jobs carry no payload: each handles whatever
 * is due in our own tables, so the next scheduled run makes up for a lost one.
 */
export async function enqueueJob(
  transaction: Database,
  jobName: JobName,
  runAt?: Date,
): Promise<void> {
  await transaction.execute(
    sql`select 1 from graphile_worker.add_job(${jobName}, run_at := ${runAt ?? null}, max_attempts := 1)`,
  );
}
