import type { ImportKind, SensorMessage } from '@fillway/core';

/** The rows of one transaction. */
export const BATCH_SIZES: Record<ImportKind, number> = {
  containers: 250,
  readings: 1000,
  addresses: 500,
  zones: 10,
};

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const length = Math.ceil(items.length / batchSize);
  return Array.from({ length }, (_batch, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

/**
 * Orders by device and then time, so that a batch writes few database pages. Messages that name devices
 * in two ways are ordered by time alone, because both names may mean one container.
 */
export function sortMessages(messages: SensorMessage[]): void {
  const externalIdCount = messages.filter(({ externalId }) => externalId).length;

  function getDeviceKey({ externalId, sensorId }: SensorMessage): string {
    if (externalIdCount === messages.length) return String(externalId);
    return externalIdCount === 0 ? String(sensorId).toLowerCase() : '';
  }

  messages.sort((first, second) => {
    const firstKey = getDeviceKey(first);
    const secondKey = getDeviceKey(second);
    if (firstKey === secondKey) return first.atMs - second.atMs;
    return firstKey < secondKey ? -1 : 1;
  });
}
