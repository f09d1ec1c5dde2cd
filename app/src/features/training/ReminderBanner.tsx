import type { Membership } from '@lanyard/domain/entities/membership';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { useSession } from '../../session/SessionContext';
import { useUserStorage } from '../../session/UserScope';
import { useStoredValue } from '../../storage/useStoredValue';
import type { SiteTraining } from '../../sync/training/myTraining';

/** The `remindedAt` that the worker dismissed, by organisation id. */
const dismissedRemindersSchema = z.record(z.string(), z.string());

function hasCompletedSince({ completionSummary }: Membership, instant: string): boolean {
  return Object.values(completionSummary).some(({ completedAt }) => completedAt > instant);
}

/** Shows an employer's latest reminder while training is left there, until it is dismissed or acted on. */
export function ReminderBanner({ sites }: { sites: SiteTraining[] }) {
  const { t } = useTranslation();
  const { memberships } = useSession();
  const storage = useUserStorage();
  const {
    isLoaded,
    value: dismissed,
    setValue,
  } = useStoredValue(storage, 'dismissedReminders', dismissedRemindersSchema);
  if (!isLoaded) return null;

  return memberships.map((membership) => {
    const { orgId, remindedAt } = membership;
    const unfinishedSite = sites.find(
      ({ site, remainingCount }) => site.orgId === orgId && remainingCount > 0,
    );
    if (!unfinishedSite || remindedAt === null || dismissed?.[orgId] === remindedAt) return null;
    if (hasCompletedSince(membership, remindedAt)) return null;
    return (
      <Banner
        key={orgId}
        tone="info"
        icon="bell-ring-outline"
        message={t('training.reminder', { organisation: unfinishedSite.organisationName })}
        action={{
          label: t('common.dismiss'),
          onPress: () => setValue({ ...dismissed, [orgId]: remindedAt }),
        }}
      />
    );
  });
}
