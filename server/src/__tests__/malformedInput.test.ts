import { errorBodySchema, MAX_JSON_BODY_BYTES } from '@prepline/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRouteFixture } from '../../testing/routeFixture';
import { resolveRoute, sendRouteRequest, type RouteInput } from '../../testing/routeRequest';
import { ALL_SAMPLES, createSampleInput, getPermittedClient } from '../../testing/routeSamples';
import { startSuiteServer } from '../../testing/suiteServer';

const SEED = 20_270_110;
const RUNS_PER_FIELD = 25;
const RUNS_PER_RAW_BODY = 20;

const EDGE_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\uD800', '\u200B', '\r\n', 'ßßßßßßß', '😀'.repeat(60)],
  ...["'", '"', '\\', '%', '_', '{', '../', '__proto__', 'null'],
  ...['-1', '1.5', '1e309', '2147483648', '9'.repeat(19), '9'.repeat(40)],
  ...[
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:45:00Z',
    '9999-12-31T23:45:00-23:59',
  ],
  ...['+01:00', 'Etc/GMT+12', '00000000-0000-0000-0000-000000000000'],
  ...[61, 501, 2_001, 12_000].map((length) => 'x'.repeat(length)),
];
const EDGE_NUMBERS = [-1, 0, 0.5, 9_999, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];

const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
  fc.string({ unit: 'binary' }),
  fc
    .jsonValue({ maxDepth: 1 })
    .map((value) => Buffer.from(JSON.stringify(value)).toString('base64url')),
);
const valueArbitrary = fc.oneof(
  { weight: 3, arbitrary: textArbitrary },
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom<unknown>(undefined, null, [], {}, Array(5_000).fill('x')),
  fc.jsonValue({ maxDepth: 3 }),
);
const rawBodyArbitrary = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  fc.json(),
  fc.json().map((json) => json.slice(0, -1)),
  fc.constantFrom('{"__proto__":{"role":1}}', `${'['.repeat(40_000)}${']'.repeat(40_000)}`),
);
const contentTypeArbitrary = fc.constantFrom(
  'application/json',
  'application/json; charset=utf-16',
  'application/xml',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
);

const server = await startSuiteServer();
const sharedFixture = await createRouteFixture(server);

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];

  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(input: RouteInput, path: string[], value: unknown) {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((node: any, key) => node[key], copy);

  parent[path.at(-1)!] = value;
  return copy;
}

function getFieldArbitrary([part]: string[]): fc.Arbitrary<unknown> {
  if (part === 'body') return valueArbitrary;
  // Only JSON can carry a value other than text, or an unpaired surrogate.
  return textArbitrary.map((text) => Buffer.from(text).toString());
}

function expectHandled(status: number, body: unknown) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body).toEqual(expect.schemaMatching(errorBodySchema));
}

function sendRawBody(route: string, payload: string | Buffer, headers: Record<string, string>) {
  return server.app.inject({
    ...resolveRoute(route, createSampleInput(route, sharedFixture)),
    payload,
    headers: { ...getPermittedClient(route, sharedFixture).getHeaders(), ...headers },
  });
}

const routes = Object.keys(ALL_SAMPLES);
const routeFields = routes
  .map((route) => ({
    route,
    paths: listFieldPaths(createSampleInput(route, sharedFixture)).filter(
      (path) => path.length > 1,
    ),
  }))
  .filter(({ paths }) => paths.length > 0);

test.each(routeFields)(
  '$route handles any value in any field',
  async ({ route, paths }) => {
    let fixture = await createRouteFixture(server);

    for (const path of paths) {
      const property = fc.asyncProperty(getFieldArbitrary(path), async (value) => {
        const input = replaceField(createSampleInput(route, fixture), path, value);
        let response = await sendRouteRequest(getPermittedClient(route, fixture), route, input);

        // A conflict with an earlier, accepted write would stop every later value at the same check.
        if (['version_conflict', 'in_use'].includes(response.body.code)) {
          fixture = await createRouteFixture(server);
          const freshInput = replaceField(createSampleInput(route, fixture), path, value);
          response = await sendRouteRequest(getPermittedClient(route, fixture), route, freshInput);
        }
        expectHandled(response.status, response.body);
      });

      await fc.assert(property, { seed: SEED + paths.indexOf(path), numRuns: RUNS_PER_FIELD });
    }
  },
  180_000,
);

describe.each(routes.filter((route) => !route.startsWith('GET')))('%s', (route) => {
  test('handles any raw body with any content type', async () => {
    const property = fc.asyncProperty(
      rawBodyArbitrary,
      contentTypeArbitrary,
      async (payload, contentType) => {
        const response = await sendRawBody(route, payload, { 'content-type': contentType });

        expectHandled(response.statusCode, response.body && response.json());
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_RAW_BODY });
  });

  test('refuses an oversized JSON body and names the limit', async () => {
    const payload = JSON.stringify({ text: 'x'.repeat(MAX_JSON_BODY_BYTES) });

    const response = await sendRawBody(route, payload, { 'content-type': 'application/json' });

    expect([response.statusCode, response.json().message]).toEqual([
      413,
      expect.stringContaining('100000'),
    ]);
  });
});

test('an oversized Idempotency-Key is refused and names the limit', async () => {
  const headers = { 'idempotency-key': 'x'.repeat(129) };

  expect(await sharedFixture.worker.api.request('PATCH', '/me', {}, headers)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('128') },
  });
});

test('a path with invalid percent-encoding is a 400', async () => {
  expect(await sharedFixture.worker.api.request('GET', '/orders/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid_input' },
  });
});
