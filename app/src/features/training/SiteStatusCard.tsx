import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { StatusChip } from '../../components/StatusChip';
import type { SiteTraining } from '../../sync/training/myTraining';

const RING_SIZE = 52;

/** The chip moves under the text when less than this, times the font scale, is left beside it. */
const MIN_TEXT_WIDTH = 140;

/** Keeps the header from filling the screen. */
const MAX_TEXT_FONT_SCALE = 1.5;

function ClearanceChip({ remainingCount, hasPendingSync }: SiteTraining) {
  const { t } = useTranslation();
  if (remainingCount > 0) {
    const label = t('training.site.remaining', { count: remainingCount });
    return <StatusChip tone="primary" icon="timer-sand" label={label} />;
  }
  return hasPendingSync ? (
    <StatusChip tone="warning" icon="cloud-upload-outline" label={t('training.site.clearedPending')} />
  ) : (
    <StatusChip tone="success" icon="check-circle" label={t('training.site.cleared')} />
  );
}

export function SiteStatusCard({ training }: { training: SiteTraining }) {
  const { t } = useTranslation();
  const { site, organisationName, crewName, jobRoleName, requiredCount, remainingCount } = training;
  const { fontScale } = useWindowDimensions();
  const completedCount = requiredCount - remainingCount;

  return (
    <Card>
      <Row>
        {requiredCount === 0 ? (
          <IconTile icon="check-bold" tone="success" size={RING_SIZE} />
        ) : (
          <ProgressRing
            size={RING_SIZE}
            progress={completedCount / requiredCount}
            label={`${completedCount}/${requiredCount}`}
            accessibilityLabel={t('training.site.progress', {
              completed: completedCount,
              total: requiredCount,
            })}
          />
        )}
        <Row wrap fill gap="sm" rowGap="xs">
          <Stack gap="none" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_FONT_SCALE}>
              {site.name}
            </AppText>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TEXT_FONT_SCALE}>
              {[crewName, jobRoleName].filter(Boolean).join(' · ') || organisationName}
            </AppText>
          </Stack>
          <ClearanceChip {...training} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
