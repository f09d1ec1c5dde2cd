import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Each factory runs only when a test imports the library.
jest.mock('@expo/vector-icons/build/createIconSet', () => jest.requireActual('./mocks/iconSet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list', () => jest.requireActual('./mocks/flashList'));
jest.mock('expo-audio', () => jest.requireActual('./mocks/expoAudio'));
jest.mock('expo-crypto/build/ExpoCrypto', () => jest.requireActual('expo-crypto/build/ExpoCrypto.web'));
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-linking', () => jest.requireActual('./mocks/expoLinking'));
jest.mock('expo-localization', () => jest.requireActual('./mocks/expoLocalization'));
jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));
jest.mock('react-native-reanimated', () => jest.requireActual('./mocks/reanimated'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sortables', () => jest.requireActual('./mocks/sortables'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Each animation then ends at once, instead of setting state on later frames outside `act`.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// By default TanStack Query notifies from a timer, which fires after `act` has ended.
notifyManager.setScheduler(queueMicrotask);

configure({ asyncUtilTimeout: 5000 });
