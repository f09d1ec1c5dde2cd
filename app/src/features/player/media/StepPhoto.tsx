import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/spacing';
import { FullScreenModal } from './FullScreenModal';
import { MediaPlaceholder } from './MediaPlaceholder';
import { usePlayerMedia } from './usePlayerMedia';
import { ZoomView } from './ZoomView';

interface StepPhotoProps {
  mediaKey: string;
  description: string;
  /** False while the photo is preloaded. */
  isActive: boolean;
}

export function StepPhoto({ mediaKey, description, isActive }: StepPhotoProps) {
  const { t } = useTranslation();
  const { uri, hasFailed, reportError, retry } = usePlayerMedia(mediaKey);
  const [isFullScreen, setIsFullScreen] = useState(false);

  if (!uri) {
    if (!isActive) return null;
    return (
      <MediaPlaceholder
        hasFailed={hasFailed}
        failureIcon="image-off-outline"
        failureMessage={t('player.picture.failed')}
        onRetry={() => void retry()}
      />
    );
  }

  const renderPhoto = (hasFullResolution: boolean) => (
    <ZoomView>
      <Image
        source={{ uri, cacheKey: mediaKey }}
        accessible
        accessibilityLabel={description}
        contentFit="contain"
        allowDownscaling={!hasFullResolution}
        // The disk cache would keep an employer's photo outside the user's own directory.
        cachePolicy="memory"
        onError={reportError}
        style={styles.photo}
      />
    </ZoomView>
  );

  return (
    <>
      {renderPhoto(false)}
      {isActive && (
        <View style={styles.enlargeButton}>
          <IconButton
            variant="surface"
            icon="magnify-plus-outline"
            accessibilityLabel={t('player.picture.enlarge')}
            onPress={() => setIsFullScreen(true)}
          />
        </View>
      )}
      {isFullScreen && (
        <FullScreenModal accessibilityLabel={description} onClose={() => setIsFullScreen(false)}>
          {renderPhoto(true)}
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  enlargeButton: { position: 'absolute', end: spacing.md, bottom: spacing.md },
});
