import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';

import { createDealerFixture } from '../../../../testing/dealerFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { recordWork } from '../../../../testing/workHistory';

const server = await startSuiteServer();

beforeEach(() => server.clock.setTime('2026-03-04T08:00:00Z'));

/** Exports one vehicle with `facts`, which arrived at 08:00 and was worked on from 09:00 to 10:30. */
async function exportVehicle(facts: object, timeZone = 'UTC'): Promise<Buffer> {
  const fixture = await createDealerFixture(server);
  const { api } = fixture.coordinator;

  await api.send('PATCH', `/vehicles/${fixture.vehicle.id}`, facts);
  await recordWork(server, fixture, { '09:00': 'start', '10:30': 'finish' });
  return api.send('GET', `/insights/export?days=7&timeZone=${timeZone}`);
}

function parseRows(csv: Buffer): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true });
}

test("a row holds the vehicle's figures, with times in the requested time zone", async () => {
  const csv = await exportVehicle({ dueAt: '2026-03-04T10:00:00Z' }, 'Europe/Stockholm');

  expect(parseRows(csv)).toEqual([
    {
      'Registration number': 'ABC123',
      VIN: '',
      Make: 'Volvo',
      Model: 'XC60',
      Facility: 'North site',
      Arrived: '2026-03-04 09:00',
      'Ready for sale': '2026-03-04 11:30',
      Due: '2026-03-04 11:00',
      'On time': 'No',
      'Hours to ready': '2.50',
      'Hours in queue': '1.00',
      'Hours worked': '1.50',
    },
  ]);
});

test('the file starts with a UTF-8 byte order mark', async () => {
  const csv = await exportVehicle({});

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['Škoda Citroën', 'Estate, "Sport"'])('the model %s is kept intact', async (model) => {
  expect(parseRows(await exportVehicle({ model }))).toMatchObject([{ Model: model }]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('the model %s is no formula', async (model) => {
  expect(parseRows(await exportVehicle({ model }))).toMatchObject([{ Model: `'${model}` }]);
});

test('a period without finished vehicles has only the header', async () => {
  const { coordinator } = await createDealerFixture(server);

  const csv = await coordinator.api.send<Buffer>('GET', '/insights/export?days=7');

  expect(parse(csv, { bom: true })).toEqual([expect.arrayContaining(['Registration number'])]);
});
