import { makeRedirectUri } from 'expo-auth-session';

export function getRedirectUri(appScheme: string): string {
  return makeRedirectUri({ scheme: appScheme, path: 'sso' });
}
