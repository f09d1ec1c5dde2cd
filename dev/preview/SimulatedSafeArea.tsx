import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** The insets of an iPhone 14 and of an iPhone SE. */
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_WIDTH = 375;

/** A desktop browser reports no safe area, so this provides the insets of a phone of the same width. */
export function SimulatedSafeArea({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const insets = width >= MIN_NOTCHED_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  return <SafeAreaInsetsContext.Provider value={insets}>{children}</SafeAreaInsetsContext.Provider>;
}
