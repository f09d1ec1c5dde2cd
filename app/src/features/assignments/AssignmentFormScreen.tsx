import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAssignments, useModules } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { combineResults } from '../../data/queryResult';
import type { RootScreenProps } from '../../navigation/types';
import { useGroups } from '../dashboard/useGroups';
import { AssignmentForm } from './AssignmentForm';
import { EndedAssignmentState } from './EndedAssignmentState';

export function AssignmentFormScreen({ route, navigation }: RootScreenProps<'AssignmentForm'>) {
  const { t } = useTranslation();
  const { assignmentId, moduleId, siteId } = route.params ?? {};
  const result = combineResults({
    assignments: useAssignments(),
    modules: useModules(),
    groups: useGroups(),
  });
  const title = t(assignmentId ? 'assignments.edit' : 'assignments.assign');
  const modules = result.data?.modules.filter(({ status }) => status === 'published') ?? [];
  const sites = result.data?.groups.site ?? [];
  const assignment = result.data?.assignments.find(({ id }) => id === assignmentId);
  const hasEnded = assignmentId !== undefined && !assignment;

  if (result.data && modules.length > 0 && sites.length > 0 && !hasEnded) {
    // A list with one entry needs no choice.
    const defaults = {
      assignment,
      module: modules.length === 1 ? modules[0] : modules.find(({ id }) => id === moduleId),
      siteId: sites.length === 1 ? sites[0]?.id : siteId,
    };
    return <AssignmentForm title={title} defaults={defaults} modules={modules} groups={result.data.groups} />;
  }

  function renderFallback() {
    if (hasEnded) return <EndedAssignmentState />;
    if (sites.length === 0) {
      const action = {
        label: t('assignments.form.noSitesAction'),
        onPress: () => navigation.navigate('SiteForm'),
      };
      return (
        <EmptyState
          pictureId="crane"
          title={t('assignments.form.noSitesTitle')}
          message={t('assignments.form.noSitesBody')}
          action={action}
        />
      );
    }
    const action = {
      label: t('assignments.form.noModulesAction'),
      onPress: () => navigation.popTo('AdminTabs', { screen: 'Modules' }),
    };
    return (
      <EmptyState
        pictureId="documents"
        title={t('assignments.form.noModulesTitle')}
        message={t('assignments.form.noModulesBody')}
        action={action}
      />
    );
  }

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <QueryContent result={result}>{renderFallback}</QueryContent>
    </Screen>
  );
}
