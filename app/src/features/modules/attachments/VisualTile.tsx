import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { PictureTile } from '../../../components/PictureTile';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { useUpload } from '../../media/UploadQueueProvider';
import { useMediaUri } from '../../media/useMediaUri';
import type { Visual } from './Visual';

function PhotoTile({ mediaKey, size }: { mediaKey: string; size: number }) {
  const uri = useMediaUri(mediaKey);
  if (uri === null) return <IconTile icon="image-outline" tone="info" size={size} />;
  return (
    <View aria-hidden>
      <Image
        source={{ uri, cacheKey: mediaKey }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory"
        style={[styles.photo, { width: size, height: size }]}
      />
    </View>
  );
}

export function VisualTile({ visual: { media, pictureId }, size }: { visual: Visual; size: number }) {
  if (media?.type === 'video') return <IconTile icon="play-circle-outline" tone="info" size={size} />;
  if (media) return <PhotoTile mediaKey={media.key} size={size} />;
  if (pictureId) return <PictureTile pictureId={pictureId} size={size} />;
  return <IconTile icon="image-plus-outline" size={size} />;
}

export function VideoPreview({ mediaKey }: { mediaKey: string }) {
  const player = useVideoPlayer(useMediaUri(mediaKey));
  const upload = useUpload(mediaKey);
  if (upload?.refusal) return null;

  return (
    <View style={styles.videoFrame}>
      <VideoView player={player} contentFit="contain" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.input },
  videoFrame: {
    aspectRatio: 16 / 9,
    backgroundColor: colors.text,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  video: { width: '100%', height: '100%' },
});
