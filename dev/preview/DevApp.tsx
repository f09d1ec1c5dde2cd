import { App } from '@lanyard/app/src/App';
import type { Services } from '@lanyard/app/src/services/Services';
import { Platform } from 'react-native';

import { DevPanelDrawer } from '../panel/DevPanelDrawer';

const isAutomatedBrowser = Platform.OS === 'web' && navigator.webdriver;

export function DevApp({ services }: { services: Services }) {
  return (
    <>
      <App services={services} />
      {!isAutomatedBrowser && <DevPanelDrawer />}
    </>
  );
}
