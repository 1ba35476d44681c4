import type { KeyValueStorage } from '@/device/storage';

export function encodeStoredValue(formatVersion: number, value: unknown): string {
  return JSON.stringify({ formatVersion, value });
}

/** Returns null for text that is not JSON or that has another format version. */
export function decodeStoredValue<Value>(formatVersion: number, text: string | null): Value | null {
  if (text === null) return null;

  try {
    const stored = JSON.parse(text) as { formatVersion: unknown; value?: Value };
    return stored.formatVersion === formatVersion ? (stored.value ?? null) : null;
  } catch {
    return null;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
