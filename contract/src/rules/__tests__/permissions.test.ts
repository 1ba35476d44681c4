import { expect, test } from 'vitest';

import {
  canDeleteNote,
  canReadVehicle,
  canWriteToStation,
  isActionPermitted,
  type Actor,
} from '../permissions';

const ACTORS = {
  worker: { id: 'sara', role: 'worker', stationIds: ['workshop'] },
  coordinator: { id: 'omar', role: 'coordinator', stationIds: [] },
} satisfies Record<string, Actor>;

test.each([
  ['worker', 'workshop', true],
  ['worker', 'detailing', false],
  ['coordinator', 'detailing', true],
] as const)('a %s can write to %s: %s', (role, stationId, expected) => {
  expect(canWriteToStation(ACTORS[role], stationId)).toBe(expected);
});

test.each([
  ['worker', ['detailing', 'workshop'], true],
  ['worker', ['detailing'], false],
  ['worker', [], false],
  ['coordinator', [], true],
] as const)('a %s can read a vehicle with orders at %j: %s', (role, stationIds, expected) => {
  expect(canReadVehicle(ACTORS[role], stationIds)).toBe(expected);
});

test.each([
  ['worker', 'start', true],
  ['worker', 'cancel', false],
  ['coordinator', 'start', true],
  ['coordinator', 'cancel', true],
] as const)('a %s may %s a workshop order: %s', (role, action, expected) => {
  expect(isActionPermitted(ACTORS[role], 'workshop', action)).toBe(expected);
});

test.each([
  ['sara', '2027-03-02T07:59:59.999Z', true],
  ['sara', '2027-03-02T08:00:00.000Z', false],
  ['omar', '2027-03-01T08:00:00.000Z', false],
])("%s can delete sara's note of 1 March 08:00 at %s: %s", (userId, now, expected) => {
  const note = { authorId: 'sara', receivedAt: '2027-03-01T08:00:00.000Z' };

  expect(canDeleteNote(userId, note, new Date(now))).toBe(expected);
});
