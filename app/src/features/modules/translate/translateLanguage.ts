import { MAX_TRANSLATED_TEXT_COUNT, translateDraft } from '@lanyard/domain/api/ai';
import { MAX_DRAFT_TEXT_LENGTH, type DraftContent } from '@lanyard/domain/entities/moduleDraft';
import type { SourceText } from '@lanyard/domain/modules/sourceTexts';
import { getTranslationProgress, setTranslatedTexts } from '@lanyard/domain/modules/translations';
import type { ApiClient } from '../../../services/api/ApiClient';
import type { DraftSession } from '../draft/DraftSession';

/** A language that was removed has none. */
function listPendingTexts(content: DraftContent, language: string): SourceText[] {
  return content.translations[language] ? getTranslationProgress(content, language).pendingTexts : [];
}

/** Translates the missing and outdated texts in batches. Each batch is saved, so a retry sends only the rest. */
export async function translateLanguage(
  api: ApiClient,
  session: DraftSession,
  language: string,
): Promise<void> {
  const { orgId, content } = session.getDraft();
  const sources = listPendingTexts(content, language);

  for (let offset = 0; offset < sources.length; offset += MAX_TRANSLATED_TEXT_COUNT) {
    const batch = sources.slice(offset, offset + MAX_TRANSLATED_TEXT_COUNT);
    const { texts } = await api.call(translateDraft, {
      orgId,
      sourceLanguage: content.sourceLanguage,
      targetLanguage: language,
      texts: batch.map(({ key, text }) => ({ key, text })),
    });

    // What the admin typed or removed during the request takes precedence.
    const pendingKeys = listPendingTexts(session.getDraft().content, language).map(({ key }) => key);
    if (pendingKeys.length === 0) return;
    const pendingBatch = batch.filter(({ key }) => pendingKeys.includes(key));
    const textsByKey = Object.fromEntries(
      texts.map(({ key, text }) => [key, text.slice(0, MAX_DRAFT_TEXT_LENGTH)]),
    );
    session.edit((current) => setTranslatedTexts(current, language, pendingBatch, textsByKey));
  }
}
