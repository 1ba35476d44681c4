import { expect, test } from 'vitest';

import {
  pushTokenSchema,
  setPasswordSchema,
  updateMemberSchema,
  updateProfileSchema,
} from '../user';

test.each([
  [9, false],
  [10, true],
  [200, true],
  [201, false],
])('a new password of %i characters is valid: %s', (length, expected) => {
  expect(setPasswordSchema.safeParse({ password: 'x'.repeat(length) }).success).toBe(expected);
});

test('a profile update drops the fields that only a coordinator may change', () => {
  expect(updateProfileSchema.parse({ role: 'coordinator', email: 'anna@example.com' })).toEqual({});
});

test('a member update adds no value for an omitted field', () => {
  expect(updateMemberSchema.parse({ displayName: ' Anna ' })).toStrictEqual({
    displayName: 'Anna',
  });
});

test.each([
  ['dQw4:APA91b-x_Y', true],
  ['', false],
  ['two words', false],
  ['a\0b', false],
])('the push token %j is valid: %s', (token, expected) => {
  expect(pushTokenSchema.safeParse({ token, platform: 'android' }).success).toBe(expected);
});
