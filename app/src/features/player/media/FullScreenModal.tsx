import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionProvider, useDirection } from '../../../components/DirectionProvider';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/spacing';

interface FullScreenModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

export function FullScreenModal({ accessibilityLabel, onClose, trailing, children }: FullScreenModalProps) {
  const { t } = useTranslation();
  const direction = useDirection();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      aria-label={accessibilityLabel}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is its own window, outside the app's gesture root and layout direction. */}
      <GestureHandlerRootView style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
        <DirectionProvider direction={direction} style={styles.content}>
          <Row justify="space-between" style={styles.topBar}>
            <IconButton
              icon="close"
              color="textInverse"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
            {trailing}
          </Row>
          {children}
        </DirectionProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.secondaryDark },
  content: { flex: 1 },
  topBar: { padding: spacing.sm },
});
