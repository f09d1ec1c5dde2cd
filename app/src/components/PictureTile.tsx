import { getPicture } from '@lanyard/domain/pictures/pictureLibrary';
import { StyleSheet, View } from 'react-native';
import { colors, tints } from '../theme/colors';
import { radii } from '../theme/radii';
import { Picture, type PictureProps } from './Picture';

interface PictureTileProps extends Omit<PictureProps, 'size'> {
  size?: number;
  /** A white tile, for the orange header. */
  plain?: boolean;
}

export function PictureTile({ pictureId, size = 56, plain, accessibilityLabel }: PictureTileProps) {
  const backgroundColor = plain ? colors.surface : tints[getPicture(pictureId).tint];
  const borderRadius = size > 64 ? radii.card : radii.input;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Picture pictureId={pictureId} size={Math.round(size * 0.68)} accessibilityLabel={accessibilityLabel} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
