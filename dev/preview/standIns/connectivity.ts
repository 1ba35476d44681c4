import type { AppLifecycle, NetworkMonitor, Unsubscribe } from '@/device/connectivity';

export function subscribeToEvents(
  target: EventTarget,
  eventTypes: string[],
  listener: (event: Event) => void,
): Unsubscribe {
  const controller = new AbortController();

  for (const eventType of eventTypes) {
    target.addEventListener(eventType, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export const network: NetworkMonitor = {
  getIsConnected: async () => navigator.onLine,
  onChange: (listener) =>
    subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export const lifecycle: AppLifecycle = {
  isForeground: () => !document.hidden,
  onChange: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};
