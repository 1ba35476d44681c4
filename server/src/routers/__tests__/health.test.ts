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

test.each([
  ['/auth/password', []],
  ['/orders', [{ bearer: [] }]],
])('in the OpenAPI document POST %s has the security %j', async (path, expectedSecurity) => {
  const document = await api.send('GET', '/openapi.json');

  expect(document.paths[path].post.security ?? document.security).toEqual(expectedSecurity);
});

test.each(['/health/live', '/unknown', '/orders', '/orders/%E0%A4%A'])(
  'the response to %s has a request ID',
  async (path) => {
    const { headers } = await api.request('GET', path);

    expect(headers['x-request-id']).toMatch(/^[0-9a-f-]{36}$/);
  },
);

test('an unknown path is a 404 in the error format', async () => {
  const response = await api.request('GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
