import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '@lanyard/app/src/AppProviders';

import { prepareServices, type SessionOptions } from './prepareServices';

/** React Navigation supplies the props, whatever route they are typed for. */
type ScreenComponent = ComponentType<never>;

interface ScreenOptions extends SessionOptions {
  params?: object;
  routeName?: string;
  /** Further routes that really render, by name. */
  screens?: Record<string, ScreenComponent>;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/**
 * Renders one screen inside the app's providers, above an empty route named `Previous`. It resolves
 * once the session has loaded. Navigation to a route that is not in `screens` leaves the screen in
 * place and is appended to `requestedRoutes` as `{ name, params }`.
 */
export async function renderScreen(component: ScreenComponent, options: ScreenOptions = {}) {
  const { params, routeName = 'Screen', screens } = options;
  const services = prepareServices(options);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const requestedRoutes: object[] = [];
  const components = { Previous: PreviousScreen, ...screens, [routeName]: component };

  const navigator = (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Previous' }, { name: routeName, params }] }}
      onUnhandledAction={({ payload = {} }) => requestedRoutes.push(payload)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.entries(components).map(([name, routeComponent]) => (
          <Stack.Screen key={name} name={name} component={routeComponent as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );

  const { unmountAsync } = await renderAsync(
    <AppProviders services={services} signedOut={services.auth.getUserId() === null ? navigator : null}>
      {navigator}
    </AppProviders>,
  );
  await waitFor(() => {
    if (!navigation.isReady()) throw new Error('The session did not load; check documents and network');
  });
  return { services, navigation, requestedRoutes, unmountAsync };
}
