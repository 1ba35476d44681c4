import { beforeAll, expect, test } from 'vitest';

import { defineConsistencyTests } from './support/consistencyTests';
import { setUpDealer, type Dealer } from './support/dealer';
import { createDeployment } from './support/deployment';
import { Workload } from './support/workload';

const KILL_COUNT = 20;
const CONCURRENCY = 6;
const SCENARIO_TIMEOUT_MS = 300_000;

const deployment = await createDeployment();
let dealer: Dealer;
let workload: Workload;

beforeAll(async () => {
  let server = deployment.startServer();
  dealer = await setUpDealer(deployment, await server.url);
  workload = new Workload(Array(CONCURRENCY).fill(dealer));

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    // Varying the count makes the kills interrupt different kinds of request.
    await workload.waitForWrites(1 + (killIndex % 7));
    await server.stop('SIGKILL');

    // Ends the dead server's push leases, so that the test need not wait for them to expire.
    await deployment.queryColumn('update pending_pushes set next_attempt_at = null');
    server = deployment.startServer();
    dealer.client.url = await server.url;
  }
  await workload.stop();
}, SCENARIO_TIMEOUT_MS);

test('the kills interrupt requests', () => {
  expect(dealer.client.outcomes).toContain('network_error');
});

defineConsistencyTests(deployment, () => workload);
