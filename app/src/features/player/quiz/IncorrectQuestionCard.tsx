import type { Question } from '@lanyard/domain/entities/moduleVersion';
import type { Answer } from '@lanyard/domain/training/scoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { StatusChip } from '../../../components/StatusChip';
import { spacing } from '../../../theme/spacing';
import { SpokenText } from '../listen/SpokenText';
import { usePlayer } from '../PlayerContext';
import { findSelectedOption } from './quizProgress';

interface IncorrectQuestionCardProps {
  question: Question;
  answers: Answer[];
  onOpenStep: (stepIndex: number) => void;
}

/** Shows the worker's answer but never the correct one, which the step teaches. */
export function IncorrectQuestionCard({ question, answers, onOpenStep }: IncorrectQuestionCardProps) {
  const { t } = useTranslation();
  const { content, language, getText } = usePlayer();
  const answerText = getText(findSelectedOption(question, answers)?.text ?? {});
  const stepIndex = content.steps.findIndex(({ id }) => id === question.stepId);

  return (
    <Card gap="none" style={styles.card}>
      <SpokenText
        variant="cardTitle"
        textId={question.id}
        text={getText(question.prompt)}
        language={language}
      />
      <Row wrap gap="none" justify="space-between">
        <View
          accessible
          role="group"
          aria-label={t('player.result.wrongAnswer', { text: answerText })}
          style={styles.answer}
        >
          <StatusChip tone="danger" icon="close" label={answerText} />
        </View>
        {stepIndex >= 0 && (
          <Button
            variant="text"
            icon="chevron-right"
            iconPosition="end"
            label={t('player.result.seeStep', { number: stepIndex + 1 })}
            onPress={() => onOpenStep(stepIndex)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  answer: { maxWidth: '100%', paddingVertical: spacing.sm },
});
