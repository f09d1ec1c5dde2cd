import type { ReactNode } from 'react';

// The library's own mock omits the last three exports.
module.exports = {
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  LayoutAnimationConfig: ({ children }: { children: ReactNode }) => children,
  isSharedValue: () => false,
  useReducedMotion: () => false,
};
