import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256. For random secrets only: a password needs argon2. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function areSecretsEqual(actual: string, expected: string): boolean {
  // timingSafeEqual requires equal lengths, which hashing provides.
  return timingSafeEqual(Buffer.from(hashSecret(actual)), Buffer.from(hashSecret(expected)));
}
