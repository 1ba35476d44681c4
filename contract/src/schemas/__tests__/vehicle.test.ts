import { expect, test } from 'vitest';

import { updateVehicleSchema, vehicleSearchQuerySchema } from '../vehicle';

const VIN = 'YV1UZK5V8N1234567';

test.each([
  ['a1', 'A1'],
  ['åsa 1', 'ÅSA1'],
  [' ab-12 cde ', 'AB12CDE'],
])('the registration number %j is saved as %s', (regNo, expected) => {
  expect(updateVehicleSchema.parse({ regNo }).regNo).toBe(expected);
});

test.each(['', ' - ', 'A', 'ABCD1234', 'ABC.123', 'AB🚗'])('%j breaks the regNo rule', (regNo) => {
  expect(updateVehicleSchema.safeParse({ regNo }).error?.issues).toMatchObject([
    { params: { rule: 'regNo' } },
  ]);
});

test.each([
  ['yv1 uzk5v8-n1234567', VIN],
  ['12345678901234567', '12345678901234567'],
  [' ', ''],
  [null, null],
])('the VIN %j is accepted as %j, without a checksum test', (vin, expected) => {
  expect(updateVehicleSchema.parse({ vin }).vin).toBe(expected);
});

test.each([
  VIN.slice(1),
  `${VIN}8`,
  ...['I', 'O', 'Q', 'Å'].map((letter) => letter + VIN.slice(1)),
])('%s breaks the vin rule', (vin) => {
  expect(updateVehicleSchema.safeParse({ vin }).error?.issues).toMatchObject([
    { params: { rule: 'vin' } },
  ]);
});

test('a search ignores letter case, spaces and dashes', () => {
  expect(vehicleSearchQuerySchema.parse({ search: ' abc-1 ' }).search).toBe('ABC1');
});
