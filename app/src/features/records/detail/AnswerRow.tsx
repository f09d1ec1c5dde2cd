import type { Attempt } from '@lanyard/domain/entities/attempt';
import { getLocalisedText, type Question } from '@lanyard/domain/entities/moduleVersion';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';

interface AnswerRowProps {
  question: Question;
  attempt: Attempt;
  sourceLanguage: string;
}

/** Shows the question and answer in the source language, and as the worker read them where that differs. */
export function AnswerRow({ question, attempt, sourceLanguage }: AnswerRowProps) {
  const { t } = useTranslation();
  const { language } = attempt;
  const isCorrect = !attempt.incorrectQuestionIds.includes(question.id);
  const chosenOptionId = attempt.answers.find(({ questionId }) => questionId === question.id)?.optionId;
  const color = isCorrect ? 'successText' : 'dangerText';

  function getOptionText(optionId: string | undefined, textLanguage = sourceLanguage): string {
    const option = question.options.find(({ id }) => id === optionId);
    return option
      ? getLocalisedText(option.text, textLanguage, sourceLanguage)
      : t('records.detail.noAnswer');
  }

  return (
    <Row align="flex-start" gap="sm">
      <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={22} color={color} />
      <Stack fill gap="xs">
        <AppText language={sourceLanguage}>
          {getLocalisedText(question.prompt, sourceLanguage, sourceLanguage)}
        </AppText>
        <AppText variant="bodyStrong" color={color}>
          {t(isCorrect ? 'records.detail.correctAnswer' : 'records.detail.incorrectAnswer', {
            answer: getOptionText(chosenOptionId),
          })}
        </AppText>
        {!isCorrect && (
          <AppText variant="caption" color="textMuted">
            {t('records.detail.expectedAnswer', { answer: getOptionText(question.correctOptionId) })}
          </AppText>
        )}
        {language !== sourceLanguage && (
          <AppText variant="caption" color="textMuted" language={language}>
            {getLocalisedText(question.prompt, language, sourceLanguage)} —{' '}
            {getOptionText(chosenOptionId, language)}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}
