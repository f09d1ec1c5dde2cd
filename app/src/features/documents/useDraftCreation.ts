import { generateDraft } from '@lanyard/domain/api/ai';
import type { ResponseOf } from '@lanyard/domain/api/callable';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useGeneratedDraftTarget } from '../modules/draft/useGeneratedDraftTarget';

interface GenerationRequest {
  sourceDocumentId: string;
  excludedPageNumbers: number[];
}

interface GenerationResult {
  content: ResponseOf<typeof generateDraft>;
  sourceDocumentId: string;
}

interface DraftCreationOptions {
  moduleId: string | undefined;
  /** The draft now refers to the document. Called even after the screen has closed. */
  onDocumentUsed: () => void;
  onOpenEditor: (moduleId: string) => void;
}

/** Fills a draft from the AI model, or opens it as it is. */
export function useDraftCreation({ moduleId, onDocumentUsed, onOpenEditor }: DraftCreationOptions) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { orgId } = useManagedOrganisation();
  const { hasEdits, language, applyGeneratedDraft } = useGeneratedDraftTarget(moduleId);

  const generation = useMutation({
    mutationFn: (request: GenerationRequest) => api.call(generateDraft, { ...request, orgId, language }),
  });
  const saving = useMutation({
    mutationFn: (result: GenerationResult | null) =>
      applyGeneratedDraft(result?.content ?? null, result?.sourceDocumentId ?? null),
    onSuccess(_, result) {
      if (result) onDocumentUsed();
      void queryClient.invalidateQueries();
    },
  });

  const save = (result: GenerationResult | null) => saving.mutate(result, { onSuccess: onOpenEditor });
  const isSavingResult = saving.isPending && saving.variables !== null;

  return {
    hasEdits,
    isGenerating: generation.isPending || isSavingResult,
    isOpeningBlankDraft: saving.isPending && !isSavingResult,
    generationError: generation.error,
    saveError: saving.error,

    generate(request: GenerationRequest): void {
      saving.reset();
      // This callback is dropped once the screen closes, so a late result never replaces later edits.
      generation.mutate(request, {
        onSuccess: (content) => save({ content, sourceDocumentId: request.sourceDocumentId }),
      });
    },
    writeManually: () => save(null),
    retrySave: () => save(saving.variables ?? null),
    reset(): void {
      generation.reset();
      saving.reset();
    },
  };
}

export type DraftCreation = ReturnType<typeof useDraftCreation>;
