import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getFirstName } from '../../components/getFirstName';
import { HeaderScreen } from '../../components/HeaderScreen';
import { QueryContent } from '../../data/QueryContent';
import { useIsOnline } from '../../data/useIsOnline';
import { useRefresh } from '../../data/useRefresh';
import { useSession } from '../../session/SessionContext';
import { useSync } from '../../sync/SyncContext';
import type { MyTraining } from '../../sync/training/myTraining';
import { useMyTraining } from '../../sync/useMyTraining';
import { useOutbox } from '../../sync/useOutbox';
import { PendingBanner } from './PendingBanner';
import { ReminderBanner } from './ReminderBanner';
import { SiteStatusCard } from './SiteStatusCard';
import { TrainingList } from './TrainingList';

function useGreeting(training: MyTraining | undefined): string {
  const { t } = useTranslation();
  const name = getFirstName(useSession().profile.displayName);
  if (!training) return t('training.header.greeting', { name });
  if (training.items.length === 0) return t('training.header.welcome', { name });
  const openItems = training.items.filter((item) => !item.isCompleted);
  const requiredCount = openItems.filter((item) => item.isRequiredNow).length;
  if (requiredCount > 0) return t('training.header.remaining', { name, count: requiredCount });
  if (openItems.length > 0) return t('training.header.refresher', { name, count: openItems.length });
  return t('training.header.done', { name });
}

export function MyTrainingScreen() {
  const { t } = useTranslation();
  const sync = useSync();
  const result = useMyTraining();
  const isOnline = useIsOnline();
  const { pendingCount } = useOutbox();
  const greeting = useGreeting(result.data);
  const refreshProps = useRefresh(() => {
    void sync.resume();
    return result.refetch();
  });

  return (
    <HeaderScreen
      title={greeting}
      headerContent={result.data?.sites.map((training) => (
        <SiteStatusCard key={training.site.id} training={training} />
      ))}
      {...refreshProps}
    >
      <PendingBanner />
      <QueryContent result={result}>
        {(training) => (
          <>
            {!isOnline && pendingCount === 0 && training.nextItem && (
              <Banner tone="neutral" icon="wifi-off" message={t('training.offline')} />
            )}
            <ReminderBanner sites={training.sites} />
            <TrainingList training={training} />
          </>
        )}
      </QueryContent>
    </HeaderScreen>
  );
}
