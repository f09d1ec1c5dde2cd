import type { Screens } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';

export type ProfileRoutes = {
  Account: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {
  Account: AccountScreen,
};
