import { expect, test } from 'vitest';

import { readProductionConfig } from '../config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://prepline@localhost/prepline',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Prepline <prepline@example.com>',
  PHOTO_DIRECTORY: '/var/lib/prepline/photos',
};

test('optional settings have defaults', () => {
  expect(readProductionConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    pushRelayUrl: undefined,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('an empty %s is reported as required', (name) => {
  expect(() => readProductionConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(
    `${name} is required`,
  );
});

test('all missing settings are reported together', () => {
  expect(() => readProductionConfig({})).toThrow(/DATABASE_URL.*PHOTO_DIRECTORY/s);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/prepline'],
  ['JWT_SECRET', 'too short to be safe'],
  ['JWT_SECRET', 'ab'.repeat(32)],
  ['SMTP_URL', 'smtp.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Prepline'],
  ['PUSH_RELAY_URL', 'relay:8088'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readProductionConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name} `),
  );
});

test('TRUST_PROXY is a list of addresses and ranges', () => {
  const config = readProductionConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});
