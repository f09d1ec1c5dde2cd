import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { KeyStore } from './KeyStore';

const KEY_STORE_ENTRY = 'lanyard.storageKey';
const SCHEMA_VERSION_PREFIX = '1:';
/** The 12-byte IV is exactly 16 base64 characters, so the encoded text can be split after it. */
const IV_BASE64_LENGTH = 16;
const TAG_LENGTH_BYTES = 16;

export async function loadOrCreateEncryptionKey(keyStore: KeyStore): Promise<AESEncryptionKey> {
  const encodedKey = await keyStore.getItem(KEY_STORE_ENTRY);
  if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'base64');

  const encryptionKey = await AESEncryptionKey.generate();
  await keyStore.setItem(KEY_STORE_ENTRY, await encryptionKey.encoded('base64'));
  return encryptionKey;
}

/**
 * Returns `1:` followed by the base64 of IV, ciphertext and tag. `storageKey` is authenticated, so
 * a value cannot be moved to another entry.
 */
export async function encryptValue(
  value: string,
  storageKey: string,
  encryptionKey: AESEncryptionKey,
): Promise<string> {
  const encoder = new TextEncoder();
  const sealedData = await aesEncryptAsync(encoder.encode(value), encryptionKey, {
    additionalData: encoder.encode(storageKey),
  });
  return SCHEMA_VERSION_PREFIX + (await sealedData.combined('base64'));
}

/** Returns null when `storedValue` is damaged or was encrypted with another key. */
export async function decryptValue(
  storedValue: string,
  storageKey: string,
  encryptionKey: AESEncryptionKey,
): Promise<string | null> {
  if (!storedValue.startsWith(SCHEMA_VERSION_PREFIX)) return null;
  const combined = storedValue.slice(SCHEMA_VERSION_PREFIX.length);
  try {
    // On Android `fromCombined` accepts only bytes, whereas `fromParts` also accepts base64.
    const sealedData = AESSealedData.fromParts(
      combined.slice(0, IV_BASE64_LENGTH),
      combined.slice(IV_BASE64_LENGTH),
      TAG_LENGTH_BYTES,
    );
    const bytes = await aesDecryptAsync(sealedData, encryptionKey, {
      additionalData: new TextEncoder().encode(storageKey),
    });
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  } catch {
    return null;
  }
}
