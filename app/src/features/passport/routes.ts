import type { PassportShare } from '@lanyard/domain/entities/passportShare';
import type { Screens } from '../../navigation/types';
import { PassportEntryScreen } from './PassportEntryScreen';
import { PassportLinkScreen } from './share/PassportLinkScreen';
import { PassportLinksScreen } from './share/PassportLinksScreen';
import { SharePassportScreen } from './share/SharePassportScreen';
import { VerifyPassportScreen } from './verify/VerifyPassportScreen';

export type PassportRoutes = {
  PassportEntry: { completionId: string };
  SharePassport: undefined;
  /** Takes the whole share, because a new one may not be in the saved list yet. */
  PassportLink: { share: PassportShare };
  PassportLinks: undefined;
  VerifyPassport: { token: string };
};

export const passportScreens: Screens<PassportRoutes> = {
  PassportEntry: () => PassportEntryScreen,
  SharePassport: () => SharePassportScreen,
  PassportLink: () => PassportLinkScreen,
  PassportLinks: () => PassportLinksScreen,
  VerifyPassport: () => VerifyPassportScreen,
};
