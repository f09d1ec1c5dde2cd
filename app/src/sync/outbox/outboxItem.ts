import { z } from 'zod';

import { attemptSubmissionSchema, completionSubmissionSchema } from '@lanyard/domain/api/records';
import { completionSchema } from '@lanyard/domain/entities/completion';
import { moduleVersionSchema } from '@lanyard/domain/entities/moduleVersion';
import { timestampSchema } from '@lanyard/domain/fields';

/** Names the item in the pending list, whatever has been evicted. */
const moduleLabelSchema = moduleVersionSchema.pick({
  id: true,
  orgId: true,
  moduleId: true,
  version: true,
  title: true,
  pictureId: true,
  sourceLanguage: true,
});

const commonFields = {
  schemaVersion: z.literal(1),
  moduleVersion: moduleLabelSchema,
  queuedAt: timestampSchema,
  serverErrorCount: z.int(),
  /** The code of the latest failure. */
  errorCode: z.string().nullable(),
  /** A refused item is sent again only when the user asks. */
  isRefused: z.boolean(),
};

export const storedItemSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('attempt'), request: attemptSubmissionSchema }),
  z.object({ ...commonFields, kind: z.literal('completion'), request: completionSubmissionSchema }),
]);

/** The server's answer to a completion, which stands in until the user's lists include it. */
export const acknowledgementSchema = z.object({
  schemaVersion: z.literal(1),
  acknowledgedAt: timestampSchema,
  completion: completionSchema,
});

export type ModuleLabel = z.infer<typeof moduleLabelSchema>;
export type StoredItem = z.infer<typeof storedItemSchema>;
/** `key` is `<sequence number>-<record id>`, so key order is queue order whatever the clock does. */
export type OutboxItem = StoredItem & { key: string };
export type CompletionItem = Extract<OutboxItem, { kind: 'completion' }>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export function createItemKey(sequenceNumber: number, recordId: string): string {
  return `${String(sequenceNumber).padStart(10, '0')}-${recordId}`;
}

export function getSequenceNumber(key: string): number {
  return Number.parseInt(key, 10) || 0;
}

export function isCompletionItem(item: OutboxItem): item is CompletionItem {
  return item.kind === 'completion';
}

/** Returns the queued attempt that `item` signs, when `item` is a completion. */
export function findAttemptItem(items: OutboxItem[], item: OutboxItem): OutboxItem | undefined {
  if (!isCompletionItem(item)) return undefined;
  return items.find(({ request }) => request.id === item.request.attempt.id);
}
