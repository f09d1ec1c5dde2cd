import { LINK_PATHS } from '@lanyard/domain/links';
import type { ExpoConfig } from 'expo/config';

import { withAsyncStorageSize } from './withAsyncStorageSize';
import { withoutIosBackup } from './withoutIosBackup';
import { withoutMlKitTelemetry } from './withoutMlKitTelemetry';

const BRAND_COLOR = '#FF8A37';

const PERMISSION_TEXTS = {
  cameraPermission:
    'Lanyard uses the camera to scan QR codes, and to take photos of documents and for training.',
  microphonePermission: 'Lanyard uses the microphone when you record narration for training.',
  photosPermission: 'Lanyard opens your photos when you choose a picture or video for training.',
  location: 'Lanyard adds your location to your record when you sign. You can sign without it.',
  // App Store Connect rejects a build without this text, because expo-location links Core Motion.
  motion: 'Lanyard does not use your motion or fitness activity.',
};

interface AppConfigOptions {
  applicationId: string;
  /** The path of app/assets/ from the Expo project's root. */
  assetDirectory: string;
  /** The host whose https links open the app. Without it the app has no app links. */
  linkHost?: string;
  scheme?: string;
}

export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const { applicationId, assetDirectory, linkHost, scheme = 'lanyard' } = options;
  const { cameraPermission, microphonePermission, photosPermission, location, motion } = PERMISSION_TEXTS;

  const config: ExpoConfig = {
    name: 'Lanyard',
    slug: 'lanyard',
    version: '1.0.0',
    scheme,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      // The app uses only the operating system's encryption.
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/adaptive-icon.png`, backgroundColor: BRAND_COLOR },
      allowBackup: false,
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to open the camera before Android 10.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      intentFilters: linkHost ? [createAppLinkFilter(linkHost)] : [],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash-icon.png`, imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: motion,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      'expo-localization',
      require.resolve('../plugins/withPdfViewer'),
    ],
  };
  return withAsyncStorageSize(withoutMlKitTelemetry(withoutIosBackup(config)));
}

/** The verification view and the privacy notice stay in the browser. */
function createAppLinkFilter(host: string) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [LINK_PATHS.signIn, LINK_PATHS.join].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
}
