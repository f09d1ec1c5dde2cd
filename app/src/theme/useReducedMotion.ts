import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ isReduced: false }));

/** Mirrors the system's Reduce Motion setting into the store. Returns the unsubscribe function. */
export function subscribeToReducedMotion(): () => void {
  const setReduced = (isReduced: boolean) => useMotionStore.setState({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}
