import { ApiError, type ResponseOf } from '@lanyard/domain/api/callable';
import { finishSsoSignIn, startSsoSignIn } from '@lanyard/domain/api/sso';
import { AuthRequest, Prompt } from 'expo-auth-session';
import type { Services } from '../../services/Services';
import { getRedirectUri } from './getRedirectUri';

/** Runs the authorization code flow with PKCE. Resolves with null when the person closes the browser. */
export async function runSsoSignIn(
  { api, settings }: Services,
  email: string,
  language: string,
): Promise<ResponseOf<typeof finishSsoSignIn> | null> {
  const { requestToken, authorizationEndpoint, clientId, nonce } = await api.call(startSsoSignIn, { email });
  const request = new AuthRequest({
    clientId,
    redirectUri: getRedirectUri(settings.appScheme),
    scopes: ['openid', 'email'],
    usePKCE: true,
    // Phones are shared on site, so the previous person's browser session must not sign the next one in.
    prompt: Prompt.Login,
    extraParams: { nonce, login_hint: email },
  });

  // On iOS an ephemeral session leaves no provider cookie in Safari, and needs no system consent alert.
  const result = await request.promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true });
  if (result.type === 'error') throw new ApiError('sso-refused', `provider answered "${result.error?.code}"`);
  if (result.type !== 'success') return null;

  const { state, codeVerifier = '' } = request;
  return api.call(finishSsoSignIn, { requestToken, callbackUrl: result.url, state, codeVerifier, language });
}
