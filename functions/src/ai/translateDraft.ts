import { translateDraft } from '@lanyard/domain/api/ai';
import { getLanguage } from '@lanyard/domain/languages';
import { requireAdmin } from '../core/access';
import { defineHandler } from '../core/feature';
import { AI_RUNTIME_OPTIONS, runOrganisationTask, TRANSLATION_RATE_LIMIT } from './runOrganisationTask';
import { createTranslationTask } from './translationTask';

export const translateDraftHandler = defineHandler(
  translateDraft,
  async ({ orgId, sourceLanguage, targetLanguage, texts }, context) => {
    await requireAdmin(context, orgId);
    // The model gets indexes, which it copies more reliably than the keys' random ids.
    const writtenTexts = texts
      .map(({ text }, index) => ({ index, text }))
      .filter(({ text }) => text.trim() !== '');
    if (writtenTexts.length === 0) return { texts };

    const task = createTranslationTask({
      sourceLanguage: getLanguage(sourceLanguage).englishName,
      targetLanguage: getLanguage(targetLanguage).englishName,
      texts: writtenTexts,
    });
    const output = await runOrganisationTask(context, orgId, TRANSLATION_RATE_LIMIT, task);
    const translations = new Map(output.texts.map(({ index, text }) => [index, text]));
    return { texts: texts.map(({ key, text }, index) => ({ key, text: translations.get(index) ?? text })) };
  },
  { ...AI_RUNTIME_OPTIONS, secrets: ['AI_API_KEY'] },
);
