import { AssignmentsScreen } from '../features/assignments/AssignmentsScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { useDraftSync } from '../features/modules/draft/useDraftSync';
import { ModulesScreen } from '../features/modules/ModulesScreen';
import { OrganisationScreen } from '../features/organisation/OrganisationScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { useManagedOrganisation } from '../session/SessionContext';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const ADMIN_TABS: TabDefinition[] = [
  { name: 'Dashboard', icon: 'chart-donut', getComponent: () => DashboardScreen },
  { name: 'Modules', icon: 'book-open-outline', getComponent: () => ModulesScreen },
  { name: 'Assignments', icon: 'clipboard-check-outline', getComponent: () => AssignmentsScreen },
  { name: 'Reports', icon: 'file-chart-outline', getComponent: () => ReportsScreen },
  { name: 'Organisation', icon: 'domain', getComponent: () => OrganisationScreen },
];

const SUPERVISOR_TABS = ADMIN_TABS.filter(({ name }) => name === 'Dashboard' || name === 'Assignments');

export function AdminTabs() {
  const { isAdmin } = useManagedOrganisation();
  useDraftSync();
  return <TabNavigator tabs={isAdmin ? ADMIN_TABS : SUPERVISOR_TABS} />;
}
