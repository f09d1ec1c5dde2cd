import {
  createFirebaseFixture,
  createResponder,
  expireIdToken,
  failRequest,
  stallRequest,
  USER_ID,
} from '../testing/createFirebaseFixture';
import type { Auth } from './Auth';

jest.useFakeTimers();

function waitForFirstUserId(auth: Auth) {
  return new Promise((resolve) => auth.subscribe(resolve));
}

it('reports no user on the first launch', async () => {
  const { auth } = await createFirebaseFixture().startApp();

  expect(await waitForFirstUserId(auth)).toBeNull();
});

it('reports the stored user while the connection is stalled', async () => {
  const fixture = createFirebaseFixture();
  await fixture.startSignedInApp();
  fixture.responders.lookup = stallRequest;

  const { auth } = await fixture.startApp();

  expect(await waitForFirstUserId(auth)).toBe(USER_ID);
});

it('stays signed in offline with an expired token', async () => {
  const fixture = createFirebaseFixture();
  await fixture.startSignedInApp();
  expireIdToken();
  fixture.responders.token = failRequest;

  const { auth } = await fixture.startApp();
  await jest.runAllTimersAsync();

  expect(auth.getUserId()).toBe(USER_ID);
});

it('stays signed in when storage is full', async () => {
  const fixture = createFirebaseFixture();
  await fixture.startSignedInApp();
  fixture.storage.capacity = 0;

  const { auth } = await fixture.startApp();
  await jest.runAllTimersAsync();

  expect(auth.getUserId()).toBe(USER_ID);
});

it('signs out when the account has been deleted', async () => {
  const fixture = createFirebaseFixture();
  await fixture.startSignedInApp();
  fixture.responders.lookup = createResponder({ error: { message: 'USER_NOT_FOUND' } }, 400);

  const { auth } = await fixture.startApp();
  await jest.runAllTimersAsync();

  expect(auth.getUserId()).toBeNull();
});

it('stays signed out after a restart', async () => {
  const fixture = createFirebaseFixture();
  await (await fixture.startSignedInApp()).auth.signOut();

  const { auth } = await fixture.startApp();

  expect(await waitForFirstUserId(auth)).toBeNull();
});
