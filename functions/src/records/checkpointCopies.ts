import type { Checkpoint } from '@lanyard/domain/entities/checkpoint';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { getObjectStore } from '../core/objectStore';
import { getRecordCollections } from './collections';

// The copies expose a deletion from the end of the chain, which the chain itself cannot show.

function getCopyKey(checkpointId: string): string {
  return `checkpoints/${encodeURIComponent(checkpointId)}.json`;
}

export async function findCheckpointCopy(context: Context, checkpointId: string): Promise<Checkpoint | null> {
  const response = await getObjectStore(context).getObject(getCopyKey(checkpointId));
  return response && ((await response.json()) as Checkpoint);
}

/** Copies the checkpoints that have no copy yet. A copy is never overwritten. */
export async function copyCheckpoints(context: Context, orgId: string): Promise<void> {
  const { checkpoints } = getRecordCollections(context);
  const query = checkpoints.where('orgId', '==', orgId).where('isCopied', '==', false);
  for (const checkpoint of await listDocuments(query)) {
    if ((await findCheckpointCopy(context, checkpoint.id)) === null) {
      const body = JSON.stringify({ ...checkpoint, isCopied: true });
      await getObjectStore(context).putObject(getCopyKey(checkpoint.id), body, 'application/json');
    }
    await checkpoints.doc(checkpoint.id).update({ isCopied: true });
  }
}
