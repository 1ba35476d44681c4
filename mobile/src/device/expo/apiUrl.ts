/** Returns the server's address without a trailing slash. */
export function parseApiUrl(value: string | undefined, isRelease: boolean): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  // Both platforms block plain HTTP in a release build, which would look like being offline.
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;

  if (!pattern.test(apiUrl)) {
    const protocols = isRelease ? 'HTTPS' : 'HTTP or HTTPS';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${protocols} URL; received "${apiUrl}"`);
  }
  return apiUrl;
}
