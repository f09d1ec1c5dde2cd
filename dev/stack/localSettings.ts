import { LOCAL_ACCESS_KEY, LOCAL_BUCKET } from '../servers/objectStore/startObjectStore';
import type { LocalServers } from '../servers/startLocalServers';
import { LOOPBACK_HOST } from './constants';
import type { SigningKeySettings } from './signingKey';

interface LocalSettingsOptions {
  servers: LocalServers;
  signingKey: SigningKeySettings;
  publicOrigin: string;
}

/** Returns the functions' settings and secrets, as environment variables, for the local servers. */
export function getLocalSettings({
  servers,
  signingKey,
  publicOrigin,
}: LocalSettingsOptions): Record<string, string> {
  // Phones fetch signed URLs, so the object store's host is the one that they reach.
  const publicHost = new URL(publicOrigin).hostname;
  return {
    ...signingKey,
    PUBLIC_ORIGIN: publicOrigin,
    MAIL_FROM: 'Lanyard <no-reply@lanyard.test>',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${servers.mail.port}`,
    OBJECT_STORE_BUCKET_URL: `http://${publicHost}:${servers.objectStore.port}/${LOCAL_BUCKET}`,
    OBJECT_STORE_REGION: 'ap-southeast-2',
    OBJECT_STORE_ACCESS_KEY_ID: LOCAL_ACCESS_KEY,
    OBJECT_STORE_SECRET_ACCESS_KEY: LOCAL_ACCESS_KEY,
    AI_BASE_URL: `http://${LOOPBACK_HOST}:${servers.ai.port}/v1`,
    AI_MODEL: 'fake-model',
    AI_API_KEY: 'fake-key',
    IOS_APP_ID: 'ABCDE12345.au.com.lanyard.app',
    ANDROID_PACKAGE_NAME: 'au.com.lanyard.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('00').join(':'),
    APP_STORE_URL: 'https://app-store.lanyard.test',
    PLAY_STORE_URL: 'https://play-store.lanyard.test',
    PRIVACY_CONTACT_EMAIL: 'privacy@lanyard.test',
  };
}
