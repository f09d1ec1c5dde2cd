import type { DraftContent, Translation } from '../entities/moduleDraft';
import { EMPTY_TRANSLATION, listLanguages } from './draftContent';
import { findChangedNumbers } from './numbers';
import { hashSourceText, isBlank, listSourceTexts, type SourceText } from './sourceTexts';

type TextStatus = 'missing' | 'outdated' | 'current';
export type TranslationStatus = 'incomplete' | 'outdated' | 'unreviewed' | 'reviewed';

export interface TranslationProgress {
  language: string;
  status: TranslationStatus;
  /** The source texts whose translation is missing or outdated. */
  pendingTexts: SourceText[];
  textCount: number;
  changedNumberCount: number;
}

export function getTextStatus(
  entry: Translation['texts'][string] | undefined,
  sourceHash: string,
): TextStatus {
  if (!entry || isBlank(entry.text)) return 'missing';
  return entry.sourceHash === sourceHash ? 'current' : 'outdated';
}

function getTranslationStatus(textStatuses: TextStatus[], isReviewed: boolean): TranslationStatus {
  if (textStatuses.includes('outdated')) return 'outdated';
  if (textStatuses.includes('missing')) return 'incomplete';
  return isReviewed ? 'reviewed' : 'unreviewed';
}

function hashSourceTexts(content: DraftContent) {
  return listSourceTexts(content).map((source) => ({ source, hash: hashSourceText(source.text) }));
}

/** Pass `sources` to hash the source texts once for several languages. */
export function getTranslationProgress(
  content: DraftContent,
  language: string,
  sources = hashSourceTexts(content),
): TranslationProgress {
  const { texts, isReviewed } = content.translations[language] ?? EMPTY_TRANSLATION;
  const rows = sources.map(({ source, hash }) => ({
    source,
    text: texts[source.key]?.text ?? '',
    status: getTextStatus(texts[source.key], hash),
  }));
  return {
    language,
    status: getTranslationStatus(
      rows.map((row) => row.status),
      isReviewed,
    ),
    pendingTexts: rows.filter((row) => row.status !== 'current').map((row) => row.source),
    textCount: rows.length,
    changedNumberCount: rows.filter(
      (row) => row.status === 'current' && findChangedNumbers(row.source.text, row.text).length > 0,
    ).length,
  };
}

export function listTranslationProgress(content: DraftContent): TranslationProgress[] {
  const sources = hashSourceTexts(content);
  return listLanguages(content)
    .slice(1)
    .map((language) => getTranslationProgress(content, language, sources));
}

function setTranslation(content: DraftContent, language: string, translation: Translation): DraftContent {
  return { ...content, translations: { ...content.translations, [language]: translation } };
}

export function addLanguage(content: DraftContent, language: string): DraftContent {
  if (listLanguages(content).includes(language)) return content;
  return setTranslation(content, language, EMPTY_TRANSLATION);
}

export function removeLanguage(content: DraftContent, language: string): DraftContent {
  const { [language]: _removed, ...translations } = content.translations;
  return { ...content, translations };
}

/**
 * Stores `translatedTexts` (by text key) as translations of `sources`, and withdraws the approval.
 * A source that was edited since it was read leaves its translation outdated.
 */
export function setTranslatedTexts(
  content: DraftContent,
  language: string,
  sources: SourceText[],
  translatedTexts: Record<string, string>,
): DraftContent {
  const texts = { ...content.translations[language]?.texts };
  for (const source of sources) {
    const text = translatedTexts[source.key];
    if (text !== undefined) texts[source.key] = { text, sourceHash: hashSourceText(source.text) };
  }
  return setTranslation(content, language, { isReviewed: false, texts });
}

export function approveTranslation(content: DraftContent, language: string): DraftContent {
  const translation = content.translations[language];
  return translation ? setTranslation(content, language, { ...translation, isReviewed: true }) : content;
}
