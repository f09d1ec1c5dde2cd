import { getCounts, type Counts } from '@lanyard/domain/dashboard/figures';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Module } from '@lanyard/domain/entities/module';
import { useAssignments, useModules } from '../../data/organisationQueries';
import { combineResults, withData, type QueryResult } from '../../data/queryResult';
import { useTrainingFigures } from '../dashboard/TrainingFiguresProvider';
import { getGroupLabel, useGroups } from '../dashboard/useGroups';

export interface AssignmentSummary {
  assignment: Assignment;
  module: Module;
  targetName: string;
  counts: Counts;
}

/** Returns the active assignments that reach the manager's sites: those with overdue workers first, then the newest. */
export function useAssignmentSummaries(): QueryResult<AssignmentSummary[]> {
  const { figures } = useTrainingFigures();
  const result = combineResults({
    assignments: useAssignments(),
    modules: useModules(),
    groups: useGroups(),
    figures,
  });
  const { data } = result;

  const summaries = data?.assignments
    .flatMap((assignment) => {
      const module = data.modules.find(({ id }) => id === assignment.moduleId);
      const target = data.groups[assignment.targetType].find(({ id }) => id === assignment.targetId);
      if (!module || !target) return [];
      const counts = getCounts(data.figures, { type: 'assignment', id: assignment.id });
      return { assignment, module, targetName: getGroupLabel(target), counts };
    })
    .sort(
      (first, second) =>
        Math.sign(second.counts.overdue) - Math.sign(first.counts.overdue) ||
        Date.parse(second.assignment.createdAt) - Date.parse(first.assignment.createdAt),
    );
  return withData(result, summaries);
}
