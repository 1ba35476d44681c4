import { expect, test } from 'vitest';

import { createDealerFixture, insertVehicle } from '../../../../testing/dealerFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

const VOLVO = { make: 'Volvo', model: 'XC60' };
const KIA = { make: 'Kia', model: 'Niro' };

test.each([
  ['the most used model comes first', [KIA, KIA], [KIA, VOLVO]],
  [
    'spellings that differ in case are one entry',
    [VOLVO, { make: 'VOLVO', model: 'xc60' }],
    [VOLVO],
  ],
  ['a vehicle without a make is left out', [{ make: '', model: '' }], [VOLVO]],
])('%s', async (_title, addedVehicles, expected) => {
  const { coordinator, facility } = await createDealerFixture(server);
  for (const facts of addedVehicles) await insertVehicle(server, facility, facts);

  expect(await coordinator.api.send('GET', '/vehicles/models')).toEqual({ models: expected });
});
