import { z } from 'zod';
import { documentSchema, idSchema, sha256Schema, timestampSchema } from '../fields';

export const MAX_CHECKPOINT_EVENT_COUNT = 400;

/** A signed link in an organisation's hash chain. It holds nothing about any person. */
export const checkpointSchema = documentSchema.extend({
  orgId: idSchema,
  /** Counts from 1. */
  sequence: z.int(),
  createdAt: timestampSchema,
  entries: z.array(z.object({ eventId: idSchema, eventHash: sha256Schema })),
  previousHash: sha256Schema.nullable(),

  /** The hash of the fields above: the checkpoint's fingerprint. */
  hash: sha256Schema,
  /** A compact JWS over `hash`. */
  signature: z.string(),
  /** The object store holds a copy. */
  isCopied: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** The sequence is zero-padded, so that text order is chain order. */
export function getCheckpointId(orgId: string, sequence: number): string {
  return `${orgId}_${String(sequence).padStart(9, '0')}`;
}
