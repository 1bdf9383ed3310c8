import { collectionInputSchema, reportInputSchema, skipInputSchema, undoInputSchema } from '@fillway/core';
import { z } from 'zod';

const queueFailureSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.enum(['unreachable', 'server_error']) }),
  z.object({ reason: z.literal('duplicate'), userName: z.string() }),
  z.object({ reason: z.literal('rejected'), httpStatus: z.int(), message: z.string() }),
]);
export type QueueFailure = z.infer<typeof queueFailureSchema>;

const queuePayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('collection'), input: collectionInputSchema }),
  z.object({ kind: z.literal('skip'), input: skipInputSchema }),
  z.object({ kind: z.literal('report'), input: reportInputSchema, photoFileNames: z.array(z.string()) }),
  z.object({
    kind: z.literal('undo'),
    input: undoInputSchema.extend({ id: z.string(), containerId: z.string(), collectionId: z.string() }),
  }),
]);
export type QueuePayload = z.infer<typeof queuePayloadSchema>;

export const queueItemSchema = z
  .object({
    /** Equals `input.id`. */
    id: z.string(),
    /** Orders the queue; `queuedAt` cannot, because the clock may be corrected. */
    sequenceNumber: z.int(),
    containerLabel: z.string(),
    queuedAt: z.string(),
    syncState: z.enum(['pending', 'synced', 'failed']),
    attemptCount: z.int(),
    /** By the device's clock. Null when the item can be sent at once. */
    nextAttemptAt: z.iso.datetime().nullable(),
    /** Set while `syncState` is `failed`. */
    failure: queueFailureSchema.nullable(),
  })
  .and(queuePayloadSchema);
export type QueueItem = z.infer<typeof queueItemSchema>;

export interface QueueState {
  /** Pending and failed items, oldest first. */
  items: readonly QueueItem[];
  /** Items that the server has stored, kept until the container cache reflects them. */
  syncedItems: readonly QueueItem[];
}

/** False for a final refusal, which the user can only discard. */
export function isRetryable({ failure }: QueueItem): boolean {
  return failure?.reason === 'unreachable' || failure?.reason === 'server_error';
}

/** A synced undo stays while its collection is unsent, because that collection would otherwise apply again. */
export function listRemovableItems({ items, syncedItems }: QueueState): QueueItem[] {
  const unsentIds = new Set(items.map(({ id }) => id));
  return syncedItems.filter((item) => item.kind !== 'undo' || !unsentIds.has(item.input.collectionId));
}
