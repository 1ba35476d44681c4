import { expect, test } from 'vitest';

import { passwordSignInSchema, requestCodeSchema, verifyCodeSchema } from '../auth';

const email = 'anna@example.com';

test.each(['anna.holm+prep@example.co.uk', "o'neil@example.com"])('%s is an address', (input) => {
  expect(requestCodeSchema.parse({ email: input }).email).toBe(input);
});

test.each([
  '',
  'anna',
  'anna@example',
  'anna@example.com, omar@example.com',
  'anna@example.com\r\nBcc: omar@example.com',
])('%j is not an address', (input) => {
  expect(requestCodeSchema.safeParse({ email: input }).success).toBe(false);
});

test.each(['012345', ' 012 345\n', '012-345'])('%j is the code 012345', (code) => {
  expect(verifyCodeSchema.parse({ email, code }).code).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('%j breaks the code rule', (code) => {
  expect(verifyCodeSchema.safeParse({ email, code }).error?.issues).toMatchObject([
    { params: { rule: 'code' } },
  ]);
});

test('a password keeps its letter case and surrounding space', () => {
  expect(passwordSignInSchema.parse({ email, password: ' Secret ' }).password).toBe(' Secret ');
});
