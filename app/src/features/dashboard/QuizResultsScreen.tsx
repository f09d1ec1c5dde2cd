import type { ResponseOf } from '@lanyard/domain/api/callable';
import type { getQuizResults } from '@lanyard/domain/api/dashboard';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { QueryContent } from '../../data/QueryContent';
import { useRefresh } from '../../data/useRefresh';
import type { RootScreenProps } from '../../navigation/types';
import { VersionField } from '../assignments/VersionField';
import { getCompletionTone } from './getCompletionTone';
import { useQuizResults } from './useQuizResults';

function QuizResults({
  firstAttemptCount: total,
  passedCount,
  questions,
}: ResponseOf<typeof getQuizResults>) {
  const { t } = useTranslation();
  if (total === 0) {
    return (
      <EmptyState
        pictureId="chart"
        title={t('dashboard.quiz.emptyTitle')}
        message={t('dashboard.quiz.emptyBody')}
      />
    );
  }

  const percent = Math.floor((passedCount * 100) / total);
  return (
    <>
      <Card>
        <Row gap="lg">
          <ProgressRing
            size={96}
            progress={percent / 100}
            label={`${percent}%`}
            tone={getCompletionTone(percent)}
            accessibilityLabel={t('dashboard.quiz.passRateLabel', { percent })}
          />
          <Stack gap="xs" fill>
            <AppText variant="cardTitle">{t('dashboard.quiz.passRate')}</AppText>
            <AppText color="textMuted">
              {t('dashboard.quiz.passedCount', { passed: passedCount, total })}
            </AppText>
          </Stack>
        </Row>
      </Card>
      <SectionTitle title={t('dashboard.quiz.mostMissed')} />
      {questions.map(({ id, prompt, correctAnswer, missedCount }) => {
        const missedLabel = t('dashboard.quiz.missed', { missed: missedCount, total });
        return (
          <Card key={id} gap="sm">
            <AppText variant="bodyStrong">{prompt}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('dashboard.quiz.correctAnswer', { answer: correctAnswer })}
            </AppText>
            <ProgressBar progress={missedCount / total} tone="danger" accessibilityLabel={missedLabel} />
            <AppText variant="captionStrong" color={missedCount > 0 ? 'dangerText' : 'successText'}>
              {missedLabel}
            </AppText>
          </Card>
        );
      })}
    </>
  );
}

export function QuizResultsScreen({ route, navigation }: RootScreenProps<'QuizResults'>) {
  const { t } = useTranslation();
  const { module, version, setVersion, result } = useQuizResults(route.params.moduleId);
  const refresh = useRefresh(result.refetch);

  return (
    <Screen {...refresh} title={t('dashboard.quiz.title')} onBack={navigation.goBack}>
      {module && <ListRow pictureId={module.pictureId} title={module.title} />}
      {module && module.currentVersion > 1 && (
        <VersionField latestVersion={module.currentVersion} value={version} onChange={setVersion} />
      )}
      <QueryContent result={result}>{(results) => <QuizResults {...results} />}</QueryContent>
    </Screen>
  );
}
