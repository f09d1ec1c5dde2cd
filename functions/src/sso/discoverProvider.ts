import type { Configuration, CustomFetch } from 'openid-client';
import type { Context } from '../core/context';
import type { SsoConnection } from './ssoConnections';

const PROVIDER_TIMEOUT_SECONDS = 6;

/** Reads the provider's metadata. Every later request of the configuration also goes through `fetchPublicUrl`. */
export async function discoverProvider(
  context: Context,
  { issuer, clientId, clientSecret }: Pick<SsoConnection, 'issuer' | 'clientId' | 'clientSecret'>,
): Promise<{ configuration: Configuration; authorizationEndpoint: string }> {
  const client = await import('openid-client');
  const issuerUrl = new URL(issuer);
  const configuration = await client.discovery(issuerUrl, clientId, clientSecret ?? undefined, undefined, {
    [client.customFetch]: context.fetchPublicUrl as CustomFetch,
    // `fetchPublicUrl` decides which addresses are allowed, so the library's own https check is off.
    execute: [client.allowInsecureRequests, client.enableNonRepudiationChecks],
    timeout: PROVIDER_TIMEOUT_SECONDS,
  });

  // The phone opens this address, so `fetchPublicUrl` never sees it.
  const authorizationEndpoint = configuration.serverMetadata().authorization_endpoint;
  if (!authorizationEndpoint?.startsWith(`${issuerUrl.protocol}//`)) {
    throw new Error(`authorization_endpoint of issuer "${issuer}" does not use ${issuerUrl.protocol}`);
  }
  return { configuration, authorizationEndpoint };
}
