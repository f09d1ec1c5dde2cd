import { getCounts, getWorkerCount, type Figures } from '@lanyard/domain/dashboard/figures';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExpandableList } from '../../components/ExpandableList';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../data/QueryContent';
import { combineResults } from '../../data/queryResult';
import { useRefresh } from '../../data/useRefresh';
import { AdminHeader } from '../../navigation/AdminHeader';
import { useManagedOrganisation } from '../../session/SessionContext';
import { GroupProgress } from './GroupProgress';
import { LatestEvents } from './LatestEvents';
import { LiveStatus } from './LiveStatus';
import { QuizResultLinks } from './QuizResultLinks';
import { SavedFiguresBanner } from './SavedFiguresBanner';
import { SetupChecklist } from './SetupChecklist';
import { SiteClearanceCard } from './SiteClearanceCard';
import { SummaryCard, SummaryCardSkeleton } from './SummaryCard';
import { useTrainingFigures } from './TrainingFiguresProvider';
import { useGroups, type Groups } from './useGroups';

interface SectionProps {
  figures: Figures;
  groups: Groups;
}

function hasWorkers(figures: Figures): boolean {
  return getWorkerCount(getCounts(figures, { type: 'organisation' })) > 0;
}

function SiteClearanceSection({ figures, groups }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t('dashboard.gateTitle')}
        trailing={
          <Button
            variant="text"
            compact
            label={t('dashboard.people')}
            onPress={() => navigation.navigate('People')}
          />
        }
      />
      <ExpandableList
        items={groups.site}
        pageSize={3}
        renderItem={(site) => <SiteClearanceCard key={site.id} site={site} figures={figures} />}
      />
    </>
  );
}

function AdminSections({ figures, groups }: SectionProps) {
  if (!hasWorkers(figures)) {
    return (
      <>
        <SetupChecklist hasWorkers={false} />
        <LatestEvents />
      </>
    );
  }
  return (
    <>
      <GroupProgress figures={figures} groups={groups} />
      <SiteClearanceSection figures={figures} groups={groups} />
      <LatestEvents />
      <SetupChecklist hasWorkers />
      <QuizResultLinks />
    </>
  );
}

/** A supervisor's first question is who may start work, so the sites come first. */
function SupervisorSections({ figures, groups }: SectionProps) {
  const { t } = useTranslation();
  if (groups.site.length === 0) {
    return (
      <EmptyState
        pictureId="crane"
        title={t('dashboard.noSitesTitle')}
        message={t('dashboard.noSitesBody')}
      />
    );
  }
  return (
    <>
      <SiteClearanceSection figures={figures} groups={groups} />
      {hasWorkers(figures) && <GroupProgress figures={figures} groups={groups} />}
      <LatestEvents />
    </>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const { figures, isLive } = useTrainingFigures();
  const result = combineResults({ figures, groups: useGroups() });
  const refresh = useRefresh(result.refetch);
  const pendingStatus = figures.error ? 'offline' : 'connecting';
  const status = isLive ? 'live' : pendingStatus;

  return (
    <AdminHeader
      {...refresh}
      title={t('tabs.Dashboard')}
      trailing={result.status !== 'error' && <LiveStatus status={status} />}
      headerContent={
        <>
          {figures.status === 'loading' && <SummaryCardSkeleton />}
          {figures.data && hasWorkers(figures.data) && <SummaryCard figures={figures.data} />}
        </>
      }
    >
      {status === 'offline' && <SavedFiguresBanner />}
      <QueryContent result={result}>
        {(data) => (isAdmin ? <AdminSections {...data} /> : <SupervisorSections {...data} />)}
      </QueryContent>
    </AdminHeader>
  );
}
