import { LINK_PATHS } from '@lanyard/domain/links';
import type { ExpoConfig } from 'expo/config';

import permissionTexts from './permissionTexts.json';
import { withAsyncStorageSize } from './withAsyncStorageSize';
import { withoutIosBackup } from './withoutIosBackup';
import { withoutMlKitTelemetry } from './withoutMlKitTelemetry';

const BRAND_COLOR = '#FF8A37';

const {
  NSCameraUsageDescription: cameraPermission,
  NSLocationWhenInUseUsageDescription: locationWhenInUsePermission,
  NSMicrophoneUsageDescription: microphonePermission,
  // App Store Connect rejects a build without this text, because expo-location links Core Motion.
  NSMotionUsageDescription: motionUsagePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = permissionTexts.en;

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

  const config: ExpoConfig = {
    name: 'Lanyard',
    slug: 'lanyard',
    version: '1.1.0',
    scheme,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${assetDirectory}/icon.png`,
    // Android words its own permission prompts.
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      infoPlist: { CFBundleAllowMixedLocalizations: true },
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
          locationWhenInUsePermission,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      // The language chosen in the app sets the direction. On an Arabic phone the system would swap left and right again.
      ['expo-localization', { supportsRTL: false }],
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
