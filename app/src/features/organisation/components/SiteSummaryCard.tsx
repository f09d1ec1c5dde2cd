import type { Site } from '@lanyard/domain/entities/site';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryContent } from '../../../data/QueryContent';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { useSiteSummary } from '../hooks/useSiteSummary';

export function SiteSummaryCard({ site, crewCount }: { site: Site; crewCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useManagedOrganisation();
  const result = useSiteSummary(site.id);

  return (
    <QueryContent result={result} compact skeleton={<ListSkeleton rowCount={1} />}>
      {({ workerCount, moduleCount, completionPct }) => (
        <Card padding="list">
          <ListRow
            pictureId="worker"
            title={t('organisation.summary.workerCount', { count: workerCount })}
            subtitle={t('organisation.summary.crewCount', { count: crewCount })}
            onPress={() => navigation.navigate('People', { siteId: site.id })}
          />
          {isAdmin && moduleCount === 0 ? (
            <ListRow
              pictureId="clipboard"
              title={t('organisation.summary.moduleCount', { count: 0 })}
              subtitle={t('organisation.summary.assign')}
              onPress={() => navigation.navigate('AssignmentForm', { siteId: site.id })}
            />
          ) : (
            <ListRow
              pictureId="clipboard"
              title={t('organisation.summary.moduleCount', { count: moduleCount })}
              subtitle={
                workerCount === 0 || moduleCount === 0
                  ? undefined
                  : t('organisation.summary.completion', { percent: completionPct })
              }
              onPress={() =>
                navigation.navigate('WorkerList', { scope: { type: 'site', id: site.id }, filter: 'all' })
              }
            />
          )}
        </Card>
      )}
    </QueryContent>
  );
}
