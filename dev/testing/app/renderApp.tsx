import { renderAsync } from '@testing-library/react-native';

import { App } from '@lanyard/app/src/App';

import { prepareServices, type SessionOptions } from './prepareServices';

/** Renders the whole app. It loads every feature, so prefer `renderScreen`. */
export async function renderApp(options: SessionOptions = {}) {
  const services = prepareServices(options);
  const { unmountAsync } = await renderAsync(<App services={services} />);
  return { services, unmountAsync };
}
