import { getCompletionPct, getCounts, type Figures } from '@lanyard/domain/dashboard/figures';
import type { WorkerFilter } from '@lanyard/domain/dashboard/workerList';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme/spacing';
import { getCompletionTone } from './getCompletionTone';

const RING_SIZE = 104;
const CLEARANCES = ['cleared', 'toDo', 'overdue'] as const;

export function SummaryCardSkeleton() {
  return (
    <Card>
      <Row gap="xl">
        <Skeleton width={RING_SIZE} height={RING_SIZE} radius={RING_SIZE / 2} />
        <Stack gap="xl" fill>
          {CLEARANCES.map((clearance) => (
            <Skeleton key={clearance} height={20} />
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

export function SummaryCard({ figures }: { figures: Figures }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const counts = getCounts(figures, { type: 'organisation' });
  const percent = getCompletionPct(counts);
  const completionLabel = t('dashboard.completionLabel', { percent });

  function openList(filter: WorkerFilter): void {
    navigation.navigate('WorkerList', { scope: { type: 'organisation' }, filter });
  }

  return (
    <Card padding="list">
      <Row gap="lg" justify="center" wrap>
        <Touchable aria-label={completionLabel} onPress={() => openList('all')}>
          <ProgressRing
            size={RING_SIZE}
            progress={percent / 100}
            label={`${percent}%`}
            tone={getCompletionTone(percent)}
            accessibilityLabel={completionLabel}
          />
        </Touchable>
        <Stack gap="none" style={styles.figures}>
          {CLEARANCES.map((clearance) => (
            <Touchable
              key={clearance}
              aria-label={t('dashboard.figureLabel', {
                label: t(`dashboard.filters.${clearance}`),
                value: counts[clearance],
              })}
              onPress={() => openList(clearance)}
              style={styles.figure}
            >
              <AppText color="textMuted">{t(`dashboard.filters.${clearance}`)}</AppText>
              <AppText
                variant="cardTitle"
                color={clearance === 'overdue' && counts.overdue > 0 ? 'dangerText' : 'text'}
              >
                {formatNumber(counts[clearance])}
              </AppText>
            </Touchable>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexGrow: 1 },
  figure: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
