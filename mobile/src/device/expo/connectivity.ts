import * as Network from 'expo-network';
import { AppState } from 'react-native';

import type { AppLifecycle, NetworkMonitor, SocketFactory } from '../connectivity';

// Android's `isInternetReachable` is false on a workshop network that reaches only the server.
function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkMonitor = {
  getIsConnected: async () => isConnected(await Network.getNetworkStateAsync()),

  onChange(listener) {
    let lastState: Network.NetworkState | null = null;

    const subscription = Network.addNetworkStateListener((state) => {
      // Android repeats the event when the signal strength or bandwidth changes.
      const isSameConnection =
        lastState?.isConnected && state.isConnected && lastState.type === state.type;

      lastState = state;
      if (!isSameConnection) listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};

// On iOS, `inactive` means that a system prompt covers the app, which keeps running.
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const openSocket: SocketFactory = (url, listeners) => {
  const socket = new WebSocket(url);

  // A socket error is always followed by a close event.
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
};
