import type { Screens } from '../../navigation/types';
import { SsoSettingsScreen } from './SsoSettingsScreen';

export type SsoRoutes = {
  SsoSettings: undefined;
};

export const ssoScreens: Screens<SsoRoutes> = {
  SsoSettings: () => SsoSettingsScreen,
};
