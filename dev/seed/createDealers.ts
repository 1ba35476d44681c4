import type { Facility, Member, Station } from '@prepline/contract';
import type { Server } from '@prepline/server/createServer';
import { accounts } from '@prepline/server/models/users';
import { createDealer } from '@prepline/server/services/accounts/dealers';
import { hashPassword } from '@prepline/server/services/accounts/passwordHashing';
import type { ApiClient } from '@prepline/server/testing/apiClient';

import { signInUser } from '../server/signInUser';
import {
  LOCATIONS_BY_FACILITY,
  STATIONS,
  TEMPLATES,
  type StationName,
  type WorkerName,
} from './dealerLayout';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from './testLogins';

type StationsByName = Record<StationName, Station>;

export interface SeededDealer {
  coordinator: ApiClient;
  workers: Record<WorkerName, ApiClient>;
  stations: StationsByName;
}

async function createFacilities(coordinator: ApiClient): Promise<StationsByName> {
  const stations: Station[] = [];

  for (const [facilityName, labels] of Object.entries(LOCATIONS_BY_FACILITY)) {
    const { id: facilityId } = await coordinator.send<Facility>('POST', '/admin/facilities', {
      name: facilityName,
    });

    for (const label of labels) {
      await coordinator.send('POST', '/admin/locations', { facilityId, label });
    }
    for (const [name, { facility, kind }] of Object.entries(STATIONS)) {
      if (facility !== facilityName) continue;
      stations.push(await coordinator.send('POST', '/admin/stations', { facilityId, name, kind }));
    }
  }
  return Object.fromEntries(stations.map((station) => [station.name, station])) as StationsByName;
}

async function createTemplates(coordinator: ApiClient, stations: StationsByName): Promise<void> {
  for (const { name, steps } of TEMPLATES) {
    await coordinator.send('POST', '/admin/templates', {
      name,
      steps: steps.map(({ station, description, minutes, checklist }) => ({
        stationId: stations[station].id,
        description,
        expectedMinutes: minutes,
        checklist,
      })),
    });
  }
}

/** Creates Northgate Motors without any cars, an empty dealer, and every test login. */
export async function createDealers(server: Server): Promise<SeededDealer> {
  const { context } = server;
  await createDealer(context, { name: 'Northgate Motors', ...TEST_LOGINS.omar });
  await createDealer(context, { name: 'Southbank Cars', ...TEST_LOGINS.nina });

  const { api: coordinator, id: coordinatorId } = await signInUser(server, TEST_LOGINS.omar.email);
  const stations = await createFacilities(coordinator);
  await createTemplates(coordinator, stations);

  // A membership gives the coordinator notices too.
  await coordinator.send('PATCH', `/admin/members/${coordinatorId}`, {
    stationIds: [stations['Photo studio'].id],
  });

  function inviteWorker(name: LoginName): Promise<Member> {
    const { email, displayName } = TEST_LOGINS[name];
    const stationIds = Object.values(stations)
      .filter((station) => STATIONS[station.name as StationName].worker === name)
      .map((station) => station.id);

    return coordinator.send('POST', '/admin/members', {
      email,
      displayName,
      role: 'worker',
      stationIds,
    });
  }

  async function addWorker(name: WorkerName): Promise<ApiClient> {
    const { email } = await inviteWorker(name);
    return (await signInUser(server, email)).api;
  }

  const workers = {
    sara: await addWorker('sara'),
    mika: await addWorker('mika'),
    jonas: await addWorker('jonas'),
  };
  const formerWorker = await inviteWorker('erik');

  await context.database.update(accounts).set({ passwordHash: await hashPassword(TEST_PASSWORD) });
  await coordinator.send('DELETE', `/admin/members/${formerWorker.id}`);

  return { coordinator, workers, stations };
}
