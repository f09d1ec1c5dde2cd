import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import type { DrawingStore } from './drawingStore';
import { createStrokePath } from './strokePath';

const STROKE_PROPS = {
  fill: 'none',
  stroke: colors.secondary,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SignatureCanvasProps {
  drawing: DrawingStore;
  signerName: string;
  hasError: boolean;
  onStrokeEnd: () => void;
}

export function SignatureCanvas({ drawing, signerName, hasError, onStrokeEnd }: SignatureCanvasProps) {
  const { t } = useTranslation();
  const strokes = useStore(drawing, (state) => state.strokes);
  const isEmpty = useStore(drawing, (state) => state.strokes.length + state.activeStroke.length === 0);
  const { addPoint, endStroke, clear } = drawing.getState();

  // With no minimum distance the gesture activates before the enclosing scroll view can.
  const draw = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      endStroke();
      onStrokeEnd();
    });

  return (
    <View style={[styles.box, hasError && styles.invalid]}>
      <GestureDetector gesture={draw}>
        <View
          accessible
          role="img"
          aria-label={t('player.sign.canvas')}
          onLayout={({ nativeEvent: { layout } }) => drawing.setState({ canvasSize: layout })}
          style={styles.canvas}
        >
          {isEmpty && (
            <Stack gap="xs" align="center" style={styles.hint}>
              <Icon name="draw-pen" size={40} color="textMuted" />
              <AppText color="textMuted" align="center" maxFontSizeMultiplier={1.5}>
                {t('player.sign.hint')}
              </AppText>
            </Stack>
          )}
          <Svg width="100%" height="100%" style={styles.strokes}>
            <Path {...STROKE_PROPS} d={strokes.map(createStrokePath).join('')} />
            <ActiveStroke drawing={drawing} />
          </Svg>
        </View>
      </GestureDetector>
      <Row justify="space-between" gap="sm" style={styles.footer}>
        <AppText color="textMuted" numberOfLines={1}>
          {signerName}
        </AppText>
        <Button variant="text" icon="eraser" label={t('common.clear')} onPress={clear} />
      </Row>
    </View>
  );
}

function ActiveStroke({ drawing }: { drawing: DrawingStore }) {
  return <Path {...STROKE_PROPS} d={createStrokePath(useStore(drawing, (state) => state.activeStroke))} />;
}

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  canvas: { height: 196, justifyContent: 'center' },
  hint: { padding: spacing.lg, pointerEvents: 'none' },
  strokes: { position: 'absolute', pointerEvents: 'none' },
  footer: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.controlBorder },
});
