import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { html } from '@lanyard/functions/src/core/html';
import express from 'express';
import type Provider from 'oidc-provider';

import { startHttpServer, type ListenOptions } from '../localServer';
import { LOCAL_CLIENT } from './localClient';

function renderLoginPage(email: string): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Local identity provider</title>
      <form method="post" style="display:grid;gap:12px;max-width:320px;margin:48px auto;font:16px sans-serif">
        <h1>Local identity provider</h1>
        <label>Email <input name="email" value="${email}" /></label>
        <button>Continue</button>
      </form>
    </html>`.markup;
}

/** Every address can sign in. One that starts with `unverified` gets `email_verified: false`. */
async function createProvider(issuer: string): Promise<Provider> {
  const { default: Provider } = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: LOCAL_CLIENT.clientId,
        client_secret: LOCAL_CLIENT.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [issuer],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    renderError: (context, output) => {
      context.body = output;
    },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }),
    }),
  });
  // The redirect address differs between the browser preview, each port base and a phone.
  provider.Client.prototype.redirectUriAllowed = () => true;
  return provider;
}

/** Starts an OpenID Connect provider. It is built on the first request, because most runs never use it. */
export async function startIdentityProvider(options: ListenOptions) {
  const app = express();
  const server = await startHttpServer(options, app);
  let providerPromise: Promise<Provider> | undefined;
  const getProvider = () => (providerPromise ??= createProvider(server.url));

  app.get('/interaction/:id', async (request, response) => {
    const { params } = await (await getProvider()).interactionDetails(request, response);
    response.send(renderLoginPage(String(params.login_hint ?? '')));
  });
  app.post('/interaction/:id', express.urlencoded(), async (request, response) => {
    const provider = await getProvider();
    const accountId = String(request.body.email);
    const grant = new provider.Grant({ accountId, clientId: LOCAL_CLIENT.clientId });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(async (request, response) => (await getProvider()).callback()(request, response));

  return { ...server, client: LOCAL_CLIENT };
}
