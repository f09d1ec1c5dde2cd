import { createHash, randomBytes } from 'node:crypto';
import { startSsoSignIn } from '@lanyard/domain/api/sso';

import type { CallAs } from '../../stack/callFunction';

/** Follows the provider's redirects as a browser does, and resolves with the address that leaves it. */
async function logInAtProvider(authorizationUrl: string, email: string): Promise<string> {
  const { origin } = new URL(authorizationUrl);
  const cookiesByName = new Map<string, string>();
  let url = authorizationUrl;
  while (url.startsWith(origin)) {
    const login = url.includes('/interaction/') && { method: 'POST', body: new URLSearchParams({ email }) };
    const response = await fetch(url, {
      ...login,
      redirect: 'manual',
      headers: { cookie: [...cookiesByName.values()].join('; ') },
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookiesByName.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    }
    url = new URL(response.headers.get('location')!, origin).href;
  }
  return url;
}

/** Does the phone's and the browser's part of a single sign-on, and returns the request for `finishSsoSignIn`. */
export async function authoriseSso(
  callAs: CallAs,
  email: string,
  { providerEmail = email, parameters = {} } = {},
) {
  const start = await callAs(null, startSsoSignIn, { email });
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: start.clientId,
    redirect_uri: 'lanyard://sso',
    response_type: 'code',
    scope: 'openid email',
    state: 'state1',
    nonce: start.nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...parameters,
  });
  const callbackUrl = await logInAtProvider(`${start.authorizationEndpoint}?${query}`, providerEmail);
  return { requestToken: start.requestToken, callbackUrl, state: 'state1', codeVerifier, language: 'en' };
}
