import type { PhotoTag, StatusAction } from '@prepline/contract';
import type { TestUser } from '@prepline/server/testing/dealerFixture';
import { SMALL_JPEG } from '@prepline/server/testing/photoFixture';
import { requestCode } from '@prepline/server/testing/signInFixture';
import type { TestServer } from '@prepline/server/testing/testServer';
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { onTestFinished, vi } from 'vitest';

import { createAppServices, type AppServices } from '@/createAppServices';
import { buildDisplayedDetail } from '@/lib/detailOverlay';
import type { DisplayedDetail, DisplayedOrder } from '@/lib/displayedTypes';
import { applyOutboxToOrder, type Author } from '@/lib/orderOverlay';
import { isSendable, isUnsent, type OutboxItem } from '@/lib/outboxItems';
import type { ServiceAdapters } from '@/services/serviceAdapters';
import type { NewNote } from '@/services/sync/queuedCommands';
import type { Conflict } from '@/services/sync/userSync';

import { FaultProxy } from './faultProxy';
import { MemoryDevice } from './memoryDevice';

// Each request in flight listens to its session's abort signal, and Node warns above 10 listeners.
setMaxListeners(50);

interface OrderReference {
  id: string;
}

export async function waitUntil(isTrue: () => unknown): Promise<void> {
  await vi.waitUntil(isTrue, { timeout: 25_000, interval: 5 });
}

/** The app's real services on a simulated device, read the way that the hooks read them. */
export class TestPhone {
  readonly device = new MemoryDevice();
  readonly conflicts: Conflict[] = [];
  readonly proxy: FaultProxy;
  services!: AppServices<ServiceAdapters>;
  private killController = new AbortController();

  constructor(private readonly server: TestServer) {
    this.proxy = new FaultProxy(server.url);
  }

  async launchApp(): Promise<void> {
    this.killController = new AbortController();
    this.services = createAppServices(
      this.device.createAdapters(this.proxy.url, this.killController.signal),
    );
    this.services.onConflict((conflict) => this.conflicts.push(conflict));
    await this.services.start();
  }

  killApp(): void {
    this.killController.abort();
    this.services.stop();
  }

  /** Resolves when the app has been killed, right after that many operations on the device. */
  killAfterOperations(operationCount: number): Promise<void> {
    let remainingCount = operationCount;

    return new Promise((resolve) => {
      this.device.onOperation = () => {
        remainingCount -= 1;
        if (remainingCount > 0) return;

        this.device.onOperation = null;
        this.killApp();
        resolve();
      };
    });
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.launchApp();
  }

  shutDown(): void {
    this.killApp();
    this.proxy.stop();
  }

  /** Resolves when the list, and the details of its open orders, are in storage. */
  async signIn({ email }: TestUser): Promise<void> {
    const code = await requestCode(this.server, email);
    await this.services.session.signInWithCode({ email, code });
    await this.syncAndSave();
  }

  async syncAndSave(): Promise<void> {
    await this.services.syncOrders();
    await this.services.waitUntilIdle();
  }

  setConnected(isConnected: boolean): void {
    this.proxy.isReachable = isConnected;
    this.device.isConnected.setValue(isConnected);
  }

  /** Skips every backoff delay until each item has been sent, or waits for the user. */
  async drainOutbox(): Promise<void> {
    await waitUntil(async () => {
      await this.services.outbox.flush();
      return this.getUnsentItems().every((item, _index, items) => !isSendable(items, item));
    });
    await this.syncAndSave();
  }

  getUnsentItems(): OutboxItem[] {
    return this.services.outboxStore.getState().items.filter(isUnsent);
  }

  getOrderIds(): string[] {
    return [...this.services.ordersStore.getState().orders.keys()];
  }

  getOrder({ id }: OrderReference): DisplayedOrder {
    const order = this.services.ordersStore.getState().orders.get(id);

    if (!order) throw new Error(`The list has no order ${id}`);
    return applyOutboxToOrder(order, this.services.outboxStore.getState().items, this.getAuthor());
  }

  getDetail({ id }: OrderReference): DisplayedDetail | null {
    const { orders, details } = this.services.ordersStore.getState();
    const { items } = this.services.outboxStore.getState();
    const author = this.getAuthor();

    return buildDisplayedDetail({
      orderId: id,
      cachedDetail: details.get(id),
      orders,
      items,
      author,
    });
  }

  async changeStatus(order: OrderReference, ...actions: StatusAction[]): Promise<void> {
    for (const action of actions) {
      await this.services.orderCommands.changeStatus(this.getOrder(order), action);
    }
  }

  async addNote(
    order: OrderReference,
    text = 'Scratch on the rear bumper',
    photoCount = 0,
  ): Promise<NewNote> {
    const photoIds = Array.from({ length: photoCount }, () => this.createPhotoFile());
    const note = { id: randomUUID(), text, photoIds };

    await this.services.orderCommands.addNote(this.getOrder(order), note);
    return note;
  }

  /** Resolves to the photo's ID. */
  async addPhoto(order: OrderReference, tag: PhotoTag = 'front'): Promise<string> {
    const id = this.createPhotoFile();
    const { vehicle } = this.getOrder(order);

    await this.services.orderCommands.addPhoto({ id, vehicle, workOrderId: order.id, tag });
    return id;
  }

  createPhotoFile(): string {
    const photoId = randomUUID();
    this.device.photos.set(photoId, new Uint8Array(SMALL_JPEG));
    return photoId;
  }

  private getAuthor(): Author {
    const { user } = this.services.sessionStore.getState();

    if (!user) throw new Error('Nobody is signed in');
    return user;
  }
}

export interface PhoneOptions {
  hasLiveUpdates?: boolean;
}

/** Starts a phone for the current test, with `user` signed in unless it is null. */
export async function startPhone(
  server: TestServer,
  user: TestUser | null,
  { hasLiveUpdates = false }: PhoneOptions = {},
): Promise<TestPhone> {
  const phone = new TestPhone(server);
  if (hasLiveUpdates) phone.device.liveUrl = `${server.url.replace('http', 'ws')}/live`;

  await phone.proxy.start();
  await phone.launchApp();
  onTestFinished(() => phone.shutDown());

  if (user) await phone.signIn(user);
  return phone;
}
