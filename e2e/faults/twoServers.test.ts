import { connectLiveClient } from '@prepline/server/testing/liveClient';
import { beforeAll, describe, expect, test } from 'vitest';

import { defineConsistencyTests } from './support/consistencyTests';
import { createVehicle, setUpDealer, type Dealer } from './support/dealer';
import { createDeployment } from './support/deployment';
import { HttpClient } from './support/httpClient';
import { Workload } from './support/workload';

const deployment = await createDeployment();

// The same dealer, reached through each server.
let first: Dealer;
let second: Dealer;

beforeAll(async () => {
  const [firstUrl, secondUrl] = await Promise.all([
    deployment.startServer().url,
    deployment.startServer().url,
  ]);

  first = await setUpDealer(deployment, firstUrl);
  second = { ...first, client: new HttpClient(secondUrl, first.client.token) };
});

test('servers that start together on an empty database apply each migration once', async () => {
  const applicationCounts = await deployment.queryColumn<number>(
    'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
  );

  expect(applicationCounts).toEqual([1]);
});

describe('after load on both', () => {
  let workload: Workload;

  beforeAll(async () => {
    workload = new Workload([first, second, first, second]);
    await workload.waitForWrites(60);
    await workload.stop();
  });

  defineConsistencyTests(deployment, () => workload);

  test('no push is sent twice', () => {
    const { noticeIds } = deployment.relay;

    expect(noticeIds).toEqual([...new Set(noticeIds)]);
  });
});

test('a write on one server reaches a socket on the other', async () => {
  const liveClient = await connectLiveClient(second.client.url, second.client.token);

  await createVehicle(first);

  await expect.poll(() => liveClient.countChanges()).toBeGreaterThan(0);
});

test('the limit of five codes per address counts the requests to both', async () => {
  const statuses: number[] = [];

  for (const { client } of [first, second, first, second, first, second]) {
    const body = { email: 'sara@example.com' };
    statuses.push((await client.request('POST', '/auth/code/request', body)).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});
