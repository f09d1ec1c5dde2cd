import path from 'node:path';
import { TRANSLATED_LANGUAGES } from '@lanyard/domain/testing/translations';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';

import { OFFLINE_EXPO_ENVIRONMENT, type Environment } from '../stack/environment';
import { ROOT_DIRECTORY } from '../stack/paths';
import { readEnvironmentFile } from '../stack/readEnvironmentFile';

type ManifestNode = { $: Record<string, string> };

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const exampleSettings = readEnvironmentFile(path.join(APP_DIRECTORY, '.env.example'));

function introspectConfig(settings: Environment) {
  return execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    preferLocal: true,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', EAS_BUILD: 'true', ...settings },
  });
}

function listNames(nodes: ManifestNode[], { isRemoved }: { isRemoved: boolean }): string[] {
  const matchingNodes = nodes.filter((node) => (node.$['tools:node'] === 'remove') === isRemoved);
  return matchingNodes.map((node) => node.$['android:name']!.split('.').at(-1)!).sort();
}

const config = JSON.parse((await introspectConfig(exampleSettings)).stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('the app config', () => {
  it('has one application id on both platforms', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'au.com.lanyard.app',
      'au.com.lanyard.app',
    ]);
  });

  it("keeps the phone's language from setting the layout direction", () => {
    const strings: (ManifestNode & { _: string })[] = android.strings.resources.string;

    expect([
      ios.infoPlist.ExpoLocalization_supportsRTL,
      strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')?._,
    ]).toEqual([false, 'false']);
  });

  it('fails a build that lacks a setting, and names it', async () => {
    const settings = { ...exampleSettings, EXPO_PUBLIC_FIREBASE_API_KEY: '' };

    await expect(introspectConfig(settings)).rejects.toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
  });
});

describe('the iOS project', () => {
  const permissionTexts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  it('explains the permissions that the app uses, and motion, which expo-location links', () => {
    expect(Object.fromEntries(permissionTexts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Lanyard /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Lanyard /),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Lanyard /),
      NSMotionUsageDescription: expect.stringMatching(/^Lanyard does not /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Lanyard /),
    });
  });

  it.each(TRANSLATED_LANGUAGES)('explains each permission in %s', (language) => {
    // Expo writes the text into InfoPlist.strings without escaping it.
    const expectedText = expect.stringMatching(/^[^"\\]*Lanyard[^"\\]*$/);

    expect(config.locales[language].ios).toEqual(
      Object.fromEntries(permissionTexts.map(([key]) => [key, expectedText])),
    );
  });

  it('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('claims the links of the public origin', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:lanyard.example.com',
    ]);
  });
});

describe('the Android project', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('removes the components that send ML Kit telemetry', () => {
    expect(listNames([...application.service, ...application.receiver], { isRemoved: true })).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  it('claims the sign-in and join links', () => {
    const filters: (Partial<ManifestNode> & { data: ManifestNode[] })[] =
      application.activity[0]['intent-filter'];
    const appLinkFilter = filters.find((filter) => filter.$?.['android:autoVerify'] === 'true');

    expect(appLinkFilter?.data.map(({ $ }) => `${$['android:host']}${$['android:pathPrefix']}`)).toEqual([
      'lanyard.example.com/sign-in',
      'lanyard.example.com/join',
    ]);
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});
