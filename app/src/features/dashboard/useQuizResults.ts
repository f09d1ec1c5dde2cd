import { getQuizResults } from '@lanyard/domain/api/dashboard';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import { useState } from 'react';
import { useModules } from '../../data/organisationQueries';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

export function useQuizResults(moduleId: string) {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const module = useModules().data?.find(({ id }) => id === moduleId);
  const [chosenVersion, setVersion] = useState<number>();
  const version = chosenVersion ?? module?.currentVersion ?? 0;
  const moduleVersionId = getModuleVersionId(moduleId, version);

  const result = useSavedQuery({
    queryKey: ['quizResults', moduleVersionId],
    schema: getQuizResults.response,
    queryFn: () => api.call(getQuizResults, { orgId, moduleVersionId }),
    isEnabled: module !== undefined,
  });
  return { module, version, setVersion, result };
}
