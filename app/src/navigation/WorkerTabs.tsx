import { PassportScreen } from '../features/passport/PassportScreen';
import { usePreloadPassport } from '../features/passport/usePreloadPassport';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { MyTrainingScreen } from '../features/training/MyTrainingScreen';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const WORKER_TABS: TabDefinition[] = [
  { name: 'MyTraining', icon: 'school-outline', getComponent: () => MyTrainingScreen },
  { name: 'Scan', icon: 'qrcode-scan', getComponent: () => ScanScreen },
  { name: 'Passport', icon: 'card-account-details-outline', getComponent: () => PassportScreen },
  { name: 'Profile', icon: 'account-outline', getComponent: () => ProfileScreen },
];

export function WorkerTabs() {
  usePreloadPassport();
  return <TabNavigator tabs={WORKER_TABS} />;
}
