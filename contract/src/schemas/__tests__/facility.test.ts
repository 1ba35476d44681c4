import { expect, test } from 'vitest';

import { facilityInputSchema, updateStationSchema } from '../facility';

test.each([
  ['only space', false, ' \n'],
  ['1 character', true, 'A'],
  ['60 characters and surrounding space', true, ` ${'x'.repeat(60)} `],
  ['61 characters', false, 'x'.repeat(61)],
])('a name with %s is valid: %s', (_description, expected, name) => {
  expect(facilityInputSchema.safeParse({ name }).success).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
  [1.5, false],
  [720, true],
  [721, false],
])('an idle threshold of %d hours is valid: %s', (idleThresholdHours, expected) => {
  expect(updateStationSchema.safeParse({ idleThresholdHours }).success).toBe(expected);
});
