import { SIGN_IN_CODE_LENGTH, SIGN_IN_EXPIRY_MINUTES } from '@lanyard/domain/api/auth';
import { HOUR_MS, MINUTE_MS } from '@lanyard/domain/dates';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashText } from '@lanyard/domain/hash';
import { createSignInLink } from '@lanyard/domain/links';
import type { Context } from '../core/context';
import { createCode, createToken } from '../core/random';
import { consumeRateLimit, refundRateLimit } from '../core/rateLimit';
import { getTranslator, resolveLanguage } from '../locales/translate';
import { sendMail } from '../mail/sendMail';
import { getSignInRequests, type SignInRequest } from './signInRequests';

const SIGN_IN_MAIL_LIMIT = { name: 'signInMail', maxCount: 10, windowMs: HOUR_MS };

/** Opens a sign-in request and resolves with its request token. Needs the secret `SMTP_URL`. */
export async function sendSignInMail(
  context: Context,
  { email, language, ssoIdentityId }: Pick<SignInRequest, 'email' | 'language' | 'ssoIdentityId'>,
): Promise<string> {
  await consumeRateLimit(context, SIGN_IN_MAIL_LIMIT, email);

  const requestToken = createToken();
  const linkToken = createToken();
  const code = createCode(SIGN_IN_CODE_LENGTH);
  const expiresAt = new Date(context.getNow().getTime() + SIGN_IN_EXPIRY_MINUTES * MINUTE_MS);
  const id = hashText(requestToken);
  await getSignInRequests(context)
    .doc(id)
    .create({
      id,
      schemaVersion: SCHEMA_VERSION,
      email,
      language,
      ssoIdentityId,
      linkTokenHash: hashText(linkToken),
      codeHash: hashText(requestToken + code),
      expiresAt: expiresAt.toISOString(),
      deleteAt: expiresAt,
    });

  const translate = getTranslator(language);
  await sendMail(context, {
    to: email,
    language: resolveLanguage(language),
    subject: translate('signIn.subject'),
    paragraphs: [translate('signIn.body')],
    action: {
      label: translate('signIn.action'),
      url: createSignInLink(context.settings.publicOrigin, linkToken),
    },
    code: { label: translate('signIn.codeLabel'), value: `${code.slice(0, 4)} ${code.slice(4)}` },
    footer: translate('signIn.footer'),
  }).catch(async (error: unknown) => {
    await refundRateLimit(context, SIGN_IN_MAIL_LIMIT, email);
    throw error;
  });
  return requestToken;
}
