import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { redeemMagicLink, redeemSignInCode, requestMagicLink } from '@lanyard/domain/api/auth';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';

const backend = await useTestBackend();

function createEmail() {
  return `${createUniqueId('person')}@example.com`;
}

async function requestSignIn(email = createEmail(), typedEmail = email) {
  const { requestToken } = await backend.callAs(null, requestMagicLink, {
    email: typedEmail,
    language: 'vi',
  });
  const [message] = await backend.inbox.listMessages(email);
  const [link] = message.links;
  return {
    email,
    requestToken,
    token: link.split('#')[1],
    code: /^\w{4} \w{4}$/m.exec(message.text)[0],
  };
}

async function redeemLink(token) {
  const { customToken } = await backend.callAs(null, redeemMagicLink, { token });
  return decodeJwt(customToken).uid;
}

async function redeemCode(requestToken, code) {
  const { customToken } = await backend.callAs(null, redeemSignInCode, { requestToken, code });
  return decodeJwt(customToken).uid;
}

async function enterWrongCodes(requestToken, count) {
  for (let index = 0; index < count; index += 1)
    await redeemCode(requestToken, 'AAAAAAAA').catch(() => undefined);
}

describe('the link', () => {
  it('creates an account with the address and language of the request', async () => {
    const { email, token } = await requestSignIn();

    const user = await backend.collections.users.doc(await redeemLink(token)).get();

    expect(user.data()).toMatchObject({ email, preferredLanguage: 'vi', displayName: '' });
  });

  it('signs in to the existing account of an address typed with spaces and capitals', async () => {
    const user = await backend.fixtures.createUser();
    const { token } = await requestSignIn(user.email, ` ${user.email.toUpperCase()} `);

    expect(await redeemLink(token)).toBe(user.id);
  });

  it('is refused the second time', async () => {
    const { token } = await requestSignIn();
    await redeemLink(token);

    await expect(redeemLink(token)).rejects.toMatchObject({ code: 'sign-in-expired' });
  });

  it('is refused after 15 minutes', async () => {
    const { token } = await requestSignIn();
    backend.clock.advance(15 * MINUTE_MS);

    await expect(redeemLink(token)).rejects.toMatchObject({ code: 'sign-in-expired' });
  });

  it('still works after too many wrong codes', async () => {
    const user = await backend.fixtures.createUser();
    const { requestToken, token } = await requestSignIn(user.email);
    await enterWrongCodes(requestToken, 21);

    expect(await redeemLink(token)).toBe(user.id);
  });
});

describe('the code', () => {
  it('signs in when typed in lower case', async () => {
    const user = await backend.fixtures.createUser();
    const { requestToken, code } = await requestSignIn(user.email);

    expect(await redeemCode(requestToken, code.toLowerCase())).toBe(user.id);
  });

  it('is refused on another device', async () => {
    const { email, code } = await requestSignIn();
    const otherDevice = await requestSignIn(email);

    await expect(redeemCode(otherDevice.requestToken, code)).rejects.toMatchObject({
      code: 'code-incorrect',
    });
  });

  it('uses up the link too', async () => {
    const { requestToken, code, token } = await requestSignIn();
    await redeemCode(requestToken, code);

    await expect(redeemLink(token)).rejects.toMatchObject({ code: 'sign-in-expired' });
  });

  it('is locked for the address after 20 wrong tries', async () => {
    const first = await requestSignIn();
    await enterWrongCodes(first.requestToken, 20);
    const { requestToken, code } = await requestSignIn(first.email);

    await expect(redeemCode(requestToken, code)).rejects.toMatchObject({ code: 'code-locked' });
  });
});

describe('the request', () => {
  it('is stored without its token or code', async () => {
    const { email, token, requestToken, code } = await requestSignIn();

    const snapshot = await backend.firestore.collection('signInRequests').where('email', '==', email).get();

    expect(JSON.stringify(snapshot.docs[0].data())).not.toMatch(
      new RegExp([token, requestToken, code.replace(' ', '')].join('|')),
    );
  });

  it('is limited to ten an hour for an address', async () => {
    const email = createEmail();
    for (let index = 0; index < 10; index += 1) await requestSignIn(email);

    await expect(requestSignIn(email)).rejects.toMatchObject({ code: 'rate-limited' });
  });

  it('fails as unavailable when the mail server is down', async () => {
    await backend.setFault('mail', 'down');

    await expect(requestSignIn()).rejects.toMatchObject({ code: 'unavailable' });
  });
});
