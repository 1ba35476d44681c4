import type { User, Vehicle } from '@prepline/contract';
import { act, render, screen } from '@testing-library/react-native';

import { createAppRoot } from '@/createAppRoot';
import { createDeviceAdapters } from '@/device/expo/createDeviceAdapters';
import { tokenStore } from '@/device/expo/tokenStore';

import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import type { DealerData } from '../../dev/inMemoryServer/state';
import { COLLEAGUE, COORDINATOR, NORTH_SITE, NOW, SOUTH_SITE, WORKER } from './builders';
import { deviceState } from './mocks/deviceState';
import { connectServer } from './mocks/networking';

export interface RenderAppOptions extends Partial<DealerData> {
  initialUrl?: string;
  /** The user whose session is stored on the phone; `WORKER` by default, and null for none. */
  user?: User | null;
  /** The time at which the clock of the phone and of the server starts. */
  now?: Date;
  /** Runs before the app's first request, to set responses and faults. */
  prepareServer?: (server: InMemoryServer) => void;
}

export interface RenderedApp {
  server: InMemoryServer;
  /** Kills the app and launches it again on the same phone. */
  restartApp(initialUrl?: string): Promise<void>;
}

function removeDuplicates<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

function createDealerData(options: RenderAppOptions): DealerData {
  const { user, users = [WORKER, COLLEAGUE, COORDINATOR], orders = [], notes = [] } = options;
  const vehicles: Vehicle[] = [
    ...orders.map((order) => order.vehicle),
    ...(options.vehicles ?? []),
  ];

  return {
    users: removeDuplicates(user ? [...users, user] : users),
    facilities: options.facilities ?? [NORTH_SITE, SOUTH_SITE],
    vehicles: removeDuplicates(vehicles),
    orders: orders.map((order) => ({
      ...order,
      noteCount: notes.filter((note) => note.workOrderId === order.id).length || order.noteCount,
    })),
    notes,
    photos: options.photos ?? [],
    events: options.events ?? [],
    notices: options.notices ?? [],
  };
}

async function launchApp(initialUrl: string, getTime: () => Date): Promise<void> {
  deviceState.launchUrl = `prepline://${initialUrl}`;
  const AppRoot = createAppRoot({ ...createDeviceAdapters(), clock: { getTime } });

  render(<AppRoot />);
  await act(() => new Promise(setImmediate));
}

/** Launches the real app, with its real device adapters, against a new in-memory server. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialUrl = '/', user = WORKER, now = NOW, prepareServer } = options;
  const clockOffsetMs = now.getTime() - Date.now();
  const getTime = (): Date => new Date(Date.now() + clockOffsetMs);

  // The app syncs in the background, so no test can wrap all of its updates in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const server = new InMemoryServer(createDealerData(options), getTime);
  connectServer(server);
  prepareServer?.(server);

  if (user) await tokenStore.writeRefreshToken(server.startSession(user.id).refreshToken);
  await launchApp(initialUrl, getTime);

  return {
    server,
    async restartApp(url = '/') {
      screen.unmount();
      await launchApp(url, getTime);
    },
  };
}
