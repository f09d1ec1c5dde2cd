import { redeemMagicLink, redeemSignInCode } from '@lanyard/domain/api/auth';
import { hasErrorCode } from '@lanyard/domain/api/callable';
import { DAY_MS } from '@lanyard/domain/dates';
import type { User } from '@lanyard/domain/entities/user';
import { hashText } from '@lanyard/domain/hash';
import type { Context } from '../core/context';
import { findDocument, listDocuments } from '../core/documents';
import { createRefusal, definePublicHandler } from '../core/feature';
import { checkRateLimit } from '../core/rateLimit';
import { linkSsoIdentity } from '../sso/ssoIdentities';
import { createSession, createUser, findUserByEmail } from './accounts';
import { assertOpen, consumeRequest } from './singleUseRequests';
import { getSignInRequests, type SignInRequest } from './signInRequests';

const WRONG_CODE_LIMIT = { name: 'wrongSignInCode', maxCount: 20, windowMs: DAY_MS };

async function getAccount(context: Context, { email, language }: SignInRequest): Promise<User> {
  return (await findUserByEmail(context, email)) ?? createUser(context, email, language);
}

/** Resolves with null after counting a wrong code. The request then stays open, so its link still works. */
function consumeCode(context: Context, requestToken: string, code: string): Promise<SignInRequest | null> {
  const reference = getSignInRequests(context).doc(hashText(requestToken));

  return context.firestore.runTransaction(async (transaction) => {
    const request = await findDocument(reference, transaction);
    assertOpen(context, request);
    const countWrongCode = await checkRateLimit(context, transaction, WRONG_CODE_LIMIT, request.email).catch(
      (error: unknown) => {
        if (!hasErrorCode(error, 'rate-limited')) throw error;
        throw createRefusal(redeemSignInCode, 'code-locked', error.message);
      },
    );

    if (hashText(requestToken + code) !== request.codeHash) {
      countWrongCode();
      return null;
    }
    transaction.delete(reference);
    return request;
  });
}

export const redeemMagicLinkHandler = definePublicHandler(redeemMagicLink, async ({ token }, context) => {
  const requests = getSignInRequests(context);
  const [match] = await listDocuments(requests.where('linkTokenHash', '==', hashText(token)).limit(1));
  assertOpen(context, match);
  const request = await consumeRequest(context, requests.doc(match.id));
  return createSession(context, await getAccount(context, request));
});

export const redeemSignInCodeHandler = definePublicHandler(
  redeemSignInCode,
  async ({ requestToken, code }, context) => {
    const request = await consumeCode(context, requestToken, code);
    if (!request) throw createRefusal(redeemSignInCode, 'code-incorrect', 'code does not match the request');

    const user = await getAccount(context, request);
    if (request.ssoIdentityId !== null) await linkSsoIdentity(context, request.ssoIdentityId, user.id);
    return createSession(context, user);
  },
);
