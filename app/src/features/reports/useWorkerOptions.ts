import { listFormerNames } from '@lanyard/domain/api/reports';
import { sortByText } from '@lanyard/domain/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components/OptionSheet';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useWorkforce } from '../../data/WorkforceProvider';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

/** Returns one option for each person, which a search finds by any name that they signed under. */
export function useWorkerOptions(): SelectOption[] {
  const { t } = useTranslation();
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const members = useWorkforce().data;
  const formerNames = useSavedQuery({
    queryKey: ['formerNames', orgId],
    schema: listFormerNames.response,
    queryFn: () => api.call(listFormerNames, { orgId }),
    isSaved: false,
  }).data;

  return useMemo(() => {
    const namesByUserId = new Map<string, string[]>();
    for (const { userId, name } of formerNames?.people ?? [])
      namesByUserId.set(userId, [...(namesByUserId.get(userId) ?? []), name]);

    const options = (members ?? []).flatMap(({ userId, displayName, companyName, status }) => {
      const [label, ...otherNames] = new Set(
        [displayName, ...(namesByUserId.get(userId) ?? [])].filter(Boolean),
      );
      const notes = [
        companyName,
        status === 'removed' && t(displayName === '' ? 'reports.deletedWorker' : 'reports.removedWorker'),
        otherNames.length > 0 && t('reports.formerName', { name: otherNames.join(', ') }),
      ];
      return label === undefined
        ? []
        : { value: userId, label, description: notes.filter(Boolean).join(' · ') };
    });
    return sortByText(options, ({ label }) => label);
  }, [members, formerNames, t]);
}
