import type {
  ApplyTemplateInput,
  Board,
  BoardQuery,
  CreateVehicleInput,
  MoveVehicleInput,
  StartPreparationInput,
  UpdateVehicleInput,
  Vehicle,
  VehicleDetail,
  VehicleModelList,
  VehiclePage,
  VehicleSearchQuery,
} from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface VehiclesApi {
  searchVehicles(query: VehicleSearchQuery): Promise<VehiclePage>;
  getVehicleDetail(vehicleId: string): Promise<VehicleDetail>;
  getBoard(query?: BoardQuery): Promise<Board>;
  listModels(): Promise<VehicleModelList>;
  createVehicle(body: CreateVehicleInput, idempotencyKey: string): Promise<Vehicle>;
  updateVehicle(
    vehicleId: string,
    body: UpdateVehicleInput,
    idempotencyKey: string,
  ): Promise<Vehicle>;
  moveVehicle(vehicleId: string, body: MoveVehicleInput, idempotencyKey: string): Promise<Vehicle>;
  startPreparation(
    vehicleId: string,
    body: StartPreparationInput,
    idempotencyKey: string,
  ): Promise<Vehicle>;
  applyTemplate(
    vehicleId: string,
    body: ApplyTemplateInput,
    idempotencyKey: string,
  ): Promise<Vehicle>;
}

export function createVehiclesApi(sendRequest: SendRequest): VehiclesApi {
  return {
    searchVehicles: (query) => sendRequest('GET', '/vehicles', { query }),
    getVehicleDetail: (vehicleId) => sendRequest('GET', `/vehicles/${vehicleId}`),
    getBoard: (query) => sendRequest('GET', '/vehicles/board', { query }),
    listModels: () => sendRequest('GET', '/vehicles/models'),
    createVehicle: (body, idempotencyKey) =>
      sendRequest('POST', '/vehicles', { body, idempotencyKey }),
    updateVehicle: (vehicleId, body, idempotencyKey) =>
      sendRequest('PATCH', `/vehicles/${vehicleId}`, { body, idempotencyKey }),
    moveVehicle: (vehicleId, body, idempotencyKey) =>
      sendRequest('POST', `/vehicles/${vehicleId}/move`, { body, idempotencyKey }),
    startPreparation: (vehicleId, body, idempotencyKey) =>
      sendRequest('POST', `/vehicles/${vehicleId}/preparations`, { body, idempotencyKey }),
    applyTemplate: (vehicleId, body, idempotencyKey) =>
      sendRequest('POST', `/vehicles/${vehicleId}/apply-template`, { body, idempotencyKey }),
  };
}
