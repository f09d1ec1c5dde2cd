import { getLanguage } from '@lanyard/domain/languages';
import { listLanguages } from '@lanyard/domain/modules/draftContent';
import { suggestLanguages } from '@lanyard/domain/modules/suggestLanguages';
import { addLanguage, listTranslationProgress, removeLanguage } from '@lanyard/domain/modules/translations';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useWorkforce } from '../../../data/WorkforceProvider';
import type { DraftSession } from '../draft/DraftSession';
import { useFocusedContent } from '../draft/useFocusedContent';
import { AddLanguagesSheet } from './AddLanguagesSheet';
import { LanguageCard } from './LanguageCard';
import type { TranslationJobs } from './useTranslationJobs';

const MAX_SUGGESTION_COUNT = 6;

export function TranslateStage({
  session,
  translationJobs,
}: {
  session: DraftSession;
  translationJobs: TranslationJobs;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useFocusedContent(session);
  const [isAdding, setIsAdding] = useState(false);
  const [languageToRemove, setLanguageToRemove] = useState<string | null>(null);
  const languages = listLanguages(content);
  const suggestions = suggestLanguages(useWorkforce().data ?? [], languages);
  const workforceLanguages = suggestions
    .filter(({ memberCount }) => memberCount > 0)
    .slice(0, MAX_SUGGESTION_COUNT);
  const translations = useMemo(() => listTranslationProgress(content), [content]);
  const addAction = {
    label: t('modules.translate.add'),
    icon: 'plus',
    onPress: () => setIsAdding(true),
  } as const;
  const sourceLanguageName = getLanguage(content.sourceLanguage).englishName;

  function addLanguages(codes: string[], method: 'ai' | 'manual') {
    setIsAdding(false);
    session.edit((current) => codes.reduce(addLanguage, current));
    if (method === 'ai') codes.forEach(translationJobs.startTranslation);
  }

  return (
    <>
      {translations.length === 0 ? (
        <EmptyState
          compact
          pictureId="globe"
          title={t('modules.translate.emptyTitle')}
          message={t('modules.translate.emptyMessage', { language: sourceLanguageName })}
          action={addAction}
        />
      ) : (
        <>
          <AppText color="textSecondary">
            {t('modules.translate.introduction', { language: sourceLanguageName })}
          </AppText>
          {translations.map((progress) => (
            <LanguageCard
              key={progress.language}
              progress={progress}
              job={translationJobs.jobs[progress.language]}
              onTranslate={() => translationJobs.startTranslation(progress.language)}
              onReview={() =>
                navigation.navigate('TranslationReview', {
                  moduleId: session.moduleId,
                  language: progress.language,
                })
              }
              onRemove={() => setLanguageToRemove(progress.language)}
            />
          ))}
          <Button variant="text" {...addAction} />
        </>
      )}
      {workforceLanguages.length > 0 && (
        <>
          <SectionTitle title={t('modules.translate.workforce')} />
          <Row wrap gap="sm">
            {workforceLanguages.map(({ code, englishName, memberCount }) => (
              <ChoiceChip
                key={code}
                icon="plus"
                label={t('modules.translate.spokenBy', { language: englishName, count: memberCount })}
                onPress={() => addLanguages([code], 'ai')}
              />
            ))}
          </Row>
        </>
      )}
      {isAdding && (
        <AddLanguagesSheet
          suggestions={suggestions}
          existingCount={languages.length}
          onAdd={addLanguages}
          onClose={() => setIsAdding(false)}
        />
      )}
      {languageToRemove && (
        <ConfirmDialog
          visible
          destructive
          title={t('modules.translate.removeTitle', { language: getLanguage(languageToRemove).englishName })}
          message={t('modules.translate.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => {
            session.edit((current) => removeLanguage(current, languageToRemove));
            setLanguageToRemove(null);
          }}
          onCancel={() => setLanguageToRemove(null)}
        />
      )}
    </>
  );
}
