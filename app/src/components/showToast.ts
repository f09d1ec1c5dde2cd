import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { playHaptic } from '../theme/haptics';
import type { Action } from './Banner';

export interface ToastContent {
  message: string;
  tone: 'success' | 'danger' | 'info';
  /** Usually an undo. */
  action?: Action;
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export function showToast(
  message: string,
  { tone = 'success', action }: Partial<Omit<ToastContent, 'message'>> = {},
): void {
  if (tone !== 'info') playHaptic(tone === 'danger' ? 'error' : 'success');
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    visibilityTime: action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, action } satisfies ToastContent,
  });
}
