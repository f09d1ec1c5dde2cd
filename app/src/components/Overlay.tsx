import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../navigation/useHardwareBack';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { Portal } from './Portal';
import { useAnimatedNumber } from './useAnimatedNumber';

interface OverlayProps {
  accessibilityLabel: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  fullHeight?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The scrim and panel under Sheet and ConfirmDialog. It uses a portal, not a native modal, so that
 * overlays can stack and toasts stay above them.
 */
export function Overlay(props: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <OverlayPanel {...props} />
    </Portal>
  );
}

function OverlayPanel({ accessibilityLabel, position, onClose, fullHeight, style, children }: OverlayProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [maxHeight, setMaxHeight] = useState<number>();
  const translateY = useAnimatedNumber(0, position === 'bottom' ? 120 : 16);

  // A tap outside a field is how people hide the keyboard, so it must not discard what they typed.
  const dismissKeyboardOrClose = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  useHardwareBack(dismissKeyboardOrClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        aria-live="polite"
        accessibilityViewIsModal
        onAccessibilityEscape={dismissKeyboardOrClose}
        style={[styles.fill, styles[position]]}
        onLayout={(event) => setMaxHeight(event.nativeEvent.layout.height - top - spacing.xl)}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          importantForAccessibility="no"
          onPress={dismissKeyboardOrClose}
          style={styles.scrim}
        />
        <Animated.View
          role="dialog"
          aria-label={accessibilityLabel}
          style={[
            styles.panel,
            position === 'center' && { marginTop: top, marginBottom: bottom },
            style,
            { maxHeight, height: fullHeight ? maxHeight : undefined, transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.screen },
  panel: { overflow: 'hidden', backgroundColor: colors.surface },
});
