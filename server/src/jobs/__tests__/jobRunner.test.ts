import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createDealerFixture } from '../../../testing/dealerFixture';
import { createOrder } from '../../../testing/orderFixture';
import { registerPushToken } from '../../../testing/orderRequests';
import { startSuiteServer } from '../../../testing/suiteServer';
import { enqueueJob } from '../../core/jobQueue';

const server = await startSuiteServer();
const { database } = server.context;

/** Ends the connection that next deletes a finished job, and resolves once that has happened. */
async function dropConnectionOnJobCompletion(): Promise<void> {
  // A sequence keeps its value although the transaction is lost.
  await database.execute(sql`
    create sequence completion_count;
    create function drop_first_connection() returns trigger language plpgsql as $$
    begin
      if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger drop_first_connection before delete on graphile_worker._private_jobs
      for each row execute function drop_first_connection();
  `);
  await enqueueJob(database, 'promoteDueOrders');

  await expect
    .poll(async () => (await database.execute(sql`select is_called from completion_count`)).rows)
    .toEqual([{ is_called: true }]);
}

test('jobs go on after the connection drops while a job completes', async () => {
  const fixture = await createDealerFixture(server);
  const token = await registerPushToken(fixture.worker.api);
  await dropConnectionOnJobCompletion();

  await createOrder(fixture);

  await expect.poll(() => server.sentPushes).toMatchObject([{ token }]);
});
