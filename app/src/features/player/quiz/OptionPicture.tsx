import type { Option, Question } from '@lanyard/domain/entities/moduleVersion';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { radii } from '../../../theme/radii';
import { usePlayerMedia } from '../media/usePlayerMedia';

export const TILE_PICTURE_SIZE = 100;

export function hasPicture({ imageKey, pictureId }: Option): boolean {
  return Boolean(imageKey ?? pictureId);
}

export function OptionPicture({ option, size }: { option: Option; size: number }) {
  if (option.imageKey) return <OptionPhoto mediaKey={option.imageKey} size={size} />;
  return option.pictureId ? <Picture pictureId={option.pictureId} size={size} /> : null;
}

/** Loads the pictures of the question that comes next, unseen. */
export function OptionPreloader({ question }: { question?: Question }) {
  return (
    <View aria-hidden style={styles.preloader}>
      {question?.options.map((option) => (
        <OptionPicture key={`${question.id} ${option.id}`} option={option} size={TILE_PICTURE_SIZE} />
      ))}
    </View>
  );
}

function OptionPhoto({ mediaKey, size }: { mediaKey: string; size: number }) {
  const { uri, hasFailed, reportError } = usePlayerMedia(mediaKey);
  return (
    <View aria-hidden style={[styles.photoFrame, { width: size * 1.2, height: size }]}>
      {hasFailed && <Icon name="image-off-outline" size={32} color="textMuted" />}
      {uri && (
        <Image
          source={{ uri, cacheKey: mediaKey }}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          onError={reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preloader: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  photoFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
  },
});
