import '@expo/metro-runtime';
import { holdSplashScreen } from '@lanyard/app/src/session/splashScreen';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { keepCoveredScreenLayout } from './preview/coveredScreenLayout';
import { DesktopPreview } from './preview/DesktopPreview';
import { DevApp } from './preview/DevApp';
import { reportFontScaleInDimensions, setFontScale } from './preview/fontScale';
import { host, ports, publicOrigin } from './preview/stackAddress';
import { enableTextAreaGrowth } from './preview/textAreaSizing';
import { createDevServices } from './services/createDevServices';
import { createDevSwitches } from './services/devSwitches';
import { APP_SCHEME, PROJECT_ID } from './stack/constants';
import { createTestToken } from './stack/testToken';

const MIN_DESKTOP_WIDTH = 800;

function startApp() {
  holdSplashScreen();
  const switches = createDevSwitches();
  const services = createDevServices({
    projectId: PROJECT_ID,
    appScheme: APP_SCHEME,
    host,
    ports,
    publicOrigin,
    switches,
  });
  globalThis.devTools = {
    signInAs: (userId) => services.auth.signInWithCustomToken(createTestToken(userId)),
    signOut: () => services.auth.signOut(),
    getSwitches: () => ({ ...switches.getState(), fontScale: PixelRatio.getFontScale() }),
    setOffline: (isOffline) => switches.setState({ isOffline }),
    setMobileData: (isOnMobileData) => switches.setState({ isOnMobileData }),
    setFontScale,
  };
  registerRootComponent(() => createElement(DevApp, { services }));
}

function startBrowserPreview() {
  // The single sign-on popup only hands its result to the window that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;
  if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
    registerRootComponent(DesktopPreview);
    return;
  }
  reportFontScaleInDimensions();
  enableTextAreaGrowth();
  keepCoveredScreenLayout();
  startApp();
}

if (Platform.OS === 'web') startBrowserPreview();
else startApp();
