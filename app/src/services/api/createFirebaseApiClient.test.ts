import { defineCallable } from '@lanyard/domain/api/callable';
import { z } from 'zod';

import {
  createFirebaseFixture,
  createResponder,
  expireIdToken,
  failRequest,
  stallRequest,
} from '../testing/createFirebaseFixture';

jest.useFakeTimers();

const getGreeting = defineCallable({
  name: 'getGreeting',
  request: z.object({}),
  response: z.object({ greeting: z.string() }),
});

async function createClient() {
  const fixture = createFirebaseFixture();
  const { api } = await fixture.startSignedInApp();
  return { ...fixture, api };
}

it('resolves with the response', async () => {
  const { api } = await createClient();

  expect(await api.call(getGreeting, {})).toEqual({ greeting: 'Hello' });
});

it("rejects with the code and parameters of the server's refusal", async () => {
  const { api, responders } = await createClient();
  const details = { code: 'too-many-pages', parameters: { pageCount: 41 } };
  responders.getGreeting = createResponder({ error: { status: 'INVALID_ARGUMENT', details } }, 400);

  await expect(api.call(getGreeting, {})).rejects.toMatchObject(details);
});

it.each([
  ['a failed fetch', failRequest, 'network'],
  ['a server error', createResponder({ error: { status: 'INTERNAL' } }, 500), 'internal'],
  ['a function that is not deployed', createResponder({}, 404), 'internal'],
  ['a response of the wrong shape', createResponder({ result: {} }), 'internal'],
])('maps %s to a temporary error code', async (_description, responder, expectedCode) => {
  const { api, responders } = await createClient();
  responders.getGreeting = responder;

  await expect(api.call(getGreeting, {})).rejects.toMatchObject({ code: expectedCode });
});

it('times out while the token refresh is stalled', async () => {
  const { api, responders } = await createClient();
  expireIdToken();
  responders.token = stallRequest;

  const result = api.call(getGreeting, {}, { timeoutMs: 1000 }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('sends nothing when the token refresh fails', async () => {
  const { api, responders, requestedEndpoints } = await createClient();
  expireIdToken();
  responders.token = failRequest;

  await expect(api.call(getGreeting, {})).rejects.toMatchObject({ code: 'network' });
  expect(requestedEndpoints).not.toContain('getGreeting');
});

it('sends nothing when another user is signed in', async () => {
  const { api, requestedEndpoints } = await createClient();

  await expect(api.call(getGreeting, {}, { expectedUserId: 'user-2' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(requestedEndpoints).not.toContain('getGreeting');
});
