import type { Scope } from '@lanyard/domain/dashboard/workerStatus';
import { useTranslation } from 'react-i18next';
import { getGroupLabel, useGroups } from './useGroups';

export function useScopeName(scope: Scope): string {
  const { t } = useTranslation();
  const groups = useGroups().data;
  if (scope.type === 'organisation' || scope.type === 'assignment') return t('dashboard.list.allWorkers');
  if (scope.id === null && scope.type !== 'site') return t(`dashboard.noGroup.${scope.type}`);
  const group = groups?.[scope.type].find(({ id }) => id === scope.id);
  return group ? getGroupLabel(group) : '';
}
