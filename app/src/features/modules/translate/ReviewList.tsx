import { getLanguage } from '@lanyard/domain/languages';
import {
  getModuleTitleText,
  isBlank,
  listQuestionTexts,
  listStepTexts,
  type SourceText,
} from '@lanyard/domain/modules/sourceTexts';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { spacing } from '../../../theme/spacing';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';
import { TranslationField } from './TranslationField';

/** Every source text with its editable translation, grouped by step and question. */
export function ReviewList({ session, language }: { session: DraftSession; language: string }) {
  const { t } = useTranslation();
  const isSideBySide = !useIsNarrowScreen();
  const { title, steps, questions, sourceLanguage } = useDraftContent(
    session,
    ({ translations: _translations, ...source }) => source,
  );

  const groups = [
    { name: t('modules.texts.moduleTitle'), sources: [getModuleTitleText({ title })] },
    ...steps.map((step, index) => ({
      name: t('modules.steps.name', { number: index + 1 }),
      sources: listStepTexts(step),
    })),
    ...questions.map((question, index) => ({
      name: t('modules.quiz.name', { number: index + 1 }),
      sources: listQuestionTexts(question),
    })),
  ];

  function getFieldLabel(groupName: string, { kind }: SourceText, index: number): string {
    if (kind === 'moduleTitle') return groupName;
    return `${groupName}: ${kind === 'option' ? t('modules.quiz.option', { number: index }) : t(`modules.texts.${kind}`)}`;
  }

  return (
    <FlatList
      data={groups.filter(({ sources }) => sources.some(({ text }) => !isBlank(text)))}
      keyExtractor={({ name }) => name}
      keyboardShouldPersistTaps="handled"
      // Android takes the focus from a text field whose view is clipped.
      removeClippedSubviews={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <AppText color="textSecondary">
          {t('modules.review.direction', {
            source: getLanguage(sourceLanguage).englishName,
            target: getLanguage(language).englishName,
          })}
        </AppText>
      }
      renderItem={({ item: { name, sources } }) => (
        <Card gap="sm">
          <AppText role="heading" aria-level={2} variant="captionStrong" color="secondary">
            {name}
          </AppText>
          {sources.map(
            (source, index) =>
              !isBlank(source.text) && (
                <TranslationField
                  key={source.key}
                  session={session}
                  language={language}
                  source={source}
                  label={getFieldLabel(name, source, index)}
                  isSideBySide={isSideBySide}
                />
              ),
          )}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
