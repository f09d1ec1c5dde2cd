import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

export interface SigningKeySettings {
  SIGNING_PRIVATE_KEY: string;
  SIGNING_PUBLIC_KEYS: string;
}

export function generateSigningKey(): SigningKeySettings {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  const kid = randomUUID().slice(0, 8);
  return {
    SIGNING_PRIVATE_KEY: JSON.stringify({ ...privateKey.export({ format: 'jwk' }), kid }),
    SIGNING_PUBLIC_KEYS: JSON.stringify({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid }] }),
  };
}

/** Generates the key on first use, and keeps it so that saved records still verify after a restart. */
export function loadSigningKey(filePath: string): SigningKeySettings {
  if (!existsSync(filePath)) writeFileSync(filePath, JSON.stringify(generateSigningKey()), { mode: 0o600 });
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
