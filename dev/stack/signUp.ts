import { redeemMagicLink, requestMagicLink } from '@lanyard/domain/api/auth';

import type { Inbox } from '../servers/mail/startMailServer';
import type { CallAs } from './callFunction';

/** Signs `email` in by the emailed link, as a person does, which creates the account. */
export async function signUp(callAs: CallAs, inbox: Inbox, email: string) {
  await callAs(null, requestMagicLink, { email, language: 'en' });
  const link = inbox.listMessages(email)[0]?.links[0];
  if (!link)
    throw new Error(`The local inbox received no sign-in link for "${email}". Is SMTP_URL overridden?`);

  const { customToken } = await callAs(null, redeemMagicLink, { token: new URL(link).hash.slice(1) });
  const [, encodedClaims = ''] = customToken.split('.');
  const { uid }: { uid: string } = JSON.parse(Buffer.from(encodedClaims, 'base64url').toString());
  return { userId: uid, customToken };
}
