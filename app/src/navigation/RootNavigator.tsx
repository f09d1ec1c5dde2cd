import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { useLanguage } from '../i18n/useLanguage';
import { useSession } from '../session/SessionContext';
import { navigationTheme } from '../theme/navigationTheme';
import { useReducedMotion } from '../theme/useReducedMotion';
import { AdminTabs } from './AdminTabs';
import { FEATURE_SCREENS } from './featureScreens';
import type { RootStackParamList } from './types';
import { useLinkNavigation } from './useLinkNavigation';
import { WorkerTabs } from './WorkerTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const featureScreens = Object.entries(FEATURE_SCREENS) as [keyof RootStackParamList, () => ComponentType][];

/** `WorkspaceScope` mounts it anew for each workspace, so no screen outlives its organisation. */
export function RootNavigator() {
  const { workspace } = useSession();
  const { direction } = useLanguage();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useLinkNavigation(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      direction={direction}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {workspace.type === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {workspace.type === 'worker' && (
          <Stack.Screen
            name="WorkerTabs"
            component={WorkerTabs}
            initialParams={{ screen: workspace.initialTab ?? 'MyTraining' }}
          />
        )}
        {workspace.type === 'admin' && (
          <Stack.Screen
            name="AdminTabs"
            component={AdminTabs}
            initialParams={{ screen: workspace.initialTab ?? 'Dashboard' }}
          />
        )}
        {featureScreens.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
