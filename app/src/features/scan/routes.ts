import type { Screens } from '../../navigation/types';
import { JoinSiteScreen } from './JoinSiteScreen';

export type ScanRoutes = {
  JoinSite: { code: string };
};

export const scanScreens: Screens<ScanRoutes> = {
  JoinSite: () => JoinSiteScreen,
};
