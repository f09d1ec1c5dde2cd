import { getCompletionPct, getCounts, getWorkerCount } from '@lanyard/domain/dashboard/figures';
import { useAssignments } from '../../../data/organisationQueries';
import { combineResults, withData } from '../../../data/queryResult';
import { useTrainingFigures } from '../../dashboard/TrainingFiguresProvider';

/** Uses the Dashboard's figures, so that the two screens agree. */
export function useSiteSummary(siteId: string) {
  const result = combineResults({ figures: useTrainingFigures().figures, assignments: useAssignments() });

  function summariseSite({ figures, assignments }: NonNullable<typeof result.data>) {
    const counts = getCounts(figures, { type: 'site', id: siteId });
    const siteAssignments = assignments.filter(
      (assignment) => assignment.siteId === siteId || assignment.targetType === 'role',
    );
    return {
      workerCount: getWorkerCount(counts),
      moduleCount: new Set(siteAssignments.map(({ moduleId }) => moduleId)).size,
      completionPct: getCompletionPct(counts),
    };
  }
  return withData(result, result.data && summariseSite(result.data));
}
