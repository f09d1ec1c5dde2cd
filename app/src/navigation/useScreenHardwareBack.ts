import { useIsFocused } from '@react-navigation/native';
import { useHardwareBack } from './useHardwareBack';

/** `useHardwareBack` for a screen that stays mounted under others, whose back button it must not intercept. */
export function useScreenHardwareBack(onBack: (() => void) | undefined): void {
  useHardwareBack(useIsFocused() ? onBack : undefined);
}
