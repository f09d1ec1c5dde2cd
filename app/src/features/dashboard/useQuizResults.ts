import type { ResponseOf } from '@lanyard/domain/api/callable';
import { getQuizResults } from '@lanyard/domain/api/dashboard';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import { useState } from 'react';
import { useModules } from '../../data/organisationQueries';
import { withData } from '../../data/queryResult';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

const NO_RESULTS: ResponseOf<typeof getQuizResults> = { firstAttemptCount: 0, passedCount: 0, questions: [] };

export function useQuizResults(moduleId: string) {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const modules = useModules();
  const module = modules.data?.find(({ id }) => id === moduleId);
  const [chosenVersion, setVersion] = useState<number>();
  const version = chosenVersion ?? module?.currentVersion ?? 0;
  const moduleVersionId = getModuleVersionId(moduleId, version);

  const result = useSavedQuery({
    queryKey: ['quizResults', moduleVersionId],
    schema: getQuizResults.response,
    queryFn: () => api.call(getQuizResults, { orgId, moduleVersionId }),
    isEnabled: version > 0,
  });
  // A supervisor stops seeing a module once it is archived.
  const unavailableResult = withData(modules, modules.data && NO_RESULTS);
  return { module, version, setVersion, result: module && version > 0 ? result : unavailableResult };
}
