import type { MediaFile } from '@lanyard/domain/entities/mediaFile';
import type { MediaReference } from '@lanyard/domain/entities/moduleVersion';
import { getMediaFileId } from '@lanyard/domain/media/mediaKey';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';

export function getMediaFileReference(context: Context, key: string) {
  return getCollection<MediaFile>(context.firestore, 'mediaFiles').doc(getMediaFileId(key));
}

/** Clients can write only here. No media key has three segments, so the two never collide. */
export function getStagingKey(key: string): string {
  return `staging/${key}`;
}

export function toMediaReference({ key, mime, sizeBytes, sha256, md5 }: MediaFile): MediaReference {
  return { key, mime, sizeBytes, sha256, md5 };
}

/** Returns the stored files of `orgId` among `keys`. Any other key is absent from the result. */
export async function findMediaFiles(
  context: Context,
  orgId: string,
  keys: string[],
  transaction?: Transaction,
): Promise<MediaFile[]> {
  if (keys.length === 0) return [];
  const references = [...new Set(keys)].map((key) => getMediaFileReference(context, key));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : context.firestore.getAll(...references));
  return snapshots
    .flatMap((snapshot) => (snapshot.data() as MediaFile | undefined) ?? [])
    .filter((file) => file.orgId === orgId && file.isStored);
}

/** Protects `files` from deletion, and lets workers download those that are not source documents. */
export function markMediaPublished(context: Context, transaction: Transaction, files: MediaFile[]): void {
  for (const file of files.filter(({ isPublished }) => !isPublished)) {
    transaction.update(getMediaFileReference(context, file.key), { isPublished: true });
  }
}
