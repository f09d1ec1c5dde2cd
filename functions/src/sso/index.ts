import type { Feature } from '../core/feature';
import {
  getSsoSettingsHandler,
  removeSsoSettingsHandler,
  saveSsoSettingsHandler,
  verifySsoDomainHandler,
} from './settingsHandlers';
import { finishSsoSignInHandler, startSsoSignInHandler } from './signInHandlers';

export const ssoFeature: Feature = {
  callables: [
    getSsoSettingsHandler,
    saveSsoSettingsHandler,
    verifySsoDomainHandler,
    removeSsoSettingsHandler,
    startSsoSignInHandler,
    finishSsoSignInHandler,
  ],
};
