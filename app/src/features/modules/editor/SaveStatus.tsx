import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import type { DraftSession, DraftState } from '../draft/DraftSession';

function getSaveStatus({ hasUnsentEdits, isStored, storageError, syncError, conflictingDraft }: DraftState) {
  if (!hasUnsentEdits) return 'saved';
  if (!syncError && !conflictingDraft) return 'saving';
  if (storageError) return 'notSaved';
  return isStored ? 'savedOnDevice' : 'saving';
}

export function SaveStatus({ session }: { session: DraftSession }) {
  const { t } = useTranslation();
  const status = useStore(session.store, getSaveStatus);
  return (
    <AppText
      variant="caption"
      color={status === 'notSaved' ? 'dangerText' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {t(`modules.save.${status}`)}
    </AppText>
  );
}
