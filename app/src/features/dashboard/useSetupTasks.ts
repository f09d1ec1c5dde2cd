import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useNavigation } from '@react-navigation/native';
import { useAssignments, useModules, useSites } from '../../data/organisationQueries';
import { combineResults } from '../../data/queryResult';
import { useWorkforce } from '../../data/WorkforceProvider';

export interface SetupTask {
  name: 'site' | 'module' | 'assignment' | 'worker' | 'admin';
  pictureId: PictureId;
  isDone: boolean;
  open(): void;
}

/** Returns no tasks until the organisation's state is known. */
export function useSetupTasks(): SetupTask[] {
  const navigation = useNavigation();
  const { data } = combineResults({
    sites: useSites(),
    modules: useModules(),
    assignments: useAssignments(),
    members: useWorkforce(),
  });
  if (!data) return [];

  const site = data.sites.find(({ archived }) => !archived);
  const openSiteForm = () => navigation.navigate('SiteForm');
  return [
    { name: 'site', pictureId: 'crane', isDone: site !== undefined, open: openSiteForm },
    {
      name: 'module',
      pictureId: 'documents',
      isDone: data.modules.some(({ currentVersion }) => currentVersion > 0),
      open: () => navigation.navigate('AdminTabs', { screen: 'Modules' }),
    },
    {
      name: 'assignment',
      pictureId: 'clipboard',
      isDone: data.assignments.length > 0,
      open: () => navigation.navigate('AssignmentForm'),
    },
    {
      name: 'worker',
      pictureId: 'worker',
      isDone: data.members.some(({ siteIds }) => siteIds.length > 0),
      open: site ? () => navigation.navigate('SiteDetail', { siteId: site.id }) : openSiteForm,
    },
    {
      name: 'admin',
      pictureId: 'key',
      isDone: data.members.filter(({ role, status }) => role === 'admin' && status === 'active').length > 1,
      open: () => navigation.navigate('InvitePeople', { role: 'admin' }),
    },
  ];
}
