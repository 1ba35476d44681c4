import type { Role } from '@prepline/contract';
import { addDays } from 'date-fns';
import { randomInt, randomUUID } from 'node:crypto';

import { getOnlyRow } from '../src/core/errors';
import type { Server } from '../src/createServer';
import { dealers } from '../src/models/dealers';
import { facilities, stations } from '../src/models/facilities';
import { sessions } from '../src/models/sessions';
import { accounts, memberships, users } from '../src/models/users';
import { preparations, vehicles } from '../src/models/vehicles';
import type { FacilityRow, StationRow, VehicleRow } from '../src/services/scope';
import { ApiClient } from './apiClient';

export interface TestUser {
  id: string;
  dealerId: string;
  email: string;
  displayName: string;
  api: ApiClient;
}

interface UserOptions {
  dealerId: string;
  role?: Role;
  displayName?: string;
  stationIds?: string[];
}

export interface DealerFixture {
  dealerId: string;
  facility: FacilityRow;
  workshop: StationRow;
  detailing: StationRow;
  /** ABC123, a Volvo XC60 at Lot A, without orders. */
  vehicle: VehicleRow;
  coordinator: TestUser;
  /** A member of `workshop`. */
  worker: TestUser;
  /** A member of `detailing`. */
  detailer: TestUser;
}

export async function insertDealer({ context }: Server): Promise<string> {
  const values = { name: 'Northgate Motors', createdAt: context.clock.getTime() };
  return getOnlyRow(await context.database.insert(dealers).values(values).returning()).id;
}

export async function insertSession(server: Server, userId: string): Promise<ApiClient> {
  const createdAt = server.context.clock.getTime();
  const values = { userId, createdAt, expiresAt: addDays(createdAt, 30) };
  const session = getOnlyRow(
    await server.context.database.insert(sessions).values(values).returning(),
  );

  return new ApiClient(server, session.id);
}

export async function insertUser(server: Server, options: UserOptions): Promise<TestUser> {
  const { database } = server.context;
  const { dealerId, role = 'worker', displayName = 'Test Worker', stationIds = [] } = options;
  const email = `${randomUUID().slice(0, 13)}@example.com`;

  const account = getOnlyRow(await database.insert(accounts).values({ email }).returning());
  const { id } = getOnlyRow(
    await database
      .insert(users)
      .values({ authId: account.id, dealerId, role, displayName })
      .returning(),
  );
  for (const stationId of stationIds)
    await database.insert(memberships).values({ userId: id, stationId });

  return { id, dealerId, email, displayName, api: await insertSession(server, id) };
}

export async function insertFacility(
  { context }: Server,
  dealerId: string,
  name: string,
): Promise<FacilityRow> {
  return getOnlyRow(
    await context.database.insert(facilities).values({ dealerId, name }).returning(),
  );
}

export async function insertStation(
  { context }: Server,
  facility: FacilityRow,
  name: string,
  kind: StationRow['kind'] = 'other',
): Promise<StationRow> {
  const values = { dealerId: facility.dealerId, facilityId: facility.id, name, kind };
  return getOnlyRow(await context.database.insert(stations).values(values).returning());
}

export async function insertVehicle(
  { context }: Server,
  facility: FacilityRow,
  overrides: Partial<VehicleRow> = {},
): Promise<VehicleRow> {
  const { dealerId } = facility;
  const now = context.clock.getTime();
  const values = {
    dealerId,
    facilityId: facility.id,
    regNo: `T${randomInt(100_000, 1_000_000)}`,
    make: 'Volvo',
    model: 'XC60',
    locationText: 'Lot A',
    updatedAt: now,
    ...overrides,
  };

  const vehicle = getOnlyRow(await context.database.insert(vehicles).values(values).returning());
  await context.database
    .insert(preparations)
    .values({ dealerId, vehicleId: vehicle.id, startedAt: now });
  return vehicle;
}

export async function createDealerFixture(server: Server): Promise<DealerFixture> {
  const dealerId = await insertDealer(server);
  const facility = await insertFacility(server, dealerId, 'North site');
  const workshop = await insertStation(server, facility, 'Workshop', 'workshop');
  const detailing = await insertStation(server, facility, 'Detailing', 'detailing');

  return {
    dealerId,
    facility,
    workshop,
    detailing,
    vehicle: await insertVehicle(server, facility, { regNo: 'ABC123' }),
    coordinator: await insertUser(server, {
      dealerId,
      role: 'coordinator',
      displayName: 'Omar Berg',
    }),
    worker: await insertUser(server, {
      dealerId,
      displayName: 'Sara Lind',
      stationIds: [workshop.id],
    }),
    detailer: await insertUser(server, {
      dealerId,
      displayName: 'Mika Aalto',
      stationIds: [detailing.id],
    }),
  };
}
