import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { decodeProtectedHeader } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRecordScenario } from './testing/recordScenario';

const backend = await useTestBackend();
const oldKeys = backend.context.settings.signingPublicKeys.keys;

const keyPair = generateKeyPairSync('ed25519');
const newKey = { ...keyPair.publicKey.export({ format: 'jwk' }), kid: 'new-key' };

function signWithNewKey(publishedKeys: object[]) {
  backend.setSettings({
    SIGNING_PRIVATE_KEY: JSON.stringify({ ...keyPair.privateKey.export({ format: 'jwk' }), kid: newKey.kid }),
    SIGNING_PUBLIC_KEYS: JSON.stringify({ keys: publishedKeys }),
  });
}

it('verifies records and checkpoints from before and after a rotation', async () => {
  const scenario = await createRecordScenario(backend);
  await scenario.sign();
  await scenario.checkIntegrity();

  signWithNewKey([...oldKeys, newKey]);
  const { receipt } = await scenario.sign();

  expect(decodeProtectedHeader(receipt).kid).toBe('new-key');
  expect((await scenario.checkIntegrity()).findings).toEqual([]);
});

it('rejects a receipt signed with a key that is not published', async () => {
  const scenario = await createRecordScenario(backend);
  signWithNewKey([newKey]);
  const { id } = await scenario.sign();
  backend.setSettings();

  expect((await scenario.checkIntegrity()).findings).toMatchObject([
    { recordId: id, problem: 'seal-invalid' },
  ]);
});

it('signs nothing before the new key is published', async () => {
  const scenario = await createRecordScenario(backend);
  signWithNewKey(oldKeys);

  await expect(scenario.sign()).rejects.toMatchObject({ code: 'internal' });
});

it('publishes every public key and no private part', async () => {
  signWithNewKey([...oldKeys, { ...newKey, d: 'pasted-by-mistake' }]);

  const response = await fetch(`${backend.origin}/.well-known/jwks.json`);

  expect(await response.json()).toEqual({ keys: [...oldKeys, newKey] });
});
