import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Call it before rendering. Returns a function that presses Android's back button. */
export function mockHardwareBack(): () => Promise<void> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const listener = handler as BackListener;
    listeners = [listener, ...listeners];
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  });
  // Android calls the newest listener first, until one returns true.
  return () => act(async () => void listeners.some((listener) => listener()));
}
