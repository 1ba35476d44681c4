import { addDeviceListener, deviceState } from './deviceState';

export async function getNetworkStateAsync() {
  return { isConnected: deviceState.isConnected };
}

export function addNetworkStateListener(listener: (state: object) => void) {
  return addDeviceListener('network', listener);
}
