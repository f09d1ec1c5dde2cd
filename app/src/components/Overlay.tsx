import { useEffect, useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { useAnimatedNumber } from './useAnimatedNumber';

/** Ids of the open overlays, topmost last. Screen readers reach only the topmost. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOpenOverlay(): boolean {
  return useOverlayStore((state) => state.ids.length > 0);
}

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
 * overlays can stack and toasts stay above them. Paper's Modal handles Android's back button.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  return (
    <Portal>
      <OverlayPanel {...props} id={id} />
    </Portal>
  );
}

function OverlayPanel({
  id,
  accessibilityLabel,
  position,
  onClose,
  fullHeight,
  style,
  children,
}: OverlayProps & { id: string }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isCovered = useOverlayStore(({ ids }) => ids.slice(0, -1).includes(id));
  const [maxHeight, setMaxHeight] = useState<number>();
  const translateY = useAnimatedNumber(0, position === 'bottom' ? 120 : 16);

  // A tap outside a field is how people hide the keyboard, so it must not discard what they typed.
  const dismissKeyboardOrClose = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <KeyboardAvoidingView aria-hidden={isCovered} behavior="padding" style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={(event) => setMaxHeight(event.nativeEvent.layout.height - top - spacing.xl)}
      >
        <Modal
          visible
          onDismiss={dismissKeyboardOrClose}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={styles[position]}
          contentContainerStyle={styles.surface}
        >
          <Animated.View
            role="dialog"
            aria-label={accessibilityLabel}
            style={[
              styles.panel,
              style,
              { maxHeight, height: fullHeight ? maxHeight : undefined, transform: [{ translateY }] },
            ]}
          >
            {children}
          </Animated.View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // Rounds the shadow that Paper draws around the panel.
  surface: { borderRadius: radii.sheet },
  bottom: { justifyContent: 'flex-end', marginBottom: 0 },
  center: { padding: spacing.screen },
  panel: { overflow: 'hidden', backgroundColor: colors.surface },
});
