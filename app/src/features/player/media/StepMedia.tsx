import type { Step } from '@lanyard/domain/entities/moduleVersion';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { usePlayer } from '../PlayerContext';
import { StepIllustration } from './StepIllustration';
import { StepPhoto } from './StepPhoto';
import { StepVideo } from './StepVideo';

const FRAME_ASPECT_RATIO = 1.06;
const MAX_SCREEN_HEIGHT_FRACTIONS = { regular: 0.39, compact: 0.31 };

/** Long enough for the shown step to be painted first, and far shorter than reading it. */
const PRELOAD_DELAY_MS = 150;

/** Lags behind `step`, so that neither unmounting the previous step nor mounting the next delays its paint. */
function useMountedSteps(step: Step, nextStep: Step | undefined): Step[] {
  const [delayedSteps, setDelayedSteps] = useState<Step[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedSteps(nextStep ? [nextStep, step] : [step]), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [step, nextStep]);
  return delayedSteps.includes(step) ? delayedSteps : [step];
}

/** Mounts the next step's media unseen, under the key that it will keep, so that it is loaded when shown. */
export function StepMedia({ step, nextStep }: { step: Step; nextStep?: Step }) {
  const { content, getText } = usePlayer();
  const mountedSteps = useMountedSteps(step, nextStep);
  const { width, height } = useWindowDimensions();
  // A photo or a video has detail to show, so only a library picture gives its space to the text.
  const isCompact = useIsShortScreen() && !step.mediaKey;
  const frameHeight = Math.min(
    (width - 2 * spacing.screen) / FRAME_ASPECT_RATIO,
    height * MAX_SCREEN_HEIGHT_FRACTIONS[isCompact ? 'compact' : 'regular'],
  );

  function renderMedia({ mediaKey, mediaType, pictureId, title, body }: Step, isActive: boolean) {
    if (!mediaKey)
      return (
        <StepIllustration
          pictureId={pictureId ?? content.pictureId}
          modulePictureId={content.pictureId}
          size={frameHeight}
        />
      );
    if (mediaType === 'video')
      return <StepVideo mediaKey={mediaKey} caption={getText(body)} isActive={isActive} />;
    return <StepPhoto mediaKey={mediaKey} description={getText(title)} isActive={isActive} />;
  }

  return (
    <View style={[styles.frame, { height: frameHeight }]}>
      {mountedSteps.map((mountedStep) => {
        const isActive = mountedStep === step;
        return (
          <View
            key={mountedStep.id}
            aria-hidden={!isActive}
            style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
          >
            {renderMedia(mountedStep, isActive)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.media, backgroundColor: colors.surfaceMuted },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
