import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../storage';

const REFRESH_TOKEN_KEY = 'refreshToken';
const PENDING_SIGN_OUTS_KEY = 'pendingSignOuts';
// The iOS keychain can outlive the app, and AsyncStorage does not.
const INSTALLATION_MARKER_KEY = 'installationMarker';

// With the default accessibility, a read throws whenever the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function hasInstallationMarker(): Promise<boolean> {
  return (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
}

export const tokenStore: TokenStore = {
  async readRefreshToken() {
    if (await hasInstallationMarker()) return SecureStore.getItemAsync(REFRESH_TOKEN_KEY, OPTIONS);

    await SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, OPTIONS);
    return null;
  },

  async writeRefreshToken(refreshToken) {
    await SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, OPTIONS);

    // Rewriting the marker would make a token rotation fail while the storage is full.
    if (!(await hasInstallationMarker())) await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, '1');
  },

  deleteRefreshToken: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, OPTIONS),

  async readPendingSignOuts() {
    const json = await SecureStore.getItemAsync(PENDING_SIGN_OUTS_KEY, OPTIONS);
    return json === null ? [] : (JSON.parse(json) as string[]);
  },

  writePendingSignOuts: (refreshTokens) =>
    SecureStore.setItemAsync(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens), OPTIONS),
};
