import { authoriseSso } from '@lanyard/dev/testing/backend/authoriseSso';
import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { redeemMagicLink, redeemSignInCode } from '@lanyard/domain/api/auth';
import {
  finishSsoSignIn,
  getSsoSettings,
  removeSsoSettings,
  saveSsoSettings,
  startSsoSignIn,
  verifySsoDomain,
} from '@lanyard/domain/api/sso';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';

const backend = await useTestBackend();
const { url: issuer, client } = backend.servers.identityProvider;

async function configureSso(domain = `${createUniqueId('employer')}.example`) {
  const { orgId, adminId, supervisorId } = await backend.fixtures.createOrganisation();
  const request = { orgId, domain, issuer, ...client };
  const callAsAdmin = (callable, fields = {}) => backend.callAs(adminId, callable, { ...request, ...fields });
  await callAsAdmin(saveSsoSettings);
  return { domain, supervisorId, request, callAsAdmin };
}

async function enableSso() {
  const fixture = await configureSso();
  await fixture.callAsAdmin(verifySsoDomain);
  return { ...fixture, email: `person@${fixture.domain}` };
}

async function signIn(email, options) {
  return backend.callAs(null, finishSsoSignIn, await authoriseSso(backend.callAs, email, options));
}

describe('settings', () => {
  it.each([getSsoSettings, saveSsoSettings, verifySsoDomain, removeSsoSettings])(
    '$name refuses a supervisor',
    async (callable) => {
      const { supervisorId, request } = await configureSso();

      await expect(backend.callAs(supervisorId, callable, request)).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  it('never returns the client secret', async () => {
    const { callAsAdmin } = await configureSso();

    expect(JSON.stringify(await callAsAdmin(getSsoSettings))).not.toContain(client.clientSecret);
  });

  it('drops the stored secret when the client changes', async () => {
    const { callAsAdmin } = await configureSso();

    await callAsAdmin(saveSsoSettings, { clientId: 'other', clientSecret: '' });

    expect((await callAsAdmin(getSsoSettings)).settings.hasClientSecret).toBe(false);
  });

  it('refuses an issuer with no discovery document', async () => {
    const { callAsAdmin } = await configureSso();

    await expect(callAsAdmin(saveSsoSettings, { issuer: backend.origin })).rejects.toMatchObject({
      code: 'issuer-unreachable',
    });
  });

  it('refuses to verify a domain whose TXT record holds another token', async () => {
    const { callAsAdmin } = await configureSso('employer.test');

    await expect(callAsAdmin(verifySsoDomain)).rejects.toMatchObject({ code: 'dns-record-missing' });
  });

  it('refuses a domain that another organisation has verified', async () => {
    const { callAsAdmin } = await configureSso((await enableSso()).domain);

    await expect(callAsAdmin(verifySsoDomain)).rejects.toMatchObject({ code: 'domain-taken' });
  });

  it('needs a new proof after the domain changes', async () => {
    const { callAsAdmin } = await enableSso();

    await callAsAdmin(saveSsoSettings, { domain: 'changed.test' });

    await expect(signIn('person@changed.test')).rejects.toMatchObject({ code: 'sso-not-configured' });
  });
});

describe('sign-in', () => {
  it('creates an account for a new verified address', async () => {
    const { email } = await enableSso();

    const { customToken } = await signIn(email);

    expect((await backend.collections.users.doc(decodeJwt(customToken).uid).get()).data().email).toBe(email);
  });

  it('refuses an address outside the proven domain', async () => {
    const { email } = await enableSso();
    const outsider = await backend.fixtures.createUser();

    await expect(signIn(email, { providerEmail: outsider.email })).rejects.toMatchObject({
      code: 'sso-outside-domain',
    });
  });

  it('refuses an ID token with another nonce', async () => {
    const { email } = await enableSso();

    await expect(signIn(email, { parameters: { nonce: 'other' } })).rejects.toMatchObject({
      code: 'sso-refused',
    });
  });

  it('is limited to 20 starts an hour for an address', async () => {
    const { email } = await enableSso();
    for (let index = 0; index < 20; index += 1) await backend.callAs(null, startSsoSignIn, { email });

    await expect(signIn(email)).rejects.toMatchObject({ code: 'rate-limited' });
  });

  it('refuses a repeated request', async () => {
    const request = await authoriseSso(backend.callAs, (await enableSso()).email);
    await backend.callAs(null, finishSsoSignIn, request);

    await expect(backend.callAs(null, finishSsoSignIn, request)).rejects.toMatchObject({
      code: 'sign-in-expired',
    });
  });

  it('asks for the emailed code when the provider has not verified the address', async () => {
    const { domain } = await enableSso();

    expect((await signIn(`unverified@${domain}`)).type).toBe('codeRequired');
  });

  it("needs an existing account's emailed code once", async () => {
    const { email } = await enableSso();
    const user = await backend.fixtures.createUser({ email });
    const { requestToken } = await signIn(email);
    const [message] = await backend.inbox.listMessages(email);
    await backend.callAs(null, redeemSignInCode, {
      requestToken,
      code: /^\w{4} \w{4}$/m.exec(message.text)[0],
    });

    const { customToken } = await signIn(email);

    expect(decodeJwt(customToken).uid).toBe(user.id);
  });

  it('does not link the identity when the account holder only opens the link', async () => {
    const { email } = await enableSso();
    await backend.fixtures.createUser({ email });
    await signIn(email);
    const [message] = await backend.inbox.listMessages(email);
    await backend.callAs(null, redeemMagicLink, { token: message.links[0].split('#')[1] });

    expect((await signIn(email)).type).toBe('codeRequired');
  });
});
