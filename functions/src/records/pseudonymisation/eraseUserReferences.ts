import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { getSourceDocuments } from '../../documents/sourceDocuments';
import { getDrafts } from '../../modules/drafts';

/** It is a valid id, so the documents keep their format. No user has it, because user ids are hex. */
const ERASED_USER_ID = 'erased';

async function eraseField(collection: Query, field: string, userId: string): Promise<void> {
  const { docs } = await collection.where(field, '==', userId).select().get();
  // The precondition protects a draft that another admin has just taken over.
  for (const { ref, updateTime } of docs)
    await ref.update(field, ERASED_USER_ID, { lastUpdateTime: updateTime });
}

/**
 * Removes the person's id from an organisation's documents, where it is under no retention. They still own a
 * draft only if they were no longer an admin, or were the last one.
 */
export async function eraseUserReferences(context: Context, userId: string): Promise<void> {
  await eraseField(getSourceDocuments(context), 'uploadedBy', userId);
  await eraseField(getDrafts(context), 'ownerId', userId);
}
