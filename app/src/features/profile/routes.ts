import type { Screens } from '../../navigation/types';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './deletion/DeleteAccountScreen';
import { EditNameScreen } from './EditNameScreen';
import { PrivacyScreen } from './PrivacyScreen';

export type ProfileRoutes = {
  Account: undefined;
  EditName: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {
  Account: () => AccountScreen,
  EditName: () => EditNameScreen,
  Privacy: () => PrivacyScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
