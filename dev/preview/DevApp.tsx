import { App } from '@lanyard/app/src/App';
import type { Services } from '@lanyard/app/src/services/Services';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DevPanelDrawer } from '../panel/DevPanelDrawer';
import { SimulatedSafeArea } from './SimulatedSafeArea';

/** True under Playwright and in the iframe of `DesktopPreview`, which has the dev panel beside it. */
const isSimulatedPhone = Platform.OS === 'web' && (navigator.webdriver || window.parent !== window);

export function DevApp({ services }: { services: Services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isSimulatedPhone ? (
        <SimulatedSafeArea>
          <App services={services} />
        </SimulatedSafeArea>
      ) : (
        <>
          <App services={services} />
          <DevPanelDrawer />
        </>
      )}
    </SafeAreaProvider>
  );
}
