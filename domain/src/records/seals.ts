import { CompactSign, compactVerify, createLocalJWKSet, errors, type JSONWebKeySet, type JWK } from 'jose';
import { z } from 'zod';

// jose needs Web Crypto, which Hermes lacks: the phone must not import this module.

/** The path of the deployment's JWK set. */
export const PUBLIC_KEYS_PATH = '/.well-known/jwks.json';

const ALGORITHM = 'EdDSA';
const SEAL_SCHEMA_VERSION = 1;

/** The `typ` header keeps a receipt from passing as a checkpoint's signature. */
export type SealType = 'lanyard-receipt' | 'lanyard-checkpoint' | 'lanyard-archive';

export type PublicKeys = ReturnType<typeof createLocalJWKSet>;

const payloadSchema = z.object({ schemaVersion: z.literal(SEAL_SCHEMA_VERSION), hash: z.string() });

/** Takes the deployment's published keys, never keys that came with the records. */
export function createPublicKeys(keySet: JSONWebKeySet): PublicKeys {
  return createLocalJWKSet(keySet);
}

/** Returns a seal: a compact Ed25519 JWS over `hash`. */
export function createSeal(type: SealType, hash: string, privateKey: JWK): Promise<string> {
  const payload = new TextEncoder().encode(JSON.stringify({ schemaVersion: SEAL_SCHEMA_VERSION, hash }));
  return new CompactSign(payload)
    .setProtectedHeader({ alg: ALGORITHM, kid: privateKey.kid, typ: type })
    .sign(privateKey);
}

/** Returns the hash that `seal` covers, or null unless one of `publicKeys` signed it as `type`. */
export async function readSealedHash(
  type: SealType,
  seal: string,
  publicKeys: PublicKeys,
): Promise<string | null> {
  try {
    const { payload, protectedHeader } = await compactVerify(seal, publicKeys, { algorithms: [ALGORITHM] });
    if (protectedHeader.typ !== type) return null;
    return payloadSchema.parse(JSON.parse(new TextDecoder().decode(payload))).hash;
  } catch (error) {
    // Any other error, such as a browser without Ed25519, says nothing about the seal.
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
