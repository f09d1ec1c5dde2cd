import { getPicture } from '@lanyard/domain/pictures/pictureLibrary';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { colors, tints } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { ZoomView } from './ZoomView';

interface StepIllustrationProps {
  pictureId: string | null;
  modulePictureId: string | null;
  size: number;
}

/** A library picture in a circle, with the module's picture as a badge. Memoised, because it is preloaded. */
export const StepIllustration = memo(function StepIllustration({
  pictureId,
  modulePictureId,
  size,
}: StepIllustrationProps) {
  const diameter = size * 0.76;
  const badgeSize = size * 0.27;

  return (
    <View style={[styles.fill, { backgroundColor: tints[getPicture(pictureId).tint] }]}>
      <ZoomView>
        <View style={[styles.fill, styles.centered]}>
          <View style={[styles.centered, styles.circle, { width: diameter, height: diameter }]}>
            <Picture pictureId={pictureId} size={diameter * 0.66} />
            {modulePictureId && modulePictureId !== pictureId && (
              <View style={[styles.centered, styles.badge, { width: badgeSize, height: badgeSize }]}>
                <Picture pictureId={modulePictureId} size={badgeSize * 0.68} />
              </View>
            )}
          </View>
        </View>
      </ZoomView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.full, backgroundColor: colors.surface },
  badge: {
    position: 'absolute',
    end: '-9%',
    bottom: '-6%',
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
});
