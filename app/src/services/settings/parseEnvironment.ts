import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_ORIGIN: z.url({ protocol: /^https$/ }).transform((url) => new URL(url).origin),
  EXPO_PUBLIC_APP_SCHEME: z.string().regex(/^[a-z][a-z0-9+.-]*$/),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
});

/** Throws an error that names each missing or malformed variable. */
export function parseEnvironment(variables: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  }
  return {
    settings: {
      publicOrigin: result.data.EXPO_PUBLIC_ORIGIN,
      appScheme: result.data.EXPO_PUBLIC_APP_SCHEME,
    },
    firebaseOptions: {
      apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  };
}
