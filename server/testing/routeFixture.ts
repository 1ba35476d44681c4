import type { FlowTemplate, Location, NoticePage, UploadedPhoto } from '@prepline/contract';
import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../src/core/errors';
import type { Server } from '../src/createServer';
import { sessions } from '../src/models/sessions';
import {
  createDealerFixture,
  insertFacility,
  insertStation,
  insertVehicle,
  type DealerFixture,
} from './dealerFixture';
import { createOrder } from './orderFixture';
import { createNote, createPhotoForm } from './photoFixture';

/** The rows that the route samples refer to. Every order is at `station`. */
export type RouteIds = Record<
  | 'facility'
  | 'emptyFacility'
  | 'station'
  | 'emptyStation'
  | 'location'
  | 'member'
  | 'template'
  | 'vehicle'
  | 'finishedVehicle'
  | 'bookableOrder'
  | 'pausedOrder'
  | 'doneOrder'
  | 'checklistItem'
  | 'note'
  | 'photo'
  | 'notice',
  string
>;

/** `worker` is a member of `station` and wrote the note. `detailer` has no order on any vehicle. */
export interface RouteFixture extends DealerFixture {
  ids: RouteIds;
  versions: Record<'bookableOrder' | 'pausedOrder' | 'doneOrder', number>;
}

export async function createRouteFixture(server: Server): Promise<RouteFixture> {
  const fixture = await createDealerFixture(server);
  const { dealerId, facility, workshop, vehicle, coordinator, worker, detailer } = fixture;

  const bookableOrder = await createOrder(fixture);
  const pausedOrder = await createOrder(fixture, { status: 'paused', checklist: ['Check tyres'] });
  const doneOrder = await createOrder(fixture, { status: 'done' });
  const finishedVehicle = await insertVehicle(server, facility);
  await createOrder(fixture, { vehicleId: finishedVehicle.id, status: 'checked_out' });

  const location = await coordinator.api.send<Location>('POST', '/admin/locations', {
    facilityId: facility.id,
    label: 'Lot A',
  });
  const template = await coordinator.api.send<FlowTemplate>('POST', '/admin/templates', {
    name: 'Used car',
    steps: [{ stationId: workshop.id, description: 'Service' }],
  });
  const photoForm = createPhotoForm({ vehicleId: vehicle.id });
  const photo = await worker.api.send<UploadedPhoto>('POST', '/photos', photoForm);
  const { notices } = await worker.api.send<NoticePage>('GET', '/notices');

  // A recent code sign-in lets the worker set a password.
  await server.context.database
    .update(sessions)
    .set({ codeVerifiedAt: server.context.clock.getTime() })
    .where(eq(sessions.userId, worker.id));

  return {
    ...fixture,
    ids: {
      facility: facility.id,
      emptyFacility: (await insertFacility(server, dealerId, 'South site')).id,
      station: workshop.id,
      emptyStation: (await insertStation(server, facility, 'Photo booth')).id,
      location: location.id,
      member: detailer.id,
      template: template.id,
      vehicle: vehicle.id,
      finishedVehicle: finishedVehicle.id,
      bookableOrder: bookableOrder.id,
      pausedOrder: pausedOrder.id,
      doneOrder: doneOrder.id,
      checklistItem: getOnlyRow(pausedOrder.checklist).id,
      note: (await createNote(worker, pausedOrder)).id,
      photo: photo.id,
      notice: getOnlyRow(notices).id,
    },
    versions: {
      bookableOrder: bookableOrder.version,
      pausedOrder: pausedOrder.version,
      doneOrder: doneOrder.version,
    },
  };
}
