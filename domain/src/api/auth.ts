import { z } from 'zod';
import { emailSchema, languageCodeSchema } from '../fields';
import { normaliseCode } from '../siteCode';
import { defineCallable } from './callable';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_EXPIRY_MINUTES = 15;

const tokenSchema = z.string().min(1).max(200);

export const signInCodeSchema = z
  .string()
  .max(100, 'auth.codeLength')
  .overwrite(normaliseCode)
  .length(SIGN_IN_CODE_LENGTH, 'auth.codeLength');

export const signInResponseSchema = z.object({ customToken: z.string() });

/** `requestToken` stays on the requesting device, and the emailed code works only with it. */
export const requestMagicLink = defineCallable({
  name: 'requestMagicLink',
  request: z.object({ email: emailSchema, language: languageCodeSchema }),
  response: z.object({ requestToken: z.string() }),
});

export const redeemMagicLink = defineCallable({
  name: 'redeemMagicLink',
  request: z.object({ token: tokenSchema }),
  response: signInResponseSchema,
  errorCodes: ['sign-in-expired'],
});

export const redeemSignInCode = defineCallable({
  name: 'redeemSignInCode',
  request: z.object({ requestToken: tokenSchema, code: signInCodeSchema }),
  response: signInResponseSchema,
  errorCodes: ['sign-in-expired', 'code-incorrect', 'code-locked'],
});
