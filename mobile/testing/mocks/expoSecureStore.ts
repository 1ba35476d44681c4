import { deviceState } from './deviceState';

const MAX_VALUE_BYTES = 2048;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY';

export async function getItemAsync(key: string) {
  const item = deviceState.keychain.get(key);

  if (item && deviceState.isLocked && item.accessibility !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed');
  }
  return item?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  options: { keychainAccessible?: string } = {},
) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key has invalid characters; received "${key}"`);
  if (value.length > MAX_VALUE_BYTES) throw new Error(`value exceeds ${MAX_VALUE_BYTES} bytes`);

  // Overwriting an item keeps the accessibility of its first write.
  const item = deviceState.keychain.get(key) ?? { accessibility: options.keychainAccessible };
  deviceState.keychain.set(key, { ...item, value });
}

export async function deleteItemAsync(key: string) {
  deviceState.keychain.delete(key);
}
