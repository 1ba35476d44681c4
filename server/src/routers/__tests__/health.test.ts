import { expect, test } from 'vitest';

import { ApiClient } from '../../../testing/apiClient';
import { startSuiteServer } from '../../../testing/suiteServer';

const server = await startSuiteServer();
const api = new ApiClient(server);

test.each(['/health/live', '/health/ready'])('%s answers without a token', async (path) => {
  expect(await api.send('GET', path)).toEqual({ status: 'ok' });
});

test('the OpenAPI document lists the routes', async () => {
  const document = await api.send('GET', '/openapi.json');

  expect(document.paths).toHaveProperty(['/health/ready']);
});

test('an unknown path is a 404 in the error format', async () => {
  const response = await api.request('GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
