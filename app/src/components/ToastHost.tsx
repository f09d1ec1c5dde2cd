import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, tones } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { useReducedMotion } from '../theme/useReducedMotion';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastContent } from './showToast';
import { useToastOffset } from './ToastAnchor';
import { Touchable } from './Touchable';

const toneIcons = { success: 'check-circle', danger: 'alert-circle', info: 'information' } as const;

function renderNotice({
  props: { message, tone, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Icon name={toneIcons[tone]} size={22} color={tones[tone].solid} />
      <Pressable tabIndex={-1} onPress={() => hide()} style={styles.message}>
        <AppText variant="label" color="textInverse" maxFontSizeMultiplier={1.5}>
          {message}
        </AppText>
      </Pressable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onSecondaryAccent" maxFontSizeMultiplier={1.5}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost() {
  const offset = useToastOffset();
  const duration = useReducedMotion() ? 0 : 200;
  // The library avoids the keyboard only on iOS, and fixes `bottomOffset` when a toast is shown.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.area, { marginBottom: offset }]}>
        <Toast
          config={{ notice: renderNotice }}
          position="bottom"
          bottomOffset={spacing.sm}
          avoidKeyboard={false}
          animationConfig={{ type: 'timing', duration }}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  // Clips the toast while it slides in from behind the anchor.
  area: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.screen,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  // An action that does not fit beside `flexBasis` wraps below the message.
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: 14 },
  action: { minWidth: sizes.touchTarget, maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
});
