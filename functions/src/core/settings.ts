import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const publicKeySetSchema = z.object({
  keys: z
    .array(z.object({ kty: z.literal('OKP'), crv: z.literal('Ed25519'), x: z.string(), kid: z.string() }))
    .min(1),
});

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Invalid JSON');
    return z.NEVER;
  }
}

const environmentSchema = z.object({
  PUBLIC_ORIGIN: httpUrlSchema,
  MAIL_FROM: z.string().min(1),
  OBJECT_STORE_BUCKET_URL: httpUrlSchema,
  OBJECT_STORE_REGION: z.string().min(1),
  OBJECT_STORE_ACCESS_KEY_ID: z.string().min(1),
  AI_BASE_URL: httpUrlSchema,
  AI_MODEL: z.string().min(1),
  SIGNING_PUBLIC_KEYS: z.string().transform(parseJson).pipe(publicKeySetSchema),
  APP_LINK_PREFIX: z.string().min(1).default('lanyard://'),
  IOS_APP_ID: z.string().min(1),
  ANDROID_PACKAGE_NAME: z.string().min(1),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().min(1),
  APP_STORE_URL: z.url(),
  PLAY_STORE_URL: z.url(),
  PRIVACY_CONTACT_EMAIL: z.email(),
});

export function parseSettings(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid deployment settings:\n${z.prettifyError(result.error)}`);

  const values = result.data;
  return {
    publicOrigin: values.PUBLIC_ORIGIN,
    mailFrom: values.MAIL_FROM,
    objectStore: {
      bucketUrl: values.OBJECT_STORE_BUCKET_URL,
      region: values.OBJECT_STORE_REGION,
      accessKeyId: values.OBJECT_STORE_ACCESS_KEY_ID,
    },
    ai: { baseUrl: values.AI_BASE_URL, model: values.AI_MODEL },
    /** The JWK set of every key that has ever signed a record. */
    signingPublicKeys: values.SIGNING_PUBLIC_KEYS,
    /** The start of a link that opens the installed app. */
    appLinkPrefix: values.APP_LINK_PREFIX,
    ios: { appId: values.IOS_APP_ID, storeUrl: values.APP_STORE_URL },
    android: {
      packageName: values.ANDROID_PACKAGE_NAME,
      certificateFingerprints: values.ANDROID_CERTIFICATE_FINGERPRINTS.split(',').map((item) => item.trim()),
      storeUrl: values.PLAY_STORE_URL,
    },
    privacyContactEmail: values.PRIVACY_CONTACT_EMAIL,
  };
}

export type Settings = ReturnType<typeof parseSettings>;

/** `SIGNING_PRIVATE_KEY` is an Ed25519 JWK whose `kid` is in `SIGNING_PUBLIC_KEYS`. */
export type SecretName = 'SMTP_URL' | 'OBJECT_STORE_SECRET_ACCESS_KEY' | 'AI_API_KEY' | 'SIGNING_PRIVATE_KEY';
