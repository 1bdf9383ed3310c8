import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

// bcrypt shares the four libuv threads with zlib, sharp and file reads, which must not queue behind sign-ins.
const limitConcurrency = pLimit(2);

/** bcrypt ignores input after 72 bytes, which a password with multi-byte characters can exceed. */
function digestPassword(password: string): string {
  return createHmac('sha256', 'fillway-password').update(password).digest('base64');
}

export function hashPassword(password: string, cost: number): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(digestPassword(password), cost));
}

/** Takes equally long when `passwordHash` is undefined, so the response time reveals no account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
  cost: number,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password, cost);
    return false;
  }
  return limitConcurrency(() => bcrypt.compare(digestPassword(password), passwordHash));
}
