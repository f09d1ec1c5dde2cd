import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { create } from 'zustand';

export const useIsSplashScreenVisible = create(() => false);

/**
 * Keeps the splash screen over the launch, so that reading the saved session shows no loading state.
 * The entry point calls it: any other module first runs during a render, which can be too late.
 */
export function holdSplashScreen(): void {
  useIsSplashScreenVisible.setState(true, true);
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen(): void {
  useIsSplashScreenVisible.setState(false, true);
  SplashScreen.hide();
}

/** Hides the splash screen once the calling screen has mounted. */
export function useSplashScreenDismissal(): void {
  useEffect(hideSplashScreen, []);
}
