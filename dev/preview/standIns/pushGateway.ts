import type { PushData } from '@prepline/contract';
import type { PushMessage } from '@prepline/server/adapters/pushSender';

import type { Unsubscribe } from '@/device/connectivity';
import type { PushGateway } from '@/device/pushGateway';

import type { PreviewSettings } from '../settings';
import { subscribeToEvents } from './connectivity';
import type { Permission } from './permission';
import { showSystemBanner } from './systemBanner';

const PUSH_TOKEN_KEY = 'pushToken';
const POLL_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 6_000;

type PushEventType = 'receive' | 'open';

function getPushToken(): string {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

async function fetchUndeliveredPushes(apiUrl: string, token: string): Promise<PushMessage[]> {
  try {
    const response = await fetch(`${apiUrl}/dev/pushes/${token}/deliveries`, { method: 'POST' });
    return response.ok ? await response.json() : [];
  } catch {
    // The server keeps the pushes until the preview reaches it again.
    return [];
  }
}

/** Delivers what the development server's recording `PushSender` holds for this browser. */
export function createPushGateway(
  apiUrl: string,
  permission: Permission,
  settings: PreviewSettings,
): PushGateway {
  const token = getPushToken();
  const events = new EventTarget();
  let banner: HTMLElement | undefined;

  function emitEvent(type: PushEventType, data: PushData): void {
    events.dispatchEvent(new CustomEvent(type, { detail: data }));
  }

  function subscribe(type: PushEventType, listener: (data: PushData) => void): Unsubscribe {
    return subscribeToEvents(events, [type], (event) => listener((event as CustomEvent).detail));
  }

  function showBanner({ title, body, data }: PushMessage): void {
    const onPress = (): void => emitEvent('open', data);
    const newBanner = showSystemBanner({ source: 'Push', title, body, onPress });

    banner?.remove();
    banner = newBanner;
    if (settings.banners === 'temporary') setTimeout(() => newBanner.remove(), BANNER_DURATION_MS);
  }

  async function deliverPushes(): Promise<void> {
    if (!navigator.onLine || permission.getState() !== 'granted') return;

    for (const message of await fetchUndeliveredPushes(apiUrl, token)) {
      if (settings.banners !== 'off') showBanner(message);
      emitEvent('receive', message.data);
    }
  }

  setInterval(deliverPushes, POLL_INTERVAL_MS);

  return {
    getPermission: async () => permission.getState(),
    register: async () => (permission.request() === 'granted' ? { token, platform: 'ios' } : null),
    // The token never rotates.
    onTokenChange: () => () => {},
    onReceive: (listener) => subscribe('receive', listener),
    onOpen: (listener) => subscribe('open', listener),
    async setBadgeCount(count) {
      document.title = count > 0 ? `(${count}) Prepline` : 'Prepline';
    },
    dismissAll: async () => banner?.remove(),
  };
}
