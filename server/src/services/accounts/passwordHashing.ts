import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they type "å" as one code point or as two.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: argon2id, 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));

  // Doing the same work keeps the response time from revealing which accounts exist.
  await hashPassword(password);
  return false;
}
