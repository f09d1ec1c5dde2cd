import { getLanguage } from '@lanyard/domain/languages';
import type { TranslationProgress } from '@lanyard/domain/modules/translations';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { TranslationStatusChip } from './TranslationStatusChip';
import type { TranslationJob } from './useTranslationJobs';

interface LanguageCardProps {
  progress: TranslationProgress;
  job: TranslationJob | undefined;
  onTranslate: () => void;
  onReview: () => void;
  onRemove: () => void;
}

export function LanguageCard({ progress, job, onTranslate, onReview, onRemove }: LanguageCardProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('modules');
  const { language, status, pendingTexts, textCount, changedNumberCount } = progress;
  const { nativeName, englishName } = getLanguage(language);
  const translatedCount = textCount - pendingTexts.length;
  const isRunning = job?.status === 'running';
  const isPending = pendingTexts.length > 0;
  const hasFailed = job?.status === 'failed' && isPending;
  const startLabel = t(status === 'outdated' ? 'modules.translate.update' : 'modules.translate.start');
  const translateLabel = hasFailed ? t('common.retry') : startLabel;
  const reviewLabel = t(status === 'incomplete' ? 'modules.translate.type' : 'modules.translate.review');

  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Stack gap="none" align="flex-start">
          <AppText variant="cardTitle" language={language}>
            {nativeName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {englishName}
          </AppText>
        </Stack>
        {isRunning ? (
          <StatusChip tone="info" icon="creation" label={t('modules.translate.running')} />
        ) : (
          <TranslationStatusChip status={status} />
        )}
      </Row>
      {isPending && (
        <>
          <ProgressBar
            progress={translatedCount / textCount}
            tone="info"
            accessibilityLabel={t('modules.translate.progressLabel', { language: englishName })}
          />
          <AppText variant="caption" color="textMuted">
            {t('modules.translate.progress', { done: translatedCount, total: textCount })}
          </AppText>
        </>
      )}
      {hasFailed && <Banner tone="danger" message={getErrorMessage(job.error)} />}
      {changedNumberCount > 0 && status !== 'reviewed' && (
        <Banner
          tone="warning"
          message={t('modules.translate.changedNumbers', { count: changedNumberCount })}
        />
      )}
      {!isRunning && (
        <Row gap="sm">
          <Row fill wrap gap="sm">
            {isPending && (
              <Button
                compact
                variant="secondary"
                icon="creation"
                label={translateLabel}
                accessibilityLabel={`${translateLabel}: ${englishName}`}
                onPress={onTranslate}
              />
            )}
            <Button
              compact
              variant="secondary"
              label={reviewLabel}
              accessibilityLabel={`${reviewLabel}: ${englishName}`}
              onPress={onReview}
            />
          </Row>
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            accessibilityLabel={t('modules.translate.remove', { language: englishName })}
            onPress={onRemove}
          />
        </Row>
      )}
    </Card>
  );
}
