import { connectLiveClient } from '@prepline/server/testing/liveClient';
import { runMaintenanceQuery } from '@prepline/server/testing/temporaryDatabase';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { defineConsistencyTests } from './support/consistencyTests';
import { createVehicle, setUpDealer, WAIT_OPTIONS, type Dealer } from './support/dealer';
import { createDeployment } from './support/deployment';
import { Workload } from './support/workload';

const OUTAGE_COUNT = 5;
// As many as a server runs at once.
const HELD_JOB_COUNT = 4;
const CONCURRENCY = 6;
const SCENARIO_TIMEOUT_MS = 120_000;

const deployment = await createDeployment();
const { databaseName, relay } = deployment;
let dealer: Dealer;

/** Drops every connection to the test's database, and refuses new ones until `run` has finished. */
async function runDuringOutage<Result>(run: () => Promise<Result>): Promise<Result> {
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [databaseName],
  );

  try {
    return await run();
  } finally {
    await runMaintenanceQuery(`alter database ${databaseName} allow_connections true`);
  }
}

async function waitForRefusals(refusalCount: number): Promise<void> {
  const countRefusals = () => dealer.client.outcomes.filter((outcome) => outcome === 503).length;
  const targetCount = countRefusals() + refusalCount;

  await vi.waitUntil(() => countRefusals() >= targetCount, WAIT_OPTIONS);
}

beforeAll(async () => {
  dealer = await setUpDealer(deployment, await deployment.startServer().url);
});

describe('after outages under load', () => {
  let workload: Workload;

  beforeAll(async () => {
    workload = new Workload(Array(CONCURRENCY).fill(dealer));

    for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex += 1) {
      await workload.waitForWrites(10 + outageIndex);
      await runDuringOutage(() => waitForRefusals(2 * CONCURRENCY));
    }

    // Ends the leases of interrupted pushes, so that the test need not wait for them to expire.
    await deployment.queryColumn('update pending_pushes set next_attempt_at = null');
    await workload.waitForWrites(4 * CONCURRENCY);
    await workload.stop();
  }, SCENARIO_TIMEOUT_MS);

  test('every failed request was answered with 503', () => {
    expect(new Set(dealer.client.outcomes)).toEqual(new Set([200, 204, 503]));
  });

  defineConsistencyTests(deployment, () => workload);
});

test.each([
  ['/health/live', 200],
  ['/health/ready', 503],
])('during an outage %s answers %i', async (path, expectedStatus) => {
  const response = await runDuringOutage(() => dealer.client.request('GET', path));

  expect(response.status).toBe(expectedStatus);
});

test('a socket that was open during an outage is told to sync', async () => {
  const liveClient = await connectLiveClient(dealer.client.url, dealer.client.token);

  await runDuringOutage(() => dealer.client.request('GET', '/orders'));

  await expect.poll(() => liveClient.countChanges()).toBeGreaterThan(0);
});

test('jobs run again after several ended during an outage', { timeout: 60_000 }, async () => {
  relay.holdResponses();
  for (let jobCount = 1; jobCount <= HELD_JOB_COUNT; jobCount += 1) {
    await createVehicle(dealer);
    await vi.waitUntil(() => relay.heldResponses.length >= jobCount, WAIT_OPTIONS);
  }

  let creation: Promise<unknown> | undefined;
  await runDuringOutage(async () => {
    creation = createVehicle(dealer);

    // The refusals separate the jobs' endings in time.
    while (relay.heldResponses.length > 0) {
      relay.releaseOldestResponse();
      await waitForRefusals(3);
    }
    relay.releaseResponses();
  });
  await creation;

  const [noticeId] = await deployment.queryColumn('select id from notices order by at desc');
  await expect.poll(() => relay.noticeIds).toContain(noticeId);
});
