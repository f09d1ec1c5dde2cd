import { getCounts, getWorkerCount, type Figures } from '@lanyard/domain/dashboard/figures';
import { selectWorkers, sortWorkers } from '@lanyard/domain/dashboard/workerList';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useModules } from '../../data/organisationQueries';
import { useManagedOrganisation } from '../../session/SessionContext';
import { colors, tones } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { RemindButton } from '../reminders/RemindButton';
import { useTrainingFigures } from './TrainingFiguresProvider';
import type { Group } from './useGroups';
import { WorkerRow } from './WorkerRow';

const PREVIEW_ROW_COUNT = 3;

interface ClearanceFigureProps {
  site: Group;
  filter: 'cleared' | 'notCleared';
  value: number;
}

const ClearanceFigure = memo(function ClearanceFigure({ site, filter, value }: ClearanceFigureProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCleared = filter === 'cleared';
  const activeTone = isCleared ? tones.success : tones.danger;
  const tone = value === 0 ? tones.neutral : activeTone;
  const figure = t(`dashboard.${filter}Count`, { value });

  return (
    <Touchable
      aria-label={t('dashboard.siteFigureLabel', { figure, name: site.name })}
      onPress={() => navigation.navigate('WorkerList', { scope: { type: 'site', id: site.id }, filter })}
      style={[styles.figure, { backgroundColor: colors[tone.surface] }]}
    >
      <Icon name={isCleared ? 'check-circle' : 'hand-back-right'} size={20} color={tone.text} />
      <AppText variant="bodyStrong" color={tone.text}>
        {figure}
      </AppText>
    </Touchable>
  );
});

export function SiteClearanceCard({ site, figures }: { site: Group; figures: Figures }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useManagedOrganisation();
  const modules = useModules().data;
  const statuses = useTrainingFigures().statuses.data;
  const counts = getCounts(figures, { type: 'site', id: site.id });

  const workers = useMemo(
    () => (statuses ? selectWorkers(statuses.workers, statuses.plan, { type: 'site', id: site.id }) : []),
    [statuses, site.id],
  );
  // An admin scans many sites, so their cards name only today's joiners.
  const previewWorkers = sortWorkers(
    workers.filter((worker) => worker.hasJoinedToday || (!isAdmin && worker.clearance !== 'cleared')),
  ).slice(0, PREVIEW_ROW_COUNT);
  const membersToRemind = workers
    .filter(({ clearance }) => clearance !== 'cleared')
    .map(({ member }) => member);

  return (
    <Card gap="sm">
      <Row gap="sm">
        <Stack fill>
          <AppText role="heading" aria-level={3} variant="cardTitle">
            {site.name}
          </AppText>
        </Stack>
        <IconButton
          icon="qrcode"
          variant="outlined"
          accessibilityLabel={t('dashboard.siteCode', { name: site.name })}
          onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
        />
      </Row>
      {getWorkerCount(counts) === 0 ? (
        <AppText color="textMuted">{t('dashboard.noWorkersBody')}</AppText>
      ) : (
        <Row gap="sm" wrap>
          <ClearanceFigure site={site} filter="cleared" value={counts.cleared} />
          <ClearanceFigure site={site} filter="notCleared" value={counts.toDo + counts.overdue} />
        </Row>
      )}
      {membersToRemind.length > 1 && <RemindButton variant="secondary" compact members={membersToRemind} />}
      {previewWorkers.map((worker) => (
        <WorkerRow key={worker.member.id} worker={worker} modules={modules} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
