import { createSeal, type SealType } from '@lanyard/domain/records/seals';
import { z } from 'zod';
import type { Context } from '../core/context';

const privateKeySchema = z.object({
  kty: z.literal('OKP'),
  crv: z.literal('Ed25519'),
  x: z.string(),
  d: z.string(),
  kid: z.string(),
});

/** Signs `hash` with the current key. Needs the secret `SIGNING_PRIVATE_KEY`. */
export function signHash(context: Context, type: SealType, hash: string): Promise<string> {
  const privateKey = privateKeySchema.parse(JSON.parse(context.getSecret('SIGNING_PRIVATE_KEY')));
  // A record signed with an unpublished key could never be verified.
  const isPublished = context.settings.signingPublicKeys.keys.some(
    ({ kid, x }) => kid === privateKey.kid && x === privateKey.x,
  );
  if (!isPublished)
    throw new Error(`kid "${privateKey.kid}" of SIGNING_PRIVATE_KEY is not in SIGNING_PUBLIC_KEYS`);
  return createSeal(type, hash, privateKey);
}
