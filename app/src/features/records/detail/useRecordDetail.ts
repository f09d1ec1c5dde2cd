import { getRecordDetail, recordDetailSchema } from '@lanyard/domain/api/records';
import { useSavedQuery } from '../../../data/useSavedQuery';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';

/** The result is another person's record and a check made at that moment, so it is never saved on the phone. */
export function useRecordDetail(completionId: string) {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  return useSavedQuery({
    queryKey: ['recordDetail', orgId, completionId],
    schema: recordDetailSchema,
    queryFn: () => api.call(getRecordDetail, { orgId, completionId }),
    isSaved: false,
  });
}
