import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

// bcrypt shares the four libuv threads with zlib, sharp and file reads, which must not queue behind sign-ins.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string, cost: number): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, cost));
}

/** Takes equally long when `passwordHash` is undefined, so the response time reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
  cost: number,
): Promise<boolean> {
  if (passwordHash !== undefined) return limitConcurrency(() => bcrypt.compare(password, passwordHash));
  await hashPassword(password, cost);
  return false;
}
