import { getBackoffDelayMs } from '../backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  { failureCount: 0, random: 0, expectedMs: 500 },
  { failureCount: 0, random: 1, expectedMs: 1_000 },
  { failureCount: 3, random: 1, expectedMs: 8_000 },
  { failureCount: 2_000, random: 1, expectedMs: 30_000 },
])('$failureCount failures with jitter $random wait $expectedMs ms', (row) => {
  jest.spyOn(Math, 'random').mockReturnValue(row.random);

  expect(getBackoffDelayMs(row.failureCount)).toBe(row.expectedMs);
});
