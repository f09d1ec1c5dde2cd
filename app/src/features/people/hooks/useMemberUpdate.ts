import { updateMembers } from '@lanyard/domain/api/people';
import type { Membership } from '@lanyard/domain/entities/membership';
import { PEOPLE_LIMITS } from '@lanyard/domain/people/limits';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';

const BATCH_SIZE = PEOPLE_LIMITS.memberBatchSize;

/** Applies a change to any number of members. A change is idempotent, so a retry can start from the first batch. */
export function useMemberUpdate(members: Membership[]) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const [savedCount, setSavedCount] = useState(0);

  async function applyChange(change: MemberChange): Promise<void> {
    for (let start = 0; start < members.length; start += BATCH_SIZE) {
      setSavedCount(start);
      const userIds = members.slice(start, start + BATCH_SIZE).map(({ userId }) => userId);
      await api.call(updateMembers, { orgId, userIds, change });
    }
  }

  return {
    applyChange,
    progressLabel:
      savedCount > 0 ? t('people.change.progress', { done: savedCount, total: members.length }) : null,
    successMessage: t('people.change.savedToast', { count: members.length }),
  };
}
