import { moduleVersionSchema } from '@lanyard/domain/entities/moduleVersion';
import { useDocument } from '../../data/useDocuments';

export function usePublishedVersion(moduleVersionId: string) {
  return useDocument('moduleVersions', moduleVersionId, moduleVersionSchema, {
    isImmutable: true,
    isSaved: false,
  });
}
