import { createModule } from '@lanyard/domain/api/modules';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import {
  createEmptyContent,
  hasWrittenContent,
  mergeGeneratedContent,
  type GeneratedContent,
} from '@lanyard/domain/modules/draftContent';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOrganisation } from '../../../data/organisationQueries';
import { useRequestId } from '../../../data/useRequestId';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { useDraftSessionGetter } from './useDraftSession';

/** The draft that a generated result goes into: that of `moduleId`, or else a new module's. */
export function useGeneratedDraftTarget(moduleId?: string) {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const organisation = useOrganisation();
  const newModuleId = useRequestId();
  const session = useDraftSessionGetter()(moduleId ?? newModuleId);
  const content = useStore(session.store, (state) => state.draft?.content);
  const language = content?.sourceLanguage ?? organisation.data?.defaultLanguage ?? 'en';

  useEffect(() => {
    if (moduleId !== undefined) void session.sync();
  }, [moduleId, session]);

  /** Resolves with the module's id. A null `generated` leaves the draft as it is. */
  async function applyGeneratedDraft(
    generated: GeneratedContent | null,
    sourceDocumentId: string | null,
  ): Promise<string> {
    const merge = (current: DraftContent) =>
      generated ? mergeGeneratedContent(current, generated, sourceDocumentId) : current;

    if (moduleId === undefined) {
      await api.call(createModule, {
        orgId,
        moduleId: newModuleId,
        content: merge(createEmptyContent(language)),
      });
      return newModuleId;
    }
    if (generated) {
      session.edit(merge);
      await session.storeOnDevice();
    }
    return moduleId;
  }

  return { hasEdits: content !== undefined && hasWrittenContent(content), language, applyGeneratedDraft };
}
