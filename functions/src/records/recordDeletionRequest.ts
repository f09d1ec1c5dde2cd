import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import type { Context } from '../core/context';
import { getRecordCollections } from './collections';

/** Enrols the person in the daily pseudonymisation job. Safe to repeat. */
export async function recordDeletionRequest(context: Context, userId: string): Promise<void> {
  const now = context.getNow().toISOString();
  await getRecordCollections(context)
    .deletionRequests.doc(userId)
    .set({ id: userId, schemaVersion: SCHEMA_VERSION, requestedAt: now, nextRunAt: now });
}
