import type { Screens } from '../../navigation/types';
import { VerifyPassportScreen } from './VerifyPassportScreen';

export type PassportRoutes = {
  VerifyPassport: { token: string };
};

export const passportScreens: Screens<PassportRoutes> = {
  VerifyPassport: VerifyPassportScreen,
};
