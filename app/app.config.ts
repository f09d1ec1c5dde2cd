// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';
import { parseEnvironment } from './src/services/settings/parseEnvironment';

// EAS CLI reads this file before it has fetched the settings, so only a build requires them.
const isBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
if (isBuild) parseEnvironment(process.env);

const origin = process.env.EXPO_PUBLIC_ORIGIN;

export default createAppConfig({
  applicationId: 'au.com.lanyard.app',
  assetDirectory: './assets',
  linkHost: origin && new URL(origin).host,
  scheme: process.env.EXPO_PUBLIC_APP_SCHEME,
});
