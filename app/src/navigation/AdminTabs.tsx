import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AssignmentsScreen } from '../features/assignments/AssignmentsScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { useDraftSync } from '../features/modules/draft/useDraftSync';
import { ModulesScreen } from '../features/modules/ModulesScreen';
import { OrganisationScreen } from '../features/organisation/OrganisationScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { useManagedOrganisation } from '../session/SessionContext';
import { getTabOptions, renderTabBar } from './tabOptions';
import type { AdminTabParamList } from './types';

const Tab = createBottomTabNavigator<AdminTabParamList>();

/** A supervisor gets Dashboard and Assignments only. */
export function AdminTabs() {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  useDraftSync();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={getTabOptions(t('tabs.Dashboard'), 'chart-donut')}
      />
      {isAdmin && (
        <Tab.Screen
          name="Modules"
          component={ModulesScreen}
          options={getTabOptions(t('tabs.Modules'), 'book-open-outline')}
        />
      )}
      <Tab.Screen
        name="Assignments"
        component={AssignmentsScreen}
        options={getTabOptions(t('tabs.Assignments'), 'clipboard-check-outline')}
      />
      {isAdmin && (
        <>
          <Tab.Screen
            name="Reports"
            component={ReportsScreen}
            options={getTabOptions(t('tabs.Reports'), 'file-chart-outline')}
          />
          <Tab.Screen
            name="Organisation"
            component={OrganisationScreen}
            options={getTabOptions(t('tabs.Organisation'), 'domain')}
          />
        </>
      )}
    </Tab.Navigator>
  );
}
