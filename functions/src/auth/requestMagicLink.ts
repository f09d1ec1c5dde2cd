import { requestMagicLink } from '@lanyard/domain/api/auth';
import { definePublicHandler } from '../core/feature';
import { sendSignInMail } from './sendSignInMail';

// It never reads `users`, so the response is the same for known and unknown addresses.
export const requestMagicLinkHandler = definePublicHandler(
  requestMagicLink,
  async (request, context) => ({
    requestToken: await sendSignInMail(context, { ...request, ssoIdentityId: null }),
  }),
  { secrets: ['SMTP_URL'] },
);
