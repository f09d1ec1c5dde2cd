import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Action } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme/spacing';
import { LessonFrame } from '../LessonFrame';
import { createSegments } from '../listen/script';
import { HEADING_TEXT_ID, SpokenHeading } from '../listen/SpokenHeading';
import { SpokenText } from '../listen/SpokenText';
import { StepMedia } from '../media/StepMedia';
import { usePlayer } from '../PlayerContext';
import { OptionPreloader } from '../quiz/OptionPicture';
import { SwipeArea } from './SwipeArea';

const BODY_TEXT_ID = 'body';

interface StepViewProps {
  stepIndex: number;
  /** Without it, the view shows this one step. */
  onStepChange?: (stepIndex: number) => void;
  /** Replaces Next where no step follows. */
  finalAction: Action;
}

export function StepView({ stepIndex, onStepChange, finalAction }: StepViewProps) {
  const { t } = useTranslation();
  const { content, language, getText } = usePlayer();
  const { steps, questions } = content;
  const step = steps[stepIndex];
  if (!step) throw new Error(`stepIndex ${stepIndex} is out of range for ${steps.length} steps`);

  const nextStep = onStepChange && steps[stepIndex + 1];
  const goForward = nextStep ? () => onStepChange(stepIndex + 1) : finalAction.onPress;
  const goBack = onStepChange && stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined;
  const title = getText(step.title);
  const body = getText(step.body);
  const segments = [
    ...createSegments(HEADING_TEXT_ID, title, language),
    ...createSegments(BODY_TEXT_ID, body, language),
  ];

  return (
    <LessonFrame
      pageIndex={stepIndex}
      pageCount={steps.length}
      pageLabel={t('player.stepNumber', { number: stepIndex + 1, total: steps.length })}
      onBack={goBack}
      primaryButton={
        <Button
          label={nextStep ? t('common.next') : finalAction.label}
          icon={onStepChange ? 'arrow-right' : 'undo'}
          onPress={goForward}
        />
      }
    >
      <SwipeArea onForward={goForward} onBack={goBack} style={styles.page}>
        <StepMedia step={step} nextStep={nextStep} />
        <SpokenHeading
          text={title}
          language={language}
          script={[{ segments, narrationKey: step.narrationKeys[language] }]}
        />
        <SpokenText
          variant="lesson"
          color="textSecondary"
          textId={BODY_TEXT_ID}
          text={body}
          language={language}
        />
        {!nextStep && <OptionPreloader question={questions[0]} />}
      </SwipeArea>
    </LessonFrame>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs } });
