import type { Module } from '@lanyard/domain/entities/module';
import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DraftState } from './draft/DraftSession';
import { useDraftSessionGetter } from './draft/useDraftSession';

function selectSummary(module: Module, { draft, hasUnsentEdits }: DraftState) {
  const isDraftAhead = hasUnsentEdits || module.hasUnpublishedChanges === true;
  const { title, pictureId, languageCount } = isDraftAhead && draft ? summariseDraft(draft.content) : module;
  return {
    title,
    pictureId,
    languageCount,
    hasUnsentEdits,
    hasUnpublishedChanges: isDraftAhead && module.currentVersion > 0,
  };
}

/** Describes a module by its draft where that is newer than the list entry. Only such a draft is downloaded. */
export function useModuleSummary(module: Module) {
  const session = useDraftSessionGetter()(module.id);
  const { hasUnpublishedChanges, updatedAt } = module;

  useEffect(() => {
    if (hasUnpublishedChanges && !session.store.getState().hasUnsentEdits) void session.sync();
  }, [session, hasUnpublishedChanges, updatedAt]);

  return useStore(
    session.store,
    useShallow((state) => selectSummary(module, state)),
  );
}
