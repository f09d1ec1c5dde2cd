import { z } from 'zod';
import { emailSchema, idSchema, languageCodeSchema, normaliseLine } from '../fields';
import { signInResponseSchema } from './auth';
import { defineCallable } from './callable';

const TIMEOUT_MS = 30_000;

const organisationSchema = z.object({ orgId: idSchema });

/** Accepts a pasted email address or web address too. */
const domainSchema = z
  .string()
  .max(300, 'sso.validation.domain')
  .overwrite((text) =>
    normaliseLine(text)
      .toLowerCase()
      .replace(/^(.*@|https?:\/\/(www\.)?)|[./]+$/g, ''),
  )
  .regex(/^(?:[a-z0-9-]{1,63}\.)+[a-z][a-z0-9-]{1,62}$/, 'sso.validation.domain');

export const ssoFieldsSchema = z.object({
  domain: domainSchema,
  /** Accepts the address of the discovery document too. */
  issuer: z
    .string()
    .max(500, 'sso.validation.issuer')
    .overwrite((text) => text.trim().replace(/\/\.well-known\/openid-configuration$/, ''))
    .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, 'sso.validation.issuer'),
  clientId: z.string().trim().min(1, 'sso.validation.clientId').max(300, 'sso.validation.clientId'),
  /** Empty for a public client, or to keep the stored secret of an unchanged issuer and client. */
  clientSecret: z.string().trim().max(1000, 'sso.validation.clientSecret'),
});

const ssoSettingsSchema = z.object({
  domain: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  hasClientSecret: z.boolean(),
  isVerified: z.boolean(),
  /** The DNS TXT record that proves control of `domain`. */
  dnsRecord: z.object({ name: z.string(), value: z.string() }),
});

export type SsoSettings = z.infer<typeof ssoSettingsSchema>;

export const getSsoSettings = defineCallable({
  name: 'getSsoSettings',
  request: organisationSchema,
  response: z.object({ settings: ssoSettingsSchema.nullable() }),
});

export const saveSsoSettings = defineCallable({
  name: 'saveSsoSettings',
  request: ssoFieldsSchema.extend(organisationSchema.shape),
  response: z.object({}),
  errorCodes: ['issuer-unreachable'],
  timeoutMs: TIMEOUT_MS,
});

export const verifySsoDomain = defineCallable({
  name: 'verifySsoDomain',
  request: organisationSchema,
  response: z.object({}),
  errorCodes: ['dns-record-missing', 'domain-taken'],
  timeoutMs: TIMEOUT_MS,
});

export const removeSsoSettings = defineCallable({
  name: 'removeSsoSettings',
  request: organisationSchema,
  response: z.object({}),
});

export const startSsoSignIn = defineCallable({
  name: 'startSsoSignIn',
  request: z.object({ email: emailSchema }),
  response: z.object({
    requestToken: z.string(),
    authorizationEndpoint: z.string(),
    clientId: z.string(),
    nonce: z.string(),
  }),
  errorCodes: ['sso-not-configured'],
});

export const finishSsoSignIn = defineCallable({
  name: 'finishSsoSignIn',
  request: z.object({
    requestToken: z.string().min(1).max(200),
    /** The address that the provider redirected to, with its `code` and `state`. */
    callbackUrl: z.url().max(8000),
    state: z.string().min(1).max(200),
    codeVerifier: z.string().min(43).max(128),
    language: languageCodeSchema,
  }),
  response: z.discriminatedUnion('type', [
    signInResponseSchema.extend({ type: z.literal('signedIn') }),
    /** The person must enter the code that was just mailed to `email`, through `redeemSignInCode`. */
    z.object({ type: z.literal('codeRequired'), email: z.string(), requestToken: z.string() }),
  ]),
  errorCodes: ['sign-in-expired', 'sso-refused', 'sso-outside-domain'],
});
