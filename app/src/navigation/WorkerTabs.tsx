import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { PassportScreen } from '../features/passport/PassportScreen';
import { usePreloadPassport } from '../features/passport/usePreloadPassport';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { MyTrainingScreen } from '../features/training/MyTrainingScreen';
import { getTabOptions, renderTabBar } from './tabOptions';
import type { WorkerTabParamList } from './types';

const Tab = createBottomTabNavigator<WorkerTabParamList>();

export function WorkerTabs() {
  const { t } = useTranslation();
  usePreloadPassport();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen
        name="MyTraining"
        component={MyTrainingScreen}
        options={getTabOptions(t('tabs.MyTraining'), 'school-outline')}
      />
      <Tab.Screen name="Scan" component={ScanScreen} options={getTabOptions(t('tabs.Scan'), 'qrcode-scan')} />
      <Tab.Screen
        name="Passport"
        component={PassportScreen}
        options={getTabOptions(t('tabs.Passport'), 'card-account-details-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t('tabs.Profile'), 'account-outline')}
      />
    </Tab.Navigator>
  );
}
