/** Values that describe the phone itself. Everything else is keyed by user, because phones are shared. */
export const DEVICE_KEYS = {
  clockOffset: 'device/clockOffset',
  pushToken: 'device/pushToken',
} as const;

/** Values under this prefix can be fetched again, so they may be evicted at any time. */
export const CACHE_PREFIX = 'cache/';

export function getUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export function getCacheKey(userId: string, name: string): string {
  return `${CACHE_PREFIX}${userId}/${name}`;
}
