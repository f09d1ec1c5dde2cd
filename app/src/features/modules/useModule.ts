import { useAssignments, useModules } from '../../data/organisationQueries';
import { combineResults, withData } from '../../data/queryResult';

/** Returns a module and how many active assignments it has. `module` is null once it is deleted. */
export function useModule(moduleId: string) {
  const result = combineResults({ modules: useModules(), assignments: useAssignments() });
  return withData(
    result,
    result.data && {
      module: result.data.modules.find(({ id }) => id === moduleId) ?? null,
      assignmentCount: result.data.assignments.filter((assignment) => assignment.moduleId === moduleId)
        .length,
    },
  );
}
