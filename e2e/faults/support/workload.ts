import type { FlowStep, Order, VehicleDetail } from '@prepline/contract';
import {
  createImage,
  createNoteInput,
  createPhotoForm,
} from '@prepline/server/testing/photoFixture';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

import { createVehicle, WAIT_OPTIONS, type Dealer } from './dealer';

const PHOTO = await createImage(800, 600).jpeg().toBuffer();

/** Takes vehicles from arrival to ready for sale, and records every write that is acknowledged. */
export class Workload {
  readonly acknowledgedIds = {
    vehicles: [] as string[],
    orders: [] as string[],
    notes: [] as string[],
    photos: [] as string[],
  };

  private isRunning = true;
  private readonly completion: Promise<unknown>;

  /** Starts one sequence of requests for each entry of `dealers`. */
  constructor(dealers: Dealer[]) {
    this.completion = Promise.all(dealers.map((dealer) => this.prepareVehicles(dealer)));
  }

  async waitForWrites(writeCount: number): Promise<void> {
    const targetCount = this.countWrites() + writeCount;

    await Promise.race([
      vi.waitUntil(() => this.countWrites() >= targetCount, WAIT_OPTIONS),
      this.completion,
    ]);
  }

  /** Resolves once the vehicles in progress are finished. */
  async stop(): Promise<void> {
    this.isRunning = false;
    await this.completion;
  }

  private countWrites(): number {
    return Object.values(this.acknowledgedIds).flat().length;
  }

  private async prepareVehicles(dealer: Dealer): Promise<void> {
    while (this.isRunning) {
      const { id } = await createVehicle(dealer);
      this.acknowledgedIds.vehicles.push(id);

      const { flow } = await dealer.client.send<VehicleDetail>('GET', `/vehicles/${id}`);
      for (const step of flow) await this.performStep(dealer, step);
    }
  }

  private async performStep({ client }: Dealer, step: FlowStep): Promise<void> {
    const orderPath = `/orders/${step.id}`;
    const { version, vehicleId } = await client.send<Order>('POST', `${orderPath}/start-now`, {
      version: step.version,
    });

    const photoId = randomUUID();
    const note = createNoteInput({ photoIds: [photoId] });
    await client.send('POST', `${orderPath}/notes`, note);
    this.acknowledgedIds.notes.push(note.id);

    const form = createPhotoForm({ id: photoId, vehicleId, noteId: note.id }, PHOTO);
    await client.send('POST', '/photos', form);
    this.acknowledgedIds.photos.push(photoId);

    await client.send('PATCH', orderPath, { action: 'finish', version });
    this.acknowledgedIds.orders.push(step.id);
  }
}
