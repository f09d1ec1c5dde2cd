import {
  ApiError,
  FUNCTIONS_REGION,
  type Callable,
  type RequestOf,
  type ResponseOf,
} from '@lanyard/domain/api/callable';

import { LOOPBACK_HOST, PROJECT_ID } from './constants';
import type { Ports } from './derivePorts';
import { createTestToken } from './testToken';

export type CallAs = <C extends Callable>(
  userId: string | null,
  callable: C,
  request: RequestOf<C>,
) => Promise<ResponseOf<C>>;

async function postJson(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in at the Auth emulator, which creates the account when it does not exist. */
export async function fetchIdToken(
  authPort: number,
  customToken: string,
  host = LOOPBACK_HOST,
): Promise<string> {
  const url = `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;
  const { idToken } = await postJson(url, { token: customToken, returnSecureToken: true });
  return idToken;
}

/** Returns a function that calls a callable over HTTP on behalf of a given user, and rejects with an `ApiError`. */
export function createHttpCaller(ports: Pick<Ports, 'auth' | 'functions'>, host = LOOPBACK_HOST): CallAs {
  return createTokenCaller(`http://${host}:${ports.functions}`, (userId) =>
    fetchIdToken(ports.auth, createTestToken(userId), host),
  );
}

export function createTokenCaller(origin: string, getIdToken: (userId: string) => Promise<string>): CallAs {
  return async (userId, callable, request) => {
    const idToken = userId && (await getIdToken(userId));
    const { result, error } = await postJson(
      `${origin}/${PROJECT_ID}/${FUNCTIONS_REGION}/${callable.name}`,
      { data: request },
      idToken ? { Authorization: `Bearer ${idToken}` } : {},
    );
    if (error)
      throw new ApiError(error.details?.code ?? 'internal', error.message, error.details?.parameters);
    return result;
  };
}
