import type { Order, Vehicle } from '@prepline/contract';
import type { ApiClient } from '@prepline/server/testing/apiClient';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { drawCarPicture, type CarView } from '../pictures/drawCarPicture';
import type { CarPlan, NotePlan } from './carPlan';
import type { SeededDealer } from './createDealers';
import { FLOWS, STATIONS, type StationName, type StepPlan } from './dealerLayout';

// The pictures are 1,600 px wide at the default of 72.
const PICTURE_DENSITY = 54;

/** Makes the API requests of one preparation, each as the person who would make it. */
export class SeededCar {
  private readonly ordersByStation = new Map<StationName, Order>();

  constructor(
    private readonly dealer: SeededDealer,
    private readonly plan: CarPlan,
    /** Shared by all cars, so that a registration number that returns keeps its vehicle. */
    private readonly vehicleIdsByRegNo: Map<string, string>,
  ) {}

  async registerArrival(steps: StepPlan[]): Promise<void> {
    const vehicleId = await this.startPreparation();
    let dependsOnId: string | undefined;

    for (const [index, step] of steps.entries()) {
      const order = await this.dealer.coordinator.send<Order>('POST', '/orders', {
        vehicleId,
        dependsOnId,
        sequence: index + 1,
        stationId: this.dealer.stations[step.station].id,
        description: step.description,
        expectedMinutes: step.minutes,
        checklist: step.checklist,
      });

      this.ordersByStation.set(step.station, order);
      dependsOnId = order.id;
    }
  }

  bookStep({ station, minutes }: StepPlan, start: Date): Promise<void> {
    const booking = { bookedStart: start.toISOString(), bookedMinutes: minutes };
    return this.writeOrder(station, 'POST', '/book', booking);
  }

  startStepNow(station: StationName): Promise<void> {
    return this.writeOrder(station, 'POST', '/start-now', {});
  }

  changeStatus(station: StationName, action: 'start' | 'pause' | 'finish'): Promise<void> {
    return this.writeOrder(station, 'PATCH', '', { action });
  }

  async cancelStep(station: StationName): Promise<void> {
    const { id, version } = this.getOrder(station);
    await this.dealer.coordinator.send('PATCH', `/orders/${id}`, { action: 'cancel', version });
  }

  async pauseStep(station: StationName): Promise<void> {
    await this.changeStatus(station, 'pause');
    await this.writeOrder(station, 'PUT', '/pause-reason', { reason: this.plan.pauseReason });
  }

  completeChecklistItem(station: StationName, itemIndex: number): Promise<void> {
    const itemId = this.getOrder(station).checklist[itemIndex]?.id;
    return this.writeOrder(station, 'PUT', `/checklist/${itemId}`, { isCompleted: true });
  }

  checkOutStep(station: StationName, locationText: string): Promise<void> {
    return this.writeOrder(station, 'POST', '/checkout', { locationText });
  }

  takePhoto(station: StationName, view: CarView): Promise<void> {
    return this.uploadPhoto(this.getWorker(station), station, view, { id: randomUUID() });
  }

  async writeNote({ station, text, author, views = [] }: NotePlan): Promise<void> {
    const { coordinator, workers } = this.dealer;
    const api = { ...workers, omar: coordinator }[author ?? STATIONS[station].worker];
    const noteId = randomUUID();
    const photos = views.map((view) => ({ id: randomUUID(), view }));

    await api.send('POST', `/orders/${this.getOrder(station).id}/notes`, {
      id: noteId,
      text,
      photoIds: photos.map(({ id }) => id),
    });
    for (const { id, view } of photos) await this.uploadPhoto(api, station, view, { id, noteId });
  }

  private async startPreparation(): Promise<string> {
    const { coordinator, stations } = this.dealer;
    const { regNo, name, vin } = this.plan;
    const dueAt = this.plan.dueAt?.toISOString();

    const knownVehicleId = this.vehicleIdsByRegNo.get(regNo);
    if (knownVehicleId) {
      await coordinator.send('POST', `/vehicles/${knownVehicleId}/preparations`, { dueAt });
      return knownVehicleId;
    }

    const firstStation = FLOWS[this.plan.flow][0].station;
    const [make, ...modelWords] = name.split(' ');
    const vehicle = await coordinator.send<Vehicle>('POST', '/vehicles', {
      regNo,
      vin,
      make,
      model: modelWords.join(' '),
      dueAt,
      facilityId: stations[firstStation].facilityId,
      locationText: STATIONS[firstStation].location,
    });

    this.vehicleIdsByRegNo.set(regNo, vehicle.id);
    return vehicle.id;
  }

  private getOrder(station: StationName): Order {
    const order = this.ordersByStation.get(station);

    if (!order) throw new Error(`${this.plan.regNo} has no order at the station ${station}`);
    return order;
  }

  private getWorker(station: StationName): ApiClient {
    return this.dealer.workers[STATIONS[station].worker];
  }

  private async writeOrder(
    station: StationName,
    method: 'POST' | 'PUT' | 'PATCH',
    subpath: string,
    body: object,
  ): Promise<void> {
    const { id, version } = this.getOrder(station);
    const order = await this.getWorker(station).send<Order>(method, `/orders/${id}${subpath}`, {
      ...body,
      version,
    });

    this.ordersByStation.set(station, order);
  }

  private async uploadPhoto(
    api: ApiClient,
    station: StationName,
    view: CarView,
    ids: { id: string; noteId?: string },
  ): Promise<void> {
    const { regNo, paint = 'silver' } = this.plan;
    const { id: workOrderId, vehicleId } = this.getOrder(station);
    const svg = Buffer.from(drawCarPicture({ view, paint, regNo }));
    const jpeg = await sharp(svg, { density: PICTURE_DENSITY }).jpeg({ quality: 90 }).toBuffer();

    const form = new FormData();
    for (const [name, value] of Object.entries({ ...ids, vehicleId, workOrderId, tag: view })) {
      form.append(name, value);
    }
    form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
    await api.send('POST', '/photos', form);
  }
}
