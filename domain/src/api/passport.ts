import { z } from 'zod';
import { MAX_SHARED_RECORD_COUNT, passportShareSchema } from '../entities/passportShare';
import { idSchema } from '../fields';
import { recordCheckSchema } from '../passport/passport';
import { verificationSchema } from '../passport/verification';
import { defineCallable } from './callable';

/** Returns a check of each of the caller's completions by id. A worker cannot read a former employer's terms. */
export const checkPassport = defineCallable({
  name: 'checkPassport',
  request: z.object({}),
  response: z.record(z.string(), recordCheckSchema),
});

/** A repeat of `requestId` returns the same share. */
export const createPassportShare = defineCallable({
  name: 'createPassportShare',
  request: z.object({
    requestId: idSchema,
    completionIds: z.array(idSchema).min(1).max(MAX_SHARED_RECORD_COUNT),
  }),
  response: z.object({ share: passportShareSchema }),
});

export const revokePassportShare = defineCallable({
  name: 'revokePassportShare',
  request: z.object({ shareId: idSchema }),
  response: z.object({}),
});

/** Needs no account. `verification` is null for an expired, revoked or unknown token alike. */
export const verifyPassport = defineCallable({
  name: 'verifyPassport',
  request: z.object({ token: z.string().max(256) }),
  response: z.object({ verification: verificationSchema.nullable() }),
});

/** For the record's worker, and for an admin of its organisation. */
export const createCertificate = defineCallable({
  name: 'createCertificate',
  request: z.object({ completionId: idSchema }),
  response: z.object({ pdfBase64: z.string() }),
  errorCodes: ['record-unverified', 'record-pseudonymised'],
  timeoutMs: 60_000,
});
