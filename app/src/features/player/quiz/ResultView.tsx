import { gradeAnswers, type Answer } from '@lanyard/domain/training/scoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { Stack } from '../../../components/Stack';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { useLanguage } from '../../../i18n/useLanguage';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createSegments } from '../listen/script';
import { OutcomeFrame } from '../OutcomeFrame';
import { usePlayer } from '../PlayerContext';
import { IncorrectQuestionCard } from './IncorrectQuestionCard';

interface ResultViewProps {
  answers: Answer[];
  onOpenStep: (stepIndex: number) => void;
  onRetry: () => void;
  onSign?: () => void;
}

export function ResultView({ answers, onOpenStep, onRetry, onSign }: ResultViewProps) {
  const { t } = useTranslation();
  const { content, language, getText, onClose } = usePlayer();
  const interfaceLanguage = useLanguage().language;
  const isShortScreen = useIsShortScreen();
  const { questions, passMark } = content;
  const { scorePct, passed, incorrectQuestionIds } = gradeAnswers(content, answers);
  const incorrectQuestions = questions.filter(({ id }) => incorrectQuestionIds.includes(id));
  const counts = { correct: questions.length - incorrectQuestions.length, total: questions.length };
  const title = t(passed ? 'player.result.passedTitle' : 'player.result.failedTitle');
  const summaryLines = passed
    ? [t('player.result.passedSummary', counts), ...(onSign ? [t('player.result.signPrompt')] : [])]
    : [t('player.result.failedSummary', { ...counts, passMark })];
  const spokenLines = [
    title,
    ...summaryLines,
    ...(incorrectQuestions.length > 0 ? [t('player.result.reviewTitle')] : []),
  ];
  const script = [
    { segments: createSegments('summary', spokenLines.join('\n'), interfaceLanguage) },
    {
      segments: incorrectQuestions.flatMap(({ id, prompt }) => createSegments(id, getText(prompt), language)),
    },
  ];

  function renderAction() {
    if (!passed) return <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />;
    if (onSign) return <Button label={t('player.result.sign')} icon="draw-pen" onPress={onSign} />;
    return <Button label={t('common.done')} icon="check" onPress={onClose} />;
  }

  return (
    <OutcomeFrame script={script} actions={renderAction()}>
      <Stack
        align="center"
        justify="center"
        style={[styles.summary, incorrectQuestions.length === 0 && styles.fullHeight]}
      >
        <View>
          <ProgressRing
            size={isShortScreen && !passed ? 112 : 150}
            progress={scorePct / 100}
            label={`${scorePct}%`}
            accessibilityLabel={t('player.result.score')}
            tone={passed ? 'success' : 'warning'}
          />
          {passed && (
            <View style={styles.badge}>
              <Icon name="check-bold" size={26} color="textInverse" />
            </View>
          )}
        </View>
        <Stack gap="xs">
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {summaryLines.map((line) => (
            <AppText key={line} variant="bodyLarge" color="textMuted" align="center">
              {line}
            </AppText>
          ))}
        </Stack>
      </Stack>
      {incorrectQuestions.length > 0 && (
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {t('player.result.reviewTitle')}
        </AppText>
      )}
      {incorrectQuestions.map((question) => (
        <IncorrectQuestionCard
          key={question.id}
          question={question}
          answers={answers}
          onOpenStep={onOpenStep}
        />
      ))}
    </OutcomeFrame>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.sm },
  badge: {
    position: 'absolute',
    end: -4,
    bottom: 0,
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.successText,
  },
  fullHeight: { flexGrow: 1 },
});
