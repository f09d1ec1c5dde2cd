import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, tones } from '../theme/colors';
import { radii } from '../theme/radii';
import { shadows } from '../theme/shadows';
import { sizes, spacing } from '../theme/spacing';
import { useReducedMotion } from '../theme/useReducedMotion';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastContent } from './showToast';
import { Touchable } from './Touchable';

const toneIcons = { success: 'check-circle', danger: 'alert-circle', info: 'information' } as const;

/** Clears the floating tab bar with a primary button above it, or a footer of two buttons. */
const BOTTOM_OFFSET = 156;

function renderNotice({
  props: { message, tone, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Icon name={toneIcons[tone]} size={22} color={tones[tone].solid} />
      <AppText variant="label" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onSecondaryAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 200;
  return (
    <View style={styles.host}>
      <Toast
        config={{ notice: renderNotice }}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the hidden toast, which rests below the screen's edge.
  host: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
