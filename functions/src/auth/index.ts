import type { Feature } from '../core/feature';
import { redeemMagicLinkHandler, redeemSignInCodeHandler } from './redeemSignIn';
import { requestMagicLinkHandler } from './requestMagicLink';

export const authFeature: Feature = {
  callables: [requestMagicLinkHandler, redeemMagicLinkHandler, redeemSignInCodeHandler],
};
