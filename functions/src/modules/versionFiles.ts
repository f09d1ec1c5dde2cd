import { publishModule } from '@lanyard/domain/api/modules';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { listMediaUses } from '@lanyard/domain/modules/createVersionContent';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { getOrganisationDocument } from '../core/documents';
import { createRefusal } from '../core/feature';
import { getSourceDocuments } from '../documents/sourceDocuments';
import { findMediaFiles } from '../media/mediaFiles';

const KIND_BY_MEDIA_TYPE = { image: 'photo', video: 'video', audio: 'narration' } as const;

/** Returns the files that `content` uses. Refuses one that is not stored for `orgId` or is of another kind. */
export async function getUsedMediaFiles(
  context: Context,
  transaction: Transaction,
  orgId: string,
  content: DraftContent,
) {
  const uses = listMediaUses(content);
  const files = await findMediaFiles(
    context,
    orgId,
    uses.map(({ key }) => key),
    transaction,
  );
  const missingUse = uses.find(
    ({ key, type }) => !files.some((file) => file.key === key && file.kind === KIND_BY_MEDIA_TYPE[type]),
  );
  if (!missingUse) return files;

  const { key, type, stage, itemId } = missingUse;
  throw createRefusal(publishModule, 'media-missing', `${type} key "${key}" not found in orgId "${orgId}"`, {
    stage,
    itemId,
  });
}

export function getUsedSourceDocuments(
  context: Context,
  transaction: Transaction,
  orgId: string,
  content: DraftContent,
) {
  return Promise.all(
    [...new Set(content.sourceDocIds)].map((id) =>
      getOrganisationDocument(getSourceDocuments(context).doc(id), orgId, transaction),
    ),
  );
}
