import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PictureTile } from '../../components/PictureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import type { TrainingItem } from '../../sync/training/myTraining';
import { useFocusedProgress } from '../../sync/useFocusedProgress';
import { useModuleDownload } from '../../sync/useModuleDownload';
import { spacing } from '../../theme/spacing';
import { DownloadNotice } from './DownloadNotice';
import { DueDate } from './DueDate';
import { TrainingStatusChip } from './TrainingStatusChip';
import { countFinishedPages, useCardText } from './useCardText';

interface TrainingCardProps {
  item: TrainingItem;
  /** The next required module has the screen's primary button. */
  isNext: boolean;
  /** Given when the worker has several sites. */
  siteNames?: string;
}

/** Every recomputation of the training builds new items, of which few differ. */
function arePropsEqual(previous: TrainingCardProps, next: TrainingCardProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const TrainingCard = memo(function TrainingCard({ item, isNext, siteNames }: TrainingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedProgress = useFocusedProgress(item.versionId);
  const progress = item.isStarted ? savedProgress : null;
  const { summary, download, requestDownload, setEnabled, retryDownload } = useModuleDownload(item);
  const { title, language, details, actionLabel } = useCardText(item, progress, summary, download.sizeBytes);
  const isDownloadIncomplete = download.status !== 'off' && download.status !== 'available';
  const toggleText = isDownloadIncomplete
    ? t('training.download.pendingToggle')
    : t('training.download.toggle');

  function openModule() {
    navigation.navigate('Player', {
      moduleVersionId: item.versionId,
      siteId: item.siteIds[0],
      isReview: item.isCompleted,
    });
  }

  return (
    <Card gap="sm" style={!isNext && !isDownloadIncomplete && styles.endsWithToggle}>
      <Touchable accessibilityHint={actionLabel} onPress={openModule} style={styles.heading}>
        <PictureTile pictureId={summary?.pictureId ?? null} />
        <Stack gap="none" fill>
          <AppText variant="cardTitle" accessibilityLanguage={language}>
            {title}
          </AppText>
          {[...details, siteNames].filter(Boolean).map((line) => (
            <AppText key={line} variant="caption" color="textMuted">
              {line}
            </AppText>
          ))}
          {!item.isCompleted && item.dueDate !== null && item.daysUntilDue !== null && (
            <DueDate dueDate={item.dueDate} daysUntilDue={item.daysUntilDue} />
          )}
          {item.isCompleted && (
            <AppText variant="captionStrong" color="primaryText">
              {actionLabel}
            </AppText>
          )}
        </Stack>
        {!isNext && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>

      {progress && summary && (
        <Stack style={styles.progress}>
          <ProgressBar
            progress={countFinishedPages(progress, summary) / (summary.stepCount + summary.questionCount)}
            accessibilityLabel={t('training.card.progress', { title })}
          />
        </Stack>
      )}
      {item.status === 'revoked' && <Banner tone="danger" message={t('training.card.revoked')} />}
      {item.isRefused && <Banner tone="danger" message={t('training.card.refused')} />}

      <Row wrap gap="sm" rowGap="none" justify="space-between">
        <TrainingStatusChip item={item} />
        <Toggle
          compact
          label={toggleText}
          accessibilityLabel={t('training.download.toggleLabel', { label: toggleText, title })}
          value={download.status !== 'off'}
          onChange={setEnabled}
        />
      </Row>
      <DownloadNotice
        download={download}
        title={title}
        onDownloadNow={requestDownload}
        onRetry={retryDownload}
      />

      {isNext && (
        <Button
          label={actionLabel}
          icon={item.status === 'readyToSign' ? 'draw-pen' : 'play'}
          onPress={openModule}
        />
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  endsWithToggle: { paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { marginTop: spacing.xs },
});
