import { LIMITS } from '@lanyard/domain/limits';
import { getRequiredCorrectCount } from '@lanyard/domain/training/scoring';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';

const INCREMENT_PCT = 5;
const MAX_PASS_MARK = 100;

export function PassMarkCard({ session, questionCount }: { session: DraftSession; questionCount: number }) {
  const { t } = useTranslation();
  const passMark = useDraftContent(session, (content) => content.passMark);
  const { minPassMark } = LIMITS.module;

  function changePassMark(differencePct: number) {
    session.edit((content) => ({
      ...content,
      passMark: Math.min(MAX_PASS_MARK, Math.max(minPassMark, content.passMark + differencePct)),
    }));
  }

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Stack gap="none">
          <AppText variant="bodyStrong">{t('modules.quiz.passMark')}</AppText>
          <AppText variant="caption" color="textMuted" aria-live="polite">
            {t('modules.quiz.requiredCount', {
              required: getRequiredCorrectCount(questionCount, passMark),
              total: questionCount,
            })}
          </AppText>
        </Stack>
        <Row gap="xs">
          <IconButton
            icon="minus-circle-outline"
            accessibilityLabel={t('modules.quiz.lowerPassMark')}
            disabled={passMark <= minPassMark}
            onPress={() => changePassMark(-INCREMENT_PCT)}
          />
          <AppText variant="heading" color="secondary" aria-live="polite">{`${passMark}%`}</AppText>
          <IconButton
            icon="plus-circle-outline"
            accessibilityLabel={t('modules.quiz.raisePassMark')}
            disabled={passMark >= MAX_PASS_MARK}
            onPress={() => changePassMark(INCREMENT_PCT)}
          />
        </Row>
      </Row>
    </Card>
  );
}
