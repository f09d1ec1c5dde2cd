import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Packages that are published only as ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'firebase',
  'jose',
  'react-native',
  'standard-navigation',
];

function createProject(platform, preset) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
    babelrc: false,
    configFile: false,
  };
  return {
    displayName: platform,
    testEnvironment: preset.testEnvironment,
    resolver: preset.resolver,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: preset.moduleNameMapper,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/app/setup.ts'],
    roots: ['<rootDir>/app/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    clearMocks: true,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // React Native loads its components on first use, so a file's first test includes compilation.
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
