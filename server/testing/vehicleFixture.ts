import type {
  CreateTemplateInput,
  CreateVehicleInput,
  FlowTemplate,
  VehicleDetail,
} from '@prepline/contract';

import type { DealerFixture } from './dealerFixture';

/** Returns the body of `POST /vehicles` for XYZ789, a Kia Niro at the fixture's facility. */
export function createVehicleInput(
  { facility }: DealerFixture,
  overrides: Partial<CreateVehicleInput> = {},
): CreateVehicleInput {
  const facts = { regNo: 'XYZ789', make: 'Kia', model: 'Niro', locationText: 'Lot B' };
  return { ...facts, facilityId: facility.id, ...overrides };
}

/** Returns the body of `POST /admin/templates` for "Used car": Service, and then Wash. */
export function createTemplateInput({ workshop, detailing }: DealerFixture): CreateTemplateInput {
  return {
    name: 'Used car',
    steps: [
      { stationId: workshop.id, description: 'Service', expectedMinutes: 90, checklist: ['Oil'] },
      { stationId: detailing.id, description: 'Wash' },
    ],
  };
}

export function createTemplate(fixture: DealerFixture): Promise<FlowTemplate> {
  return fixture.coordinator.api.send('POST', '/admin/templates', createTemplateInput(fixture));
}

export function getVehicleDetail(
  fixture: DealerFixture,
  vehicle: { id: string } = fixture.vehicle,
): Promise<VehicleDetail> {
  return fixture.coordinator.api.send('GET', `/vehicles/${vehicle.id}`);
}
