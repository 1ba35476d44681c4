import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { checkOutSchema, stepInputSchema } from '../orderInput';

test.each([
  [500, true],
  [501, false],
])('a description of %i characters is valid: %s', (length, isValid) => {
  const step = { stationId: randomUUID(), description: 'x'.repeat(length) };

  expect(stepInputSchema.safeParse(step).success).toBe(isValid);
});

test.each([
  [60, true],
  [61, false],
])('a check-out location of %i characters is valid: %s', (length, isValid) => {
  const checkOut = { locationText: 'x'.repeat(length), version: 1 };

  expect(checkOutSchema.safeParse(checkOut).success).toBe(isValid);
});
