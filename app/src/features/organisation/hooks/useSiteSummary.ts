import type { Site } from '@lanyard/domain/entities/site';
import { getSiteRequirements, isSatisfied, worksAtSite } from '@lanyard/domain/training/requirements';
import { useMemo } from 'react';
import { useAssignments } from '../../../data/organisationQueries';
import { combineResults, withData } from '../../../data/queryResult';
import { useNow } from '../../../data/useNow';
import { useWorkforce } from '../../../data/WorkforceProvider';

export function useSiteSummary(site: Site) {
  const result = combineResults({ members: useWorkforce(), assignments: useAssignments() });
  const { members, assignments } = result.data ?? {};
  const now = useNow();

  const summary = useMemo(() => {
    if (!members || !assignments) return undefined;
    const workers = members.filter((member) => worksAtSite(member, site));
    const requirements = workers.flatMap((worker) => getSiteRequirements(worker, assignments, site, now));
    const siteAssignments = assignments.filter(({ siteId }) => siteId === site.id);
    return {
      workerCount: workers.length,
      moduleCount: new Set([...siteAssignments, ...requirements].map(({ moduleId }) => moduleId)).size,
      completionPct:
        requirements.length > 0
          ? Math.floor((requirements.filter(isSatisfied).length * 100) / requirements.length)
          : null,
    };
  }, [members, assignments, site, now]);
  return withData(result, summary);
}
