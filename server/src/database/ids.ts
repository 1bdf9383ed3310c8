import { randomBytes } from 'node:crypto';

/** 64 random bits as hexadecimal. Ids are short because phones cache every container. */
export function createId(): string {
  return randomBytes(8).toString('hex');
}
