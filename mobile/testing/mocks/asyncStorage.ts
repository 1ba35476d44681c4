import { deviceState } from './deviceState';

// Android's limits, which apply to both test projects because they are the stricter ones.
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

function countBytesWith(key: string, value: string): number {
  const rows = new Map(deviceState.storage).set(key, value);
  return [...rows].flat().reduce((total, text) => total + Buffer.byteLength(text), 0);
}

function writeRow(key: string, value: string): void {
  if (deviceState.isDiskFull || countBytesWith(key, value) > MAX_TOTAL_BYTES) {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  deviceState.storage.set(key, value);
}

export default {
  async getItem(key: string) {
    const value = deviceState.storage.get(key) ?? null;

    if (Buffer.byteLength(value ?? '') > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  setItem: async (key: string, value: string) => writeRow(key, value),

  async multiSet(entries: [string, string][]) {
    if (entries.length === 0) throw new Error('multiSet requires at least one entry');
    for (const [key, value] of entries) writeRow(key, value);
  },

  async removeItem(key: string) {
    deviceState.storage.delete(key);
  },

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) deviceState.storage.delete(key);
  },

  getAllKeys: async () => [...deviceState.storage.keys()],
};
