import argon2 from 'argon2';

// OWASP's argon2id parameters. The library's default of 64 MiB takes 256 MiB across the four worker threads.
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, HASH_OPTIONS);
}

/** Takes the same time when `passwordHash` is `undefined`, so timing does not reveal an unknown email. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);

  await hashPassword(password);
  return false;
}
