import { getCompletionPct, getWorkerCount } from '@lanyard/domain/dashboard/figures';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PictureTile } from '../../components/PictureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../i18n/useFormatters';
import { getCompletionTone } from '../dashboard/getCompletionTone';
import type { AssignmentSummary } from './useAssignmentSummaries';

export function AssignmentCard({ summary, onPress }: { summary: AssignmentSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { assignment, module, targetName, counts } = summary;
  const { dueDate, validityMonths, version } = assignment;
  const total = getWorkerCount(counts);
  const percent = getCompletionPct(counts);
  const progressLabel =
    total === 0 ? t('assignments.noWorkers') : t('assignments.progress', { done: counts.cleared, total });

  return (
    <Card onPress={onPress}>
      <Row>
        <PictureTile pictureId={module.pictureId} size={56} />
        <Stack gap="none" fill>
          <AppText variant="cardTitle">{module.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('assignments.summary', { target: targetName, version })}
          </AppText>
        </Stack>
      </Row>
      <Stack gap="xs">
        <Row justify="space-between">
          <AppText variant="caption" color="textMuted">
            {progressLabel}
          </AppText>
          {total > 0 && <AppText variant="captionStrong">{percent}%</AppText>}
        </Row>
        <ProgressBar
          progress={percent / 100}
          tone={getCompletionTone(percent)}
          accessibilityLabel={progressLabel}
        />
      </Stack>
      {(dueDate !== null || validityMonths !== null) && (
        <Row gap="xs" wrap>
          {counts.overdue > 0 && (
            <StatusChip
              tone="danger"
              icon="clock-alert-outline"
              label={t('dashboard.overdueCount', { value: counts.overdue })}
            />
          )}
          {dueDate !== null && (
            <StatusChip
              tone="neutral"
              icon="calendar"
              label={t('assignments.due', { date: formatDate(dueDate) })}
            />
          )}
          {validityMonths !== null && (
            <StatusChip
              tone="info"
              icon="refresh"
              label={t('assignments.refresher', { count: validityMonths })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
