import type {
  CreateVehicleInput,
  MoveVehicleInput,
  UpdateVehicleInput,
  Vehicle,
} from '@prepline/contract';
import { and, eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { createFieldError, getOnlyRow } from '../../core/errors';
import { preparations, vehicles } from '../../models/vehicles';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { getLatestPreparation } from '../preparationState';
import { markVehicleChanged } from '../revisions';
import { getActiveFacility, getReadableVehicle, type VehicleRow } from '../scope';
import { changeVehicleLocation } from './location';
import { insertPreparationWithSteps } from './preparations';
import { getVehicle } from './readVehicle';

type VehicleFacts = Pick<VehicleRow, 'regNo' | 'vin' | 'make' | 'model'>;

const FACT_NAMES = ['regNo', 'make', 'model', 'vin'] as const;

function describeFacts(facts: VehicleFacts): string {
  return FACT_NAMES.flatMap((name) => facts[name] || []).join(' ');
}

// The revision lock serializes a dealer's writes, so no other write can take the number meanwhile.
async function assertRegNoUnused(write: DealerWrite, regNo: string): Promise<void> {
  const [existing] = await write.database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(eq(vehicles.dealerId, write.dealerId), eq(vehicles.regNo, regNo)));

  if (existing) {
    throw createFieldError('duplicate', {
      field: 'regNo',
      value: regNo,
      problem: 'must be unique within the dealer',
      details: { vehicleId: existing.id },
    });
  }
}

export function createVehicle(
  context: RequestContext,
  { templateId, dueAt, ...facts }: CreateVehicleInput,
): Promise<Vehicle> {
  return runUserWrite(context, async (write) => {
    const { database, dealerId, now } = write;
    await getActiveFacility(database, dealerId, facts.facilityId);
    await assertRegNoUnused(write, facts.regNo);

    const values = { ...facts, vin: facts.vin || null, dealerId, updatedAt: now };
    const vehicle = getOnlyRow(await database.insert(vehicles).values(values).returning());

    await insertPreparationWithSteps(write, vehicle.id, { templateId, dueAt });
    return getVehicle(database, vehicle.id);
  });
}

async function changeFacts(
  write: DealerWrite,
  vehicle: VehicleRow,
  input: UpdateVehicleInput,
): Promise<void> {
  const { regNo = vehicle.regNo, vin = vehicle.vin } = input;
  const { make = vehicle.make, model = vehicle.model } = input;
  const facts: VehicleFacts = { regNo, vin: vin || null, make, model };

  if (FACT_NAMES.every((name) => facts[name] === vehicle[name])) return;
  if (regNo !== vehicle.regNo) await assertRegNoUnused(write, regNo);

  await write.database
    .update(vehicles)
    .set({ ...facts, updatedAt: write.now })
    .where(eq(vehicles.id, vehicle.id));
  await recordEvent(write, {
    vehicleId: vehicle.id,
    type: 'vehicle_changed',
    fromValue: describeFacts(vehicle),
    toValue: describeFacts(facts),
  });
}

async function changeDueDate(
  write: DealerWrite,
  vehicleId: string,
  dueAt: Date | null,
): Promise<void> {
  const preparation = await getLatestPreparation(write.database, vehicleId);
  const fromValue = preparation.dueAt?.toISOString();
  const toValue = dueAt?.toISOString();
  if (fromValue === toValue) return;

  await write.database
    .update(preparations)
    .set({ dueAt })
    .where(eq(preparations.id, preparation.id));
  await recordEvent(write, { vehicleId, type: 'due_date_changed', fromValue, toValue });
}

export function updateVehicle(
  context: RequestContext,
  vehicleId: string,
  input: UpdateVehicleInput,
): Promise<Vehicle> {
  return runUserWrite(context, async (write) => {
    const vehicle = await getReadableVehicle(write.database, context.user, vehicleId);

    await changeFacts(write, vehicle, input);
    if (input.dueAt !== undefined) {
      await changeDueDate(write, vehicleId, input.dueAt === null ? null : new Date(input.dueAt));
    }
    await markVehicleChanged(write, vehicleId);
    return getVehicle(write.database, vehicleId);
  });
}

export function moveVehicle(
  context: RequestContext,
  vehicleId: string,
  location: MoveVehicleInput,
): Promise<Vehicle> {
  return runUserWrite(context, async (write) => {
    const vehicle = await getReadableVehicle(write.database, context.user, vehicleId);
    await getActiveFacility(write.database, write.dealerId, location.facilityId);

    await changeVehicleLocation(write, vehicle, location);
    return getVehicle(write.database, vehicleId);
  });
}
