import { calculateDraftHash, type DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { listMediaUses } from '@lanyard/domain/modules/createVersionContent';
import {
  listPublishBlockers,
  listPublishWarnings,
  type BlockerCode,
  type Finding,
  type WarningCode,
} from '@lanyard/domain/modules/publishChecks';
import { useMemo } from 'react';
import { useUploads } from '../../media/UploadQueueProvider';

export type PublishFinding = Finding<BlockerCode | WarningCode | 'uploadPending' | 'uploadRefused'>;

/** Adds this phone's unfinished uploads to the rules that the server also applies. */
export function usePublishChecks(content: DraftContent) {
  const uploads = useUploads();
  const checks = useMemo(
    () => ({
      blockers: listPublishBlockers(content),
      warnings: listPublishWarnings(content),
      draftHash: calculateDraftHash(content),
    }),
    [content],
  );
  const uploadBlockers = listMediaUses(content).flatMap(({ key, stage, itemId }): PublishFinding[] => {
    const upload = uploads[key];
    return upload
      ? [{ code: upload.status === 'refused' ? 'uploadRefused' : 'uploadPending', stage, itemId }]
      : [];
  });
  return { ...checks, blockers: [...checks.blockers, ...uploadBlockers] };
}
