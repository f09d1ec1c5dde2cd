import { countMembersByGroupId } from '@lanyard/domain/people/directory';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkforce } from '../../../data/WorkforceProvider';

/** Returns a function that formats the member count of a site, crew or job role, once the workforce has loaded. */
export function useMemberCountLabel(): (groupId: string) => string | undefined {
  const { t } = useTranslation();
  const members = useWorkforce().data;
  const counts = useMemo(() => members && countMembersByGroupId(members), [members]);
  return (groupId) => counts && t('organisation.peopleCount', { count: counts.get(groupId) ?? 0 });
}
