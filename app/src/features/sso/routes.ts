import type { SsoSettings } from '@lanyard/domain/api/sso';
import type { Screens } from '../../navigation/types';
import { EditSsoSettingsScreen } from './EditSsoSettingsScreen';
import { SsoSettingsScreen } from './SsoSettingsScreen';

export type SsoRoutes = {
  SsoSettings: undefined;
  EditSsoSettings: { settings: SsoSettings };
};

export const ssoScreens: Screens<SsoRoutes> = {
  SsoSettings: () => SsoSettingsScreen,
  EditSsoSettings: () => EditSsoSettingsScreen,
};
