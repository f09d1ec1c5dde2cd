import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';
import type { RequestInit as UndiciRequestInit } from 'undici';

const MAX_RESPONSE_SIZE_BYTES = 1024 * 1024;

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

/** Checks the addresses that the socket will use, so a second DNS answer cannot differ from the checked one. */
const lookUpPublicAddress: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error, result, family);
    const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
    const refusal = addresses.every(isPublicAddress)
      ? null
      : new Error(`hostname "${hostname}" is not public`);
    callback(refusal, result, family);
  });
};

/** Fetches an address that a user supplied: https only, to a public host name, with no redirects. */
export async function fetchPublicUrl(input: string | URL | Request, init?: RequestInit): Promise<Response> {
  const url = new URL(input instanceof Request ? input.url : input);
  if (url.protocol !== 'https:') throw new Error(`protocol "${url.protocol}" is not https`);
  // An IP address needs no lookup, so it would bypass the check.
  if (ipaddr.isValid(url.hostname.replace(/^\[|\]$/g, '')))
    throw new Error(`hostname "${url.hostname}" is not a name`);

  const { Agent, fetch } = await import('undici');
  const dispatcher = new Agent({
    connect: { lookup: lookUpPublicAddress },
    maxResponseSize: MAX_RESPONSE_SIZE_BYTES,
  });
  try {
    const response = await fetch(url, { ...(init as UndiciRequestInit), dispatcher, redirect: 'error' });
    return new Response(await response.arrayBuffer(), {
      status: response.status,
      headers: [...response.headers],
    });
  } finally {
    await dispatcher.destroy();
  }
}
