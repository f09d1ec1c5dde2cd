import type { TextDirection } from '@lanyard/domain/languages';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { colors } from '../theme/colors';
import { paperTheme } from '../theme/paperTheme';
import { subscribeToReducedMotion } from '../theme/useReducedMotion';
import { DirectionProvider } from './DirectionProvider';
import { useHasOpenOverlay } from './Overlay';
import { ToastHost } from './ToastHost';

/**
 * Sheets and dialogs render in the portal host here, so their content sees only the contexts
 * that are provided above `DesignProvider`.
 */
export function DesignProvider({ direction, children }: { direction: TextDirection; children: ReactNode }) {
  const hasOpenOverlay = useHasOpenOverlay();
  useEffect(() => subscribeToReducedMotion(), []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <DirectionProvider direction={direction} style={styles.root}>
        <StatusBar style="dark" />
        <PaperProvider theme={paperTheme}>
          <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.root}>
            {children}
          </View>
        </PaperProvider>
        <ToastHost />
      </DirectionProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
