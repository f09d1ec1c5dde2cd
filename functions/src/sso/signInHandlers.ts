import { SIGN_IN_EXPIRY_MINUTES } from '@lanyard/domain/api/auth';
import { ApiError, type ParsedRequestOf } from '@lanyard/domain/api/callable';
import { finishSsoSignIn, startSsoSignIn } from '@lanyard/domain/api/sso';
import { HOUR_MS, MINUTE_MS } from '@lanyard/domain/dates';
import type { User } from '@lanyard/domain/entities/user';
import { emailSchema, getEmailDomain, SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashText } from '@lanyard/domain/hash';
import { createSession, createUser, findUserByEmail } from '../auth/accounts';
import { sendSignInMail } from '../auth/sendSignInMail';
import { consumeRequest } from '../auth/singleUseRequests';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { findDocument } from '../core/documents';
import { createRefusal, definePublicHandler } from '../core/feature';
import { createToken } from '../core/random';
import { consumeRateLimit } from '../core/rateLimit';
import { discoverProvider } from './discoverProvider';
import { findVerifiedConnection, type SsoConnection } from './ssoConnections';
import { getSsoIdentities, getSsoIdentityId, linkSsoIdentity } from './ssoIdentities';

const SSO_START_LIMIT = { name: 'ssoStart', maxCount: 20, windowMs: HOUR_MS };

/** The id is the hash of the request token. */
interface SsoRequest {
  schemaVersion: number;
  domain: string;
  nonce: string;
  expiresAt: string;
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

function getSsoRequest(context: Context, requestToken: string) {
  return getCollection<SsoRequest>(context.firestore, 'ssoRequests').doc(hashText(requestToken));
}

export const startSsoSignInHandler = definePublicHandler(startSsoSignIn, async ({ email }, context) => {
  const domain = getEmailDomain(email);
  const connection = await findVerifiedConnection(context, domain);
  if (!connection)
    throw createRefusal(startSsoSignIn, 'sso-not-configured', `domain "${domain}" has no provider`);

  await consumeRateLimit(context, SSO_START_LIMIT, email);
  const { authorizationEndpoint } = await discoverProvider(context, connection).catch(() => {
    throw new ApiError('unavailable', `issuer "${connection.issuer}" did not answer`);
  });
  const requestToken = createToken();
  const nonce = createToken();
  const deleteAt = new Date(context.getNow().getTime() + SIGN_IN_EXPIRY_MINUTES * MINUTE_MS);
  await getSsoRequest(context, requestToken).create({
    schemaVersion: SCHEMA_VERSION,
    domain,
    nonce,
    expiresAt: deleteAt.toISOString(),
    deleteAt,
  });
  return { requestToken, authorizationEndpoint, clientId: connection.clientId, nonce };
});

/** openid-client checks the ID token's signature, issuer, audience, expiry and nonce. */
async function exchangeCode(
  context: Context,
  connection: SsoConnection,
  request: ParsedRequestOf<typeof finishSsoSignIn>,
  nonce: string,
) {
  const { authorizationCodeGrant, fetchUserInfo } = await import('openid-client');
  const { configuration } = await discoverProvider(context, connection);
  const tokens = await authorizationCodeGrant(configuration, new URL(request.callbackUrl), {
    pkceCodeVerifier: request.codeVerifier,
    expectedState: request.state,
    expectedNonce: nonce,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('token response has no ID token');

  // In the code flow a provider may put the address in the UserInfo response only.
  const profile = claims.email ? claims : await fetchUserInfo(configuration, tokens.access_token, claims.sub);
  return {
    identityId: getSsoIdentityId(connection.id, claims.iss, claims.sub),
    email: emailSchema.parse(profile.email),
    isEmailVerified: profile.email_verified === true,
  };
}

async function findLinkedUser(context: Context, identityId: string): Promise<User | undefined> {
  const identity = await findDocument(getSsoIdentities(context).doc(identityId));
  return identity && findDocument(context.collections.users.doc(identity.userId));
}

export const finishSsoSignInHandler = definePublicHandler(
  finishSsoSignIn,
  async (request, context) => {
    const { domain, nonce } = await consumeRequest(context, getSsoRequest(context, request.requestToken));
    const connection = await findVerifiedConnection(context, domain);
    if (!connection)
      throw createRefusal(finishSsoSignIn, 'sso-refused', `domain "${domain}" has no provider`);

    const { identityId, email, isEmailVerified } = await exchangeCode(
      context,
      connection,
      request,
      nonce,
    ).catch(() => {
      throw createRefusal(
        finishSsoSignIn,
        'sso-refused',
        `issuer "${connection.issuer}" gave no valid identity`,
      );
    });
    const linkedUser = await findLinkedUser(context, identityId);
    if (getEmailDomain(linkedUser?.email ?? email) !== domain) {
      throw createRefusal(finishSsoSignIn, 'sso-outside-domain', `account is outside domain "${domain}"`, {
        domain,
      });
    }
    if (linkedUser) return { type: 'signedIn' as const, ...(await createSession(context, linkedUser)) };

    const { language } = request;
    if (!isEmailVerified || (await findUserByEmail(context, email))) {
      const requestToken = await sendSignInMail(context, { email, language, ssoIdentityId: identityId });
      return { type: 'codeRequired' as const, email, requestToken };
    }
    const user = await createUser(context, email, language);
    await linkSsoIdentity(context, identityId, user.id);
    return { type: 'signedIn' as const, ...(await createSession(context, user)) };
  },
  { secrets: ['SMTP_URL'] },
);
