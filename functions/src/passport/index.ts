import { LINK_PATHS } from '@lanyard/domain/links';
import { Router } from 'express';
import type { Context } from '../core/context';
import type { Feature } from '../core/feature';
import { sendPage } from '../pages/sendPage';
import { checkPassportHandler } from './checkPassport';
import { createCertificateHandler } from './createCertificate';
import { createPassportShareHandler, revokePassportShareHandler } from './shares';
import { createVerificationPage, INACTIVE_LINK_PAGE } from './verificationPage';
import { findVerification, verifyPassportHandler } from './verifyPassport';

function createVerificationRouter(context: Context): Router {
  return Router().get(`${LINK_PATHS.verify}/:token`, async (request, response) => {
    const verification = await findVerification(context, request.params.token);
    sendPage(response, verification ? createVerificationPage(verification) : INACTIVE_LINK_PAGE);
  });
}

export const passportFeature: Feature = {
  callables: [
    checkPassportHandler,
    createPassportShareHandler,
    revokePassportShareHandler,
    verifyPassportHandler,
    createCertificateHandler,
  ],
  createRouter: createVerificationRouter,
};
