import { getTextDirection } from '@lanyard/domain/languages';
import { sortOptions } from '@lanyard/domain/player/optionOrder';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DirectionProvider } from '../../../components/DirectionProvider';
import type { QuizProgress } from '../../../sync/progress/moduleProgress';
import { spacing } from '../../../theme/spacing';
import { LessonFrame } from '../LessonFrame';
import { createSegments } from '../listen/script';
import { HEADING_TEXT_ID, SpokenHeading } from '../listen/SpokenHeading';
import { usePlayer } from '../PlayerContext';
import { useSingleTask } from '../useSingleTask';
import { getOptionTextId, OptionCard, type OptionLayout } from './OptionCard';
import { hasPicture, OptionPreloader } from './OptionPicture';
import { findSelectedOption, setAnswer } from './quizProgress';

interface QuestionViewProps {
  quiz: QuizProgress;
  onChange: (quiz: QuizProgress) => void;
  onBackToSteps: () => void;
  onSubmit: () => void | Promise<void>;
}

/** Screen width, at the default text size, that two tiles need for each character of their longest word. */
const WIDTH_PER_CHARACTER = { tile: 36, narrowTile: 25 };
const MAX_WORD_LENGTH = 12;

/** Returns the first of `tile`, `narrowTile` and `row` in which no word of `texts` breaks. Scripts without spaces wrap anywhere. */
function selectGridLayout(texts: string[], availableWidth: number): OptionLayout {
  const wordLengths = texts.flatMap((text) => text.split(/\s/).map((word) => word.length));
  const widthPerCharacter = availableWidth / Math.min(Math.max(...wordLengths), MAX_WORD_LENGTH);
  if (widthPerCharacter >= WIDTH_PER_CHARACTER.tile) return 'tile';
  return widthPerCharacter >= WIDTH_PER_CHARACTER.narrowTile ? 'narrowTile' : 'row';
}

export function QuestionView({ quiz, onChange, onBackToSteps, onSubmit }: QuestionViewProps) {
  const { t } = useTranslation();
  const { content, language, getText } = usePlayer();
  const { width, fontScale } = useWindowDimensions();
  const { isRunning, runTask } = useSingleTask();
  const { questions } = content;
  const { questionIndex } = quiz;
  const question = questions[questionIndex];
  if (!question)
    throw new Error(`questionIndex ${questionIndex} is out of range for ${questions.length} questions`);

  const nextQuestion = questions[questionIndex + 1];
  const prompt = getText(question.prompt);
  const options = sortOptions(question, quiz.optionOrder);
  const selectedOption = findSelectedOption(question, quiz.answers);
  const optionTexts = options.map((option) => getText(option.text));
  const layout = options.some(hasPicture) ? selectGridLayout(optionTexts, width / fontScale) : 'row';
  const pageLabel = t('player.quiz.questionNumber', { number: questionIndex + 1, total: questions.length });
  const moveBy = (offset: number) => onChange({ ...quiz, questionIndex: questionIndex + offset });
  // A recording cannot follow the shuffle, so it covers the prompt and the phone's voice reads the options.
  const script = [
    {
      segments: createSegments(HEADING_TEXT_ID, prompt, language),
      narrationKey: question.narrationKeys[language],
    },
    {
      segments: options.flatMap((option) =>
        createSegments(getOptionTextId(option), getText(option.text), language),
      ),
    },
  ];

  return (
    <LessonFrame
      pageIndex={questionIndex}
      pageCount={questions.length}
      pageLabel={pageLabel}
      onBack={questionIndex > 0 ? () => moveBy(-1) : onBackToSteps}
      primaryButton={
        <Button
          label={nextQuestion ? t('common.next') : t('player.quiz.finish')}
          icon={nextQuestion ? 'arrow-right' : 'check'}
          disabled={!selectedOption}
          loading={isRunning}
          onPress={() => (nextQuestion ? moveBy(1) : void runTask(onSubmit))}
        />
      }
    >
      <AppText variant="label" color="primaryText">
        {pageLabel}
      </AppText>
      <SpokenHeading text={prompt} language={language} script={script} />
      <DirectionProvider direction={getTextDirection(language)}>
        <View role="radiogroup" aria-label={prompt} style={[styles.options, layout !== 'row' && styles.grid]}>
          {options.map((option) => (
            <OptionCard
              key={`${question.id} ${option.id}`}
              option={option}
              layout={layout}
              isSelected={option === selectedOption}
              onSelect={() => onChange(setAnswer(quiz, { questionId: question.id, optionId: option.id }))}
            />
          ))}
        </View>
      </DirectionProvider>
      <OptionPreloader question={nextQuestion} />
    </LessonFrame>
  );
}

const styles = StyleSheet.create({
  options: { rowGap: spacing.md, paddingTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
